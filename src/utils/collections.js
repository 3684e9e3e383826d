export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const pickFields = (object, fieldNames) =>
  Object.fromEntries(fieldNames.map(name => [name, object[name]]));

/** Compares by code unit, which orders ISO timestamps and is faster than `localeCompare`. */
export const compareStrings = (first, second) =>
  Number(first > second) - Number(first < second);
