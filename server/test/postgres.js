// Run as `node server/test/postgres.js COMMAND…`, it gives the command a throwaway PostgreSQL.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const run = promisify(execFile);
const DEBIAN_ROOT = "/usr/lib/postgresql";

const findBinaries = () => {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => b - a) : [];
  return [
    ...process.env.PATH.split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_ROOT, version, "bin")),
  ].find((dir) =>
    ["initdb", "pg_ctl", "postgres"].every((name) => existsSync(path.join(dir, name))),
  );
};

// PostgreSQL refuses to run as root.
const unprivilegedUser = async () => {
  if (process.getuid?.() !== 0) return null;
  const idOf = async (flag) => Number((await run("id", [flag, "nobody"])).stdout);
  return { uid: await idOf("-u"), gid: await idOf("-g") };
};

export const freePort = async () => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
};

/**
 * Starts an empty cluster on loopback: `{url, pause, resume, stop}`, or null where PostgreSQL is
 * not installed. It skips syncing to disk unless `durable`, which benchmarks ask for.
 */
export const startPostgres = async ({ durable = false, under = tmpdir() } = {}) => {
  const binaries = findBinaries();
  if (!binaries) return null;
  const [dir, user, port] = await Promise.all([
    mkdtemp(path.join(under, "new-homes-postgres-")),
    unprivilegedUser(),
    freePort(),
  ]);
  if (user) await chown(dir, user.uid, user.gid);
  const tool = (name, ...args) =>
    run(path.join(binaries, name), ["-D", dir, ...args], { ...user, cwd: dir });
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 300 ${durable ? "" : "-F"}`;
  const resume = () => tool("pg_ctl", "-w", "-l", path.join(dir, "log"), "-o", options, "start");
  const pause = (mode = "immediate") => tool("pg_ctl", "-w", "-m", mode, "stop");
  const stop = async () => {
    if (existsSync(path.join(dir, "postmaster.pid"))) await pause();
    await rm(dir, { recursive: true, force: true });
  };
  await tool("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await resume();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, pause, resume, stop };
};

const runWithPostgres = async ([command, ...args]) => {
  const cluster = await startPostgres();
  if (!cluster) return console.log("PostgreSQL is not installed, so nothing ran on it.");
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  const child = spawn(command, args, { env, stdio: "inherit" });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, "exit").finally(cluster.stop);
  process.exitCode = code ?? 1;
};

if (process.argv[1] === fileURLToPath(import.meta.url))
  await runWithPostgres(process.argv.slice(2));
