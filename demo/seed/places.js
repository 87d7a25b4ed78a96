import { replacePlaces } from "../../server/nearby/placeStore.js";
import { createRandom } from "../random.js";

const METRES_PER_DEGREE = 111_320;
const NAMESAKES = [
  "Mill Lane",
  "Orchard Way",
  "Church Road",
  "Beacon Hill",
  "Long Acre",
  "Fairfield",
  "Oakwood",
  "Priory Road",
  "Westgate",
  "Park View",
];
// Category, kind, what follows the namesake, and the furthest it may be in metres.
const KINDS = [
  ["school", "nursery", "Day Nursery", 700],
  ["school", "primary", "Primary School", 800],
  ["school", "primary", "Junior School", 1500],
  ["school", "secondary", "Academy", 1850],
  ["transport", "bus", "Corner", 260],
  ["transport", "bus", "Crossroads", 600],
  ["transport", "bus", "Shops", 1000],
  ["shop", "convenience", "Stores", 480],
  ["shop", "convenience", "Farm Shop", 1300],
  ["shop", "supermarket", "Food Hall", 1700],
];

function placesAround({ name, lat, lng }) {
  const random = createRandom(`${name} places`);
  const first = Math.floor(random.between(0, NAMESAKES.length));
  return KINDS.map(([category, kind, ending, furthest], index) => {
    const bearing = random.between(0, 2 * Math.PI);
    const degrees = random.between(furthest * 0.55, furthest) / METRES_PER_DEGREE;
    return {
      category,
      kind,
      name: `${NAMESAKES[(first + index) % NAMESAKES.length]} ${ending} (sample)`,
      lat: lat + degrees * Math.cos(bearing),
      lng: lng + (degrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180),
    };
  });
}

export const addPlaces = (db, developments) =>
  replacePlaces(
    db,
    { id: "sample", credit: "Sample places, invented for this demo" },
    developments.flatMap(placesAround),
  );
