import {Buffer} from 'node:buffer';
import {text} from 'node:stream/consumers';
import {addMediaStoreSwitches} from '../addMediaStoreSwitches.js';
import {createMemoryMediaStore} from '../createMemoryMediaStore.js';

let mediaStore;
let switches;

const writePartial = content =>
  mediaStore.writePartial('case/file', [Buffer.from(content)]);

beforeEach(() => {
  ({mediaStore, switches} = addMediaStoreSwitches(createMemoryMediaStore()));
});

test('reads an inclusive range of a committed file', async () => {
  await (await writePartial('abcdef')).commit();

  expect(
    await text(await mediaStore.read('case/file', {start: 1, end: 3})),
  ).toBe('bcd');
});

test('has no file before the commit', async () => {
  await writePartial('abcdef');

  expect(await mediaStore.read('case/file')).toBeNull();
});

test('reports the longest partial file', async () => {
  await writePartial('abcd');
  await writePartial('ab');

  expect(await mediaStore.getPartialSize('case/file')).toBe(4);
});

test.each([
  ['isOffline', 503],
  ['isRefusing', 400],
])('%s rejects a write with status %i', async (name, status) => {
  switches[name] = true;

  await expect(writePartial('abcdef')).rejects.toMatchObject({status});
});

test('isSlow delays a write', async () => {
  switches.isSlow = true;
  const startedAtMs = Date.now();

  await writePartial('a'.repeat(2000));

  expect(Date.now() - startedAtMs).toBeGreaterThan(90);
});
