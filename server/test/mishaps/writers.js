import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createClient } from "../client.js";
import { fromAnywhere } from "../routes.js";
import { until } from "../until.js";
import { fileForm } from "../builders/uploads.js";
import { viewingRequest } from "../builders/viewings.js";

const PLOTS = 40;
const FIRST_PRICE = 300_000;

// What fetch throws when the connection is refused or broken.
const unlessCutOff = (error) => (error instanceof TypeError ? null : Promise.reject(error));

/**
 * An editor who reprices a whole development by price list, and buyers who ask for viewings, all
 * without a pause. They remember what was acknowledged. The server needs TRUST_PROXY.
 */
export const prepareWriters = async ({ make }) => {
  const development = await make.development({
    plots: Array(PLOTS).fill({ priceGbp: FIRST_PRICE }),
  });
  const { token } = await make.editor();
  const acknowledged = { priceGbp: FIRST_PRICE, viewingIds: [] };
  const refusals = [];
  let lastPriceSent = FIRST_PRICE;

  const succeeds = async (request) => {
    const answer = await request.catch(unlessCutOff);
    if (answer?.status >= 300) refusals.push(`${answer.status} ${answer.body.error.code}`);
    return answer?.status < 300;
  };
  const reprice = async ({ apiUrl }) => {
    const priceGbp = ++lastPriceSent;
    const rows = development.plots.map(({ plotNumber }) => `${plotNumber},${priceGbp}`);
    const file = fileForm(["Plot,Price", ...rows].join("\n"));
    const url = `/editor/developments/${development.id}/price-list?apply=true`;
    if (await succeeds(createClient(apiUrl, token).post(url, file)))
      acknowledged.priceGbp = priceGbp;
  };
  const askForViewing = async ({ apiUrl }) => {
    const body = viewingRequest(development, { id: randomUUID() });
    const request = createClient(apiUrl).post("/viewing-requests", body, {
      headers: fromAnywhere(),
    });
    if (await succeeds(request)) acknowledged.viewingIds.push(body.id);
  };

  /** Writes to `server` until the function that this returns is called. */
  const start = (server) => {
    let isRunning = true;
    const repeat = async (write) => {
      while (isRunning) await write(server);
    };
    const loops = Promise.all([reprice, askForViewing, askForViewing].map(repeat));
    return () => {
      isRunning = false;
      return loops;
    };
  };

  /** Whatever was acknowledged is there. Whatever was not is there whole, or not at all. */
  const assertNothingLost = async ({ apiUrl }) => {
    const { body } = await createClient(apiUrl).get(`/developments/${development.id}`);
    const { fromPriceGbp } = body;
    assert.ok(fromPriceGbp >= acknowledged.priceGbp, "An acknowledged price list was lost");
    assert.deepEqual(
      body.plots.map((plot) => plot.priceGbp),
      Array(PLOTS).fill(fromPriceGbp),
    );
    const editor = createClient(apiUrl, token);
    const history = await editor.get(`/editor/plots/${body.plots.at(-1).id}/history`);
    assert.equal(history.body[0].priceGbp, fromPriceGbp);

    const missing = new Set(acknowledged.viewingIds);
    for (let query = "?limit=500"; query;) {
      const page = await editor.get(`/editor/viewing-requests${query}`);
      for (const { id } of page.body) missing.delete(id);
      const before = page.headers.get("x-next-cursor");
      query = before && `?limit=500&before=${before}`;
    }
    assert.deepEqual([...missing], [], "An acknowledged viewing request was lost");
  };

  /** Resolves once both kinds of write have been acknowledged afresh. */
  const progress = () => {
    const [price, viewings] = [acknowledged.priceGbp, acknowledged.viewingIds.length];
    return until(() => acknowledged.priceGbp > price && acknowledged.viewingIds.length > viewings);
  };

  return { development, token, refusals, start, progress, assertNothingLost };
};
