import assert from "node:assert/strict";
import { test } from "node:test";
import { updateById } from "../../db/queries.js";
import { DEVELOPMENT, HOUSE_TYPE, SALES_SUITE } from "../../test/builders/catalogue.js";
import { fileForm } from "../../test/builders/uploads.js";
import { startServer } from "../../test/server.js";

const SWAPPED = { lat: DEVELOPMENT.lng, lng: DEVELOPMENT.lat };

const setUp = async (t, fields) => {
  const server = await startServer(t);
  const development = await server.make.development({ houseTypes: [{}, {}], ...fields });
  const [alder, other] = development.houseTypes.toSorted((a, b) => a.name.localeCompare(b.name));
  return {
    server,
    alder,
    other,
    editor: await server.make.editor(),
    site: `/editor/developments/${development.id}`,
    plot: `/editor/plots/${development.plots[0].id}`,
    otherType: `/editor/house-types/${other.id}`,
    newPlot: { houseTypeId: alder.id, plotNumber: "9", status: "available" },
  };
};

test("a slip is refused beside its field, in a new record and in a change", async (t) => {
  const { editor, site, plot, otherType, newPlot } = await setUp(t);
  const before = (await editor.get(site)).body;
  const cases = [
    ["post", "/editor/developments", { ...DEVELOPMENT, ...SWAPPED }, 400, "lat", /wrong way round/],
    ["patch", site, SWAPPED, 400, "lat", /wrong way round/],
    ["patch", site, { lng: 13.08 }, 400, "lng", /outside the UK/],
    ["post", `${site}/plots`, { ...newPlot, priceGbp: 450 }, 400, "priceGbp", /from 10,000/],
    ["patch", plot, { priceGbp: 9999 }, 400, "priceGbp", /from 10,000/],
    ["post", `${site}/plots`, { ...newPlot, plotNumber: "Plot 1" }, 409, "plotNumber", /already/],
    ["patch", plot, { plotNumber: "Plot" }, 400, "plotNumber", /required/],
    ["post", `${site}/house-types`, HOUSE_TYPE, 409, "name", /already/],
    ["patch", otherType, { name: "the  ALDER" }, 409, "name", /already/],
  ];
  for (const [method, path, body, status, field, message] of cases) {
    const answer = await editor[method](path, body);
    assert.equal(answer.status, status, JSON.stringify(body));
    assert.match(answer.body.error.fields[field], message);
  }
  assert.deepEqual((await editor.get(site)).body, before);
});

test("Plot 7 is plot 7, and an ampersand may be part of an e-mail address", async (t) => {
  const { editor, site, plot, newPlot } = await setUp(t);
  const email = "Sales&Marketing@example.com";
  const added = await editor.post(`${site}/plots`, { ...newPlot, plotNumber: "Plot 7" });
  const changed = await editor.patch(plot, { plotNumber: "plot no. 8A" });
  const suite = await editor.put(`${site}/sales-suite`, { ...SALES_SUITE, email });
  assert.deepEqual(
    [added.body.plotNumber, changed.body.plotNumber, suite.body.email],
    ["7", "8A", email],
  );
});

test("records that already hold a slip open, take other changes, and can be corrected", async (t) => {
  const { server, editor, site, plot, other, otherType } = await setUp(t, {
    ...SWAPPED,
    plots: [{ plotNumber: "Plot 7", priceGbp: 450 }],
  });
  await updateById(server.db, "houseTypes", other.id, { name: HOUSE_TYPE.name });
  const saves = [
    [site, { ...SWAPPED, town: "Romsey" }],
    [plot, { status: "reserved" }],
    [otherType, { name: HOUSE_TYPE.name, areaM2: 100 }],
    [site, { lat: DEVELOPMENT.lat, lng: DEVELOPMENT.lng }],
    [plot, { plotNumber: "Plot 7" }],
    [otherType, { name: "The Oak" }],
  ];
  assert.equal((await editor.get(site)).body.plots[0].priceGbp, 450);
  for (const [path, body] of saves) {
    assert.equal((await editor.patch(path, body)).status, 200, JSON.stringify(body));
  }
  await editor.post(`${site}/price-list?apply=true`, fileForm("Plot,Price\n7,450000"));

  const { lat, plots } = (await editor.get(site)).body;
  assert.deepEqual([lat, plots[0].plotNumber, plots[0].priceGbp], [DEVELOPMENT.lat, "7", 450_000]);
});
