import { pinLook } from "./pinLooks";

const priced = (fromPriceGbp) => ({ status: "published", availableCount: 1, fromPriceGbp });
const soon = { status: "published", availableCount: 0, fromPriceGbp: null };
const soldOut = { ...soon, status: "sold_out" };

test.each([
  ["£330k", "available", [priced(329_995)]],
  ["Available", "available", [priced(null)]],
  ["Soon", "sold", [soon]],
  ["Sold out", "sold", [soldOut]],
  ["£385k", "available", [soldOut, priced(450_000), priced(null), priced(385_000)]],
  ["Soon", "sold", [soldOut, soon]],
])("a pin or cluster reads %s in the colour %s", (text, tone, members) => {
  expect(pinLook(members)).toEqual({ text, tone });
});
