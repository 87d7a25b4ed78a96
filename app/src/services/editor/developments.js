import client from "../api/client";
import { changeHeld, editorKey, refreshEditorData } from "./editorCache";

const PART_PATHS = { houseTypes: "house-types", plots: "plots", offers: "offers", media: "media" };

const pathOf = (id) => `/editor/developments/${encodeURIComponent(id)}`;

const query = (queryKey, path) => ({
  queryKey,
  queryFn: async ({ signal }) => (await client.get(path, { signal })).data,
});

export const developmentsQuery = () => query(editorKey("developments"), "/editor/developments");

export const developmentQuery = (id) => query(editorKey("development", id), pathOf(id));

export const plotHistoryQuery = (id) =>
  query(editorKey("history", id), `/editor/plots/${id}/history`);

/** `apply(development, saved)` gives the development as the save left it. */
const write = async (developmentId, request, apply) => {
  try {
    const { data } = await request;
    changeHeld(editorKey("development", developmentId), (held) => apply(held, data));
    return data;
  } finally {
    // Also after a failure, which may be a colleague's save or a reply lost on its way back.
    refreshEditorData();
  }
};

/** However often a form is saved with the same `formKey`, it adds one record. */
const add = (path, fields, formKey) =>
  client.post(path, fields, { headers: { "Idempotency-Key": formKey } });

export const createDevelopment = async (fields, formKey) =>
  (await add("/editor/developments", fields, formKey)).data;

export const changeDevelopment = (id, fields) =>
  write(id, client.patch(pathOf(id), fields), (_held, saved) => saved);

// No suite was saved at this time, so one that a colleague has just added counts as a conflict.
const NEVER_SAVED = "2000-01-01T00:00:00.000Z";

export const saveSalesSuite = (id, fields) =>
  write(
    id,
    client.put(`${pathOf(id)}/sales-suite`, { expectedUpdatedAt: NEVER_SAVED, ...fields }),
    (held, salesSuite) => ({ ...held, salesSuite }),
  );

const withRecord = (records, saved) =>
  records.some(({ id }) => id === saved.id)
    ? records.map((record) => (record.id === saved.id ? saved : record))
    : [...records, saved];

/** Adds to one of a development's lists ("plots", "offers"…) or, given an `id`, changes a record. */
export const savePart = ({ developmentId, list, id }, fields, formKey) =>
  write(
    developmentId,
    id
      ? client.patch(`/editor/${PART_PATHS[list]}/${id}`, fields)
      : add(`${pathOf(developmentId)}/${PART_PATHS[list]}`, fields, formKey),
    (held, saved) => ({ ...held, [list]: withRecord(held[list], saved) }),
  );

export const deletePart = ({ developmentId, list, id }) =>
  write(developmentId, client.delete(`/editor/${PART_PATHS[list]}/${id}`), (held) => ({
    ...held,
    [list]: held[list].filter((record) => record.id !== id),
  }));

export const saveMediaOrder = async (media) => {
  for (const [sortOrder, { id, developmentId, sortOrder: before }] of media.entries()) {
    if (sortOrder !== before) await savePart({ developmentId, list: "media", id }, { sortOrder });
  }
};
