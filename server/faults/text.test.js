import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { LISTING_FACTS } from "../../domain/catalogue/listingFacts.js";
import { createClient } from "../test/client.js";
import { runCommand } from "../test/command.js";
import { temporaryFolder } from "../test/folders.js";
import { snapshot } from "../test/installation.js";
import { DARTMOOR } from "../test/builders/places.js";
import {
  exampleRequest,
  listRoutes,
  pathsIn,
  prepareRecords,
  valueAt,
  withValueAt,
} from "../test/routes.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { fileForm } from "../test/builders/uploads.js";

// Each fits the shortest field, a plot number.
const KEPT = ["<b onload=x>&amp;", `'"; drop table--\\`, "🏡👩‍👩‍👧 Siân 家", "$1 ? %s_ {{a}} =1+1"];
const UNSTORABLE = ["nul\0 in text", "half \ud83c emoji"];
// These have a form of their own, so they may refuse any of the above.
const NOT_FREE_TEXT =
  /^(status|savedStatus|state|kind|phone|email|password|code|pushToken|preferredDate|\d+)$|(id|url|At|cursor)$/i;

test("in every text field, awkward text is kept as it is or refused by name", async (t) => {
  const server = await startServer(t, { env: { TRUST_PROXY: "true" } });
  const makeRecords = await prepareRecords(server);
  const client = createClient(server.origin);
  let freeFields = 0;

  for (const route of listRoutes(server).filter(({ bodySchema }) => bodySchema)) {
    const records = await makeRecords();
    const { body: example } = exampleRequest(route, records);
    const fields = pathsIn(example).filter((field) => typeof valueAt(example, field) === "string");
    for (const field of fields) {
      const isFree = !NOT_FREE_TEXT.test(field.at(-1)) && !LISTING_FACTS[field.at(-1)]?.options;
      freeFields += isFree;
      for (const text of [...KEPT, ...UNSTORABLE]) {
        const { id, headers, body } = exampleRequest(route, records);
        const url = route.path.replace(/\{\w+\}/, id);
        const sent = withValueAt(body, field, text);
        const answer = await client[route.method.toLowerCase()](url, sent, { headers });
        const where = `${route.method} ${route.path} ${field} ${JSON.stringify([text, answer.body])}`;
        if (isFree && KEPT.includes(text)) assert.equal(valueAt(answer.body, field), text, where);
        else if (isFree || answer.status === 400) assert.ok(isNamed(answer.body, field), where);
        else assert.ok(answer.status < 500, where);
      }
    }
  }
  assert.ok(freeFields >= 30, `Only ${freeFields} text fields were found`);
});

// A wrong reset code is named in place of whatever else was sent with it.
const isNamed = ({ error }, field) => Boolean(error?.fields[field.join(".")] ?? error?.fields.code);

test("text cannot break out of an event", async (t) => {
  const server = await startServer(t);
  const stream = await openStream(server);
  const name = 'One\n\nevent: hello\r\ndata: {"a":"\u2028</script>"}';
  await server.make.development({ name });
  assert.equal((await stream.next("plots")).developments[0].name, name);
  assert.equal(stream.events.filter((event) => event.name === "hello").length, 1);
});

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;
const assertNoNul = async (server) =>
  assert.doesNotMatch(JSON.stringify(await snapshot(server)), /\\u0000/);

test("a price list's text is kept as it is, without any NUL", async (t) => {
  const server = await startServer(t);
  const [editor, { id }] = [await server.make.editor(), await server.make.development()];
  const apply = (texts) => {
    const rows = texts.map((text) => `${quoted(text)},The Alder,300000,Available,${quoted(text)}`);
    const file = fileForm(["Plot,House type,Price,Status,Completion", ...rows].join("\n"));
    return editor.post(`/editor/developments/${id}/price-list?apply=true`, file);
  };
  assert.equal((await apply(KEPT)).status, 200);
  const { plots } = (await server.guest.get("/plots")).body;
  const added = plots.filter((plot) => plot.completionNote === plot.plotNumber);
  assert.deepEqual(added.map((plot) => plot.plotNumber).sort(), KEPT.toSorted());

  const { changes } = (await apply(["1\0A"])).body;
  assert.equal(changes[0].plotNumber, "1A");
  await assertNoNul(server);
});

test("a list of places keeps its text, and never stores NUL", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development(DARTMOOR);
  const file = path.join(await temporaryFolder(t), "shops.csv");
  const load = async (names) => {
    const rows = names.map((name) => `shop,${quoted(name)},${DARTMOOR.lat},${DARTMOOR.lng}`);
    await writeFile(file, ["category,name,lat,lng", ...rows].join("\n"));
    return runCommand(server, ["import-amenities", file, "--credit", KEPT.join(" ")]);
  };
  await load(KEPT);
  const { body, headers } = await server.guest.get(`/developments/${id}/nearby`);
  assert.deepEqual(body.map(({ name }) => name).sort(), KEPT.toSorted());
  assert.equal(decodeURIComponent(headers.get("x-credits").split(",")[0]), KEPT.join(" "));

  // Far enough in that the file does not look binary.
  const { stderr } = await load([...Array(2000).fill("A shop"), UNSTORABLE[0]]);
  assert.doesNotMatch(stderr, /^\s+at /m);
  await assertNoNul(server);
});
