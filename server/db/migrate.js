import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";
import { OperatorError } from "../OperatorError.js";

const FOLDER = new URL("./migrations/", import.meta.url);

const getMigrations = async () => {
  const files = (await readdir(FOLDER)).filter((file) => /^\d{3}[\w-]*\.js$/.test(file));
  const load = async (file) => [file.replace(/\.js$/, ""), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
};

/** Runs in one transaction and under a lock, so instances that start together do not race. */
export const migrate = async (db) => {
  const migrator = new Migrator({
    db,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError("This data was written by a newer version. Upgrade to open it.");
  }
  if (error) throw error;
};
