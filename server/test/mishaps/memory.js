import { readdirSync, readFileSync } from "node:fs";

/** Empty for a process that has just ended. */
const readStatus = (pid) => {
  try {
    return readFileSync(`/proc/${pid}/status`, "utf8");
  } catch (error) {
    if (["ENOENT", "ESRCH"].includes(error.code)) return "";
    throw error;
  }
};

const field = (status, name) =>
  Number(new RegExp(`^${name}:\\s+(\\d+)`, "m").exec(status)?.[1] ?? 0);

/** Runs `work`, and gives its `result` and the most memory that `pid` and its children held at once. */
export async function watchMemory(pid, work) {
  let peakKb = 0;
  const timer = setInterval(() => {
    const family = readdirSync("/proc")
      .filter(Number)
      .map(readStatus)
      .filter((status) => [field(status, "Pid"), field(status, "PPid")].includes(pid));
    peakKb = Math.max(
      peakKb,
      family.reduce((sum, status) => sum + field(status, "VmRSS"), 0),
    );
  }, 25);
  const result = await work().finally(() => clearInterval(timer));
  return { result, peakMb: Math.round(peakKb / 1024) };
}
