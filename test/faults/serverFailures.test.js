import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {deleteMedia} from '@redux/thunks/media';
import {retryJobs} from '@redux/thunks/uploads';
import {waitUntil} from './support/activity';
import {fetchContent, fetchReport} from './support/backOffice';
import {UPLOAD} from './support/link';
import {createLatch} from './support/linkFaults';
import {
  KIBIBYTE,
  MINUTE_MS,
  attachPdf,
  findLocalFile,
  goOffline,
  goOnline,
  listJobs,
  setUpVisitedCase,
} from './support/officer';
import {
  calculateSha256,
  listPartialSizes,
  listStoredHashes,
  server,
} from './support/server';

const FILE_BYTES = 300 * KIBIBYTE;

const selectServerConnections = () =>
  server
    .database('pg_stat_activity')
    .where({applicationName: server.applicationName});

const terminateDatabaseConnections = async () => {
  await selectServerConnections().select(
    server.database.raw('pg_terminate_backend(pid)'),
  );
  await waitUntil(async () => !(await selectServerConnections().first('pid')));
};

const fetchServedHash = async mediaId =>
  calculateSha256((await fetchContent(mediaId)).data);

/** Attaches a document, and holds its upload after 100,000 bytes until `latch.release()`. */
const setUpHeldUpload = async () => {
  const {phone, caseId} = await setUpVisitedCase();
  const latch = createLatch();
  phone.link.addFault(UPLOAD, latch.holdAfter(100_000));
  return {
    phone,
    caseId,
    latch,
    ...(await attachPdf(phone, caseId, FILE_BYTES)),
  };
};

/** Runs `fail` when the whole file is on the server's disk, and its transaction is open. */
const failBeforeCommit = async ({phone, caseId, latch}, fail) => {
  await server.database.transaction(async transaction => {
    await transaction('cases').where({id: caseId}).forUpdate();
    latch.release();
    await waitUntil(() =>
      selectServerConnections().where({waitEventType: 'Lock'}).first('pid'),
    );
    await fail();
  });
  await phone.waitUntilIdle();
};

describe('SIGKILL of the server', () => {
  test('an upload in progress resumes from the bytes on disk', async () => {
    const {phone, latch, mediaId, sha256} = await setUpHeldUpload();

    await server.restart();
    latch.release();
    await phone.waitUntilIdle();

    const offsets = phone.link.listRequests(UPLOAD).map(({offset}) => offset);
    expect(offsets).toEqual([0, 100_000]);
    expect(await fetchServedHash(mediaId)).toBe(sha256);
  });

  test('the partial file of an upload in progress is not served', async () => {
    const {mediaId} = await setUpHeldUpload();

    await server.restart();

    expect(listPartialSizes(mediaId)).toEqual([100_000]);
    expect((await fetchContent(mediaId)).status).toBe(404);
  });

  test('a file that was on disk but not in the database is stored once', async () => {
    const upload = await setUpHeldUpload();
    const {phone, mediaId, sha256} = upload;

    await failBeforeCommit(upload, server.kill);
    expect(findLocalFile(phone, mediaId)).toBeDefined();
    await server.restart();
    await phone.advance(MINUTE_MS);

    expect(listJobs(phone)).toEqual([]);
    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('a file that was just acknowledged is served afterwards', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, async ({send, track}) => {
      const response = await send();
      await track(server.restart());
      return response;
    });

    const {mediaId, sha256} = await attachPdf(phone, caseId, FILE_BYTES);

    expect(findLocalFile(phone, mediaId)).toBeUndefined();
    expect(await fetchServedHash(mediaId)).toBe(sha256);
  });

  test('a queue of files drains through a kill during each of its uploads', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    await goOffline(phone);
    const documents = [];
    for (let count = 0; count < 2; count += 1) {
      documents.push(await attachPdf(phone, caseId, FILE_BYTES));
    }
    phone.link.addFault(
      UPLOAD,
      async ({request, send, sendPart, track}) => {
        if (request.offset > 0) {
          return send();
        }
        const {sendRest} = await sendPart(FILE_BYTES - 1);
        await track(server.restart());
        return track(sendRest());
      },
      Infinity,
    );

    await goOnline(phone);

    expect(documents.map(({mediaId}) => listStoredHashes(mediaId))).toEqual(
      documents.map(({sha256}) => [sha256]),
    );
  });
});

describe('terminated database connections', () => {
  test('an upload in progress finishes on a new connection', async () => {
    const {phone, latch, mediaId, sha256} = await setUpHeldUpload();

    await terminateDatabaseConnections();
    latch.release();
    await phone.waitUntilIdle();

    expect(await fetchServedHash(mediaId)).toBe(sha256);
  });

  test('an upload whose transaction is aborted is not acknowledged', async () => {
    const upload = await setUpHeldUpload();
    const {phone, mediaId} = upload;

    await failBeforeCommit(upload, terminateDatabaseConnections);

    expect(listJobs(phone)).toMatchObject([
      {state: 'pending', lastError: 'server_error'},
    ]);
    expect(findLocalFile(phone, mediaId)).toBeDefined();
    expect((await fetchContent(mediaId)).status).toBe(404);
  });

  test('an upload whose transaction is aborted is stored once by its retry', async () => {
    const upload = await setUpHeldUpload();
    await failBeforeCommit(upload, terminateDatabaseConnections);

    await upload.phone.advance(MINUTE_MS);

    const {history} = await fetchReport(upload.caseId);
    const uploadEntries = history.filter(
      ({action, details}) =>
        action === 'media.uploaded' && details.mediaId === upload.mediaId,
    );
    expect(uploadEntries).toHaveLength(1);
    expect(listStoredHashes(upload.mediaId)).toEqual([upload.sha256]);
  });

  test('a deleted file is removed even when only the disk had it', async () => {
    const upload = await setUpHeldUpload();
    await failBeforeCommit(upload, terminateDatabaseConnections);

    await upload.phone.dispatch(deleteMedia(upload.caseId, [upload.mediaId]));

    expect(listStoredHashes(upload.mediaId)).toEqual([]);
  });
});

describe('failing disk writes', () => {
  const setUpFailedWrite = async () => {
    await server.restart({fileSizeLimit: 100});
    const {phone, caseId} = await setUpVisitedCase();
    return {phone, ...(await attachPdf(phone, caseId, FILE_BYTES))};
  };

  afterAll(() => server.restart());

  test('a write that fails partway is not acknowledged or served', async () => {
    const {phone, mediaId} = await setUpFailedWrite();

    expect(listJobs(phone)).toMatchObject([
      {state: 'pending', lastError: 'server_error'},
    ]);
    expect(findLocalFile(phone, mediaId)).toBeDefined();
    expect((await fetchContent(mediaId)).status).toBe(404);
  });

  test('the upload finishes once writes succeed again', async () => {
    const {phone, mediaId, sha256} = await setUpFailedWrite();

    await server.restart();
    await phone.advance(MINUTE_MS);

    expect(await fetchServedHash(mediaId)).toBe(sha256);
  });
});

test('an upload is not acknowledged when its partial file is removed under it', async () => {
  const {phone, latch, mediaId, sha256} = await setUpHeldUpload();
  const partialDirectory = path.join(server.mediaDirectory, 'partial');
  rmSync(partialDirectory, {recursive: true});

  latch.release();
  await phone.waitUntilIdle();
  expect(listJobs(phone)).toMatchObject([{lastError: 'server_error'}]);

  mkdirSync(partialDirectory);
  await phone.dispatch(retryJobs());
  expect(await fetchServedHash(mediaId)).toBe(sha256);
});
