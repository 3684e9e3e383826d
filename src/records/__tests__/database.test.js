import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {openDatabase} from '../database';

let device;

const open = (migrations = []) =>
  openDatabase({storage: device.services.storage, name: 'test', migrations});

const writeRaw = entries =>
  device.services.storage.open('test').setMany(entries);

const readRaw = async () => {
  const database = device.services.storage.open('test');
  return database.getMany(await database.getAllKeys());
};

beforeEach(() => {
  device = createFakeDevice();
});

afterEach(() => device.controls.kill());

test('written values are read at the next open', async () => {
  await (await open()).write({photo: {title: 'Shop'}});

  expect((await open()).values).toEqual({photo: {title: 'Shop'}});
});

test('a removal holds when only its atomic write succeeded', async () => {
  const database = await open();
  await database.write({job: {id: 1}});
  await device.controls.update({failingOperations: ['storage.removeMany']});

  await database.write({job: null});

  expect((await open()).values).toEqual({});
});

test('a failed write rejects with save_failed', async () => {
  const database = await open();
  await device.controls.update({failingOperations: ['storage.setMany']});

  await expect(database.write({job: {}})).rejects.toMatchObject({
    code: 'save_failed',
  });
});

test('migrations run in order from the stored version', async () => {
  await writeRaw({formatVersion: '2', count: '1'});

  await open([
    () => ({count: 100}),
    ({count}) => ({count: count + 1}),
    ({count}) => ({count: null, total: count * 10}),
  ]);

  expect(await readRaw()).toEqual({formatVersion: '4', total: '20'});
});

describe.each([
  ['a newer format', {formatVersion: '2', job: 'null'}, 'newer_format'],
  [
    'a corrupt value',
    {formatVersion: '1', job: '{"id"', photo: 'null'},
    'read_failed',
  ],
])('with %s', (description, entries, expectedCode) => {
  beforeEach(() => writeRaw(entries));

  test(`opening rejects with ${expectedCode}`, async () => {
    await expect(open()).rejects.toMatchObject({code: expectedCode});
  });

  test('opening changes nothing', async () => {
    await open().catch(() => {});

    expect(await readRaw()).toEqual(entries);
  });
});
