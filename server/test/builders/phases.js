import { startServer } from "../server.js";
import { wallClock } from "../wallClock.js";
import { fileForm } from "./uploads.js";

export const MINUTE_MS = 60_000;
export const FRIDAY = "2030-06-07T12:00:00.000Z";
/** 10:00 in the UK. */
export const SATURDAY = "2030-06-08T09:00:00.000Z";
export const SUNDAY = "2030-06-09T09:00:00.000Z";

const startPlainly = async (t) => ({ server: await startServer(t) });

/** A server on Friday, with a listed development of three unpriced coming-soon plots. */
export const startWithPhase = async (t, fields, start = startPlainly) => {
  const setClock = wallClock(t, Date.parse(FRIDAY));
  const { server, ...extras } = await start(t);
  const plots = Array(3).fill({ status: "coming_soon", priceGbp: null });
  const development = await server.make.development({ plots, ...fields });
  const editor = await server.make.editor();
  const site = `/editor/developments/${development.id}`;
  const plotIds = development.plots.map(({ id }) => id);
  return {
    ...extras,
    server,
    development,
    editor,
    site,
    plotIds,
    setClock,
    /** Sets the clock, and waits for the server to have done what is then due. */
    passTo: async (time, offsetMs) => {
      setClock(time, offsetMs);
      const waiting = server.db.selectFrom("catalogueState").select("nextDueAt");
      do await server.app.catalogue.current();
      while (Date.parse((await waiting.executeTakeFirst()).nextDueAt) <= Date.now());
    },
    /** Releases the first plots, one for each of `prices`. */
    release: (prices, releaseAt, options) => {
      const priced = prices.map((priceGbp, index) => ({ plotId: plotIds[index], priceGbp }));
      return editor.post(`${site}/releases`, { releaseAt, plots: priced }, options);
    },
    applyList: (csv) => editor.post(`${site}/price-list?apply=true`, fileForm(csv)),
    forEditor: async () => (await editor.get(site)).body,
    forBuyers: async () => (await server.guest.get(`/developments/${development.id}`)).body,
  };
};
