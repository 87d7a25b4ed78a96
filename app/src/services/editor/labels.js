import { isOfferActive } from "@new-homes/domain/catalogue/offers";
import { plotPriceLabel } from "@new-homes/domain/plots/plots";

export const MEDIA_LABELS = {
  image: "Picture",
  tour_panorama: "360° panorama",
  video: "Video",
  tour_web: "Tour page",
};

export const REQUEST_LABELS = { new: "New", contacted: "Contacted", closed: "Closed" };

const DEVELOPMENT_PILLS = {
  draft: { label: "Draft", tone: "reserved" },
  published: { label: "Published", tone: "available" },
  sold_out: { label: "Sold out", tone: "sold" },
  archived: { label: "Archived", tone: "sold" },
};

export const developmentPill = ({ status, publishAt, heldPublishAt }) => {
  if (heldPublishAt) return { label: "Release held", tone: "reserved" };
  return publishAt ? { label: "Scheduled", tone: "soon" } : DEVELOPMENT_PILLS[status];
};

/** `now` may lag, so an offer that has just been ended is judged by the time of that save. */
export const isRunning = (offer, now) =>
  isOfferActive(offer, Math.max(now, Date.parse(offer.updatedAt)));

export const offerPill = (offer, now) => {
  if (isRunning(offer, now)) return { label: "Running", tone: "available" };
  return now < Date.parse(offer.startsAt)
    ? { label: "Scheduled", tone: "soon" }
    : { label: "Ended", tone: "sold" };
};

/** Unlike buyers, editors see what a sold plot went for. */
export const editorPriceLabel = ({ priceGbp }) => plotPriceLabel({ priceGbp });
