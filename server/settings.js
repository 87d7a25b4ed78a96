import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { OperatorError } from "./OperatorError.js";

const WEB_BUILD_DIR = fileURLToPath(new URL("../app/dist", import.meta.url));

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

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
  return data;
};

/** The sample catalogue has a folder of its own, so it can never mix with real homes. */
export const readSettings = (env = process.env, { isSample = false } = {}) => {
  const given = parseEnvironment(env);
  const dataDir = path.resolve(given.DATA_DIR, isSample ? "demo" : "");
  return {
    isSample,
    port: given.PORT,
    host: given.HOST,
    dataDir,
    mediaDir: path.join(dataDir, "media"),
    webDir: WEB_BUILD_DIR,
    databaseUrl: isSample ? null : (given.DATABASE_URL ?? null),
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, "") ?? null,
    smtpUrl: given.SMTP_URL ?? null,
    mailFrom: given.MAIL_FROM ?? null,
    supportContact: given.SUPPORT_CONTACT ?? null,
    logLevel: given.LOG_LEVEL,
  };
};
