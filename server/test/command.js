import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

export const MAIN = fileURLToPath(new URL("../cli/main.js", import.meta.url));

/**
 * Runs `new-homes serve` as a process of its own, on a free port unless `env` names one. Resolves
 * once it listens, and rejects with what it printed if it exits first.
 */
export const spawnServer = async (env, command = "serve") => {
  const child = spawn(process.execPath, [MAIN, command], {
    env: { ...process.env, PORT: "0", ...env },
  });
  const complaints = text(child.stderr);
  const exited = once(child, "close").then(([code]) => code);
  const printed = [];
  const origin = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      printed.push(line);
      const [, address] = /running at (\S+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
    exited.then(async (code) => reject(Object.assign(new Error(await complaints), { code })));
  });
  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return exited;
  };
  return { pid: child.pid, origin, apiUrl: `${origin}/api`, printed, stop };
};

/** Runs the command line on the data that `env` names, to `{code, stdout, stderr}`. */
export const runCommand = ({ env }, args, input = "") =>
  new Promise((resolve) => {
    const done = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr });
    execFile(process.execPath, [MAIN, ...args], { env }, done).stdin.end(input);
  });
