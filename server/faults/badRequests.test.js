import assert from "node:assert/strict";
import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import fc from "fast-check";
import { inBatches } from "../db/queries.js";
import { blankPicture } from "../test/builders/pictures.js";
import { encodeJunk, junkHeader, junkText, junkValue } from "../test/mishaps/junk.js";
import {
  exampleRequest,
  listRoutes,
  pathsIn,
  prepareRecords,
  withValueAt,
} from "../test/routes.js";
import { startServer } from "../test/server.js";

const REQUESTS = Number(process.env.BAD_REQUESTS ?? 10_000);
const SEED = Number(process.env.BAD_REQUESTS_SEED ?? 2027);
const AT_ONCE = 8;
const FILE_ROUTES = ["/{path}", "/media/{path}", "/tours/{path}", "/tours/panorama.html", "/"];
// These need a known password or a mail server, so their examples are refused too.
const NEVER_ACCEPTED = /^\/api\/(auth\/(session|reset)|alert-preferences\/)/;

const asUpload = (content) => ({
  type: "multipart/form-data; boundary=x",
  bytes: Buffer.concat(
    [
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
      content,
      "\r\n--x--",
    ].map((part) => Buffer.from(part)),
  ),
});

const uploadFor = async ({ path }) => {
  if (path.endsWith("/price-list")) return asUpload("Plot,Price,Status\n1,440000,Available\n");
  return path === "/api/editor/media" ? asUpload(await blankPicture()) : undefined;
};

const encodeBody = ({ upload, body }) =>
  upload ?? { type: "application/json", bytes: Buffer.from(JSON.stringify(body) ?? "") };

// node:http, since fetch would tidy the address and refuse some of the headers.
const send = async ({ origin }, route, request) => {
  const { method = route.method, id, query = "", damage = (bytes) => bytes } = request;
  const { type, bytes } = encodeBody(request);
  const payload = damage(bytes);
  const path = route.path.replace(/\{\w+\}/, () => id ?? "") + query;
  const headers = { "content-type": type, "content-length": payload.length, ...request.headers };
  const sent = httpRequest(origin, { method, path, headers }).end(payload);
  const [response] = await once(sent, "response");
  const isStream = response.headers["content-type"]?.includes("event-stream");
  const answer = isStream ? void sent.destroy() : await text(response);
  return {
    status: response.statusCode,
    answer,
    sent: `${method} ${path} ${JSON.stringify(headers)} ${payload}`,
  };
};

/** Functions that each spoil one part of a good request, so that the rest reaches the route. */
const spoilers = (route, example, records) => {
  const queryNames = route.parameters.filter((each) => each.in === "query").map(({ name }) => name);
  const anotherId = fc.constantFrom(...Object.values(records.ids));
  const field = fc.constantFrom([], ...pathsIn(example.body));
  const changes = [
    junkHeader.map(
      ([name, value]) =>
        (r) =>
          withValueAt(r, ["headers", name], value),
    ),
    fc.oneof(junkText.map(encodeJunk), anotherId).map((id) => (r) => ({ ...r, id })),
    fc
      .array(fc.tuple(fc.constantFrom("other", ...queryNames), junkText), {
        minLength: 1,
        maxLength: 2,
      })
      .map((pairs) => pairs.map(([name, value]) => `${name}=${encodeJunk(value)}`).join("&"))
      .map((query) => (r) => ({ ...r, query: `?${query}` })),
    fc
      .constantFrom("GET", "HEAD", "POST", "OPTIONS", "TRACE", "PROPFIND")
      .map((method) => (r) => ({ ...r, method })),
    fc
      .tuple(fc.nat(200), fc.uint8Array({ maxLength: 4 }), fc.nat(300))
      .map(([at, added, dropped]) => (r) => ({
        ...r,
        damage: (bytes) =>
          Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + dropped)]),
      })),
  ];
  const inBody = fc
    .tuple(field, fc.oneof({ weight: 9, arbitrary: junkValue }, anotherId))
    .map(([path, value]) => (r) => ({ ...r, body: withValueAt(r.body, path, value) }));
  return fc.oneof(...changes, { weight: example.body ? 15 : 1, arbitrary: inBody });
};

test(`${REQUESTS} bad requests, over every route, get no 5xx`, async (t) => {
  const server = await startServer(t, { env: { TRUST_PROXY: "true" } });
  const makeRecords = await prepareRecords(server);
  const fileRoutes = FILE_ROUTES.map((path) => ({ method: "GET", path, parameters: [] }));
  const routes = [...listRoutes(server), ...fileRoutes];
  const numRuns = Math.ceil(REQUESTS / routes.length);
  const failures = [];

  for (const [index, route] of routes.entries()) {
    const [records, upload] = [await makeRecords(), await uploadFor(route)];
    const example = () => ({ ...exampleRequest(route, records), upload });
    const spoilings = fc.array(spoilers(route, example(), records), { minLength: 1, maxLength: 2 });
    for (const batch of inBatches(fc.sample(spoilings, { seed: SEED + index, numRuns }), AT_ONCE)) {
      const requests = batch.map((steps) => steps.reduce((r, spoil) => spoil(r), example()));
      const results = await Promise.all(requests.map((request) => send(server, route, request)));
      failures.push(...results.filter(({ status }) => status >= 500).map(({ sent }) => sent));
    }

    if (fileRoutes.includes(route) || NEVER_ACCEPTED.test(route.path)) continue;
    const good = await send(server, route, {
      ...exampleRequest(route, await makeRecords()),
      upload,
    });
    assert.ok(good.status < 300, `The example to spoil is no good: ${good.sent} ${good.answer}`);
  }
  assert.deepEqual(failures.slice(0, 10), []);
});
