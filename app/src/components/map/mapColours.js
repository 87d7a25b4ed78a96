/** Quiet colours, so that the pins stand out. Both maps are drawn in them. */
const MAP_COLOURS = {
  land: "#F0F2E9",
  park: "#DFEBD5",
  sea: "#D6E8F2",
  coast: "#B7D0DE",
  label: "#555E6B",
  ring: "#0A8C66",
};

export default MAP_COLOURS;
