// Bundles the app for both phones, which catches an import that only a browser accepts.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fail, runExpo } from "./setup/run.js";

const output = await mkdtemp(path.join(tmpdir(), "new-homes-phones-"));
const isBuilt = await runExpo(
  [
    "export",
    ...["--platform", "ios", "--platform", "android", "--output-dir", output],
    // The Hermes compiler is not shipped for Linux on Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ],
  { API_URL: process.env.API_URL ?? "https://homes.example.com/api" },
);
await rm(output, { recursive: true, force: true });
if (!isBuilt) fail("Bundling for phones failed; the reason is above.");
