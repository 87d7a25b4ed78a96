import { buildApp } from "../app.js";
import { openDatabase } from "../db/index.js";
import { readSettings } from "../settings.js";
import { catalogueBuilders } from "./builders/catalogue.js";
import { createClient } from "./client.js";
import { createFaults } from "./mishaps/faults.js";
import { createStorage } from "./storage.js";
import { userBuilders } from "./builders/users.js";

/**
 * The real server on a free loopback port, with empty data. Given a test's context `t` it closes
 * itself afterwards; otherwise call `close()`. `env` holds settings as an operator would give
 * them, `settings` overrides the result, and `sharing` makes this a second instance of a server.
 */
export const startServer = async (t, { env, settings, sharing, plugins = [] } = {}) => {
  const storage = sharing ? null : await createStorage();
  const faults = createFaults();
  const server = { faults, env: { ...(sharing ?? storage).env, PORT: "0", ...env } };
  server.settings = { ...readSettings({ LOG_LEVEL: "error", ...server.env }), ...settings };
  let { port } = server.settings;

  /** After `stop()`, comes back on the same port with the same data. */
  server.start = async () => {
    server.db = await openDatabase(server.settings);
    server.app = await buildApp({ ...server, plugins: [faults.plugin, ...plugins] });
    server.origin = await server.app.listen({ host: "127.0.0.1", port });
    ({ port } = server.app.server.address());
  };
  server.stop = async () => {
    await server.app.close();
    await server.db.destroy();
  };
  const others = new Set();
  server.closeFirst = (close) => others.add(close);
  server.close = async () => {
    for (const close of others) await close();
    await server.stop();
    await storage?.remove();
  };

  await server.start();
  if (sharing) sharing.closeFirst(server.close);
  else t?.after(server.close);
  server.apiUrl = `${server.origin}/api`;
  server.guest = createClient(server.apiUrl);
  const { make, change } = catalogueBuilders(server);
  server.make = { ...make, ...userBuilders(server) };
  server.change = change;
  return server;
};
