import {beforeEach, expect, test} from 'vitest';
import {connectDatabase} from '../src/database/connect.js';
import {
  createLender,
  provisionOfficer,
  requestCode,
} from './support/accounts.js';
import {createCaseInStatus, createStartedCase} from './support/cases.js';
import {createClient} from './support/client.js';
import {
  buildDocument,
  downloadBytes,
  putRange,
  registerFile,
} from './support/media.js';
import {openUpload} from './support/openUpload.js';
import {startInstance, useTestServer} from './support/testServer.js';

const first = useTestServer();
let second;
let lender;

beforeEach(async () => {
  lender = await createLender(first);
  const database = await connectDatabase(first.databaseUrl);
  second = await startInstance({
    database,
    mediaDirectory: first.mediaDirectory,
  });
  return async () => {
    await second.close(0);
    await database.destroy();
  };
});

test("a visit's requests can alternate between the instances", async () => {
  const officer = {
    ...lender.officer,
    ...createClient([first.url, second.url], lender.officer.token),
  };

  const {status, photo, audio} = await createCaseInStatus(
    {...lender, officer},
    'forwarded',
  );

  expect(status).toBe('forwarded');
  expect(await downloadBytes(officer, `/media/${photo.id}/content`)).toEqual(
    photo.bytes,
  );
  expect(await downloadBytes(officer, `/media/${audio.id}/content`)).toEqual(
    audio.bytes,
  );
});

test('an upload resumes on one instance while it is half-open on the other', async () => {
  const file = buildDocument(await createStartedCase(lender));
  await registerFile(lender.officer, file);
  await openUpload(second.url, lender.officer, file, 1500);

  await putRange(lender.officer, file, 1500);

  expect(
    await downloadBytes(lender.officer, `/media/${file.metadata.id}/content`),
  ).toEqual(file.bytes);
});

test('a code from one instance signs in on the other', async () => {
  const {phone} = await provisionOfficer(first, lender.orgId);
  const code = await requestCode(first, phone);

  expect(
    (await second.anonymous.post('/auth/otp/verify', {phone, code})).status,
  ).toBe(200);
});

test('the resend interval holds across the instances', async () => {
  const {phone} = await provisionOfficer(first, lender.orgId);
  await requestCode(first, phone);

  expect(
    (await second.anonymous.post('/auth/otp/request', {phone})).body.code,
  ).toBe('resend_too_soon');
});
