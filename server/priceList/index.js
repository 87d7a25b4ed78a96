import { buffer } from "node:stream/consumers";
import { z } from "zod";
import { MAX_PRICE_LIST_BYTES } from "../../domain/uploads.js";
import { recordRoute } from "../catalogue/editor/checks.js";
import { conflict, invalid, tooLarge, unsupportedType } from "../http/errors.js";
import { acceptUploads, overLimit, readUpload } from "../http/upload.js";
import { UnreadableFileError } from "../spreadsheets/UnreadableFileError.js";
import { applyPriceList, previewPriceList } from "./applyPriceList.js";
import { readWithoutStalling } from "./readWithoutStalling.js";

const route = recordRoute("developments", {
  summary: "Preview or apply a CSV or XLSX price list, sent as the multipart field `file`",
  description:
    "Answers `{changes, warnings, errors, unchangedCount, ignoredColumns, cursor, applied}`. " +
    "Applying is all or nothing: 400 if any row has an error, and 409 if `cursor` is given and " +
    "the list or its plots have changed since that preview.",
  querystring: z.object({ apply: z.stringbool().default(false), cursor: z.string().optional() }),
});

const checkSize = (size) => {
  if (size > MAX_PRICE_LIST_BYTES) throw overLimit("A price list", MAX_PRICE_LIST_BYTES);
};

async function readUploadedList(request) {
  try {
    return await readWithoutStalling(await buffer(readUpload(request, checkSize)));
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    if (error.isTooLarge) throw tooLarge(error.message);
    throw error.isWrongType ? unsupportedType(error.message) : invalid({ file: error.message });
  }
}

export default async function priceList(app) {
  await acceptUploads(app);

  app.post("/editor/developments/:id/price-list", route, async (request, reply) => {
    const { params, query, user } = request;
    const { rows, ignoredColumns } = await readUploadedList(request);
    const answer = (plan, applied = false) => ({ ...plan, ignoredColumns, applied });
    if (!query.apply) return answer(await previewPriceList(app.db, params.id, rows));

    const { plan, isStale } = await app.catalogue.write(user.id, (change) =>
      applyPriceList(change, params.id, rows, query.cursor),
    );
    if (isStale) {
      const message = "Some of these plots have changed since the preview. Check the new one.";
      throw conflict(message, { current: answer(plan) });
    }
    if (plan.errors.length === 0) return answer(plan, true);

    const [first] = plan.errors;
    const message = `Nothing was changed. Row ${first.row}: ${first.message}`;
    return reply.code(400).send({ error: { code: "invalid", message }, ...answer(plan) });
  });
}
