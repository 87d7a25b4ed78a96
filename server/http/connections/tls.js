import { lookup } from "node:dns/promises";
import { readFile } from "node:fs/promises";
import { createSecureContext } from "node:tls";
import ipaddr from "ipaddr.js";
import { OperatorError } from "../../OperatorError.js";

const readPem = (setting, file) =>
  readFile(file).catch((cause) => {
    throw new OperatorError(`Cannot read ${setting}: ${cause.message}.`, { cause });
  });

export const readCertificate = async ({ certFile, keyFile }) => {
  const pair = {
    cert: await readPem("TLS_CERT", certFile),
    key: await readPem("TLS_KEY", keyFile),
  };
  try {
    createSecureContext(pair);
  } catch (cause) {
    const rule = "TLS_CERT and TLS_KEY must be a PEM certificate and its unencrypted key";
    throw new OperatorError(`${rule} (${cause.reason ?? cause.message}).`, { cause });
  }
  return pair;
};

/** Passwords and tokens must not leave the machine unencrypted because a setting was forgotten. */
export const assertNoPlainPublicHttp = async ({ host, tls, trustProxy }) => {
  if (tls || trustProxy) return;
  const { address } = await lookup(host).catch((cause) => {
    throw new OperatorError(`HOST ${host} is not an address of this machine.`, { cause });
  });
  if (ipaddr.process(address).range() === "loopback") return;
  throw new OperatorError(
    `HOST ${host} would serve plain HTTP to the network. Set TLS_CERT and TLS_KEY, or TRUST_PROXY if a proxy serves HTTPS.`,
  );
};
