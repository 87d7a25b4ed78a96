import { z } from "zod";
import { LISTING_FACTS, SHARED_FACTS } from "../catalogue/listingFacts.js";
import { formatNumber } from "../formats/money.js";
import { barePlotNumber } from "../plots/plots.js";
import { PLOT_STATUSES } from "../plots/plotStatus.js";
import { isInUk, isSwapped } from "../catalogue/position.js";
import { LOWEST_PRICE_GBP } from "../plots/prices.js";
import { toUkE164 } from "../formats/ukPhone.js";
import { mapValues } from "../mapValues.js";
import { emailForm, id, optionalText, text } from "./text.js";

export const MEDIA_KINDS = ["tour_panorama", "tour_web", "video", "image"];

const within = (schema, message, min, max) => schema(message).min(min, message).max(max, message);

const number = (label, min, max) =>
  within(z.number, `${label} must be a number from ${min} to ${max}.`, min, max);

const wholeNumber = (label, min, max) => {
  const message = `${label} must be a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return within(z.int, message, min, max);
};

const list = (item, what, max) =>
  z.array(item, `The ${what} must be a list.`).max(max, `There can be at most ${max} ${what}.`);

const yesOrNo = z.boolean("Choose yes or no.").optional();

/** Stored in UTC, so that times compare as text. */
const instant = (label) => {
  const message = `${label} must be a date and time.`;
  return z.iso
    .datetime({ offset: true, error: message })
    .regex(/^2\d{3}-/, message)
    .transform((iso) => new Date(iso).toISOString());
};

const httpsUrl = z.url({ protocol: /^https$/ });
const isHttps = (url) => /^https:\/\/\S+$/i.test(url) && httpsUrl.safeParse(url).success;
const isOurs = (url) => /^\/[\w-][\w./-]*$/.test(url) && !url.includes("..");

const address = (label, asText = optionalText) =>
  asText(label, { max: 2000 }).refine(
    (url) => !url || isOurs(url) || isHttps(url),
    `${label} must be an uploaded file or an https address.`,
  );

const factSchema = ({ kind, label, inErrors = label, options, min = 0, max }) => {
  if (kind === "text") return optionalText(inErrors, { max });
  if (kind === "choice") return z.enum(Object.keys(options), `Choose ${inErrors}.`).nullish();
  return wholeNumber(inErrors, min, max).nullish();
};

const unlessSavedSince = { expectedUpdatedAt: instant("expectedUpdatedAt").optional() };
const changesTo = (schema) => schema.partial().extend(unlessSavedSince);

export const deletionSchema = z.object(unlessSavedSince);

// A rule between two fields also has to hold when only one of them is changed, so each is a
// function of the whole record that gives `{field: message}`, or null when all is well.
const obeying = (findProblem) => (record, context) => {
  for (const [field, message] of Object.entries(findProblem(record) ?? {})) {
    context.addIssue({ code: "custom", path: [field], message });
  }
};

export const findPositionProblem = (position) => {
  if (isInUk(position)) return null;
  if (isSwapped(position)) return { lat: "Latitude and longitude are the wrong way round." };
  const message = "That position is outside the UK.";
  return { lat: message, lng: message };
};

const developmentFields = z.object({
  name: text("Name", { max: 120 }),
  town: text("Town", { max: 80 }),
  county: text("County", { max: 80 }),
  lat: number("Latitude", -90, 90),
  lng: number("Longitude", -180, 180),
  summary: text("Summary", { max: 5000 }),
  sitePlanImageUrl: address("The site plan"),
  heroMediaUrl: address("The hero"),
  heroIsCgi: yesOrNo,
  ...mapValues(SHARED_FACTS, factSchema),
});

export const developmentSchema = developmentFields.superRefine(obeying(findPositionProblem));

export const releaseTimeSchema = z.object({ publishAt: instant("The release time") });

export const developmentChangesSchema = changesTo(developmentFields).extend({
  status: z
    .enum(["draft", "published", "archived"], "Choose draft, published or archived.")
    .optional(),
  publishAt: releaseTimeSchema.shape.publishAt.nullish(),
});

export const salesSuiteSchema = z.object({
  name: optionalText("Name", { max: 120 }),
  phone: text("Phone", { max: 40 })
    .transform(toUkE164)
    .pipe(z.string("Enter a UK phone number, such as 01962 496000.")),
  email: text("E-mail", { max: 254 }).pipe(emailForm),
  openingHours: text("Opening hours", { max: 500 }),
  address: text("Address", { max: 500 }),
  ...unlessSavedSince,
});

const roomSchema = z.object({
  name: text("Room name", { max: 80 }),
  lengthM: number("Length", 0.1, 100),
  widthM: number("Width", 0.1, 100),
});

const floorPlanSchema = z.object({
  floorLabel: text("Floor name", { max: 60 }),
  imageUrl: address("The floor plan"),
  rooms: list(roomSchema, "rooms", 60).optional(),
});

export const houseTypeSchema = z.object({
  name: text("Name", { max: 120 }),
  bedrooms: wholeNumber("Bedrooms", 0, 20),
  bathrooms: wholeNumber("Bathrooms", 0, 20),
  areaM2: number("Floor area", 1, 5000),
  imageUrl: address("The picture"),
  floorPlans: list(floorPlanSchema, "floors", 12).optional(),
});

export const houseTypeChangesSchema = changesTo(houseTypeSchema);

export const plotSchema = z.object({
  houseTypeId: id("Choose a house type."),
  plotNumber: text("Plot number", { max: 20 })
    .overwrite(barePlotNumber)
    .min(1, "Plot number is required."),
  status: z.enum(PLOT_STATUSES, "Choose coming soon, available, reserved or sold."),
  priceGbp: wholeNumber("Price", LOWEST_PRICE_GBP, 100_000_000).nullish(),
  hotspotX: number("The place across the plan", 0, 1).nullish(),
  hotspotY: number("The place down the plan", 0, 1).nullish(),
  ...mapValues(LISTING_FACTS, factSchema),
});

export const plotFormSchema = plotSchema.extend({ releasePriceGbp: plotSchema.shape.priceGbp });

export const plotChangesSchema = changesTo(plotFormSchema);

export const releaseSchema = z.object({
  releaseAt: instant("The release time").nullish(),
  plots: list(z.object({ plotId: id(), priceGbp: plotSchema.shape.priceGbp }), "plots", 5000)
    .min(1, "Choose at least one plot.")
    .refine(
      (plots) => new Set(plots.map(({ plotId }) => plotId)).size === plots.length,
      "Name each plot once.",
    ),
});

export const releaseChangesSchema = changesTo(releaseSchema);

export const findOfferProblem = ({ startsAt, endsAt }) =>
  endsAt <= startsAt ? { endsAt: "The end must be after the start." } : null;

const offerFields = z.object({
  title: text("Title", { max: 120 }),
  body: text("Details", { max: 5000 }),
  startsAt: instant("The start"),
  endsAt: instant("The end"),
  plotIds: list(id(), "plots", 5000).nullish(),
});

export const offerSchema = offerFields.superRefine(obeying(findOfferProblem));
export const offerChangesSchema = changesTo(offerFields);

export const findMediaProblem = ({ kind, url }) =>
  kind === "tour_web" && !isHttps(url) ? { url: "A tour page needs an https address." } : null;

const mediaFields = z.object({
  kind: z.enum(MEDIA_KINDS, "Choose a picture, video, panorama or tour page."),
  url: address("The address", text),
  title: text("Title", { max: 120 }),
  isCgi: yesOrNo,
  sortOrder: wholeNumber("The order", 0, 1_000_000).optional(),
});

export const mediaSchema = mediaFields.superRefine(obeying(findMediaProblem));
export const mediaChangesSchema = changesTo(mediaFields);

export const mediaPlaceSchema = z.object({ beforeId: id().nullable() });
