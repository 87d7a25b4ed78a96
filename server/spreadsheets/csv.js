import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import TextDecoderStream from "autodetect-decoder-stream";
import { CsvError, parse as parseStream } from "csv-parse";
import { parse } from "csv-parse/sync";
import { peek } from "./peek.js";
import { UnreadableFileError } from "./UnreadableFileError.js";

const SEPARATORS = [",", ";", "\t", "|"];
const BETWEEN_CELLS = new Set(Buffer.from(`${SEPARATORS.join("")}\r\n `));

const FORGIVING = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The parser is given this much at a time. No row of a real list is as long. */
const PIECE_BYTES = 2 ** 18;

/** Excel saves every row that was ever formatted, which can be a million empty ones. */
async function* withoutEmptyEnd(blocks) {
  let last = Buffer.alloc(0);
  for await (const block of blocks) {
    yield last;
    last = block;
  }
  yield last.subarray(0, last.findLastIndex((byte) => !BETWEEN_CELLS.has(byte)) + 1);
}

async function forEachRow(blocks, delimiter, visit) {
  let index = 0;
  const unending = () =>
    new UnreadableFileError(
      `Row ${index + 1} has a quotation mark that is never closed, or is far too long.`,
    );
  // The parser holds a row until it ends, so one that never does would fill the memory.
  async function* pieces() {
    for await (const bytes of withoutEmptyEnd(blocks)) {
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        const [piece, indexBefore] = [bytes.subarray(at, at + PIECE_BYTES), index];
        yield piece;
        if (piece.length === PIECE_BYTES && index === indexBefore) throw unending();
      }
    }
  }
  const on_record = (cells) => void visit(cells, index++);
  try {
    await pipeline(pieces, parseStream({ ...FORGIVING, delimiter, on_record }).resume());
  } catch (error) {
    throw error instanceof CsvError ? unending() : error;
  }
}

/** A CSV file as one candidate sheet for each separator: the one with a heading is the right one. */
export async function csvSheets(blocks) {
  const asUtf8 = Readable.from(blocks).compose(new TextDecoderStream());
  const { first, all } = await peek(asUtf8);
  const top = first.subarray(0, PIECE_BYTES);
  return SEPARATORS.map((delimiter) => ({
    // Under the wrong separator a quote can seem to be left open, which is no fault of the file.
    topRows: (count) =>
      parse(top, { ...FORGIVING, delimiter, to: count, skip_records_with_error: true }),
    forEachRow: (visit) => forEachRow(all, delimiter, visit),
  }));
}
