import { statusWord } from "../../domain/plots/plotStatus.js";
import { doubtsAboutPrice, usualPrice } from "../../domain/plots/prices.js";
import { formatPrice } from "../../domain/formats/money.js";

function* warningsForListedPlot(row, plot, after) {
  const name = `Plot ${plot.plotNumber}`;
  if (plot.status === "reserved" && after.status === "available") {
    yield { kind: "frees_reserved", message: `${name} is reserved, and would go back on sale.` };
  }
  if (row.isPriceWithheld && plot.priceGbp !== null && after.status !== "sold") {
    const message = `${name} has no price in the list, and keeps ${formatPrice(plot.priceGbp)}.`;
    yield { kind: "price_kept", message };
  }
  if (plot.releaseId && !plot.inRelease) {
    const message = `${name} is in a waiting release, and would leave it to be ${statusWord(after.status)} now.`;
    yield { kind: "leaves_release", message };
  }
  if (!row.priceGbp || row.priceGbp === plot.priceGbp) return;
  if (plot.inRelease) {
    const message = `${name} is in a waiting release, so ${formatPrice(row.priceGbp)} becomes its release price, which buyers do not see until then.`;
    yield { kind: "release_price", message };
  } else if (!row.status && ["coming_soon", "sold"].includes(plot.status)) {
    const message = `${name} has a new price but no status, and stays ${statusWord(plot.status)}.`;
    yield { kind: "status_kept", message };
  }
}

/**
 * What an editor may not have meant by a list's good `lines`, each `{row, plot, after}`. A house
 * type's usual price is that of its stored `plots`, or the list's own where they have none.
 */
export function findWarnings(lines, plots, houseTypes) {
  const listed = lines.map(({ after }) => after);
  const usualPrices = new Map(
    houseTypes.map(({ id }) => {
      const usualAmong = (some) => usualPrice(some.filter((plot) => plot.houseTypeId === id));
      return [id, usualAmong(plots) ?? usualAmong(listed)];
    }),
  );
  return lines.flatMap(({ row, plot, after }) =>
    [
      ...doubtsAboutPrice(after, plot, usualPrices.get(after.houseTypeId)),
      ...(plot ? warningsForListedPlot(row, plot, after) : []),
    ].map((warning) => ({ row: row.row, plotNumber: after.plotNumber, ...warning })),
  );
}
