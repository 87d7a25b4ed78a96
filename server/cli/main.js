#!/usr/bin/env node
import { Command } from "commander";
import { OperatorError } from "../OperatorError.js";
import { outageOf } from "../outages.js";
import { VERSION } from "../version.js";
import accountsCommands from "./commands/accounts.js";
import backupCommands from "./commands/backup.js";
import demoCommand from "./commands/demo.js";
import importAmenitiesCommands from "./commands/importAmenities.js";
import serveCommand from "./commands/serve.js";

const SETTINGS_HELP = `
Settings come from the environment, and docs/running.md has them all. The main ones:
  DATA_DIR            where data is kept (./data)
  DATABASE_URL        a PostgreSQL database to use instead of SQLite
  HOST, PORT          where to listen (127.0.0.1, 3000)
  TLS_CERT, TLS_KEY   PEM files, to serve HTTPS
  TRUST_PROXY         the address of a proxy that serves HTTPS instead`;

// Everything that a command writes is for its own user alone.
process.umask(0o077);

const program = new Command("new-homes")
  .description("The server behind New Homes Browser.")
  .version(VERSION)
  .addHelpText("afterAll", SETTINGS_HELP);

serveCommand(program);
demoCommand(program);
accountsCommands(program);
importAmenitiesCommands(program);
backupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // Anything else is a fault of ours, and its stack is worth having.
  if (!(error instanceof OperatorError || error.syscall || outageOf(error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
