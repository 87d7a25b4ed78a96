import { PLACE_KIND_LABELS } from "../../../domain/nearby.js";
import { wordKey } from "../../spreadsheets/readTable.js";

/*
 * A format is known by the columns that it `needs`. `read(cell)` turns a row into a place, or into
 * `{leftOut}` with the reason; `cell` takes a column's title.
 * `source(cell)` names the list that the row belongs to, which a later import replaces.
 */

const OPEN_GOVERNMENT_LICENCE =
  "Contains public sector information licensed under the Open Government Licence v3.0.";

const SCHOOL_PHASES = new Map([
  ["nursery", "nursery"],
  ["primary", "primary"],
  ["middledeemedprimary", "primary"],
  ["secondary", "secondary"],
  ["middledeemedsecondary", "secondary"],
  ["allthrough", "all-through"],
  ["16plus", "post-16"],
]);

const schools = {
  name: "Get Information About Schools",
  needs: ["EstablishmentName", "EstablishmentStatus (name)"],
  positionHint: 'Download "Establishment fields" (edubasealldata), which has Easting and Northing.',
  source: () => ({ id: "gias", credit: `Department for Education. ${OPEN_GOVERNMENT_LICENCE}` }),
  read(cell) {
    // "Open, but proposed to close" still teaches; "Proposed to open" does not yet.
    if (!/^open/i.test(cell("EstablishmentStatus (name)"))) return { leftOut: "not open" };
    const type = cell("TypeOfEstablishment (name)").toLowerCase();
    if (/higher education|children.s centre|online|miscellaneous|secure/.test(type)) {
      return { leftOut: "not a school" };
    }
    const phase = SCHOOL_PHASES.get(wordKey(cell("PhaseOfEducation (name)")));
    const kind = phase ?? ["special", "independent"].find((word) => type.includes(word));
    return { category: "school", kind, name: cell("EstablishmentName") };
  },
};

const STOP_TYPES = new Map([
  ["BCT", "bus"],
  ["BCS", "bus-station"],
  ["BCQ", "bus-station"],
  ["RLY", "rail"],
  ["MET", "metro"],
  ["FER", "ferry"],
]);

const stops = {
  name: "NaPTAN",
  needs: ["ATCOCode", "CommonName", "StopType"],
  // NaPTAN is also published area by area, and Dorset's file must not replace Hampshire's.
  source: (cell) => ({
    id: `naptan-${cell("ATCOCode").slice(0, 3)}`,
    credit: `Department for Transport. ${OPEN_GOVERNMENT_LICENCE}`,
  }),
  read(cell) {
    if (/^(ina|del|pen)/i.test(cell("Status")) || /^del/i.test(cell("Modification"))) {
      return { leftOut: "not in use" };
    }
    const kind = STOP_TYPES.get(cell("StopType").toUpperCase());
    if (!kind || /^flx$/i.test(cell("BusStopType"))) {
      return { leftOut: "an entrance, platform, taxi rank or zone" };
    }
    return { category: "transport", kind, name: cell("CommonName") };
  },
};

const shops = {
  name: "Geolytix Retail Points",
  needs: ["retailer", "store_name"],
  source: () => ({ id: "geolytix", credit: "Contains Geolytix Retail Points data." }),
  read(cell) {
    if (/^(costco|makro)/i.test(cell("retailer"))) return { leftOut: "a wholesaler" };
    const size = cell("size_band");
    const kind = size.startsWith("<") ? "convenience" : "supermarket";
    return { category: "shop", kind: size ? kind : null, name: cell("store_name") };
  },
};

const KINDS = new Map(
  Object.entries(PLACE_KIND_LABELS).flatMap(([kind, label]) => [
    [wordKey(kind), kind],
    [wordKey(label), kind],
  ]),
);

const CATEGORIES = new Map([
  ["school", "school"],
  ["schools", "school"],
  ["transport", "transport"],
  ["shop", "shop"],
  ["shops", "shop"],
]);

const ownList = {
  name: "list of places",
  needs: ["category", "name"],
  source: (_cell, { fileName, credit }) => ({ id: `file-${fileName.toLowerCase()}`, credit }),
  read(cell) {
    const category = CATEGORIES.get(wordKey(cell("category")));
    if (!category) return { leftOut: "category is not school, transport or shop" };
    return { category, kind: KINDS.get(wordKey(cell("kind"))), name: cell("name") };
  },
};

export const FORMATS = [schools, stops, shops, ownList];
