import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportError } from "../../utils/crashes/crashReports";
import { readRows, sizeOf } from "../storage/rows";
import { EMPTY_CATALOGUE } from "./merge";
import { packEntry, unpackEntry } from "./packEntry";

// One row per development, then an index that holds the cursor and each row's version. The index
// is written last and checked on reading, so the cursor is never trusted ahead of the rows.

/** The number is the format's version. A new format takes a new prefix. */
const PREFIX = "catalogue:1:";
const INDEX = "index";
const CONFIRMED_AT = "confirmedAt";

/** Android allows 6 MB in all, and cannot read back a row of about 2 MB. */
const MOST_BYTES = 3_000_000;
const MOST_ROW_BYTES = 1_500_000;
/** Besides favourites, this many of the latest used keep their details before others' plots. */
const LATEST_KEPT_WHOLE = 5;

const summaryOnly = ({ summary }) => ({ summary, detail: null, plots: null, plotsVersion: -1 });

const createCatalogueStorage = ({ mostBytes = MOST_BYTES } = {}) => {
  /** What each row holds now: its entry or summary, or the text of the two small rows. */
  const stored = new Map();
  const sizes = new WeakMap();
  /** Each entry's one copy without its detail, so that an unchanged row is not written again. */
  const lighter = new WeakMap();
  let usedAt = {};
  let room = mostBytes;
  let storedBytes = mostBytes;

  /** Entries that were packed to be measured, until they are written. */
  const packed = new Map();

  const pack = (entry) => packed.get(entry) ?? JSON.stringify(packEntry(entry));

  const sizeOfRow = (entry) => {
    if (!sizes.has(entry)) {
      packed.set(entry, pack(entry));
      sizes.set(entry, sizeOf(packed.get(entry)));
    }
    return sizes.get(entry);
  };

  /** A row records its size, or every launch would pack the whole catalogue again to find it. */
  const rowText = (epoch, entry) =>
    `{"epoch":${JSON.stringify(epoch)},"size":${sizeOfRow(entry)},"entry":${pack(entry)}}`;

  const readEntries = (rows, epoch) => {
    const entries = {};
    for (const [id, row] of rows) {
      if (id === INDEX || id === CONFIRMED_AT) continue;
      stored.set(id, null);
      if (row?.epoch !== epoch) continue;
      try {
        entries[id] = unpackEntry(row.entry);
        sizes.set(entries[id], row.size);
        stored.set(id, entries[id]);
      } catch (error) {
        reportError(error, "reading the catalogue");
      }
    }
    return entries;
  };

  const load = async () => {
    const rows = await readRows(PREFIX);
    const index = rows.get(INDEX);
    const epoch = index?.epoch ?? [...rows.values()].find((row) => row?.epoch)?.epoch ?? null;
    const entries = readEntries(rows, epoch);
    const isSound =
      index?.versions &&
      Object.entries(index.versions).every(([id, at]) => entries[id]?.summary.version >= at) &&
      Object.keys(entries).every((id) => id in index.versions);
    const confirmedAt = rows.get(CONFIRMED_AT);
    stored.set(INDEX, JSON.stringify(index)).set(CONFIRMED_AT, JSON.stringify(confirmedAt));
    usedAt = index?.usedAt ?? {};
    return {
      ...EMPTY_CATALOGUE,
      ...(isSound && { cursor: index.cursor, version: index.version }),
      epoch,
      entries,
      isListed: isSound ? index.isListed : Object.keys(entries).length > 0,
      confirmedAt: Date.parse(confirmedAt) ? confirmedAt : null,
    };
  };

  const withoutDetail = (entry) => {
    if (!entry.detail) return entry;
    if (!lighter.has(entry)) {
      const light = { ...entry, detail: null };
      sizes.set(light, sizeOfRow(entry) - sizeOf(JSON.stringify(entry.detail)) + "null".length);
      lighter.set(entry, light);
    }
    return lighter.get(entry);
  };

  /**
   * What fits of each development, favourites first and then the latest used. Search needs every
   * plot, so older details get only the room that plots leave. Those left out keep a summary.
   */
  const chooseRows = (entries, keptIds) => {
    const rank = (id) => (keptIds.has(id) ? Number.MAX_SAFE_INTEGER : (usedAt[id] ?? 0));
    const ids = Object.keys(entries).sort((a, b) => rank(b) - rank(a) || (a < b ? -1 : 1));
    const rows = new Map();
    let left = room;
    const takeIfRoom = (id, entry) => {
      const size = sizeOfRow(entry);
      const free = left + (rows.has(id) ? sizeOfRow(rows.get(id)) : 0);
      if (size > Math.min(free, MOST_ROW_BYTES)) return;
      left = free - size;
      rows.set(id, entry);
    };
    ids.forEach((id, place) => {
      takeIfRoom(id, withoutDetail(entries[id]));
      if (place < keptIds.size + LATEST_KEPT_WHOLE) takeIfRoom(id, entries[id]);
    });
    for (const id of ids) takeIfRoom(id, entries[id]);
    return rows;
  };

  const writeRow = async (name, content, toText) => {
    if (stored.get(name) === content) return;
    await AsyncStorage.setItem(PREFIX + name, toText());
    stored.set(name, content);
  };

  const writeValue = (name, value) => {
    const text = JSON.stringify(value);
    return writeRow(name, text, () => text);
  };

  const write = async ({ epoch, cursor, version, isListed, entries, confirmedAt }, keptIds) => {
    for (const name of stored.keys()) {
      if (entries[name] || name === INDEX || name === CONFIRMED_AT) continue;
      await AsyncStorage.removeItem(PREFIX + name);
      stored.delete(name);
    }
    const rows = chooseRows(entries, keptIds);
    const ids = Object.keys(entries);
    // Rows shrink before others grow, to make the room.
    for (const id of ids.filter((id) => !rows.has(id))) {
      await writeRow(id, entries[id].summary, () => rowText(epoch, summaryOnly(entries[id])));
    }
    const isWhole = ([id, entry]) => entry === entries[id];
    for (const [id, entry] of [...rows].sort((a, b) => isWhole(a) - isWhole(b))) {
      await writeRow(id, entry, () => rowText(epoch, entry));
    }

    const versions = Object.fromEntries(ids.map((id) => [id, entries[id].summary.version]));
    await writeValue(INDEX, { epoch, cursor, version, isListed, versions, usedAt });
    await writeValue(CONFIRMED_AT, confirmedAt);
    return [...rows.values()].reduce((bytes, entry) => bytes + sizeOfRow(entry), 0);
  };

  return {
    load,
    /** Writes the rows that changed. `keptIds` are the developments that are dropped last. */
    save: async (catalogue, keptIds) => {
      storedBytes = await write(catalogue, keptIds).finally(() => packed.clear());
    },
    /** Halves what later saves may store. Gives false when there is nothing left to give up. */
    shrink: () => {
      const canShrink = room > 0;
      room = Math.floor(Math.min(room, storedBytes) / 2);
      if (room < 10_000) room = 0;
      return canShrink;
    },
    noteUsed: (id) => {
      usedAt = { ...usedAt, [id]: Date.now() };
    },
  };
};

export default createCatalogueStorage;
