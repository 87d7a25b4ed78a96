import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

export const ALL_DEVELOPMENTS = { enabled: true, developmentIds: [] };

/** A phone as the alert routes know it. `collect()` takes its alerts and acknowledges them. */
export const alertDevice = (server, pushToken = randomUUID()) => {
  const options = { headers: { "x-push-token": pushToken } };
  const look = () => server.guest.get("/alerts", options);
  const acknowledge = (cursor) => server.guest.post("/alerts/ack", { cursor }, options);
  const collect = async () => {
    const { status, body } = await look();
    assert.equal(status, 200);
    assert.equal((await acknowledge(body.cursor)).status, 204);
    return body.alerts;
  };
  return {
    pushToken,
    look,
    acknowledge,
    collect,
    titles: async () => (await collect()).map((alert) => alert.title),
    unregister: () => server.guest.delete("/alerts/device", options),
  };
};

/** A new device of `buyer`, or of a new buyer, with alerts on for all unless `choices` differ. */
export const optIn = async (server, { buyer, ...choices } = {}) => {
  const device = alertDevice(server);
  buyer ??= await server.make.buyer();
  const choose = async (changes) => {
    const preferences = { ...ALL_DEVELOPMENTS, pushToken: device.pushToken, ...changes };
    const { status, body } = await buyer.put("/alert-preferences", preferences);
    assert.equal(status, 200);
    return body;
  };
  await choose(choices);
  return { ...device, buyer, choose };
};
