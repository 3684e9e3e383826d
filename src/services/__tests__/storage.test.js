import {setUpPhone} from './nativeModules/setUpPhone';

const createEntries = count =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [`key${index}`, `${index}`]),
  );

const setUp = () => ({...setUpPhone('android'), ...require('../storage')});

test('writes and reads more keys than one SQLite statement allows', async () => {
  const database = setUp().storage.open('officer');
  const entries = createEntries(2500);

  await database.setMany(entries);

  expect(await database.getMany(await database.getAllKeys())).toEqual(entries);
});

test('removes more keys than one SQLite statement allows', async () => {
  const database = setUp().storage.open('officer');
  await database.setMany(createEntries(2500));

  await database.removeMany(Object.keys(createEntries(2499)));

  expect(await database.getAllKeys()).toEqual(['key2499']);
});

test('writes 999 keys in one transaction', async () => {
  const {storage, modules} = setUp();

  await storage.open('officer').setMany(createEntries(999));

  expect(modules.RNAsyncStorage.setValues).toHaveBeenCalledTimes(1);
});

test('writes no later batch after a failed one', async () => {
  const {storage, modules} = setUp();
  const database = storage.open('officer');
  modules.RNAsyncStorage.setValues.mockRejectedValueOnce(new Error('full'));

  await expect(database.setMany(createEntries(1000))).rejects.toThrow('full');
  expect(await database.getAllKeys()).toEqual([]);
});

test('clear empties only its own database', async () => {
  const {storage} = setUp();
  await storage.open('first').setMany({key: '1'});
  await storage.open('second').setMany({key: '2'});

  await storage.open('first').clear();

  expect(await storage.open('first').getAllKeys()).toEqual([]);
  expect(await storage.open('second').getAllKeys()).toEqual(['key']);
});
