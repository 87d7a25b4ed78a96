// A development's plots repeat their field names, house types, pictures and notes. Stored as a
// table, with each distinct value written once, they take about a quarter of the room.

const ABSENT = -1;

const packPlots = (plots) => {
  const fields = [...new Set(plots.flatMap(Object.keys))];
  const places = new Map();
  const placeOf = (value) => {
    if (value === undefined) return ABSENT;
    if (!places.has(value)) places.set(value, places.size);
    return places.get(value);
  };
  const rows = plots.map((plot) => fields.map((field) => placeOf(plot[field])));
  return { fields, values: [...places.keys()], rows };
};

const unpackPlots = ({ fields, values, rows }) =>
  rows.map((row) => {
    const plot = {};
    row.forEach((place, column) => {
      if (place !== ABSENT) plot[fields[column]] = values[place];
    });
    return plot;
  });

export const packEntry = (entry) => ({ ...entry, plots: entry.plots && packPlots(entry.plots) });

const isTable = ({ fields, values, rows }) => [fields, values, ...rows].every(Array.isArray);

/** The tables of the entries whose plots nothing has read yet. */
const unread = new WeakMap();

/**
 * The entry's plots are unpacked when they are first read, so that a launch is as quick with 10,000
 * as with 100. Throws if the row is not one that `packEntry` made.
 */
export const unpackEntry = ({ summary, detail, plots: table, plotsVersion }) => {
  if (!summary.id || !Array.isArray(summary.offers) || (table && !isTable(table))) {
    throw new Error("A stored row is damaged");
  }
  let plots = null;
  const entry = {
    summary,
    detail,
    plotsVersion,
    get plots() {
      if (unread.has(entry)) plots = unpackPlots(unread.get(entry));
      unread.delete(entry);
      return plots;
    },
  };
  if (table) unread.set(entry, table);
  return entry;
};

export const isPacked = (entry) => unread.has(entry);

/** An entry's plots with those ids, without unpacking the others. Null if it holds no plots. */
export const plotsAmong = (entry, ids) => {
  if (!isPacked(entry)) return entry.plots && entry.plots.filter(({ id }) => ids.includes(id));
  const { fields, values, rows } = unread.get(entry);
  const column = fields.indexOf("id");
  return unpackPlots({
    fields,
    values,
    rows: rows.filter((row) => ids.includes(values[row[column]])),
  });
};

/** Whether an entry that is still packed has that id in one of its plots. */
export const packs = (entry, id) => isPacked(entry) && unread.get(entry).values.includes(id);
