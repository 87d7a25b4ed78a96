import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { chmod, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { temporaryFolder } from "./folders.js";
import { makeCertificate, secureRequest } from "./https.js";
import { freePort } from "./postgres.js";
import { until } from "./until.js";

const MANUAL = new URL("../../docs/running.md", import.meta.url);
const TEMPORARY_PATHS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];

export const NGINX = [...process.env.PATH.split(path.delimiter), "/usr/sbin"]
  .map((folder) => path.join(folder, "nginx"))
  .find(existsSync);

/** Real nginx in front of `server`, configured by the manual with only addresses changed. */
export const startNginx = async (t, server) => {
  const folder = await temporaryFolder(t);
  // Started by root, its workers run as another user.
  await chmod(folder, 0o755);
  const [{ ca }, port] = [await makeCertificate(folder), await freePort()];
  const site = /```nginx\n(.+?)```/s
    .exec(await readFile(MANUAL, "utf8"))[1]
    .replace("listen 443", `listen 127.0.0.1:${port}`)
    .replace("127.0.0.1:3000", new URL(server.origin).host)
    .replaceAll("/etc/letsencrypt/live/homes.example.com", folder);
  const paths = TEMPORARY_PATHS.map((name) => `${name}_temp_path ${name};`).join(" ");
  await writeFile(
    path.join(folder, "nginx.conf"),
    `daemon off; pid nginx.pid; events {} http { access_log off; ${paths} ${site} }`,
  );

  const args = ["-p", folder, "-c", "nginx.conf", "-e", "stderr"];
  const nginx = spawn(NGINX, args, { stdio: ["ignore", "ignore", "inherit"] });
  const exited = once(nginx, "exit");
  server.closeFirst(() => nginx.kill() && exited);
  const origin = `https://127.0.0.1:${port}`;
  const proxy = { origin, apiUrl: `${origin}/api`, ca };
  await until(() => secureRequest(proxy, "/api/health").catch(() => false));
  return proxy;
};
