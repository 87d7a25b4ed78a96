import { doubtsAboutPrice, usualPrice } from "@new-homes/domain/plots/prices";

const MOST_CHANGES_NAMED = 5;

const priceQuestion = (after, before, plots) => {
  const usualGbp = usualPrice(plots.filter((plot) => plot.houseTypeId === after.houseTypeId));
  const doubts = doubtsAboutPrice(after, before, usualGbp);
  return (
    doubts.length > 0 && {
      title: "Is that the right price?",
      message: doubts.map(({ message }) => message).join(" "),
      confirmLabel: before?.priceGbp ? "Change the price" : "Set the price",
    }
  );
};

/** What to ask before saving one of a development's `plots` as `after`. A new plot has no `before`. */
export const plotQuestions = (after, before, plots) =>
  [
    priceQuestion(after, before, plots),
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

/** `changes` are what a colleague has saved since the editor last saw the record. */
export const deleteAnywayQuestion = (name, changes) => {
  const lines = changes
    .slice(0, MOST_CHANGES_NAMED)
    .map(({ label, text }) => `• ${label}: ${text}`);
  return {
    title: `Someone else has just changed ${name}`,
    message: ["It has not been deleted. Their work would go with it.", ...lines].join("\n"),
    confirmLabel: "Delete anyway",
    cancelLabel: "Keep it",
    isDestructive: true,
  };
};

/** Only a development's first release is announced. */
export const alertNotice = ({ releasedAt }) =>
  releasedAt
    ? "It has been released before, so no new alert will go out."
    : "An alert will go out to every buyer who has asked to hear of new developments.";
