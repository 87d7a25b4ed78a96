import { formatNumber } from "./money.js";

/** "1 plot", "1,200 plots". */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** Joins the parts that exist: "3 bed · 1,044 ft²". */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

/** "3, 7 and 12". */
export const listed = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");
