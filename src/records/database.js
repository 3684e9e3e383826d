import {AppError, runWithErrorCode} from '@utils/AppError';

const VERSION_KEY = 'formatVersion';

const readValues = async database => {
  const keys = await database.getAllKeys();
  const texts = await database.getMany(keys);
  const values = {};
  for (const key of keys) {
    if (typeof texts[key] !== 'string') {
      throw new Error(`Listed key ${key} has no value`);
    }
    values[key] = JSON.parse(texts[key]);
  }
  return values;
};

const listNullKeys = values =>
  Object.keys(values).filter(key => values[key] === null);

/** Failure is harmless: a null that remains is removed at the next open. */
const removeNullKeys = async (database, values) => {
  const keys = listNullKeys(values);
  if (keys.length > 0) {
    await database.removeMany(keys).catch(() => {});
  }
};

/**
 * `setMany` is atomic for up to 999 keys, and writes more in order. A set plus a remove is
 * not atomic, so a removal is first written as null with the other values.
 */
const writeValues = async (database, values) => {
  await database.setMany(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
  await removeNullKeys(database, values);
};

/**
 * Reads a whole key-value database of JSON values, migrating it when it is older.
 * `migrations[n - 1]` maps the values of format n to the values that change in n + 1.
 * It writes nothing unless every value was read and the format is known.
 *
 * Resolves `{values, isNew, write, clear}`. In `write(values)`, null removes a key.
 */
export const openDatabase = ({storage, name, migrations}) =>
  runWithErrorCode('read_failed', async () => {
    const database = storage.open(name);
    const currentVersion = migrations.length + 1;
    const {[VERSION_KEY]: storedVersion, ...values} =
      await readValues(database);
    if (storedVersion > currentVersion) {
      throw new AppError(
        'newer_format',
        `Database ${name} has format ${storedVersion}; this version reads up to ${currentVersion}`,
      );
    }

    await removeNullKeys(database, values);
    listNullKeys(values).forEach(key => delete values[key]);

    const isNew = storedVersion === undefined;
    if (isNew) {
      await writeValues(database, {[VERSION_KEY]: currentVersion});
    }
    for (let version = storedVersion; version < currentVersion; version += 1) {
      const changedValues = migrations[version - 1](values);
      await writeValues(database, {
        ...changedValues,
        [VERSION_KEY]: version + 1,
      });
      Object.assign(values, changedValues);
      listNullKeys(changedValues).forEach(key => delete values[key]);
    }

    return {
      values,
      isNew,
      write: changedValues =>
        runWithErrorCode('save_failed', () =>
          writeValues(database, changedValues),
        ),
      clear: () => database.clear(),
    };
  });
