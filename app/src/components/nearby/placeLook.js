import { formatNumber } from "@new-homes/domain/formats/money";
import { PLACE_KIND_LABELS } from "@new-homes/domain/nearby";

const CATEGORY_LOOKS = {
  school: { icon: "school", tone: "soon" },
  transport: { icon: "bus", tone: "sold" },
  shop: { icon: "basket", tone: "reserved" },
};

const KIND_ICONS = { rail: "train", metro: "subway", ferry: "boat" };

/** The icon and colour token that a place has in the list and on the map. */
export const lookOf = ({ category, kind }) => ({
  icon: KIND_ICONS[kind] ?? CATEGORY_LOOKS[category].icon,
  tone: CATEGORY_LOOKS[category].tone,
});

/** What a screen reader says for a place. */
export const describePlace = ({ name, kind, distanceM }) =>
  [name, PLACE_KIND_LABELS[kind], `${formatNumber(distanceM)} metres`].filter(Boolean).join(", ");
