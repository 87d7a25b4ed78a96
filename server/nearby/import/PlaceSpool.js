import { appendFileSync } from "node:fs";
import { open } from "node:fs/promises";
import { toPlaceRow } from "../placeStore.js";

const BATCH_SIZE = 500;

/**
 * Holds places in the file at `path` until every list has been read. Millions would fill the memory,
 * and storing them as they are read would keep the database locked for as long as that takes.
 */
export class PlaceSpool {
  count = 0;
  #path;
  #lists = new Map();
  #batch = [];
  #lengths = [];

  constructor(path) {
    this.#path = path;
  }

  get lists() {
    return [...this.#lists.values()];
  }

  keep = (list, place) => {
    if (!this.#lists.has(list.id)) this.#lists.set(list.id, { ...list, categories: new Set() });
    this.#lists.get(list.id).categories.add(place.category);
    this.count += 1;
    if (this.#batch.push(toPlaceRow(list.id, place)) === BATCH_SIZE) this.#flush();
  };

  #flush() {
    const bytes = Buffer.from(JSON.stringify(this.#batch.splice(0)));
    appendFileSync(this.#path, bytes);
    this.#lengths.push(bytes.length);
  }

  async *batches() {
    this.#flush();
    // readline would run a thousand batches ahead of the database, so each is read by its length.
    const file = await open(this.#path);
    try {
      for (const length of this.#lengths)
        yield JSON.parse((await file.read(Buffer.alloc(length))).buffer);
    } finally {
      await file.close();
    }
  }
}
