const MAX_SQL_VARIABLES = 999;

const assertVariableCount = ({length}) => {
  if (length > MAX_SQL_VARIABLES) {
    throw new Error('too many SQL variables (code 1 SQLITE_ERROR)');
  }
};

/** The native module of AsyncStorage 3, with the SQLite limit of Android 11. */
export const createStorageModule = () => {
  const databases = {};
  const getDatabase = name => (databases[name] ??= new Map());

  return {
    getKeys: async name => [...getDatabase(name).keys()],
    getValues: async (name, keys) => {
      assertVariableCount(keys);
      return keys.map(key => ({
        key,
        value: getDatabase(name).get(key) ?? null,
      }));
    },
    // The native transaction reads the written keys back in one statement.
    setValues: jest.fn(async (name, entries) => {
      assertVariableCount(entries);
      entries.forEach(({key, value}) => getDatabase(name).set(key, value));
    }),
    removeValues: async (name, keys) => {
      assertVariableCount(keys);
      keys.forEach(key => getDatabase(name).delete(key));
    },
    clearStorage: async name => getDatabase(name).clear(),
  };
};
