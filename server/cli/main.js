#!/usr/bin/env node
import { Command } from "commander";
import { OperatorError } from "../OperatorError.js";
import { VERSION } from "../version.js";
import accountsCommands from "./commands/accounts.js";
import backupCommands from "./commands/backup.js";
import demoCommand from "./commands/demo.js";
import importAmenitiesCommands from "./commands/importAmenities.js";
import serveCommand from "./commands/serve.js";

const program = new Command("new-homes")
  .description("The server behind New Homes Browser. Settings come from the environment.")
  .version(VERSION);

serveCommand(program);
demoCommand(program);
accountsCommands(program);
importAmenitiesCommands(program);
backupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
