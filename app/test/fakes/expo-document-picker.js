let close = null;

/** Stays open until the test calls `chooseDocument`, and will not open twice. */
export const getDocumentAsync = jest.fn(async () => {
  if (!close) return new Promise((resolve) => (close = resolve));
  const error = new Error("Different document picking in progress");
  throw Object.assign(error, { code: "ERR_PICKING_IN_PROGRESS" });
});

export const chooseDocument = (asset) => {
  close({ canceled: false, assets: [asset] });
  close = null;
};
