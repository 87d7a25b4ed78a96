import { randomUUID } from "node:crypto";
import { readTogether } from "../../db/queries.js";
import {
  readDevelopment,
  readHouseType,
  readMedia,
  readOffer,
  readPlot,
  readRelease,
} from "../../catalogue/editor/queries.js";
import * as writes from "../../catalogue/write/index.js";

export const DAY_MS = 24 * 60 * 60 * 1000;
export const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

export const DEVELOPMENT = {
  name: "Larkfield Rise",
  town: "Winchester",
  county: "Hampshire",
  lat: 51.0632,
  lng: -1.308,
  summary: "Family homes on the edge of the water meadows.",
};

export const SALES_SUITE = {
  name: "Larkfield Rise sales suite",
  phone: "+441632960123",
  email: "larkfield@example.com",
  openingHours: "Thursday to Monday, 10:00 to 17:00",
  address: "1 Lark Lane, Winchester",
};

export const HOUSE_TYPE = {
  name: "The Alder",
  bedrooms: 3,
  bathrooms: 2,
  areaM2: 97,
  floorPlans: [
    {
      floorLabel: "Ground floor",
      rooms: [
        { name: "Living room", lengthM: 4.2, widthM: 3.65 },
        { name: "Kitchen", lengthM: 3.9, widthM: 2.8 },
      ],
    },
    { floorLabel: "First floor", rooms: [{ name: "Bedroom 1", lengthM: 3.8, widthM: 3.1 }] },
  ],
};

const plotAt = (index, houseType, fields) => ({
  houseTypeId: houseType.id,
  plotNumber: String(index + 1),
  status: "available",
  priceGbp: 450_000,
  hotspotX: ((index % 10) + 0.5) / 10,
  hotspotY: ((Math.floor(index / 10) % 10) + 0.5) / 10,
  ...fields,
});

/** Builders and editors of catalogue records. They write as the routes do, so streams hear them. */
export const catalogueBuilders = (server) => {
  const write = (work) => server.app.catalogue.write(null, work);
  const read = (id) => readTogether(server.db, (trx) => readDevelopment(trx, id));
  const save = (writer, reader) => (id, fields) =>
    write(async (change) => reader(change.trx, (await writer(change, id, fields)).id));
  const add = (writer, reader, defaults) => (development, fields) =>
    save(writer, reader)(development.id, { ...defaults(), ...fields });

  /**
   * A published development with one available plot at £450,000, unless told otherwise. A plot's
   * `houseType` is an index into `houseTypes`. `daysAgo` makes it, and so its prices, that old.
   */
  const development = async ({
    status = "published",
    plots = [{}],
    houseTypes = [{}],
    salesSuite = {},
    publishAt,
    daysAgo,
    ...fields
  } = {}) => {
    const build = async (change) => {
      const { id } = await writes.createDevelopment(change, { ...DEVELOPMENT, ...fields });
      if (salesSuite) await writes.saveSalesSuite(change, id, { ...SALES_SUITE, ...salesSuite });
      const types = [];
      for (const houseType of houseTypes) {
        const name = types.length === 0 ? HOUSE_TYPE.name : `Type ${types.length + 1}`;
        types.push(await writes.createHouseType(change, id, { ...HOUSE_TYPE, name, ...houseType }));
      }
      const toPlot = ({ houseType = 0, ...plot }, index) => plotAt(index, types[houseType], plot);
      await writes.createPlots(change, id, plots.map(toPlot));
      await writes.updateDevelopment(change, id, { status, publishAt });
      return id;
    };
    const backdated = () =>
      writes.writeCatalogue(server.db, build, { now: fromNow(-daysAgo * DAY_MS) });
    return read(await (daysAgo ? backdated() : write(build)));
  };

  return {
    make: {
      development,
      houseType: add(writes.createHouseType, readHouseType, () => ({
        ...HOUSE_TYPE,
        name: `The ${randomUUID().slice(0, 8)}`,
      })),
      plot: async ({ id }, fields) => {
        const { plots, houseTypes } = await read(id);
        return save(writes.createPlot, readPlot)(id, plotAt(plots.length, houseTypes[0], fields));
      },
      offer: add(writes.createOffer, readOffer, () => ({
        title: "Stamp duty paid",
        body: "Reserve this month and we pay your stamp duty.",
        startsAt: fromNow(-DAY_MS),
        endsAt: fromNow(30 * DAY_MS),
      })),
      /** Of every coming-soon plot of `development`, tomorrow, unless told otherwise. */
      release: (development, fields) =>
        save(writes.createRelease, readRelease)(development.id, {
          releaseAt: fromNow(DAY_MS),
          plots: development.plots
            .filter(({ status }) => status === "coming_soon")
            .map(({ id }) => ({ plotId: id, priceGbp: 410_000 })),
          ...fields,
        }),
      media: add(writes.createMedia, readMedia, () => ({
        kind: "image",
        url: "/media/missing/screen.webp",
        title: "The street",
      })),
    },
    change: {
      development: async (id, fields) => {
        await write((change) => writes.updateDevelopment(change, id, fields));
        return read(id);
      },
      houseType: save(writes.updateHouseType, readHouseType),
      plot: save(writes.updatePlot, readPlot),
      offer: save(writes.updateOffer, readOffer),
      release: save(writes.updateRelease, readRelease),
      deletePlot: (id) => write((change) => writes.deletePlot(change, id)),
    },
  };
};
