import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { boot } from "../host/boot.js";
import { exportBundles, SYSTEMS } from "../host/bundles.js";

/**
 * Declares a test for each system. `run` is given `{ t, os, server, launch }`: an empty server, and
 * a way to start the app on a new phone. Launching again restarts it, with what it had stored.
 * Any error that the app reports fails the test.
 */
export const phoneTest = (title, run) => {
  for (const os of SYSTEMS) {
    test(`${title} (${os})`, async (t) => {
      const { [os]: bundle } = await exportBundles({ systems: [os] });
      const server = await startServer(t);
      const kept = { storage: new Map(), keychain: new Map() };
      const launches = [];
      const launch = (options) => {
        launches.at(-1)?.stop();
        launches.push(boot({ os, bundle, server: server.origin, ...kept, ...options }));
        return launches.at(-1);
      };
      try {
        await run({ t, os, server, launch });
      } finally {
        launches.at(-1)?.stop();
      }
      assert.deepEqual(
        launches.flatMap((app) => app.errors),
        [],
      );
    });
  }
};
