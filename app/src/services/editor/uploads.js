import client from "../api/client";
import { refreshEditorData } from "./editorCache";
import fileBody from "./fileBody";

const PRICE_LIST_TIMEOUT_MS = 120_000;

const sendFile = async (url, file, options) =>
  (await client.request({ method: "post", url, ...fileBody(file), ...options })).data;

/** Resolves to the stored file's address. `onProgress` gets the share sent, from 0 to 1. */
export const uploadMedia = async (file, { onProgress, signal }) => {
  const { url } = await sendFile("/editor/media", file, {
    // A timeout would cover the whole upload, however well it was going.
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
};

const sendPriceList = (developmentId, file, params) =>
  sendFile(`/editor/developments/${developmentId}/price-list`, file, {
    params,
    timeout: PRICE_LIST_TIMEOUT_MS,
  });

export const previewPriceList = (developmentId, file) => sendPriceList(developmentId, file);

export const applyPriceList = (developmentId, file, { cursor }) =>
  sendPriceList(developmentId, file, { apply: true, cursor }).finally(() => {
    refreshEditorData();
  });
