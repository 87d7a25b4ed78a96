import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

const administer = async (clusterUrl, statement) => {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/**
 * An empty data folder, with an empty PostgreSQL database where there is a cluster to make it in.
 * `env` points a server or a command at them.
 */
export const createStorage = async (clusterUrl = process.env.TEST_DATABASE_URL, options = "") => {
  const dataDir = await mkdtemp(path.join(tmpdir(), "new-homes-test-"));
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const env = { DATA_DIR: dataDir, DATABASE_URL: "" };
  if (clusterUrl) {
    await administer(clusterUrl, `create database ${name} ${options}`);
    env.DATABASE_URL = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  }
  const remove = async () => {
    if (clusterUrl) await administer(clusterUrl, `drop database ${name} with (force)`);
    await rm(dataDir, { recursive: true, force: true });
  };
  return { env, remove };
};
