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

/** Throws if the row is not one that `packEntry` made. */
export const unpackEntry = ({ summary, detail, plots, plotsVersion }) => {
  if (!summary.id || !Array.isArray(summary.offers)) throw new Error("A stored row is damaged");
  return { summary, detail, plots: plots && unpackPlots(plots), plotsVersion };
};
