import { isIP } from "node:net";
import ipaddr from "ipaddr.js";

const PRIVATE_RANGES = ["loopback", "private", "uniqueLocal", "linkLocal"];

const isAddressOrRange = (entry) => {
  const [address, bits] = entry.split("/");
  if (!isIP(address)) return false;
  // A range of everything would let anyone say who they are.
  return bits === undefined || (ipaddr.isValidCIDR(entry) && bits > 0);
};

export const isProxyList = (entries) =>
  entries.every((entry) => entry === "loopback" || isAddressOrRange(entry));

const isNearestAndPrivate = (address, hop) =>
  hop === 0 && ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());

/**
 * TRUST_PROXY as Fastify takes it. Its own `true` believes the whole of X-Forwarded-For, which the
 * client begins. Ours believes only the last entry, and only from a private address.
 */
export const trustedProxies = (setting) => (setting === true ? isNearestAndPrivate : setting);
