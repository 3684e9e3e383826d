import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test, vi} from 'vitest';
import {useLender} from './support/accounts.js';
import {createCaseInStatus, forwardCase} from './support/cases.js';
import {raceOnCase} from './support/locks.js';
import {
  buildAudio,
  buildPhoto,
  putBytes,
  putRange,
  registerFile,
  storeFile,
} from './support/media.js';
import {openUpload} from './support/openUpload.js';
import {listFilesOnDisk, useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
const {officer} = lender;
let loanCase;

beforeEach(async () => {
  loanCase = await createCaseInStatus(lender, 'completed');
});

const deleteMedia = ({metadata}) => officer.delete(`/media/${metadata.id}`);
const listFiles = ({metadata}) => listFilesOnDisk(server, metadata.id);

const registerNewPhoto = async () => {
  const photo = buildPhoto(loanCase);
  await registerFile(officer, photo);
  return photo;
};

test('keeps the record, marked as deleted', async () => {
  await deleteMedia(loanCase.photo);

  const {body} = await officer.get(`/cases/${loanCase.id}/media`);
  expect(body.media[0]).toMatchObject({id: loanCase.photo.id, deleted: true});
});

test('removes the file and its thumbnail', async () => {
  await officer.get(`/media/${loanCase.photo.id}/thumbnail`);
  expect(await listFiles(loanCase.photo)).toHaveLength(2);

  await deleteMedia(loanCase.photo);

  expect(await listFiles(loanCase.photo)).toEqual([]);
});

test('removes every chunk of a recording', async () => {
  await storeFile(
    officer,
    buildAudio(loanCase, {id: loanCase.audio.id, chunkIndex: 1}),
  );

  await deleteMedia(loanCase.audio);

  expect(await listFiles(loanCase.audio)).toEqual([]);
});

test('removes a partial upload', async () => {
  const photo = await registerNewPhoto();
  await putRange(officer, photo, 0, 1000);

  await deleteMedia(photo);

  expect(await listFiles(photo)).toEqual([]);
});

test.each(['in_progress', 'completed', 'rework'])(
  'is allowed in a case that is %s',
  async status => {
    const {photo} = await createCaseInStatus(lender, status);

    expect((await deleteMedia(photo)).status).toBe(204);
  },
);

test.each(['forwarded', 'accepted'])(
  "is refused with the rule's message in a case that is %s",
  async status => {
    const {photo} = await createCaseInStatus(lender, status);

    const response = await deleteMedia(photo);

    expect(response.status).toBe(403);
    expect(response.body).toEqual({
      code: 'delete_not_allowed',
      message: "Media of a forwarded or accepted case can't be deleted.",
    });
  },
);

test('keeps the file available when it is refused', async () => {
  const {photo} = await createCaseInStatus(lender, 'forwarded');

  await deleteMedia(photo);

  expect((await officer.get(`/media/${photo.id}/content`)).status).toBe(200);
});

test('can be repeated after the case was forwarded', async () => {
  const photo = await storeFile(officer, buildPhoto(loanCase));
  await deleteMedia(photo);
  await forwardCase(officer, loanCase).expect(200);

  expect((await deleteMedia(photo)).status).toBe(204);
});

test('removes on a retry the file that a failed removal left', async () => {
  vi.spyOn(server.mediaStore, 'remove').mockRejectedValueOnce(
    new Error('I/O error'),
  );
  await deleteMedia(loanCase.photo).expect(500);

  await deleteMedia(loanCase.photo);

  expect(await listFiles(loanCase.photo)).toEqual([]);
});

test('responds to an unknown id with 404', async () => {
  expect((await officer.delete(`/media/${randomUUID()}`)).status).toBe(404);
});

test.each([
  ['registration', photo => officer.post('/media', photo.metadata), 410],
  ['upload', photo => putBytes(officer, photo), 410],
  ['download', photo => officer.get(`/media/${photo.id}/content`), 404],
  [
    'thumbnail request',
    photo => officer.get(`/media/${photo.id}/thumbnail`),
    404,
  ],
])('refuses a later %s', async (_description, send, expectedStatus) => {
  await deleteMedia(loanCase.photo);

  expect((await send(loanCase.photo)).status).toBe(expectedStatus);
});

test('leaves no file when the upload is still streaming', async () => {
  const photo = await registerNewPhoto();
  const upload = await openUpload(server.url, officer, photo, 1000);

  await deleteMedia(photo);

  expect((await upload.finish()).status).toBe(410);
  expect(await listFiles(photo)).toEqual([]);
});

test('leaves no file when the upload is about to be acknowledged', async () => {
  const photo = await registerNewPhoto();

  const responses = await raceOnCase(server, loanCase, [
    deleteMedia(photo),
    putBytes(officer, photo),
  ]);

  expect(responses.map(({status}) => status)).toEqual([204, 410]);
  expect(await listFiles(photo)).toEqual([]);
});
