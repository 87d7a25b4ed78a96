import { PRICE_LIST_FACTS } from "../../domain/catalogue/listingFacts.js";
import { mapValues } from "../../domain/mapValues.js";
import { wordKey } from "../spreadsheets/readTable.js";
import { UnreadableFileError } from "../spreadsheets/UnreadableFileError.js";

/** The titles that sales teams give each column, as `titleKey` spells them. */
const COLUMNS = {
  plotNumber: /^(plot|unit)s?(no|nos|num|number|ref)?$/,
  houseType: /^(house|home|property|unit)?type(name)?$/,
  price: /^(asking|list|sale|sales|selling|current|release|plot)?prices?(gbp)?$/,
  status: /^((plot|sale|sales|current)?status|availability)$/,
  ...mapValues(PRICE_LIST_FACTS, ({ column }) => column.titles),
};

const titleKey = (title) => wordKey(title.replace(/\([^()]*\)/g, ""));

/** Marks a past price, a part of one, or one that only the sales team knows. */
const NOT_ASKED_TODAY =
  /\b(was|old|prev(ious)?|original|former|last (week|month|year)|sold|agreed|achieved|minimum|(?<!100% ?)share)\b/i;
const MAY_BE_ASKED_TODAY =
  /price|\b(now|new|today|current|latest|reduced|revised|updated|discounted|offer)\b/i;

const says = (pattern, title) => pattern.test(title.replace(/_|\B(?=price)/gi, " "));

const quoted = (titles) => titles.map((title) => `"${title}"`).join(" and ");

function checkPriceTitles(titles, columns) {
  const lookalikes = titles.filter((title) => /price|£/i.test(title));
  if (columns.price === undefined && lookalikes.length > 0) {
    throw new UnreadableFileError(
      `It is not clear whether ${quoted(lookalikes)} holds today's prices. Title the column that does "Price".`,
    );
  }
  const title = titles[columns.price] ?? "";
  if (/000|\bk\b|thousand|[€$]/i.test(title)) {
    throw new UnreadableFileError(`The column "${title}" must hold prices in whole pounds.`);
  }
}

/**
 * If these titles are a price list's heading, gives the position of each of its `columns` and the
 * `ignoredTitles`. `rivalsOfPrice` are the positions of ignored columns whose title could also
 * mean today's price.
 */
export function readHeading(titles) {
  const keys = titles.map(titleKey);
  const isOtherPrice = (at) => COLUMNS.price.test(keys[at]) && says(NOT_ASKED_TODAY, titles[at]);
  const matches = mapValues(COLUMNS, (pattern) =>
    [...keys.keys()].filter((at) => pattern.test(keys[at]) && !isOtherPrice(at)),
  );
  const columns = mapValues(matches, ([first]) => first);
  const hasValues = columns.status !== undefined || keys.some((key) => key.includes("price"));
  if (columns.plotNumber === undefined || !hasValues) return null;

  const doubled = Object.values(matches).find((positions) => positions.length > 1);
  if (doubled) {
    const both = quoted(doubled.slice(0, 2).map((at) => titles[at]));
    throw new UnreadableFileError(`The columns ${both} mean the same. Rename or delete one.`);
  }
  checkPriceTitles(titles, columns);

  const used = Object.values(columns);
  const ignored = [...titles.keys()].filter((at) => titles[at] && !used.includes(at));
  const isRival = (title) => says(MAY_BE_ASKED_TODAY, title) && !says(NOT_ASKED_TODAY, title);
  return {
    titles,
    columns,
    ignoredTitles: ignored.map((at) => titles[at]),
    rivalsOfPrice: ignored.filter((at) => isRival(titles[at])),
  };
}
