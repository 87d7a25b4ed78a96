import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { isProxyList } from "./http/connections/proxies.js";
import { OperatorError } from "./OperatorError.js";

const WEB_BUILD_DIR = fileURLToPath(new URL("../app/dist", import.meta.url));

const PROXY_RULE = "must be true, or the proxies' addresses, such as 10.0.0.5,10.0.1.0/24";
const NEEDS = { TLS_CERT: "TLS_KEY", TLS_KEY: "TLS_CERT", ANDROID_CERT_SHA256: "ANDROID_PACKAGE" };

const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, "must be 32 hexadecimal pairs, joined by colons");

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const matching = (pattern, example) =>
  z.string().regex(pattern, `must be like ${example}`).optional();

const commaSeparated = (schema) =>
  z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(schema)
    .optional();

const environment = z.object({
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && port <= 65535, "must be a number from 0 to 65535")
    .transform(Number)
    .default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user@host/database")
    .optional(),
  PUBLIC_URL: address(/^https?$/, "https://homes.example.com"),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .union(
      [z.stringbool(), commaSeparated(z.custom(isProxyList, { error: PROXY_RULE }))],
      PROXY_RULE,
    )
    .default(false),
  IOS_APP_ID: matching(/^[A-Z\d]{10}\.[\w.-]+$/, "ABCDE12345.com.example.newhomes"),
  ANDROID_PACKAGE: matching(/^[a-z]\w*(\.[a-z]\w*)+$/i, "com.example.newhomes"),
  ANDROID_CERT_SHA256: commaSeparated(z.array(fingerprint)),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: z.string().optional(),
  SUPPORT_CONTACT: z.string().optional(),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info")
    .default("info"),
});

const parseEnvironment = (env) => {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const { data, error } = environment.safeParse(given);
  if (error) throw new OperatorError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  for (const [name, needed] of Object.entries(NEEDS)) {
    if (data[name] && !data[needed]) throw new OperatorError(`${name} needs ${needed} as well.`);
  }
  return data;
};

/** The sample catalogue has a folder of its own, so it can never mix with real homes. */
export const readSettings = (env = process.env, { isSample = false } = {}) => {
  const given = parseEnvironment(env);
  const dataDir = path.resolve(given.DATA_DIR, isSample ? "demo" : "");
  return {
    isSample,
    port: given.PORT,
    // Given "localhost", Fastify would open a second server, which our limits would not watch.
    host: given.HOST === "localhost" ? "127.0.0.1" : given.HOST,
    tls: given.TLS_CERT ? { certFile: given.TLS_CERT, keyFile: given.TLS_KEY } : null,
    trustProxy: given.TRUST_PROXY,
    dataDir,
    mediaDir: path.join(dataDir, "media"),
    webDir: WEB_BUILD_DIR,
    databaseUrl: isSample ? null : (given.DATABASE_URL ?? null),
    // Less than the 15 s after which the app gives up, so that it hears why.
    databaseWaitMs: 10_000,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, "") ?? null,
    iosAppId: given.IOS_APP_ID ?? null,
    androidApp: given.ANDROID_CERT_SHA256
      ? { packageName: given.ANDROID_PACKAGE, fingerprints: given.ANDROID_CERT_SHA256 }
      : null,
    smtpUrl: given.SMTP_URL ?? null,
    mailFrom: given.MAIL_FROM ?? null,
    supportContact: given.SUPPORT_CONTACT ?? null,
    logLevel: given.LOG_LEVEL,
  };
};
