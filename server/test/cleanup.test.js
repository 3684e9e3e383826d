import {utimes} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, expect, test, vi} from 'vitest';
import {runCleanup, scheduleCleanup} from '../src/services/cleanup.js';
import {
  createLender,
  provisionOfficer,
  requestCode,
} from './support/accounts.js';
import {createStartedCase} from './support/cases.js';
import {
  buildPhoto,
  putRange,
  registerFile,
  storeFile,
} from './support/media.js';
import {listFilesOnDisk, useTestServer} from './support/testServer.js';

const DAY_MS = 24 * 3_600_000;
const CREDENTIAL_TABLES = ['otpCodes', 'tokens', 'signIns', 'rateLimits'];

const server = useTestServer();
let lender;
let photo;

beforeEach(async () => {
  lender = await createLender(server);
  photo = buildPhoto(await createStartedCase(lender));
  await requestCode(
    server,
    (await provisionOfficer(server, lender.orgId)).phone,
  );
});

const listFiles = () => listFilesOnDisk(server, photo.metadata.id);
const countCredentialRows = () =>
  Promise.all(
    CREDENTIAL_TABLES.map(async table => (await server.database(table)).length),
  );

const ageFiles = async dayCount => {
  const time = new Date(Date.now() - dayCount * DAY_MS);
  for (const name of await listFiles()) {
    await utimes(path.join(server.mediaDirectory, name), time, time);
  }
};

test('keeps unexpired codes, tokens and counters', async () => {
  const rowCounts = await countCredentialRows();

  await runCleanup(server);

  expect(await countCredentialRows()).toEqual(rowCounts);
});

test('deletes expired codes, tokens and counters', async () => {
  await server.database('otpCodes').update({expiresAt: new Date(0)});
  await server.database('tokens').update({expiresAt: new Date(0)});
  await server.database('rateLimits').update({expire: 1});

  await runCleanup(server);

  expect(await countCredentialRows()).toEqual([0, 0, 0, 0]);
});

test.each([
  [6, 1],
  [8, 0],
])(
  'of a partial upload that is %i days old leaves %i files',
  async (dayCount, expectedFileCount) => {
    await registerFile(lender.officer, photo);
    await putRange(lender.officer, photo, 0, 1000);
    await ageFiles(dayCount);

    await runCleanup(server);

    expect(await listFiles()).toHaveLength(expectedFileCount);
  },
);

test('keeps an old stored file', async () => {
  const {remoteKey} = await storeFile(lender.officer, photo);
  await ageFiles(400);

  await runCleanup(server);

  expect(await listFiles()).toEqual([remoteKey]);
});

test('removes the file of a deletion that failed after its commit', async () => {
  const {id} = await storeFile(lender.officer, photo);
  vi.spyOn(server.mediaStore, 'remove').mockRejectedValueOnce(
    new Error('I/O error'),
  );
  await lender.officer.delete(`/media/${id}`).expect(500);
  await server
    .database('pendingFileRemovals')
    .update({createdAt: new Date(Date.now() - DAY_MS)});

  await runCleanup(server);

  expect(await listFiles()).toEqual([]);
});

test('logs a failed scheduled run instead of throwing', async () => {
  vi.spyOn(server.mediaStore, 'removePartialsBefore').mockRejectedValueOnce(
    new Error('I/O error'),
  );

  const stopCleanup = scheduleCleanup(server);
  await stopCleanup();

  expect(server.logLines.map(line => JSON.parse(line).msg)).toContain(
    'clean-up failed',
  );
});
