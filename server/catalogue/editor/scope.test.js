import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, DEVELOPMENT, fromNow } from "../../test/builders/catalogue.js";
import { startServer } from "../../test/server.js";
import { viewingRequest } from "../../test/builders/viewings.js";

/** Every editor route that the OpenAPI document lists, as `[method, path]`. */
const editorRoutes = async (guest) =>
  Object.entries((await guest.get("/openapi.json")).body.paths)
    .filter(([path]) => path.startsWith("/api/editor/"))
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method, path.slice(4)]));

// These name no record, so any editor may call them, and gets only what is in scope.
const OPEN_TO_EVERY_EDITOR = [
  "get /editor/developments",
  "post /editor/developments",
  "post /editor/media",
  "get /editor/viewing-requests",
  "get /editor/viewing-requests/count",
];

test("every editor route refuses guests, buyers and other developments' editors", async (t) => {
  const { make, guest } = await startServer(t);
  const [theirs, mine] = [
    await make.development({ plots: [{ status: "coming_soon" }] }),
    await make.development(),
  ];
  const ids = {
    releases: (await make.release(theirs)).id,
    developments: theirs.id,
    plots: theirs.plots[0].id,
    "house-types": theirs.houseTypes[0].id,
    offers: (await make.offer(theirs)).id,
    media: (await make.media(theirs)).id,
    "viewing-requests": (await guest.post("/viewing-requests", viewingRequest(theirs))).body.id,
  };
  const outsider = await make.editor({ developmentIds: [mine.id] });
  const refusals = [
    [guest, 401],
    [await make.buyer(), 403],
    [outsider, 403],
  ];

  const routes = await editorRoutes(guest);
  assert.ok(routes.length >= 24);
  for (const [method, path] of routes) {
    const route = `${method} ${path}`;
    const address = path.replace("{id}", ids[path.split("/")[2]]);
    for (const [caller, status] of refusals) {
      if (caller === outsider && OPEN_TO_EVERY_EDITOR.includes(route)) continue;
      assert.equal((await caller[method](address, { state: "closed" })).status, status, route);
    }
  }

  const listed = (await outsider.get("/editor/developments")).body;
  assert.deepEqual(
    listed.map(({ id }) => id),
    [mine.id],
  );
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

test("ids that a body has no place for change nothing in another development", async (t) => {
  const { make, guest } = await startServer(t);
  const [theirs, mine] = [await make.development(), await make.development()];
  const [theirOffer, theirMedia] = [await make.offer(theirs), await make.media(theirs)];
  const [offer, media] = [await make.offer(mine), await make.media(mine)];
  const request = (await guest.post("/viewing-requests", viewingRequest(mine))).body;
  const editor = await make.editor({ developmentIds: [mine.id] });
  const overseer = await make.editor();
  const readTheirs = async () => [
    (await overseer.get(`/editor/developments/${theirs.id}`)).body,
    (await overseer.get(`/editor/viewing-requests?developmentId=${theirs.id}`)).body,
  ];
  const before = await readTheirs();

  const site = `developments/${mine.id}`;
  const plot = { ...theirs.plots[0], houseTypeId: mine.houseTypes[0].id };
  const saves = [
    ["post", "developments", { ...DEVELOPMENT, id: theirs.id }],
    ["patch", site, { id: theirs.id }],
    ["put", `${site}/sales-suite`, theirs.salesSuite],
    ["post", `${site}/house-types`, { ...theirs.houseTypes[0], name: "The Oak" }],
    ["patch", `house-types/${mine.houseTypes[0].id}`, theirs.houseTypes[0]],
    ["post", `${site}/plots`, { ...plot, plotNumber: "9" }],
    ["patch", `plots/${mine.plots[0].id}`, plot],
    ["post", `${site}/offers`, theirOffer],
    ["patch", `offers/${offer.id}`, theirOffer],
    ["post", `${site}/media`, theirMedia],
    ["patch", `media/${media.id}`, theirMedia],
    ["patch", `viewing-requests/${request.id}`, { state: "closed", developmentId: theirs.id }],
  ];
  for (const [method, path, body] of saves) {
    const { status } = await editor[method](`/editor/${path}`, body);
    assert.equal(status, method === "post" ? 201 : 200, `${method} ${path}`);
  }

  assert.deepEqual(await readTheirs(), before);
  assert.equal((await editor.get(`/editor/developments/${theirs.id}`)).status, 403);
});
