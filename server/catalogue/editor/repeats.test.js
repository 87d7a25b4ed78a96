import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS, DEVELOPMENT, fromNow, HOUSE_TYPE } from "../../test/builders/catalogue.js";
import { startServer } from "../../test/server.js";

const OFFER = { title: "Carpets", body: "Free.", startsAt: fromNow(0), endsAt: fromNow(DAY_MS) };
const PICTURE = { kind: "image", url: "/media/street/screen.webp", title: "The street" };

const keyed = (key) => ({ headers: { "idempotency-key": key } });

test("a POST repeated with its key makes one record, with the later fields", async (t) => {
  const editor = await (await startServer(t)).make.editor({ developmentIds: [] });
  const postTwice = async (path, body, changes) => {
    const options = keyed(randomUUID());
    const first = await editor.post(path, body, options);
    const second = await editor.post(path, { ...body, ...changes }, options);
    assert.deepEqual([second.status, second.body.id], [201, first.body.id], path);
    return `${path}/${first.body.id}`;
  };

  const site = await postTwice("/editor/developments", DEVELOPMENT, { name: "Later" });
  await postTwice(`${site}/house-types`, HOUSE_TYPE, { name: "Later" });
  await postTwice(`${site}/offers`, OFFER, { title: "Later" });
  await postTwice(`${site}/media`, PICTURE, { title: "Later" });

  const { houseTypes, offers, media } = (await editor.get(site)).body;
  const developments = (await editor.get("/editor/developments")).body;
  assert.deepEqual(
    [developments, houseTypes, offers, media].flat().map(({ name, title }) => name ?? title),
    ["Later", "Later", "Later", "Later"],
  );
});

test("a key cannot reach another development's record, and must be an id", async (t) => {
  const { make } = await startServer(t);
  const [theirs, mine] = [await make.development(), await make.development()];
  const editor = await make.editor({ developmentIds: [mine.id] });
  const offers = `/editor/developments/${mine.id}/offers`;

  const answers = [
    await editor.post("/editor/developments", DEVELOPMENT, keyed(theirs.id)),
    await editor.post(offers, OFFER, keyed((await make.offer(theirs)).id)),
    await editor.post(offers, OFFER, keyed("first try")),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [403, 409, 400],
  );
});
