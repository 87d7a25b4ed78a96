import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, fromNow } from "../../test/catalogue.js";
import { startServer } from "../../test/server.js";

test("every route on a record refuses guests, buyers and other developments' editors", async (t) => {
  const { make, guest } = await startServer(t);
  const [theirs, mine] = [await make.development(), await make.development()];
  const ids = {
    developments: theirs.id,
    plots: theirs.plots[0].id,
    "house-types": theirs.houseTypes[0].id,
    offers: (await make.offer(theirs)).id,
    media: (await make.media(theirs)).id,
  };
  const callers = [guest, await make.buyer(), await make.editor({ developmentIds: [mine.id] })];

  const { paths } = (await guest.get("/openapi.json")).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) => {
    const [, kind] = /^\/api\/editor\/([\w-]+)\/\{id\}/.exec(path) ?? [];
    const address = path.replace("/api", "").replace("{id}", ids[kind]);
    return ids[kind] ? Object.keys(methods).map((method) => [method, address]) : [];
  });
  assert.ok(routes.length >= 16);
  for (const [method, address] of routes) {
    const answers = await Promise.all(callers.map((caller) => caller[method](address, {})));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [401, 403, 403],
      `${method} ${address}`,
    );
  }

  const lists = await Promise.all(callers.map((caller) => caller.get("/editor/developments")));
  assert.deepEqual(
    lists.map(({ status }) => status),
    [401, 403, 200],
  );
  assert.deepEqual(
    lists[2].body.map(({ id }) => id),
    [mine.id],
  );
  assert.equal((await callers[1].post("/editor/developments", {})).status, 403);
});

test("ids in a body cannot reach into another development", async (t) => {
  const { make } = await startServer(t);
  const [theirs, mine] = [await make.development(), await make.development()];
  const editor = await make.editor({ developmentIds: [mine.id] });
  const site = `/editor/developments/${mine.id}`;
  const plot = `/editor/plots/${mine.plots[0].id}`;
  const houseTypeId = theirs.houseTypes[0].id;
  const plotIds = [mine.plots[0].id, theirs.plots[0].id];

  const answers = [
    await editor.post(`${site}/plots`, { houseTypeId, plotNumber: "9", status: "available" }),
    await editor.patch(plot, { houseTypeId }),
    await editor.post(`${site}/offers`, {
      title: "A",
      body: "B",
      startsAt: fromNow(0),
      endsAt: fromNow(DAY_MS),
      plotIds,
    }),
    await editor.patch(`/editor/offers/${(await make.offer(mine)).id}`, { plotIds }),
  ];
  assert.deepEqual(
    answers.flatMap(({ body }) => Object.keys(body.error.fields)),
    ["houseTypeId", "houseTypeId", "plotIds", "plotIds"],
  );

  const { body } = await editor.patch(plot, { id: theirs.plots[0].id, developmentId: theirs.id });
  assert.deepEqual([body.id, body.developmentId], [mine.plots[0].id, mine.id]);
});
