import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/** The one list that needs no import. Its `revision` changes when the package is updated. */
export const bundledStations = {
  revision: require("uk-railway-stations/package.json").version,
  credit:
    "Railway stations: David Wheatley, Trainline EU and their sources, Open Database Licence.",
  categories: ["transport"],
  places: require("uk-railway-stations").map(({ stationName, lat, long }) => ({
    category: "transport",
    kind: "rail",
    name: stationName,
    lat,
    lng: long,
  })),
};
