import { ukDay } from "../../../domain/formats/ukTime.js";
import { DAY_MS } from "./catalogue.js";

/** The UK calendar day that many days from today. */
export const dayFromToday = (days) =>
  new Date(Date.parse(ukDay(Date.now())) + days * DAY_MS).toISOString().slice(0, 10);

/** A valid body for POST /viewing-requests. */
export const viewingRequest = (development, fields) => ({
  developmentId: development.id,
  name: "Siân O'Neill-Đặng",
  phone: "07700 900123",
  preferredDate: dayFromToday(7),
  message: "After 4 pm, please.",
  ...fields,
});
