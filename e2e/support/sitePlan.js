import assert from "node:assert/strict";
import sharp from "sharp";
import { savePicture } from "../../server/media/pictureStore.js";
import { eventually } from "./lists.js";

/** Stores an SVG drawing as an upload would be, and gives its address. */
export const drawPicture = async (server, { width, height }, shapes = "") => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#CFE5B8"/>${shapes}</svg>`;
  return savePicture(server.settings.mediaDir, await sharp(Buffer.from(svg)).png().toBuffer());
};

/** A development whose plan has its plots in even rows, each hotspot on a house. */
export const makeSite = async (
  server,
  plots,
  { shape = { width: 2000, height: 1500 }, ...fields } = {},
) => {
  const side = Math.ceil(Math.sqrt(plots.length));
  const placed = plots.map((plot, index) => ({
    hotspotX: ((index % side) + 0.5) / side,
    hotspotY: (Math.floor(index / side) + 0.5) / side,
    ...plot,
  }));
  const houses = placed
    .filter((plot) => plot.hotspotX !== null)
    .map(
      (plot) =>
        `<circle cx="${plot.hotspotX * 100}%" cy="${plot.hotspotY * 100}%" r="${25 / side}%" fill="#B5654A"/>`,
    );
  const sitePlanImageUrl = await drawPicture(server, shape, houses.join(""));
  return server.make.development({ plots: placed, sitePlanImageUrl, ...fields });
};

export const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Resolves with the zoomed picture's box on screen, once it has stopped moving. */
export const restingBox = async (page) => {
  const picture = page.getByTestId("zoomed-picture").last();
  await picture.waitFor();
  return picture.evaluate(async (element) => {
    const read = () => JSON.stringify(element.getBoundingClientRect());
    for (let last, stillFrames = 0; stillFrames < 12;) {
      await new Promise(requestAnimationFrame);
      stillFrames = read() === last ? stillFrames + 1 : 0;
      last = read();
    }
    return JSON.parse(read());
  });
};

/** The picture's box once `action` has moved it and it has come to rest. */
export const zoomedBy = async (page, action) => {
  const picture = await page.getByTestId("zoomed-picture").last().elementHandle();
  const before = await picture.evaluate((element) => element.style.transform);
  await action();
  await page.waitForFunction(
    ([element, was]) => element.style.transform !== was,
    [picture, before],
  );
  return restingBox(page);
};

export const hotspotsOn = (page) => page.getByTestId(/^hotspot-/);

/** The colours of the shapes under the middle of a plot's number. */
export const fillsUnder = (page, plotNumber) =>
  page.getByTestId(`hotspot-${plotNumber}`).evaluate((label) => {
    const { x, y, width, height } = label.getBoundingClientRect();
    const middle = new DOMPoint(x + width / 2, y + height / 2);
    return [...label.parentElement.querySelectorAll("path")]
      .filter((path) => path.isPointInFill(middle.matrixTransform(path.getScreenCTM().inverse())))
      .map((path) => path.getAttribute("fill"));
  });

export const turnsReserved = (page, plotNumber) =>
  eventually(async () => assert.deepEqual(await fillsUnder(page, plotNumber), ["#B45309"]));

export const tilesOn = (page) => page.getByTestId("marker-tile");
