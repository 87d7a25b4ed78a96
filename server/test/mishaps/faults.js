import { setTimeout as sleep } from "node:timers/promises";
import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../../http/errors.js";

const WIFI_LOGIN_PAGE = "<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>";

const matches = ({ method, path = "/api/" }, request) =>
  (!method || method === request.method) && new RegExp(path).test(request.url);

/**
 * Makes a real server misbehave. It lives with the tests and is not packaged, so no release can
 * switch it on. A fault picks requests by `path` (a pattern) and `method`, for `times` requests or
 * until cleared, and is any of:
 * `delayMs`, `hang`, `status`, `html` (200 with a login page), `drop` (the connection is cut) and
 * `loseReply` (the work is done, then the connection is cut).
 */
export const createFaults = () => {
  const active = new Set();
  const hanging = new Set();
  const requests = [];

  const take = (request) => {
    const fault = [...active].find((candidate) => matches(candidate, request));
    if (fault?.times !== undefined && --fault.times === 0) active.delete(fault);
    return fault ?? {};
  };

  const clear = () => {
    active.clear();
    for (const socket of hanging) socket.destroy();
    hanging.clear();
  };

  const plugin = fastifyPlugin(async (app) => {
    const losingReply = new WeakSet();
    app.addHook("onRequest", async (request, reply) => {
      requests.push({ method: request.method, url: request.url });
      const { delayMs, hang, status, html, drop, loseReply } = take(request);
      if (delayMs) await sleep(delayMs, null, { ref: false });
      if (status) throw new ApiError(status, "fault", `The test asked for a ${status}.`);
      if (html) return reply.type("text/html").send(WIFI_LOGIN_PAGE);
      if (loseReply) losingReply.add(request);
      if (hang || drop) reply.hijack();
      if (hang) hanging.add(request.socket);
      if (drop) request.socket.destroy();
    });
    app.addHook("onSend", async (request) => {
      if (losingReply.has(request)) request.socket.destroy();
    });
    app.addHook("preClose", async () => clear());
  });

  const add = (description) => {
    const fault = { ...description };
    active.add(fault);
    return () => active.delete(fault);
  };

  return {
    plugin,
    add,
    clear,
    requests,
    blockStream: () => add({ path: "/api/events", hang: true }),
  };
};
