import { readTogether } from "../../db/queries.js";
import { loadParts } from "./parts.js";

/** The rows written after `held`, or all of them when `held` is not a past state of this data. */
export const loadChanges = (db, held) =>
  readTogether(db, async (trx) => {
    const { epoch, version } = await trx
      .selectFrom("catalogueState")
      .selectAll()
      .executeTakeFirst();
    const isWhole = epoch !== held.epoch || version < held.version;
    const after = isWhole ? -1 : held.version;
    const changed = (table) => trx.selectFrom(table).selectAll().where("version", ">", after);
    const developments = await changed("developments")
      .where("releasedAt", "is not", null)
      .execute();
    const withNewDetail = developments.filter((row) => row.detailVersion > after);
    return {
      epoch,
      version,
      isWhole,
      developments,
      parts: await loadParts(
        trx,
        withNewDetail.map((row) => row.id),
      ),
      plots: await changed("plots").execute(),
      removedPlots: await changed("removedPlots").execute(),
    };
  });
