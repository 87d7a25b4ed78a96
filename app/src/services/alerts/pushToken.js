import { getRandomBytes } from "expo-crypto";
import oneAtATime from "../../utils/oneAtATime";
import createVault from "../storage/createVault";

// The vault stays out of backups, so a restored phone never shares its alerts with the old one.
const vault = createVault("push-token.v1");

const toHex = (byte) => byte.toString(16).padStart(2, "0");

/** This device's secret, made on first use. It is all that the server needs to hand over alerts. */
export const getPushToken = oneAtATime(async () => {
  const kept = await vault.read();
  if (kept) return kept;
  const token = Array.from(getRandomBytes(32), toHex).join("");
  await vault.write(token);
  return token;
});
