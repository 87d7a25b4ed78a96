import { replacePlaces } from "../../nearby/placeStore.js";

const METRES_PER_DEGREE = 111_195;

/** Far from any bundled railway station. */
export const DARTMOOR = { lat: 50.57, lng: -3.95 };

/** A place that many metres due north of `DARTMOOR`, or south if negative. */
export const placeAt = (metres, category, name, kind = null) => ({
  category,
  kind,
  name,
  lat: DARTMOOR.lat + metres / METRES_PER_DEGREE,
  lng: DARTMOOR.lng,
});

/** Two schools, eight bus stops and a station beyond them all. There are no shops. */
const VILLAGE_PLACES = [
  placeAt(1250, "school", "Moor Academy", "secondary"),
  placeAt(-850, "school", "St Mary’s Primary", "primary"),
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((stop) =>
    placeAt(stop * 100, "transport", `Stop ${stop}`, "bus"),
  ),
  placeAt(-1900, "transport", "Moor Halt", "rail"),
];

export const loadPlaces = (server, places = VILLAGE_PLACES) =>
  replacePlaces(server.db, { id: "test", credit: "Places © the parish, 2026" }, places);
