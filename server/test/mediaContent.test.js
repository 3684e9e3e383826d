import {rm} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {beforeEach, expect, test, vi} from 'vitest';
import {useLender} from './support/accounts.js';
import {createCaseInStatus} from './support/cases.js';
import {
  buildAudio,
  buildPhoto,
  createJpeg,
  downloadBytes,
  storeFile,
} from './support/media.js';
import {listFilesOnDisk, useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
const {officer} = lender;
let loanCase;

beforeEach(async () => {
  loanCase = await createCaseInStatus(lender, 'in_progress');
});

const getAudio = () =>
  officer.get(`/media/${loanCase.audio.id}/content`).responseType('blob');
const downloadThumbnail = ({id}) =>
  downloadBytes(officer, `/media/${id}/thumbnail`);

test('serves the chunk that chunkIndex names', async () => {
  const chunk = await storeFile(
    officer,
    buildAudio(loanCase, {id: loanCase.audio.id, chunkIndex: 1}),
  );

  expect(
    await downloadBytes(officer, `/media/${chunk.id}/content?chunkIndex=1`),
  ).toEqual(chunk.bytes);
});

test('serves a file so that a browser neither runs nor caches it', async () => {
  const {headers} = await getAudio();

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-disposition': `attachment; filename=${loanCase.audio.id}-0.m4a`,
    'content-security-policy': "default-src 'none'; sandbox",
    'content-type': 'audio/mp4',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['bytes=100-199', 100, 199],
  ['bytes=3900-', 3900, 3999],
  ['bytes=-10', 3990, 3999],
])('serves Range %s', async (range, start, end) => {
  const response = await getAudio().set('Range', range).expect(206);

  expect(response.get('Content-Range')).toBe(`bytes ${start}-${end}/4000`);
  expect(response.body).toEqual(loanCase.audio.bytes.subarray(start, end + 1));
});

test('refuses a Range past the end', async () => {
  const response = await officer
    .get(`/media/${loanCase.audio.id}/content`)
    .set('Range', 'bytes=4000-');

  expect([response.status, response.get('Content-Range')]).toEqual([
    416,
    'bytes */4000',
  ]);
});

test('reports a stored file that is missing from the disk as a server error', async () => {
  await rm(path.join(server.mediaDirectory, loanCase.audio.remoteKey));

  expect(
    (await officer.get(`/media/${loanCase.audio.id}/content`)).status,
  ).toBe(500);
});

test('makes no thumbnail during the upload', async () => {
  expect(await listFilesOnDisk(server, loanCase.photo.id)).toEqual([
    loanCase.photo.remoteKey,
  ]);
});

test('serves a JPEG thumbnail of 480 px', async () => {
  const bytes = await createJpeg(960, 720);
  const photo = await storeFile(officer, buildPhoto(loanCase, {bytes}));

  const metadata = await sharp(await downloadThumbnail(photo)).metadata();

  expect(metadata).toMatchObject({format: 'jpeg', width: 480, height: 360});
});

test('turns a thumbnail upright by its EXIF orientation', async () => {
  const bytes = await sharp(await createJpeg(960, 720))
    .withMetadata({orientation: 6})
    .toBuffer();
  const photo = await storeFile(officer, buildPhoto(loanCase, {bytes}));

  expect(await sharp(await downloadThumbnail(photo)).metadata()).toMatchObject({
    width: 360,
    height: 480,
  });
});

test('makes a thumbnail once', async () => {
  await downloadThumbnail(loanCase.photo);
  const writePartial = vi.spyOn(server.mediaStore, 'writePartial');

  await downloadThumbnail(loanCase.photo);

  expect(writePartial).not.toHaveBeenCalled();
});

test('serves concurrent first requests for a thumbnail', async () => {
  const thumbnails = await Promise.all(
    Array.from({length: 8}, () => downloadThumbnail(loanCase.photo)),
  );

  expect(thumbnails).toEqual(
    Array(8).fill(await downloadThumbnail(loanCase.photo)),
  );
});

test.each([
  ['audio', buildAudio],
  ['an image that cannot be decoded', buildPhoto],
])('has no thumbnail for %s', async (_description, buildFile) => {
  const {id} = await storeFile(officer, buildFile(loanCase));

  expect((await officer.get(`/media/${id}/thumbnail`)).status).toBe(404);
});
