import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {useLender} from './support/accounts.js';
import {
  createCaseInStatus,
  createStartedCase,
  forwardCase,
} from './support/cases.js';
import {raceOnCase} from './support/locks.js';
import {
  buildAudio,
  buildDocument,
  buildPhoto,
  registerFile,
  storeFile,
} from './support/media.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
const {officer} = lender;
let loanCase;

beforeEach(async () => {
  loanCase = await createStartedCase(lender);
});

const registerMedia = ({metadata}) => officer.post('/media', metadata);
const listMedia = async () =>
  (await officer.get(`/cases/${loanCase.id}/media`)).body.media;

test('a new file gets an upload URL and starts at byte 0', async () => {
  const photo = buildPhoto(loanCase);
  const {id} = photo.metadata;

  expect((await registerMedia(photo)).body).toEqual({
    id,
    uploadUrl: `/media/${id}/files/0`,
    receivedBytes: 0,
    remoteKey: null,
  });
});

test('a collateral photo keeps its section and geotag', async () => {
  await registerMedia(
    buildPhoto(loanCase, {section: 'mortgage', collateral: true}),
  );

  expect(await listMedia()).toMatchObject([
    {
      section: 'mortgage',
      collateral: true,
      lat: 12.9716,
      lng: 77.5946,
      accuracyM: 8,
    },
  ]);
});

test('a document needs neither a session nor a geotag', async () => {
  const response = await registerMedia(
    buildDocument(loanCase, {
      sessionId: null,
      lat: null,
      lng: null,
      accuracyM: null,
    }),
  );

  expect(response.status).toBe(200);
});

test('two concurrent copies of a registration leave one record', async () => {
  const photo = buildPhoto(loanCase);

  const responses = await raceOnCase(server, loanCase, [
    registerMedia(photo),
    registerMedia(photo),
  ]);

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
  expect(await listMedia()).toHaveLength(1);
});

test('two photos that read the same case version are both registered', async () => {
  await raceOnCase(server, loanCase, [
    registerMedia(buildPhoto(loanCase)),
    registerMedia(buildPhoto(loanCase)),
  ]);

  expect(await listMedia()).toHaveLength(2);
});

test('a photo is refused when a forward commits after its read', async () => {
  const completedCase = await createCaseInStatus(lender, 'completed');

  const [, registration] = await raceOnCase(server, completedCase, [
    forwardCase(officer, completedCase),
    registerMedia(buildPhoto(completedCase)),
  ]);

  expect(registration.body.code).toBe('case_closed');
});

test('a photo that commits just before a forward blocks it', async () => {
  const completedCase = await createCaseInStatus(lender, 'completed');

  const [, forwarding] = await raceOnCase(server, completedCase, [
    registerMedia(buildPhoto(completedCase)),
    forwardCase(officer, completedCase),
  ]);

  expect(forwarding.body.code).toBe('uploads_pending');
});

test('audio chunks that arrive out of order form one record', async () => {
  const id = randomUUID();
  await registerFile(
    officer,
    buildAudio(loanCase, {id, chunkIndex: 1, durationMs: 5000}),
  );
  const {remoteKey} = await storeFile(
    officer,
    buildAudio(loanCase, {id, chunkIndex: 0}),
  );

  expect(await listMedia()).toMatchObject([
    {
      sizeBytes: 8000,
      durationMs: 605_000,
      remoteKey,
      files: [
        {chunkIndex: 0, remoteKey},
        {chunkIndex: 1, remoteKey: null},
      ],
    },
  ]);
});

test('a stored file is acknowledged again after its case was accepted', async () => {
  const {photo} = await createCaseInStatus(lender, 'accepted');

  expect((await registerMedia(photo)).body.remoteKey).toBe(photo.remoteKey);
});

test.each([
  ['assigned', 409],
  ['completed', 200],
  ['rework', 200],
  ['forwarded', 403],
  ['accepted', 403],
])(
  'new media for a case that is %s responds with %i',
  async (status, expectedStatus) => {
    const response = await registerMedia(
      buildPhoto(await createCaseInStatus(lender, status)),
    );

    expect(response.status).toBe(expectedStatus);
  },
);

test('the recording of a forwarded case cannot gain a chunk', async () => {
  const forwardedCase = await createCaseInStatus(lender, 'forwarded');

  const response = await registerMedia(
    buildAudio(forwardedCase, {id: forwardedCase.audio.id, chunkIndex: 1}),
  );

  expect(response.body.code).toBe('case_closed');
});

test('an id cannot be registered again with other content', async () => {
  const {id} = await storeFile(officer, buildPhoto(loanCase));

  const response = await registerMedia(buildPhoto(loanCase, {id}));

  expect([response.status, response.body.code]).toEqual([
    409,
    'media_conflict',
  ]);
});

test('an id cannot be registered again in another case', async () => {
  const {id, bytes} = await storeFile(officer, buildPhoto(loanCase));

  const response = await registerMedia(
    buildPhoto(await createStartedCase(lender), {id, bytes}),
  );

  expect(response.body.code).toBe('media_conflict');
});

test("media cannot join another case's session", async () => {
  const {session} = await createStartedCase(lender);

  expect(
    (await registerMedia(buildPhoto(loanCase, {sessionId: session.id}))).status,
  ).toBe(404);
});

test.each([
  [{sizeBytes: 20_971_520}, 200],
  [{sizeBytes: 20_971_521}, 413],
  [{sizeBytes: 0}, 400],
  [{mime: 'text/html'}, 415],
  [{mime: 'image/svg+xml'}, 415],
  [{chunkIndex: 1}, 400],
  [{sha256: 'abc'}, 400],
  [{id: '../../outside'}, 400],
  [{lat: 91}, 400],
  [{capturedAt: '0000-01-01T00:00:00Z'}, 400],
])('a document with %j responds with %i', async (fields, expectedStatus) => {
  const response = await officer.post('/media', {
    ...buildDocument(loanCase).metadata,
    ...fields,
  });

  expect(response.status).toBe(expectedStatus);
});
