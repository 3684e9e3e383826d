/**
 * The key-value store behind everything that survives a relaunch.
 * `persist(changes)` makes one atomic write durable; without it the backing is in memory.
 */
export const createBacking = ({
  entries = [],
  persist = async () => {},
} = {}) => {
  const values = new Map(entries);
  let lastWrite = Promise.resolve();

  return {
    get: key => values.get(key),

    /** Returns the keys that start with `prefix`, without it. */
    listKeys: prefix =>
      [...values.keys()]
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),

    /** Applies `[key, value]` pairs atomically. An undefined value removes its key. */
    write: changes => {
      for (const [key, value] of changes) {
        if (value === undefined) {
          values.delete(key);
        } else {
          values.set(key, value);
        }
      }
      lastWrite = persist(changes);
      return lastWrite;
    },

    waitForWrites: () => lastWrite,
  };
};
