import path from "node:path";
import { countOf } from "../../../domain/formats/words.js";
import { backUp } from "../../backup/backUp.js";
import { describeRestore } from "../../backup/describeRestore.js";
import { restore } from "../../backup/restore.js";
import { OperatorError } from "../../OperatorError.js";
import { withDatabase } from "../withDatabase.js";

const toFullPath = (typed) => path.resolve(typed);
const contents = ({ media }) =>
  `the database and ${countOf(Object.keys(media).length, "media file")}`;

export default function backupCommands(program) {
  program
    .command("backup")
    .description("copy the database and the media, also while the server runs")
    .argument("<path>", "a new folder to hold them", toFullPath)
    .action(async (folder) => {
      const { manifest, missing } = await withDatabase((context) => backUp(context, folder));
      console.log(`Saved ${contents(manifest)} in ${folder}.`);
      if (missing.length === 0) return;
      const heading = `It lacks ${countOf(missing.length, "file")} that records name but DATA_DIR does not hold:`;
      throw new OperatorError([heading, ...missing].join("\n  "));
    });

  program
    .command("restore")
    .description("load a backup from either database engine, also while the server runs")
    .argument("<path>", "a folder that backup made", toFullPath)
    .option("--force", "replace the data that is here now")
    .action(async (folder, options) => {
      const { manifest, ...outcome } = await withDatabase((context) =>
        restore(context, folder, options),
      );
      console.log(`Restored ${contents(manifest)}, as they were at ${manifest.takenAt}.`);
      for (const line of describeRestore(outcome)) console.log(line);
    });
}
