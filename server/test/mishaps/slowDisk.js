import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { until } from "../until.js";

export const canSlowDisk = process.getuid?.() === 0 && !spawnSync("strace", ["-V"]).error;

/** Holds up each disk sync of a process that the test started, until `release()`. */
export const holdDiskSyncs = async ({ pid }) => {
  const calls = "fsync,fdatasync";
  const options = ["-f", "-e", `trace=${calls}`, "-e", `inject=${calls}:delay_enter=60s`];
  const strace = spawn("strace", [...options, "-p", pid]);
  const exited = once(strace, "exit");
  let printed = "";
  strace.stderr.on("data", (text) => (printed += text));
  await until(() => printed.includes("attached"));
  return {
    untilOneIsHeld: () => until(() => printed.includes("sync(")),
    release: () => strace.kill("SIGKILL") && exited,
  };
};
