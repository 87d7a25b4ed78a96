import { randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

export const getRandomBytes = (count) => {
  if (!(count >= 0 && count <= 1024)) throw new TypeError("Expected a number from 0 to 1024");
  return new Uint8Array(randomBytes(count));
};
