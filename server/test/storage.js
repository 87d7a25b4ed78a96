import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

const { TEST_DATABASE_URL } = process.env;

const administer = async (statement) => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/**
 * An empty data folder, with an empty PostgreSQL database when TEST_DATABASE_URL is set.
 * `env` points a server or a command at them.
 */
export const createStorage = async () => {
  const dataDir = await mkdtemp(path.join(tmpdir(), "new-homes-test-"));
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const env = { DATA_DIR: dataDir, DATABASE_URL: "" };
  if (TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  }
  const remove = async () => {
    if (TEST_DATABASE_URL) await administer(`drop database ${name} with (force)`);
    await rm(dataDir, { recursive: true, force: true });
  };
  return { env, remove };
};
