import assert from "node:assert/strict";
import { test } from "node:test";
import { CLAIMED_PATHS } from "../../domain/publicLinks.js";
import { createClient } from "../test/client.js";
import { startServer } from "../test/server.js";

const FINGERPRINT = Array(32).fill("AB").join(":");

const fetchAssociations = async (t, env) => {
  const client = createClient(`${(await startServer(t, { env })).origin}/.well-known`);
  return [await client.get("/apple-app-site-association"), await client.get("/assetlinks.json")];
};

test("the association files name the configured apps", async (t) => {
  const [apple, android] = await fetchAssociations(t, {
    IOS_APP_ID: "ABCDE12345.com.example.newhomes",
    ANDROID_PACKAGE: "com.example.newhomes",
    ANDROID_CERT_SHA256: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  });
  const [{ appIDs, components }] = apple.body.applinks.details;
  assert.deepEqual(appIDs, ["ABCDE12345.com.example.newhomes"]);
  assert.deepEqual(apple.body.webcredentials.apps, appIDs);
  assert.ok(components.some((component) => component["/"] === "/plots/*"));
  assert.deepEqual(components.flatMap(Object.values), CLAIMED_PATHS);
  assert.deepEqual(android.body[0].target, {
    namespace: "android_app",
    package_name: "com.example.newhomes",
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

test("unless configured they are not found, and never the app's page", async (t) => {
  for (const { status } of await fetchAssociations(t)) assert.equal(status, 404);
});
