import { formatShortPrice } from "@new-homes/domain/formats/money";
import { bubbleSize } from "../map/PinBubble";

/** The `text` and `tone` of the pin for one development, or for the best on offer in a cluster. */
export const pinLook = (members) => {
  const prices = members.map(({ fromPriceGbp }) => fromPriceGbp).filter((gbp) => gbp !== null);
  if (prices.length > 0) return { text: formatShortPrice(Math.min(...prices)), tone: "available" };
  if (members.some(({ availableCount }) => availableCount > 0)) {
    return { text: "Available", tone: "available" };
  }
  const isSoldOut = members.every(({ status }) => status === "sold_out");
  return { text: isSoldOut ? "Sold out" : "Soon", tone: "sold" };
};

export const pinSize = (members) => bubbleSize(pinLook(members).text);

/** It includes the pin's own text, which is what someone using voice control will say. */
export const pinLabel = (members) => {
  const { text } = pinLook(members);
  const spoken = text === "Soon" ? "Coming soon" : text.replace("£", "From £");
  return members.length === 1
    ? `${members[0].name}, ${members[0].town}, ${spoken}`
    : `${spoken}, ${members.length} developments, zoom in`;
};
