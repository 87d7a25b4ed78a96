import { networkOf } from "../http/network.js";
import { throttle } from "../http/throttle.js";

const TOO_MANY = "Too many requests have come from this network.";
const TEN_MINUTES = { windowMs: 10 * 60 * 1000, message: `${TOO_MANY} Try again in ten minutes.` };
const DAY = { windowMs: 24 * 60 * 60 * 1000, message: `${TOO_MANY} Please phone the sales suite.` };

/**
 * Counts a new viewing request against its network. Many buyers share a mobile network's address,
 * so the narrower limits come first: what they refuse does not use up the wider ones.
 */
export const limitFlooding = async (request) => {
  const { server, body } = request;
  const key = `viewing requests from ${networkOf(request)}`;
  await throttle(server.db, key, { ...TEN_MINUTES, limit: 50 });
  await throttle(server.db, `${key} to ${body.developmentId}`, { ...DAY, limit: 50 });
  await throttle(server.db, `${key} in a day`, { ...DAY, limit: 200 });
};
