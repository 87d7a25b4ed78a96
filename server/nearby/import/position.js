import proj4 from "proj4";
import { isInUk, isSwapped } from "../../../domain/catalogue/position.js";

/** EPSG:27700. Without the datum shift, every point would be about 100 m out. */
const nationalGrid = proj4(
  "+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy " +
    "+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m",
);

const readNumber = (text) => Number(text.replace("\u2212", "-").replace(",", ".") || NaN);

/** Metres on the grid are whole or finer, so a comma before three digits groups thousands. */
const readMetres = (text) => readNumber(text.replace(/[, ](?=\d{3}\b)/g, ""));

function fromGrid(easting, northing) {
  const point = [readMetres(easting), readMetres(northing)];
  // No land lies within 1 km of the grid's edge: such a figure is 547.372 written for 547,372.
  if (!point.every((metres) => metres >= 1000 && metres < 1_300_000)) return null;
  const [lng, lat] = nationalGrid.inverse(point);
  return { lat, lng };
}

/** `{lat, lng}` from a row's degrees or else its grid reference, or `{fault}` with the reason. */
export function readPosition({ lat, lng, easting, northing }) {
  const isGiven = (text) => text !== "" && text !== "0";
  const hasDegrees = isGiven(lat);
  if (!hasDegrees && !isGiven(easting)) return { fault: "no position" };

  const point = hasDegrees
    ? { lat: readNumber(lat), lng: readNumber(lng) }
    : fromGrid(easting, northing);
  if (!point || Number.isNaN(point.lat + point.lng)) return { fault: "unreadable position" };
  if (isInUk(point)) return point;
  return { fault: isSwapped(point) ? "latitude and longitude swapped" : "outside the UK" };
}
