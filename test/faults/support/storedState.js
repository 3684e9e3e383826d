// Copies everything that a phone stores to and from JSON.
import {Buffer} from 'node:buffer';
import {listLocalFiles} from './officer';

const mapValues = (object, convert) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value)]),
  );

export const readDatabaseTexts = async (phone, name) => {
  const database = phone.getServices().storage.open(name);
  return database.getMany(await database.getAllKeys());
};

/** Resolves `{signIn, databases, files}`, with each file in Base64. */
export const exportStoredState = async (phone, officer) => {
  const databases = {};
  for (const name of ['device', `officer-${officer.id}`]) {
    databases[name] = mapValues(
      await readDatabaseTexts(phone, name),
      JSON.parse,
    );
  }
  const files = listLocalFiles(phone).map(path => [
    path,
    Buffer.from(phone.controls.fileSystem.read(path)).toString('base64'),
  ]);
  const signIn = JSON.parse(await phone.getServices().keychain.read());
  return {
    signIn: {...signIn, accessToken: 'expired', refreshToken: 'expired'},
    databases,
    files: Object.fromEntries(files),
  };
};

export const importStoredState = async (phone, {signIn, databases, files}) => {
  const {keychain, storage} = phone.getServices();
  await keychain.write(JSON.stringify(signIn));
  for (const [name, values] of Object.entries(databases)) {
    await storage.open(name).setMany(mapValues(values, JSON.stringify));
  }
  for (const [path, base64] of Object.entries(files)) {
    await phone.controls.fileSystem.save(path, Buffer.from(base64, 'base64'));
  }
};
