import { inBatches, readTogether } from "../../db/queries.js";
import { Mirror } from "./Mirror.js";
import { loadParts } from "./parts.js";

const DEVELOPMENTS_AT_A_TIME = 5;

const readState = (db) => db.selectFrom("catalogueState").selectAll().executeTakeFirstOrThrow();

const released = (db) => db.selectFrom("developments").where("releasedAt", "is not", null);

/** The whole catalogue. Taken a few developments at a time, its rows never all stand in memory. */
export const loadMirror = (db) =>
  readTogether(db, async (trx) => {
    const state = await readState(trx);
    const mirror = new Mirror(state);
    const rows = await released(trx).selectAll().execute();
    for (const developments of inBatches(rows, DEVELOPMENTS_AT_A_TIME)) {
      const ids = developments.map(({ id }) => id);
      const theirs = (table) =>
        trx.selectFrom(table).selectAll().where("developmentId", "in", ids).execute();
      mirror.apply({
        version: state.version,
        developments,
        parts: await loadParts(trx, ids),
        plots: await theirs("plots"),
        removedPlots: await theirs("removedPlots"),
      });
    }
    return mirror;
  });

/** The rows written since `mirror`'s version, or null if the data is no longer what it mirrors. */
export const loadChanges = (db, mirror) =>
  readTogether(db, async (trx) => {
    const { epoch, version } = await readState(trx);
    if (epoch !== mirror.epoch || version < mirror.version) return null;
    const changed = (query) => query.selectAll().where("version", ">", mirror.version).execute();
    const developments = await changed(released(trx));
    const withNewDetail = developments.filter((row) => row.detailVersion > mirror.version);
    return {
      version,
      developments,
      parts: await loadParts(
        trx,
        withNewDetail.map(({ id }) => id),
      ),
      plots: await changed(trx.selectFrom("plots")),
      removedPlots: await changed(trx.selectFrom("removedPlots")),
    };
  });
