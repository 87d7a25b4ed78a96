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

const WARN_EVERY_MS = 60 * 60 * 1000;
const FORWARDING_HEADERS = ["x-forwarded-for", "forwarded", "x-real-ip", "x-forwarded-proto"];

/**
 * Says so in the log when buyers arrive through a proxy that does not name them, or is not believed.
 * Believing it unasked would be worse: a proxy may pass on whatever address a client claims.
 */
export const warnOfUnnamedClients = (app) => {
  const { tls, trustProxy, publicUrl } = app.settings;
  const mustHaveProxy = !tls && (trustProxy || publicUrl?.startsWith("https:"));
  let nextWarningAt = 0;
  app.addHook("onRequest", async ({ method, headers, ip, socket }) => {
    // A load balancer's own health checks name nobody, but they only read.
    const isProxied =
      FORWARDING_HEADERS.some((name) => name in headers) || (mustHaveProxy && method === "POST");
    if (!isProxied || ip !== socket.remoteAddress || performance.now() < nextWarningAt) return;
    nextWarningAt = performance.now() + WARN_EVERY_MS;
    app.log.warn(
      { proxy: ip },
      "everyone behind this proxy shares one throttle: name it in TRUST_PROXY, and have it send X-Forwarded-For",
    );
  });
};
