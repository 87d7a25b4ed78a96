/** A file that cannot be used. The message names the cause, for the person who sent the file. */
export class UnreadableFileError extends Error {
  name = "UnreadableFileError";

  constructor(message, { isTooLarge = false, isWrongType = false, ...options } = {}) {
    super(message, options);
    Object.assign(this, { isTooLarge, isWrongType });
  }
}
