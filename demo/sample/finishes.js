// What houses are built of. `upper` clads the first floor in boards or tiles.
const SLATE = "#566070";
const CLAY = "#a85a40";
const PEAT = "#75594c";
const WHITE = "#fbf9f3";
const GRAPHITE = "#343b42";

export const FINISHES = {
  redBrick: { wall: "#c2704f", isBrick: true, roof: SLATE, frame: WHITE, door: "#20604c" },
  tileHung: {
    wall: "#c97f5c",
    isBrick: true,
    upper: "#a9533a",
    roof: PEAT,
    frame: WHITE,
    door: "#27415e",
  },
  cream: { wall: "#f4ead6", roof: CLAY, frame: WHITE, door: "#6f9484" },
  buffBrick: { wall: "#e0c291", isBrick: true, roof: SLATE, frame: WHITE, door: "#27415e" },
  stone: { wall: "#dccfb4", isBrick: true, roof: PEAT, frame: "#eef1e6", door: "#7b8f6a" },
  whiteBoard: {
    wall: "#c98a68",
    isBrick: true,
    upper: "#f6f4ee",
    roof: SLATE,
    frame: WHITE,
    door: "#2f6f8f",
  },
  blueBoard: { wall: "#f3efe6", upper: "#86abc0", roof: SLATE, frame: WHITE, door: "#e0a93b" },
  blackBoard: {
    wall: "#bb6c4c",
    isBrick: true,
    upper: "#43464b",
    roof: CLAY,
    frame: WHITE,
    door: "#9c3b32",
  },
  cedar: {
    wall: "#e9e2d4",
    isBrick: true,
    upper: "#c08f5c",
    roof: "#474e57",
    frame: GRAPHITE,
    door: GRAPHITE,
  },
  whiteRender: { wall: "#f7f4ec", roof: "#474e57", frame: GRAPHITE, door: "#b5793f" },
};
