import { formatPrice } from "@new-homes/domain/formats/money";
import { isBigPriceChange } from "@new-homes/domain/catalogue/plots";

/** What to ask before saving a plot as `after`. A new plot has no `before`. */
export const plotQuestions = (after, before) =>
  [
    isBigPriceChange(before?.priceGbp, after.priceGbp) && {
      title: "Change the price by over 20%?",
      message: `Plot ${after.plotNumber} would go from ${formatPrice(before.priceGbp)} to ${formatPrice(after.priceGbp)}.`,
      confirmLabel: "Change the price",
    },
    after.status === "sold" &&
      before?.status !== "sold" && {
        title: `Mark plot ${after.plotNumber} as sold?`,
        message:
          "Sold is final: the plot cannot go back on sale, and buyers lose sight of its price.",
        confirmLabel: "Mark as sold",
      },
  ].filter(Boolean);

export const deleteQuestion = (name, consequence = "") => ({
  title: `Delete ${name}?`,
  message: `${consequence} This cannot be undone.`.trim(),
  confirmLabel: "Delete",
  isDestructive: true,
});

/** Only a development's first release is announced. */
export const alertNotice = ({ releasedAt }) =>
  releasedAt
    ? "It has been released before, so no new alert will go out."
    : "An alert will go out to every buyer who has asked to hear of new developments.";
