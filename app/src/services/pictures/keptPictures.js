import { pictureAtSize } from "@new-homes/domain/pictures";
import { SERVER_URL } from "../../constants/api";
import { getConnection } from "../api/connection";
import { reportError } from "../../utils/crashes/crashReports";
import pictureFiles from "./pictureFiles";

// A stored picture's address never gets new contents, so a copy never needs refreshing.

const DOWNLOAD_TIMEOUT_MS = 60_000;

let kept = new Map();
const failed = new Set();

const nameOf = (path) => path.replace(/[^\w.-]/g, "_");

export const restorePictures = () =>
  pictureFiles.list().then(
    (pictures) => void (kept = pictures),
    (error) => reportError(error, "listing kept pictures"),
  );

/** The device's own copy of the picture at this server path, if it has one. */
export const keptPicture = (path) => kept.get(nameOf(path));

/** Null unless the answer is a picture: a Wi-Fi login page answers 200 too. */
const fetchPicture = (path) =>
  fetch(SERVER_URL + path, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) }).then(
    (response) => (response.headers.get("content-type")?.startsWith("image/") ? response : null),
    () => null,
  );

const download = async (path) => {
  try {
    const response = await fetchPicture(path);
    if (response) kept.set(nameOf(path), await pictureFiles.write(nameOf(path), response));
  } catch (error) {
    reportError(error, "keeping a picture");
  }
};

/**
 * Makes the kept pictures exactly these, each `{url, size}`, as far as the network allows.
 * Resolves to whether it has them all.
 */
export const keepPictures = async (pictures) => {
  const ours = pictures.filter(({ url }) => url?.startsWith("/"));
  const paths = new Set(ours.map(({ url, size }) => pictureAtSize(url, size)));
  const names = new Set([...paths].map(nameOf));
  for (const name of kept.keys()) {
    if (names.has(name)) continue;
    kept.delete(name);
    await pictureFiles.remove(name);
  }
  for (const path of paths) {
    if (keptPicture(path) || failed.has(path) || getConnection().failure) continue;
    await download(path);
    if (!keptPicture(path)) failed.add(path);
  }
  return [...paths].every(keptPicture);
};

/** Failed downloads wait for this, or every live change would ask for them again. */
export const retryPictures = () => failed.clear();
