/** Identifiers are a small fixed set, and every query converts each of its own. */
const memoize = convert => {
  const results = new Map();
  return identifier => {
    if (!results.has(identifier)) {
      results.set(identifier, convert(identifier));
    }
    return results.get(identifier);
  };
};

export const toSnakeCase = memoize(identifier =>
  identifier.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

const toCamelCase = memoize(identifier =>
  identifier.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
);

/** Converts the keys of a row, or of an array of rows, to camelCase. Other results pass through. */
export const convertRowKeys = result => {
  if (Array.isArray(result)) {
    return result.map(convertRowKeys);
  }
  if (result === null || typeof result !== 'object') {
    return result;
  }
  const row = {};
  for (const key of Object.keys(result)) {
    row[toCamelCase(key)] = result[key];
  }
  return row;
};

/** Returns camelCase `columns` as the column list of a SQL statement. */
export const toColumnList = columns => columns.map(toSnakeCase).join(', ');

/** Returns `row` as the argument of PostgreSQL's `jsonb_populate_record`. */
export const toJsonRow = row =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(row).map(([key, value]) => [toSnakeCase(key), value]),
    ),
  );
