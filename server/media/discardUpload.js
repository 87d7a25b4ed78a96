import { rm } from "node:fs/promises";
import { join } from "node:path";

const UPLOAD = /^\/media\/([\da-f-]{36})\//;

const ADDRESS_COLUMNS = [
  ["developments", "heroMediaUrl"],
  ["developments", "sitePlanImageUrl"],
  ["houseTypes", "imageUrl"],
  ["floorPlans", "imageUrl"],
  ["media", "url"],
];

/** Removes the upload at `url`, in all its sizes, unless some record still shows it. */
export async function discardUpload({ db, settings }, url) {
  const [, folder] = UPLOAD.exec(url) ?? [];
  if (!folder) return;
  for (const [table, column] of ADDRESS_COLUMNS) {
    const users = db.selectFrom(table).select("id").where(column, "like", `%/media/${folder}/%`);
    if (await users.limit(1).executeTakeFirst()) return;
  }
  await rm(join(settings.mediaDir, folder), { recursive: true, force: true });
}
