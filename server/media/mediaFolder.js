import { randomUUID } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";

/**
 * Gives `fill` a new folder with an unguessable name, and resolves to the address of the file
 * whose name `fill` returns. A failure leaves nothing behind.
 */
export async function inNewMediaFolder(mediaDir, fill) {
  const id = randomUUID();
  const folder = join(mediaDir, id);
  await mkdir(folder, { recursive: true });
  try {
    return `/media/${id}/${await fill(folder)}`;
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
}
