import { formatPrice } from "../formats/money.js";
import { houseTypeKey } from "./houseTypes.js";
import { barePlotNumber } from "./plots.js";
import { isInUk } from "./position.js";
import { LOWEST_PRICE_GBP } from "./prices.js";

const plotSlips = ({ plotNumber, priceGbp }) => [
  priceGbp != null &&
    priceGbp < LOWEST_PRICE_GBP &&
    `Plot ${plotNumber} is priced at ${formatPrice(priceGbp)}`,
  barePlotNumber(plotNumber) !== plotNumber && `Buyers see “Plot ${plotNumber}”`,
];

const repeatedNames = (houseTypes) => {
  const keys = houseTypes.map(({ name }) => houseTypeKey(name));
  return houseTypes.filter((_, index) => keys.indexOf(keys[index]) < index);
};

/**
 * What a development holds that no save would accept, since it was stored before the rule was
 * made. Each is its `message` and the `section` in which an editor corrects it.
 */
export const slipsIn = (development) =>
  [
    ["details", !isInUk(development) && "The position is outside the UK"],
    ...repeatedNames(development.houseTypes).map(({ name }) => [
      "houseTypes",
      `Two house types are called ${name}`,
    ]),
    ...development.plots.flatMap(plotSlips).map((message) => ["plots", message]),
  ]
    .filter(([, message]) => message)
    .map(([section, message]) => ({ section, message }));
