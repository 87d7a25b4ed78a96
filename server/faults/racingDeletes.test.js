import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import fastifyPlugin from "fastify-plugin";
import { deleteById } from "../db/queries.js";
import { viewingRequest } from "../test/builders/viewings.js";
import { createClient } from "../test/client.js";
import { exampleRequest, listRoutes, prepareRecords } from "../test/routes.js";
import { startServer } from "../test/server.js";

const RACES = 20;

const send = (server, route, records) => {
  const { id, body, headers } = exampleRequest(route, records);
  const payload = ["GET", "DELETE"].includes(route.method) ? [] : [body];
  const path = route.path.replace(/\{\w+\}/, id);
  return createClient(server.origin)[route.method.toLowerCase()](path, ...payload, { headers });
};

/** Runs `gap.work(request)`, once, after a request has passed its checks and before its handler. */
const startWithGap = async (t) => {
  const gap = {};
  const plugin = fastifyPlugin(async (app) => {
    app.addHook("onRoute", (route) => {
      const fillGap = async (request) => {
        const { work } = gap;
        gap.work = null;
        await work?.(request);
      };
      route.preHandler = [route.preHandler ?? [], fillGap].flat();
    });
  });
  return { gap, server: await startServer(t, { env: { TRUST_PROXY: "true" }, plugins: [plugin] }) };
};

const deleteSender = ({ server, user }) => user && deleteById(server.db, "users", user.id);

const deleteRecords = async (editor, { ids }) => {
  for (const list of ["offers", "media", "viewing-requests", "plots", "house-types"]) {
    assert.equal((await editor.delete(`/editor/${list}/${ids[list]}`)).status, 204, list);
  }
  await editor.delete(`/editor/developments/${ids.developments}`);
};

test("no route fails when its sender or its records are deleted after its checks", async (t) => {
  const { server, gap } = await startWithGap(t);
  const makeRecords = await prepareRecords(server);
  const colleague = await server.make.editor();
  const failures = [];
  for (const route of listRoutes(server).filter(({ path }) => path !== "/api/events")) {
    for (const isSender of [true, false]) {
      const records = await makeRecords();
      if (!isSender) records.ids.developments = records.ids.draft;
      gap.work = isSender ? deleteSender : () => deleteRecords(colleague, records);
      const { status } = await send(server, route, records);
      if (status >= 500) failures.push(`${route.method} ${route.path}`);
    }
  }
  assert.deepEqual(failures, []);
});

test("a viewing request that races the deletion of its plot and its sender still arrives", async (t) => {
  const { server, gap } = await startWithGap(t);
  const development = await server.make.development({ plots: Array(RACES).fill({}) });
  for (const [index, plot] of development.plots.entries()) {
    const buyer = await server.make.buyer();
    // Each race gives the request a longer start.
    const deleteSoon = async (request) => {
      for (let turn = 0; turn < index * index; turn++) await nextTurn();
      await Promise.all([server.change.deletePlot(plot.id), deleteSender(request)]);
    };
    let deleting;
    gap.work = (request) => void (deleting = deleteSoon(request));
    const body = viewingRequest(development, { id: plot.id, plotId: plot.id });
    assert.equal((await buyer.post("/viewing-requests", body)).status, 201);
    await deleting;
  }

  const { body: inbox } = await (await server.make.editor()).get("/editor/viewing-requests");
  assert.deepEqual(
    inbox.map(({ plotNumber }) => plotNumber).sort(),
    development.plots.map(({ plotNumber }) => plotNumber).sort(),
  );
});
