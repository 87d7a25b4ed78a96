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

/** Excel on Windows saves CSV as Windows-1252. */
const decode = (bytes) =>
  text(new TextDecoderStream({ defaultEncoding: "windows-1252", minConfidence: 0.96 }).end(bytes));

/** A CSV file as one candidate sheet for each separator: the one with a heading is the right one. */
export async function csvSheets(bytes) {
  const content = await decode(bytes);
  return SEPARATORS.map((delimiter) => ({
    // Under the wrong separator a quote can seem to be left open, which is no fault of the file.
    topRows: (count) =>
      parse(content, { ...FORGIVING, delimiter, to: count, skip_records_with_error: true }),
    forEachRow(visit) {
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
