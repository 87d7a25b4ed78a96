// Stored rows as records: flags become booleans, JSON is parsed and bookkeeping is left behind.

export const toDevelopment = ({ figures, visibleSince, heroIsCgi, ...row }) => ({
  ...row,
  heroIsCgi: Boolean(heroIsCgi),
  ...JSON.parse(figures),
});

export const toOffer = ({ phase, dueAt, announcedAt, plotIds, ...row }) => ({
  ...row,
  plotIds: JSON.parse(plotIds),
});

export const toMedia = (row) => ({ ...row, isCgi: Boolean(row.isCgi) });
