/** Groups records by one field, and returns the function that gives those with a value. */
export const groupBy = (records, field) => {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) groups.set(record[field], []);
    groups.get(record[field]).push(record);
  }
  return (value) => groups.get(value) ?? [];
};
