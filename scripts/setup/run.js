// Everything in this folder runs before `npm ci` has, so it uses only what Node ships.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const fromRoot = (...parts) => path.join(ROOT, ...parts);

export const fail = (message) => {
  console.error(message);
  process.exit(1);
};

export const findOnPath = (...names) =>
  names
    .flatMap((name) => process.env.PATH.split(path.delimiter).map((dir) => path.join(dir, name)))
    .find((file) => existsSync(file));

/** Runs a command and says whether it succeeded. It is in view, unless `onOutput` takes its output. */
export const run = async (command, args, { cwd = ROOT, env, onOutput } = {}) => {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: onOutput ? ["ignore", "pipe", "pipe"] : "inherit",
    // npm is a batch file on Windows.
    shell: command === "npm" && process.platform === "win32",
  });
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", onOutput);
  const [code] = await once(child, "close");
  return code === 0;
};

export const runNode = (args, options) => run(process.execPath, args, options);

export const runExpo = (args, env, options) =>
  runNode([fromRoot("node_modules/expo/bin/cli"), ...args], {
    cwd: fromRoot("app"),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", ...env },
    ...options,
  });
