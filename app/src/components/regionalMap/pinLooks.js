import { formatShortPrice } from "@new-homes/domain/money";
import { bubbleSize } from "../map/PinBubble";

const textOfOne = ({ status, availableCount, fromPriceGbp }) => {
  if (status === "sold_out") return "Sold out";
  if (availableCount === 0) return "Soon";
  return fromPriceGbp === null ? "Available" : formatShortPrice(fromPriceGbp);
};

/** The look of the pin for one development, or for a cluster of them. */
export const pinLook = (members) => ({
  text: members.length === 1 ? textOfOne(members[0]) : String(members.length),
  tone: members.some(({ availableCount }) => availableCount > 0) ? "available" : "sold",
});

export const pinSize = (members) => bubbleSize(pinLook(members).text);

/** It includes the pin's own text, which is what someone using voice control will say. */
export const pinLabel = (development) => {
  const text = textOfOne(development);
  const spoken = { Soon: "Coming soon" }[text] ?? text.replace("£", "From £");
  return `${development.name}, ${development.town}, ${spoken}`;
};
