import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { PRICE_LIST_FACTS } from "../../domain/catalogue/listingFacts.js";
import { mapValues } from "../../domain/mapValues.js";
import { plotNumberKey } from "../../domain/plots/plots.js";
import { canMoveStatus, statusWord } from "../../domain/plots/plotStatus.js";
import { plotSchema } from "../../domain/schemas/catalogue.js";
import { wordKey } from "../spreadsheets/readTable.js";
import { findWarnings } from "./warnings.js";

const listedPlotSchema = plotSchema.pick({
  plotNumber: true,
  priceGbp: true,
  ...mapValues(PRICE_LIST_FACTS, () => true),
});

/** Spreadsheets drop and add zeros, and people add spaces: "007", "7.0" and "7" are one plot. */
const loosePlotKey = (plotNumber) =>
  plotNumberKey(plotNumber).replace(/\s|\.0+$|(?<![\d.])0+(?=\d)/g, "");

const looseHouseTypeKey = (name) => wordKey(name.replace(/^the /i, ""));

/** Finds the records with a name: those spelt exactly so, or else those spelt loosely so. */
function finder(records, nameOf, looseKey) {
  const byKey = new Map();
  for (const record of records) {
    const key = looseKey(nameOf(record));
    byKey.set(key, [...(byKey.get(key) ?? []), record]);
  }
  return (name) => {
    const similar = byKey.get(looseKey(name)) ?? [];
    const exact = similar.filter((record) => nameOf(record).toLowerCase() === name.toLowerCase());
    return exact.length > 0 ? exact : similar;
  };
}

/** What a row leaves empty stays as it is. A new plot with no status is on sale if it has a price. */
const valuesAfter = (row, plot) => ({
  priceGbp: row.priceGbp ?? plot?.priceGbp ?? null,
  status: row.status ?? plot?.status ?? (row.priceGbp ? "available" : "coming_soon"),
  ...mapValues(PRICE_LIST_FACTS, (_fact, field) => row[field] ?? plot?.[field] ?? null),
});

/** A plot that goes on waiting for its release is compared, and repriced, at the release's price. */
const asListed = (row, plot) =>
  plot?.releaseId && (row.status ?? plot.status) === "coming_soon"
    ? { ...plot, priceGbp: plot.releasePriceGbp ?? plot.priceGbp, inRelease: true }
    : plot;

function houseTypeError({ plotNumber, houseTypeName }, plot, namedTypes, houseTypes) {
  if (!houseTypeName) return plot ? null : `Plot ${plotNumber} is new, so it needs a house type.`;
  if (namedTypes.length === 0) return `This development has no house type "${houseTypeName}".`;
  if (!plot) return namedTypes.length > 1 ? `Several house types match "${houseTypeName}".` : null;
  if (namedTypes.some(({ id }) => id === plot.houseTypeId)) return null;
  const { name } = houseTypes.find(({ id }) => id === plot.houseTypeId);
  return `Plot ${plot.plotNumber} is ${name}, not ${houseTypeName}. If that has changed, edit the plot first.`;
}

function statusError({ status }, plot) {
  if (!plot || !status || canMoveStatus(plot.status, status, { skipForward: true })) return null;
  return `Plot ${plot.plotNumber} is ${statusWord(plot.status)}, and cannot become ${statusWord(status)}.`;
}

/**
 * Sets a list's rows against a development's plots and house types. The `cursor` stands for this
 * plan and for the listed plots as they are now, so it differs once either does.
 */
export function planChanges(rows, { plots, houseTypes }) {
  const findPlots = finder(plots, (plot) => plot.plotNumber, loosePlotKey);
  const findTypes = finder(houseTypes, (type) => type.name, looseHouseTypeKey);
  const plan = { changes: [], warnings: [], errors: [], unchangedCount: 0 };
  const firstRows = new Map();
  const versions = [];
  const goodLines = [];

  const repeatError = ({ row, plotNumber }, plot) => {
    const key = plot?.id ?? loosePlotKey(plotNumber);
    if (firstRows.has(key)) return `Plot ${plotNumber} is already on row ${firstRows.get(key)}.`;
    firstRows.set(key, row);
    return null;
  };

  for (const row of rows) {
    const [stored, lookalike] = row.plotNumber ? findPlots(row.plotNumber) : [];
    const plot = asListed(row, stored);
    const namedTypes = row.houseTypeName ? findTypes(row.houseTypeName) : [];
    const place = { row: row.row, plotNumber: plot?.plotNumber ?? row.plotNumber ?? null };
    versions.push(plot?.version);

    const message =
      (lookalike && `This could be plot ${plot.plotNumber} or plot ${lookalike.plotNumber}.`) ||
      (row.plotNumber && repeatError(row, plot)) ||
      row.error ||
      listedPlotSchema.safeParse(row).error?.issues[0].message ||
      houseTypeError(row, plot, namedTypes, houseTypes) ||
      statusError(row, plot);
    if (message) {
      plan.errors.push({ ...place, message });
      continue;
    }

    const [before, after] = [plot ? valuesAfter({}, plot) : null, valuesAfter(row, plot)];
    const houseType = plot ? houseTypes.find(({ id }) => id === plot.houseTypeId) : namedTypes[0];
    goodLines.push({ row, plot, after: { ...place, ...after, houseTypeId: houseType.id } });
    if (isDeepStrictEqual(before, after)) {
      plan.unchangedCount += 1;
      continue;
    }
    plan.changes.push({
      ...place,
      plotId: plot?.id ?? null,
      houseTypeId: houseType.id,
      houseTypeName: houseType.name,
      before,
      after,
      ...(plot?.inRelease && { inRelease: true }),
    });
  }
  plan.warnings = findWarnings(goodLines, plots, houseTypes);
  return { ...plan, cursor: hash("sha256", JSON.stringify([plan, versions]), "base64url") };
}
