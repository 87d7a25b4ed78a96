import { MAX_PRICE_LIST_BYTES } from "../../domain/uploads.js";
import { runConfined } from "../confined/runConfined.js";
import { UnreadableFileError } from "../spreadsheets/UnreadableFileError.js";
import { readPriceList } from "./readPriceList.js";

const READER = { url: new URL("./readPriceList.js", import.meta.url), name: "readPriceList" };
/** Over a thousand plots, and read in less time than it takes to start a process. */
const QUICK_BYTES = 2 ** 16;

/** As `readPriceList`. The largest take seconds, for which buyers must not wait. */
export async function readWithoutStalling(bytes) {
  if (bytes.length <= QUICK_BYTES) return readPriceList(bytes);
  const { result, isOverLimit, thrown } = await runConfined({
    ...READER,
    args: [bytes],
    maxResultBytes: 3 * MAX_PRICE_LIST_BYTES,
  });
  if (isOverLimit) {
    const message = "The file is too large to open. Save the list alone, as CSV.";
    throw new UnreadableFileError(message, { isTooLarge: true });
  }
  if (!thrown) return result;
  const Failure = thrown.name === UnreadableFileError.name ? UnreadableFileError : Error;
  throw new Failure(thrown.message, thrown);
}
