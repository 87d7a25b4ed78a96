/** In the order that a sale moves through them. */
export const PLOT_STATUSES = ["coming_soon", "available", "reserved", "sold"];

export const PLOT_STATUS_LABELS = {
  coming_soon: "Coming soon",
  available: "Available",
  reserved: "Reserved",
  sold: "Sold",
};

/** Inside a sentence: "coming soon". */
export const statusWord = (status) => PLOT_STATUS_LABELS[status].toLowerCase();

const MOVES = {
  coming_soon: ["available"],
  available: ["reserved"],
  reserved: ["available", "sold"],
  sold: [],
};

/** A price list may take several forward steps at once; everyone else takes one. */
export const canMoveStatus = (from, to, { skipForward = false } = {}) =>
  from === to ||
  MOVES[from].includes(to) ||
  (skipForward && PLOT_STATUSES.indexOf(to) > PLOT_STATUSES.indexOf(from));
