import { PLOT_ONLY_FACTS, SHARED_FACTS } from "@new-homes/domain/catalogue/listingFacts";
import { mapValues } from "@new-homes/domain/mapValues";
import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { Platform } from "react-native";
import * as field from "./fieldKinds";
import { MEDIA_LABELS } from "../labels";

const NAME = { autoCapitalize: "words" };
const WHOLE = { inputMode: "numeric" };
const LONG = { multiline: true };
const VERBATIM = { autoCapitalize: "none", autoCorrect: false };
// The decimal keypad has no minus sign, and much of the region lies west of Greenwich.
const SIGNED = {
  inputMode: undefined,
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
};

const factFields = (facts, noneLabel = "Not stated") =>
  mapValues(facts, ({ kind, label, unit, options, placeholder }) => {
    const title = unit ? `${label} (${unit})` : label;
    if (kind === "choice") return field.choice(title, Object.entries(options), { noneLabel });
    if (kind === "wholeNumber") return field.number(title, WHOLE);
    return kind === "pounds" ? field.pounds(title) : field.text(title, { placeholder });
  });

export const developmentFields = {
  name: field.text("Name", NAME),
  town: field.text("Town", NAME),
  county: field.text("County", NAME),
  summary: field.text("Summary", LONG),
  lat: field.number("Latitude", SIGNED),
  lng: field.number("Longitude", SIGNED),
  heroMediaUrl: field.upload("Hero picture or video", { mediaTypes: ["images", "videos"] }),
  heroIsCgi: field.toggle("The hero is computer-generated"),
  sitePlanImageUrl: field.upload("Site plan", {
    hint: "Plots keep their places when the plan is replaced, so keep its framing the same.",
  }),
  ...factFields(SHARED_FACTS),
};

export const salesSuiteFields = {
  name: field.text("Name (optional)", NAME),
  phone: field.phone("Phone"),
  email: field.text("E-mail", { inputMode: "email", ...VERBATIM }),
  openingHours: field.text("Opening hours", LONG),
  address: field.text("Address", LONG),
};

export const roomFields = {
  name: field.text("Room name"),
  lengthM: field.number("Length (m)"),
  widthM: field.number("Width (m)"),
};

const describeRoom = ({ name, lengthM, widthM }) => `${name} (${lengthM} × ${widthM} m)`;

export const floorFields = {
  floorLabel: field.text("Floor name"),
  imageUrl: field.upload("Floor plan"),
  rooms: field.listOf("Rooms", {
    fields: roomFields,
    nameField: "name",
    describeItem: describeRoom,
  }),
};

const describeFloor = ({ floorLabel, rooms }) =>
  [floorLabel, ...rooms.map(describeRoom)].join(", ");

export const houseTypeFields = {
  name: field.text("Name", NAME),
  bedrooms: field.number("Bedrooms", WHOLE),
  bathrooms: field.number("Bathrooms", WHOLE),
  areaM2: field.number("Floor area (m²)"),
  imageUrl: field.upload("Picture"),
  floorPlans: field.listOf("Floors", {
    fields: floorFields,
    nameField: "floorLabel",
    describeItem: describeFloor,
  }),
};

export const plotFields = ({ houseTypes }) => ({
  status: field.choice("Status", Object.entries(PLOT_STATUS_LABELS)),
  priceGbp: field.pounds("Price (£)", { hint: "Left empty, it reads “Price to be confirmed”." }),
  releasePriceGbp: field.pounds("Price at release (£)"),
  plotNumber: field.text("Plot number", { autoCapitalize: "characters", autoCorrect: false }),
  houseTypeId: field.choice(
    "House type",
    houseTypes.map(({ id, name }) => [id, name]),
  ),
  ...factFields(PLOT_ONLY_FACTS),
  hotspotX: field.share("Place across the plan"),
  hotspotY: field.share("Place down the plan"),
  ...factFields(SHARED_FACTS, "As the development"),
});

const plotOptions = (plots) => plots.map(({ id, plotNumber }) => [id, `Plot ${plotNumber}`]);

export const offerFields = ({ plots }) => ({
  title: field.text("Title"),
  body: field.text("Details", LONG),
  startsAt: field.moment("Start"),
  endsAt: field.moment("End", { defaultTime: "23:59" }),
  plotIds: field.choices("Applies to", plotOptions(plots), { noneLabel: "All plots" }),
});

export const mediaFields = {
  kind: field.choice("Kind", Object.entries(MEDIA_LABELS)),
  url: field.upload("File"),
  title: field.text("Title"),
  isCgi: field.toggle("Computer-generated"),
};

/** Takes the place of `mediaFields.url` for a page that is kept elsewhere. */
export const tourAddressField = field.text("Tour page address", {
  inputMode: "url",
  placeholder: "https://",
  ...VERBATIM,
});

export const releaseTimeFields = { publishAt: field.moment("Release") };

export const releaseFields = ({ plots }) => {
  const plotId = field.choice("Plot", plotOptions(plots));
  const priceGbp = field.pounds("Price (£)");
  const nameOf = (item) => plotId.describe(item.plotId);
  return {
    plots: field.listOf("Plots", {
      fields: { plotId, priceGbp },
      nameField: "plotId",
      nameOf,
      describeItem: (item) => (item.priceGbp ? priceGbp.describe(item.priceGbp) : nameOf(item)),
    }),
    isNow: field.toggle("Release now"),
    releaseAt: field.moment("Release", { defaultTime: "10:00" }),
  };
};
