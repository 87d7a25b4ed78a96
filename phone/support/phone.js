import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { boot } from "../host/boot.js";
import { exportBundles, SYSTEMS } from "../host/bundles.js";
import { createDevice } from "../host/device.js";

let bundles;

/**
 * Declares a test for each system. `run` is given an empty `server`, a new phone as `device`, and
 * `launch`, which starts the app there with any of `boot`'s options. Launching again kills the app
 * and restarts it. Any error fails the test, even one that the app recovers from and sends to
 * Crashlytics: a test that expects one takes it out of `device.crashReports`.
 */
export const phoneTest = (title, run) => {
  for (const os of SYSTEMS) {
    test(`${title} (${os})`, async (t) => {
      const { [os]: bundle } = await (bundles ??= exportBundles());
      const server = await startServer(t);
      const device = createDevice();
      const launches = [];
      const launch = (options) => {
        launches.at(-1)?.stop();
        launches.push(
          boot({ os, bundle, server: server.origin, device, hasCrashlytics: true, ...options }),
        );
        return launches.at(-1);
      };
      try {
        await run({ t, os, server, device, launch });
        // What the test set going may still fail.
        await launches.at(-1)?.settle();
      } finally {
        launches.at(-1)?.stop();
      }
      assert.deepEqual(
        launches.flatMap((app) => app.errors),
        [],
      );
      assert.deepEqual(device.crashReports, []);
    });
  }
};

/** A launch's options for a link to a path, such as `plots/${id}`. */
export const linkTo = (path) => ({ url: `newhomes://${path}` });

/** Leaves the app as a person does, which gives it its chance to store things. */
export const leave = async (app) => {
  await app.settle();
  app.setAppState("background");
  await app.settle();
};

/** Runs the app's background task, as the system does now and then. */
export const wake = (app) => app.runTask(...app.device.tasks.keys());

export const titlesIn = ({ tray }) =>
  [...tray.values()].map(({ request }) => request.content.title);
