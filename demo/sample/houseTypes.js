// Sizes are inside the outer walls, in metres. `living` is the living room's length and width.
// `plan` picks the arrangement of rooms, and `front` what stands out from the front wall.

const sideHall = { plan: "sideHall", bedrooms: 3, bathrooms: 2, propertyStyle: "Detached house" };
const pair = { ...sideHall, isPaired: true, propertyStyle: "Semi-detached house" };
const centreHall = { ...sideHall, plan: "centreHall", bedrooms: 4 };

export const HOUSE_TYPES = {
  hazel: {
    ...pair,
    name: "The Hazel",
    bedrooms: 2,
    bathrooms: 1,
    width: 5.3,
    depth: 7.2,
    living: [3.15, 4.05],
    front: "canopy",
  },
  willow: {
    ...pair,
    name: "The Willow",
    width: 5.8,
    depth: 7.5,
    living: [3.6, 4.25],
    front: "bay",
  },
  alder: {
    ...sideHall,
    name: "The Alder",
    width: 6.4,
    depth: 7.6,
    living: [4.2, 4.3],
    front: "gable",
  },
  birch: {
    ...sideHall,
    name: "The Birch",
    width: 6.6,
    depth: 7.9,
    living: [4.35, 4.45],
    front: "bay",
  },
  rowan: {
    ...centreHall,
    name: "The Rowan",
    width: 8.4,
    depth: 7.6,
    living: [3.4, 4.35],
    front: "gable",
  },
  linden: {
    ...centreHall,
    name: "The Linden",
    width: 8.9,
    depth: 7.9,
    living: [3.6, 4.5],
    front: "bay",
  },
  oak: {
    ...centreHall,
    name: "The Oak",
    width: 10.2,
    depth: 8.4,
    living: [4.1, 4.8],
    front: "gable",
  },
};

export const floorAreaOf = ({ width, depth }) => Math.round(2 * width * depth);
