import { execFile } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { request } from "node:https";
import path from "node:path";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { networkOf } from "../http/network.js";

const SELF_SIGNED =
  "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 " +
  "-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1";

/** Writes a new certificate for 127.0.0.1 in `folder`. `ca` is what a client must trust. */
export const makeCertificate = async (folder) => {
  const [TLS_CERT, TLS_KEY] = ["fullchain.pem", "privkey.pem"].map((name) =>
    path.join(folder, name),
  );
  const args = [...SELF_SIGNED.split(" "), "-out", TLS_CERT, "-keyout", TLS_KEY];
  await promisify(execFile)("openssl", args);
  return { env: { TLS_CERT, TLS_KEY }, ca: await readFile(TLS_CERT) };
};

/** `fetch` cannot be given a certificate to trust. Resolves to `{status, headers, body}`. */
export const secureRequest = async ({ origin, ca }, url, { body, ...options } = {}) => {
  const sent = request(origin + url, { ca, agent: false, ...options }).end(body);
  const [response] = await once(sent, "response");
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
};

/** A plugin whose `/network` says whom the throttles would count. */
export const echoNetwork = async (app) => app.get("/network", async (asked) => networkOf(asked));
