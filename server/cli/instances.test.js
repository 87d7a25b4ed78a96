import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient } from "../test/client.js";
import { spawnServer } from "../test/command.js";
import { BUYER, PASSWORD, signIn } from "../test/installation.js";
import { blankPicture } from "../test/builders/pictures.js";
import { DARTMOOR, loadPlaces, placeAt } from "../test/builders/places.js";
import { startServer } from "../test/server.js";
import { createStorage } from "../test/storage.js";
import { fileForm } from "../test/builders/uploads.js";

test("instances that start together on empty data migrate once, and share one secret", async (t) => {
  const { env, remove } = await createStorage();
  const starts = await Promise.allSettled([1, 2, 3, 4].map(() => spawnServer(env)));
  const servers = starts.flatMap(({ value }) => value ?? []);
  t.after(() => Promise.all(servers.map(({ stop }) => stop())).then(remove));
  assert.deepEqual(
    starts.flatMap(({ reason }) => reason ?? []),
    [],
  );

  const account = { email: BUYER, password: PASSWORD };
  const { token } = (await createClient(servers[0].apiUrl).post("/auth/register", account)).body;
  const epochs = new Set();
  for (const { apiUrl } of servers) {
    const buyer = createClient(apiUrl, token);
    assert.equal((await buyer.get("/favourites")).status, 200);
    epochs.add((await buyer.get("/plots")).body.epoch);
  }
  assert.equal(epochs.size, 1);
});

test("what one instance changes, another does not answer from memory", async (t) => {
  const first = await startServer(t);
  const second = await startServer(t, { sharing: first });
  const editor = await first.make.editor();

  const { url } = (await editor.post("/editor/media", fileForm(await blankPicture()))).body;
  assert.equal((await fetch(second.origin + url)).status, 200);

  const { id } = await first.make.development(DARTMOOR);
  for (const name of ["The old shop", "The new shop"]) {
    await loadPlaces(first, [placeAt(100, "shop", name)]);
    assert.equal((await second.guest.get(`/developments/${id}/nearby`)).body[0].name, name);
  }

  await first.guest.post("/auth/register", { email: BUYER, password: PASSWORD });
  const onSecond = await signIn(second, BUYER);
  assert.equal((await onSecond.get("/favourites")).status, 200);
  await (await signIn(first, BUYER)).delete("/account");
  assert.equal((await onSecond.get("/favourites")).status, 401);
});

test("of two saves of one plot on two instances, one is told of the other", async (t) => {
  const first = await startServer(t);
  const instances = [first, await startServer(t, { sharing: first })];
  const { token } = await first.make.editor();
  const [{ id, updatedAt }] = (await first.make.development({ daysAgo: 1 })).plots;
  const save = ({ apiUrl }, index) =>
    createClient(apiUrl, token).patch(`/editor/plots/${id}`, {
      priceGbp: 400_000 + index,
      expectedUpdatedAt: updatedAt,
    });
  const answers = await Promise.all(instances.map(save));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});
