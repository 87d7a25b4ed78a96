import client from "../api/client";
import { changeHeld, editorKey, refreshEditorData } from "./editorCache";

const PART_PATHS = {
  houseTypes: "house-types",
  plots: "plots",
  offers: "offers",
  media: "media",
  releases: "releases",
};

const pathOf = (id) => `/editor/developments/${encodeURIComponent(id)}`;

const query = (queryKey, path) => ({
  queryKey,
  queryFn: async ({ signal }) => (await client.get(path, { signal })).data,
});

export const developmentsQuery = () => query(editorKey("developments"), "/editor/developments");

export const developmentQuery = (id) => query(editorKey("development", id), pathOf(id));

export const previewQuery = (id) => query(editorKey("preview", id), `${pathOf(id)}/preview`);

export const reachQuery = (id) => query(editorKey("reach", id), `${pathOf(id)}/reach`);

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

/** The server knows a form's repeated save by its `formKey`, and so adds one record at most. */
const keyed = (formKey) => ({ headers: { "Idempotency-Key": formKey } });

export const createDevelopment = async (fields, formKey) =>
  (await client.post("/editor/developments", fields, keyed(formKey))).data;

export const changeDevelopment = (id, fields) =>
  write(id, client.patch(pathOf(id), fields), (_held, saved) => saved);

/** Its `version` also rises when a colleague saves any of its parts. */
export const deleteDevelopment = ({ id, version: expectedVersion }) =>
  write(id, client.delete(pathOf(id), { params: { expectedVersion } }), (held) => held);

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

const holdIn = (list) => (held, saved) => ({ ...held, [list]: withRecord(held[list], saved) });

const partPath = (list, id) => `/editor/${PART_PATHS[list]}/${id}`;

/** Adds to one of a development's lists ("plots", "offers"…) or, given an `id`, changes a record. */
export const savePart = ({ developmentId, list, id }, fields, formKey) =>
  write(
    developmentId,
    id
      ? client.patch(partPath(list, id), fields, keyed(formKey))
      : client.post(`${pathOf(developmentId)}/${PART_PATHS[list]}`, fields, keyed(formKey)),
    holdIn(list),
  );

export const deletePart = ({ developmentId, list, id }, { updatedAt: expectedUpdatedAt }) =>
  write(
    developmentId,
    client.delete(partPath(list, id), { params: { expectedUpdatedAt } }),
    (held) => ({
      ...held,
      [list]: held[list].filter((record) => record.id !== id),
    }),
  );

export const endOffer = ({ developmentId, id }) =>
  write(developmentId, client.post(`${partPath("offers", id)}/end`), holdIn("offers"));

/** Puts an item just before the one with `beforeId`, or last if that is null. */
export const placeMedia = ({ developmentId, id }, beforeId) =>
  write(
    developmentId,
    client.put(`${partPath("media", id)}/place`, { beforeId }),
    (held, media) => ({ ...held, media }),
  );
