import {mkdtemp, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {beforeEach, expect, test} from 'vitest';
import {createFileMediaStore} from '../src/adapters/fileMediaStore.js';

const KEY = 'ab/deed.pdf';

let directory;
let store;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'doorstep-store-'));
  store = createFileMediaStore(directory);
  return () => rm(directory, {recursive: true});
});

const writeText = content => store.writePartial(KEY, [Buffer.from(content)]);

test("a stored file is readable only by the server's user", async () => {
  await (await writeText('content')).commit();

  expect((await stat(path.join(directory, KEY))).mode.toString(8)).toBe(
    '100600',
  );
});

test('a commit rejects when its partial file was removed', async () => {
  const partial = await writeText('content');
  await store.remove(KEY);

  await expect(partial.commit()).rejects.toMatchObject({code: 'ENOENT'});
});

test("discarding an attempt keeps a later attempt's partial file", async () => {
  const stalePartial = await writeText('corrupt content');
  await writeText('content');

  await stalePartial.discard();

  expect(await store.getPartialSize(KEY)).toBe(7);
});

test('reading more bytes than a partial file has rejects', async () => {
  await writeText('content');

  await expect(store.readPartial(KEY, 8)).rejects.toThrow(
    'No partial file of ab/deed.pdf has 8 bytes',
  );
});

test('a partial file that is removed before it is read fails only its reader', async () => {
  await writeText('content');
  const chunks = await store.readPartial(KEY, 4);

  await store.remove(KEY);

  await expect(text(chunks)).rejects.toMatchObject({code: 'ENOENT'});
});
