export const toCursor = (epoch, version) => `${epoch}.${version}`;

/** The version that a cursor stands at, or null if it is not one that this data handed out. */
export const readCursor = (cursor, { epoch, version: latest }) => {
  const [, givenEpoch, version] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  return givenEpoch === epoch && Number(version) <= latest ? Number(version) : null;
};
