import { withDatabase } from "../withDatabase.js";

export default function importAmenitiesCommands(program) {
  program
    .command("import-amenities")
    .description("load schools, transport stops and shops for Nearby")
    .argument("<files...>", "official downloads, or lists with category, name, lat and lng")
    .option("--credit <text>", "the source of your own lists, shown to buyers")
    .option("--replace-all", "also remove every list that was imported before")
    .action(async (files, options) => {
      // Loaded here, so that other commands do not wait for the map projections.
      const { importFiles } = await import("../../nearby/import/importFiles.js");
      await withDatabase(({ db }) => importFiles(db, files, { ...options, report: console.log }));
    });
}
