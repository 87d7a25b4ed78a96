const THUMB = 44;

/** A small pin still takes taps over an area that a thumb can hit. */
const tapTarget = (width, height) => ({
  width: Math.max(THUMB, width),
  height: Math.max(THUMB, height),
});

export default tapTarget;
