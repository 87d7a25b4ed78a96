import { text } from "node:stream/consumers";
import TextDecoderStream from "autodetect-decoder-stream";
import { CsvError, parse } from "csv-parse/sync";
import { UnreadableFileError } from "./UnreadableFileError.js";

const SEPARATORS = [",", ";", "\t", "|"];

const FORGIVING = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const TOP_BYTES = 2 ** 18;

/** The decoder needs thirty times the memory of what it examines, and downloads reach 100 MB. */
const EXAMINED_BYTES = 2 ** 23;

/** The default is what Excel on Windows saves. */
function decode(bytes, defaultEncoding = "windows-1252") {
  const decoder = new TextDecoderStream({ defaultEncoding, minConfidence: 0.96 });
  decoder.write(bytes.subarray(0, EXAMINED_BYTES));
  return text(decoder.end(bytes.subarray(EXAMINED_BYTES)));
}

/** Excel saves every row that was ever formatted, which can be a million empty ones. */
function withoutEmptyEnd(content) {
  let end = content.length;
  while (end > 0 && ",;\t|\r\n ".includes(content[end - 1])) end -= 1;
  return content.slice(0, end);
}

/** A CSV file as one candidate sheet for each separator: the one with a heading is the right one. */
export async function csvSheets(bytes) {
  const top = await decode(bytes.subarray(0, TOP_BYTES));
  return SEPARATORS.map((delimiter) => ({
    // Under the wrong separator a quote can seem to be left open, which is no fault of the file.
    topRows: (count) =>
      parse(top, { ...FORGIVING, delimiter, to: count, skip_records_with_error: true }),
    async forEachRow(visit, usualEncoding) {
      const content = withoutEmptyEnd(await decode(bytes, usualEncoding));
      let index = 0;
      try {
        parse(content, {
          ...FORGIVING,
          delimiter,
          on_record: (cells) => void visit(cells, index++),
        });
      } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new UnreadableFileError(
          `Row ${index + 1} has a quotation mark that is never closed.`,
        );
      }
    },
  }));
}
