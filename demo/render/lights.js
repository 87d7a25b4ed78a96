// Times of day. `sky` runs from overhead to the horizon, and `sunHeight` is in radians.
const DAY_GLASS = ["#b4d3e6", "#3c566c"];

export const LIGHTS = {
  noon: {
    sky: ["#3f8bd6", "#8cc2ee", "#e6f2f7"],
    cloud: "#ffffff",
    ambient: [0.79, 0.79, 0.83],
    direct: [0.3, 0.29, 0.22],
    sunHeight: 0.8,
    shadow: 0.3,
    glass: DAY_GLASS,
    water: ["#a9d8ea", "#4f9cc4"],
  },
  morning: {
    sky: ["#6aa6d8", "#b9daee", "#fdf1dc"],
    cloud: "#fffaf2",
    ambient: [0.8, 0.8, 0.84],
    direct: [0.33, 0.29, 0.2],
    sunHeight: 0.55,
    shadow: 0.26,
    glass: DAY_GLASS,
    water: ["#b5dcea", "#58a2c8"],
  },
  golden: {
    sky: ["#6c9bcf", "#e9d3c0", "#ffd596"],
    cloud: "#fff0da",
    ambient: [0.76, 0.75, 0.78],
    direct: [0.41, 0.32, 0.15],
    sunHeight: 0.4,
    shadow: 0.3,
    glass: ["#ffe2b0", "#5b6478"],
    water: ["#c9dfe0", "#5596c4"],
  },
  dusk: {
    sky: ["#27396f", "#7d77ad", "#f9b88f"],
    cloud: "#f2b5ac",
    ambient: [0.52, 0.55, 0.68],
    direct: [0.28, 0.19, 0.08],
    sunHeight: 0.4,
    shadow: 0.14,
    glass: ["#ffe9a8", "#f7ae4c"],
    water: ["#e9b19c", "#4b5690"],
    hasLampsOn: true,
  },
};
