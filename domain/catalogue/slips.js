import { formatPrice } from "../formats/money.js";
import { countOf } from "../formats/words.js";
import { houseTypeKey } from "../homes/houseTypes.js";
import { barePlotNumber } from "../plots/plots.js";
import { isInUk } from "./position.js";
import { LOWEST_PRICE_GBP } from "../plots/prices.js";

/**
 * What a development holds that no save would accept, since it was stored before the rule was
 * made. Each is its `message` and the `section` in which an editor corrects it.
 */
export const slipsIn = ({ houseTypes, plots, ...position }) => {
  const keys = houseTypes.map(({ name }) => houseTypeKey(name));
  const twin = houseTypes.find((_, index) => keys.lastIndexOf(keys[index]) > index);
  const cheap = plots.filter(({ priceGbp }) => priceGbp != null && priceGbp < LOWEST_PRICE_GBP);
  const doubled = plots.filter(({ plotNumber }) => barePlotNumber(plotNumber) !== plotNumber);
  const lowest = formatPrice(LOWEST_PRICE_GBP);
  return [
    ["details", !isInUk(position) && "The position is outside the UK"],
    ["houseTypes", twin && `Two house types are called ${twin.name}`],
    ["plots", cheap.length > 0 && `${countOf(cheap.length, "plot")} priced under ${lowest}`],
    [
      "plots",
      doubled.length > 0 &&
        `${countOf(doubled.length, "plot")} shown like “Plot ${doubled[0].plotNumber}”`,
    ],
  ]
    .filter(([, message]) => message)
    .map(([section, message]) => ({ section, message }));
};
