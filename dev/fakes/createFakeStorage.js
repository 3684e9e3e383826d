import {assertFreeSpace} from './assertFreeSpace.js';

const KEYCHAIN_KEY = 'keychain';

export const createFakeDatabase = ({backing, state}, name) => {
  const prefix = `storage:${name}:`;
  const removeMany = keys =>
    backing.write(keys.map(key => [prefix + key, undefined]));

  return {
    getAllKeys: async () => backing.listKeys(prefix),
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, backing.get(prefix + key) ?? null]),
      ),
    setMany: async entries => {
      assertFreeSpace(state, Object.values(entries).join('').length);
      await backing.write(
        Object.entries(entries).map(([key, value]) => [prefix + key, value]),
      );
    },
    removeMany,
    clear: () => removeMany(backing.listKeys(prefix)),
  };
};

export const createFakeKeychain = ({backing}) => ({
  read: async () => backing.get(KEYCHAIN_KEY) ?? null,
  write: text => backing.write([[KEYCHAIN_KEY, text]]),
  clear: () => backing.write([[KEYCHAIN_KEY, undefined]]),
});
