import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Each key is an SQLite variable. Up to Android 11, a statement can have 999. */
const MAX_BATCH_KEYS = 999;

/** Calls `run` with each batch of `items`, in order, and returns the results. */
const runInBatches = async (items, run) => {
  const results = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_KEYS) {
    results.push(await run(items.slice(start, start + MAX_BATCH_KEYS)));
  }
  return results;
};

export const storage = {
  open: name => {
    const database = createAsyncStorage(name);
    return {
      getAllKeys: () => database.getAllKeys(),
      getMany: async keys =>
        Object.assign({}, ...(await runInBatches(keys, database.getMany))),
      setMany: async entries => {
        await runInBatches(Object.entries(entries), batch =>
          database.setMany(Object.fromEntries(batch)),
        );
      },
      removeMany: async keys => {
        await runInBatches(keys, database.removeMany);
      },
      clear: () => database.clear(),
    };
  },
};
