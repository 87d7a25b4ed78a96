// Shell, owner: ops.
export const reportError = (error, where) => console.warn(where, error);
