const MB = 2 ** 20;

export const MAX_PICTURE_BYTES = 40 * MB;
export const MAX_PICTURE_PIXELS = 120_000_000;
export const MAX_VIDEO_BYTES = 500 * MB;
/** The memory that opening a picture, video or workbook may take. It leaves the server under 1 GB. */
export const MAX_OPENING_BYTES = 700 * MB;
export const MAX_PRICE_LIST_BYTES = 5 * MB;
export const MAX_PRICE_LIST_ROWS = 5000;

export const formatMegabytes = (bytes) => `${Math.round(bytes / MB)} MB`;
