import { fork } from "node:child_process";
import path from "node:path";

let host;
let calls = 0;
const waiting = new Map();
const servers = [];

const startHost = () => {
  host = fork(path.join(__dirname, "host.mjs"), { execArgv: [] });
  host.on("message", ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(unpack(result));
  });
  host.on("exit", () => waiting.forEach(({ reject }) => reject(new Error("The server stopped"))));
};

const callRemote =
  (remote) =>
  (...args) =>
    new Promise((resolve, reject) => {
      waiting.set(++calls, { resolve, reject });
      host.send({ id: calls, remote, args });
    });

const unpack = (value) => {
  if (typeof value !== "object" || value === null) return value;
  if (Array.isArray(value)) return Array.from(value, unpack);
  if ("remote" in value) return callRemote(value.remote);
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, unpack(item)]));
};

/**
 * The server of server/test/server.js, in another process, closed after the test. Every function
 * on it must be awaited. It has no `app` or `db`. `requests()` lists what it was asked, and
 * `makePicture()` stores a picture and gives its address.
 */
export const startServer = async (options = {}) => {
  if (!host) startHost();
  const server = await callRemote(0)(options);
  servers.push(server);
  return server;
};

export const closeServers = () => Promise.all(servers.splice(0).map((server) => server.close()));

export const stopHost = () => host?.connected && host.disconnect();
