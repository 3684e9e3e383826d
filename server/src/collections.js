/** Returns the properties of `source` that `keys` names and that are not undefined. */
export const pickDefined = (source, keys) =>
  Object.fromEntries(
    keys
      .filter(key => source[key] !== undefined)
      .map(key => [key, source[key]]),
  );

/** Returns a Map from each value of the property `key` to the rows that have it. */
export const groupBy = (rows, key) => {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[key])) {
      groups.set(row[key], []);
    }
    groups.get(row[key]).push(row);
  }
  return groups;
};

export const sumBy = (rows, key) =>
  rows.reduce((sum, row) => sum + row[key], 0);
