import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { readSettings } from "./settings.js";

test("with nothing set, the server stays on this machine and uses SQLite", () => {
  const { host, port, databaseUrl } = readSettings({ PORT: "", DATABASE_URL: "" });
  assert.deepEqual([host, port, databaseUrl], ["127.0.0.1", 3000, null]);
});

test("sample data never goes in the real folder or database", () => {
  const env = { DATA_DIR: "homes", DATABASE_URL: "postgres://localhost/homes" };
  const { dataDir, databaseUrl } = readSettings(env, { isSample: true });
  assert.deepEqual([dataDir, databaseUrl], [path.resolve("homes/demo"), null]);
});

test("a wrong setting is named", () => {
  const wrong = {
    PORT: "70000",
    DATABASE_URL: "mysql://localhost",
    PUBLIC_URL: "homes.example.com",
    SMTP_URL: "https://example.com",
    LOG_LEVEL: "loud",
    TRUST_PROXY: "0.0.0.0/0",
    IOS_APP_ID: "com.example.newhomes",
    ANDROID_PACKAGE: "new homes",
    ANDROID_CERT_SHA256: "AB:CD",
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(() => readSettings({ [name]: value }), {
      message: new RegExp(`^${name} must be`),
    });
  }
});

test("a setting that needs another says which", () => {
  assert.throws(() => readSettings({ TLS_KEY: "key.pem" }), {
    message: "TLS_KEY needs TLS_CERT as well.",
  });
});
