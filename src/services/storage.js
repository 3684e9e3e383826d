import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Each key is an SQLite variable, and Android allows 999 in a statement. */
const MAX_BATCH_KEYS = 500;

const splitIntoBatches = keys =>
  Array.from({length: Math.ceil(keys.length / MAX_BATCH_KEYS)}, (_, index) =>
    keys.slice(index * MAX_BATCH_KEYS, (index + 1) * MAX_BATCH_KEYS),
  );

export const storage = {
  open: name => {
    const {getAllKeys, getMany, setMany, removeMany, clear} =
      createAsyncStorage(name);
    return {
      getAllKeys,
      getMany: async keys => {
        const batches = splitIntoBatches(keys).map(batch => getMany(batch));
        return Object.assign({}, ...(await Promise.all(batches)));
      },
      setMany,
      removeMany: async keys => {
        for (const batch of splitIntoBatches(keys)) {
          await removeMany(batch);
        }
      },
      clear,
    };
  },
};
