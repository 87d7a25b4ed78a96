import { randomUUID } from "node:crypto";
import { DEVELOPMENT, fromNow } from "./builders/catalogue.js";
import { fillEveryTable } from "./installation.js";
import { dayFromToday, viewingRequest } from "./builders/viewings.js";

/** Every operation in the server's own OpenAPI, so that a new route is tested without being listed. */
export const listRoutes = (server) =>
  Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { tags, parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      tags,
      parameters,
      bodySchema: requestBody?.content["application/json"].schema,
    })),
  );

const newPlotNumber = () => randomUUID().slice(0, 8);

/** Fills the server, and gives a function that makes fresh records for one route to work on. */
export const prepareRecords = async (server) => {
  const { make } = server;
  await fillEveryTable(server);
  return async (existing) => {
    const development = existing ?? (await make.development());
    const editor = await make.editor();
    const plot = await make.plot(development, { plotNumber: newPlotNumber() });
    const comingSoon = () =>
      make.plot(development, { plotNumber: newPlotNumber(), status: "coming_soon" });
    const release = await make.release(development, {
      plots: [{ plotId: (await comingSoon()).id }],
    });
    const pushToken = randomUUID();
    await editor.put("/alerts/device", { pushToken });
    await editor.put(`/favourites/${plot.id}`, { savedStatus: "available" });
    const viewing = await editor.post("/viewing-requests", viewingRequest(development), {
      headers: fromAnywhere(),
    });
    const { cursor } = (await server.app.catalogue.current()).position;
    const ids = {
      developments: development.id,
      draft: (await make.development({ status: "draft" })).id,
      // Before the house type, which must be one that no plot uses.
      comingSoon: (await comingSoon()).id,
      "house-types": (await make.houseType(development)).id,
      plots: plot.id,
      releases: release.id,
      alerts: `release-${development.id}`,
      favourites: plot.id,
      accounts: editor.id,
      offers: (await make.offer(development)).id,
      media: (await make.media(development)).id,
      "viewing-requests": viewing.body.id,
    };
    return { ids, token: editor.token, pushToken, cursor };
  };
};

let visitors = 0;
/** With TRUST_PROXY set, each call is a new visitor, whom no throttle has counted. */
export const fromAnywhere = () => ({
  "x-forwarded-for": `2001:db8:${(++visitors).toString(16)}::1`,
});

// Fields whose rules a JSON Schema cannot express. Undefined leaves one out.
const knownValues = ({ ids, pushToken, cursor }) => ({
  id: randomUUID(),
  developmentId: ids.developments,
  developmentIds: [ids.developments],
  houseTypeId: ids["house-types"],
  plotId: ids.plots,
  plotIds: [ids.plots],
  plots: [{ plotId: ids.comingSoon, priceGbp: 410_000 }],
  releaseAt: fromNow(1e9),
  plotNumber: newPlotNumber(),
  name: `Name ${randomUUID()}`,
  lat: DEVELOPMENT.lat,
  lng: DEVELOPMENT.lng,
  beforeId: null,
  email: `${randomUUID()}@example.com`,
  password: "correct horse battery",
  phone: "07700 900123",
  preferredDate: dayFromToday(7),
  startsAt: fromNow(-1000),
  endsAt: fromNow(1e9),
  writtenAt: fromNow(0),
  createdAt: fromNow(0),
  publishAt: null,
  byEmail: false,
  releasePriceGbp: undefined,
  expectedUpdatedAt: undefined,
  pushToken,
  cursor,
  lastCursor: cursor,
});

const exampleOf = (schema, name, known) => {
  if (Object.hasOwn(known, name)) return known[name];
  if (/url$/i.test(name)) return "https://example.com/picture.jpg";
  if (schema.anyOf) return exampleOf(schema.anyOf[0], name, known);
  if (schema.enum) return schema.enum[1];
  if (schema.items) return [exampleOf(schema.items, "item", known)];
  if (schema.properties) {
    const fields = Object.entries(schema.properties);
    return Object.fromEntries(fields.map(([key, each]) => [key, exampleOf(each, key, known)]));
  }
  return { string: "Some text", boolean: true }[schema.type] ?? Math.max(1, schema.minimum);
};

/** A request that `route` should accept, with every optional field of its body filled in. */
export const exampleRequest = ({ method, path, bodySchema }, records) => {
  const [, collection] = /([\w-]+)\/\{/.exec(path) ?? [];
  const needsDraft = method === "DELETE" && collection === "developments";
  return {
    id: records.ids[needsDraft ? "draft" : collection],
    headers: {
      ...fromAnywhere(),
      authorization: `Bearer ${records.token}`,
      "x-push-token": records.pushToken,
    },
    body: bodySchema && exampleOf(bodySchema, "body", knownValues(records)),
  };
};

/** The path of everything inside `value`, such as `["floorPlans", "0", "floorLabel"]`. */
export const pathsIn = (value) =>
  Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((rest) => [key, ...rest]),
  ]);

export const valueAt = (value, path) => path.reduce((inner, key) => inner?.[key], value);

export const withValueAt = (value, [key, ...rest], replacement) => {
  if (key === undefined) return replacement;
  const changed = { [key]: withValueAt(value?.[key], rest, replacement) };
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, changed);
};
