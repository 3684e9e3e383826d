import {selectSentBytes} from '@redux/selectors/jobs';
import {editCase} from '@redux/thunks/cases';
import {retryJobs} from '@redux/thunks/uploads';
import {fetchContent} from './support/backOffice';
import {REGISTER, UPLOAD} from './support/link';
import {createLatch, abortAfter, respondWith} from './support/linkFaults';
import {
  KIBIBYTE,
  MEBIBYTE,
  MINUTE_MS,
  SECOND_MS,
  attachPdf,
  findLocalFile,
  goOffline,
  goOnline,
  listJobs,
  setUpVisitedCase,
} from './support/officer';
import {expireAccessTokens, listStoredHashes} from './support/server';

const FILE_BYTES = 100 * KIBIBYTE;

const listOffsets = phone =>
  phone.link.listRequests(UPLOAD).map(request => request.offset);

describe('resuming', () => {
  test("an aborted upload continues from the server's offset", async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, abortAfter(30_000));

    const {mediaId, sha256} = await attachPdf(phone, caseId, FILE_BYTES);

    expect(listOffsets(phone)).toEqual([0, 30_000]);
    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('a job that was uploading at a restart is pending again', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, createLatch().holdAfter(30_000));
    await attachPdf(phone, caseId, FILE_BYTES);
    expect(listJobs(phone)).toMatchObject([{state: 'uploading'}]);

    await phone.restart({isConnected: false});

    expect(listJobs(phone)).toMatchObject([{state: 'pending', attempts: 0}]);
  });

  test("an upload continues from the server's offset after a restart", async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, createLatch().holdAfter(30_000));
    const {mediaId, sha256} = await attachPdf(phone, caseId, FILE_BYTES);

    await phone.restart();

    expect(listOffsets(phone)).toEqual([0, 30_000]);
    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('a 20 MB document finishes on a link that disconnects after every megabyte', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, abortAfter(MEBIBYTE), Infinity);

    const {mediaId, sha256} = await attachPdf(phone, caseId, 20 * MEBIBYTE);

    expect(listOffsets(phone)).toHaveLength(20);
    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('more than 10 failed attempts are allowed while each one advances', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(
      UPLOAD,
      exchange => {
        phone.link.addFault(REGISTER, respondWith(503));
        return abortAfter(8000)(exchange);
      },
      12,
    );
    const {mediaId, sha256} = await attachPdf(phone, caseId, FILE_BYTES);

    for (let attemptCount = 0; attemptCount < 12; attemptCount += 1) {
      await phone.advance(20 * SECOND_MS);
    }

    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('an upload is repeated with a new token when its token has expired', async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    const latch = createLatch();
    phone.link.addFault(UPLOAD, latch.holdRequest);
    const {mediaId, sha256} = await attachPdf(phone, caseId, FILE_BYTES);
    await expireAccessTokens(officer);

    latch.release();
    await phone.waitUntilIdle();

    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('a partly uploaded file is not served', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, createLatch().holdAfter(30_000));

    const {mediaId} = await attachPdf(phone, caseId, FILE_BYTES);

    expect((await fetchContent(mediaId)).status).toBe(404);
  });
});

describe('timeouts', () => {
  test('a transfer is cancelled after 20 s without progress', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, createLatch().holdAfter(30_000));
    await attachPdf(phone, caseId, FILE_BYTES);
    const [request] = phone.link.listRequests(UPLOAD);

    await phone.advance(20 * SECOND_MS - 1);
    expect(request.isCancelled).toBe(false);

    await phone.advance(1);
    expect(request.isCancelled).toBe(true);
  });

  test('a slow transfer that keeps moving is never cancelled', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    const latch = createLatch();
    let reportProgress;
    phone.link.addFault(UPLOAD, exchange => {
      ({reportProgress} = exchange);
      return latch.holdRequest(exchange);
    });
    const {mediaId, sha256} = await attachPdf(phone, caseId, FILE_BYTES);

    for (let sentBytes = 1000; sentBytes <= 100_000; sentBytes += 1000) {
      await phone.advance(19 * SECOND_MS);
      reportProgress(sentBytes);
    }
    expect(phone.select(selectSentBytes)).toBe(100_000);
    latch.release();
    await phone.waitUntilIdle();

    expect(phone.link.listRequests(UPLOAD)).toMatchObject([
      {isCancelled: false},
    ]);
    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('a JSON call is sent with a total timeout of 20 s', async () => {
    const {phone, caseId} = await setUpVisitedCase();

    await phone.dispatch(editCase(caseId, {tenureMonths: 24}));

    expect(phone.link.listRequests()).toMatchObject([{timeoutMs: 20_000}]);
  });
});

describe('a damaged file', () => {
  const invertLastByte = bytes =>
    bytes.map((byte, index) =>
      index === bytes.length - 1 ? 255 - byte : byte,
    );

  test.each([
    ['truncated', bytes => bytes.slice(0, 1000), 'file_changed'],
    ['altered', invertLastByte, 'hash_mismatch'],
  ])(
    'that was %s before its upload is refused and kept',
    async (_, damage, lastError) => {
      const {phone, caseId} = await setUpVisitedCase();
      await goOffline(phone);
      const {mediaId} = await attachPdf(phone, caseId);
      const path = findLocalFile(phone, mediaId);
      const {fileSystem} = phone.controls;
      await fileSystem.save(path, damage(fileSystem.read(path)));

      await goOnline(phone);

      expect(listJobs(phone)).toMatchObject([{state: 'failed', lastError}]);
      expect(listStoredHashes(mediaId)).toEqual([]);
      expect(findLocalFile(phone, mediaId)).toBe(path);
    },
  );

  test.each([
    ['truncated', bytes => bytes.subarray(0, 1000)],
    ['altered', invertLastByte],
  ])('that was %s in transit is refused and kept', async (_, damage) => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, ({request, send}) =>
      send({body: damage(request.body)}),
    );

    const {mediaId} = await attachPdf(phone, caseId);

    expect(listJobs(phone)).toMatchObject([
      {state: 'failed', lastError: 'hash_mismatch'},
    ]);
    expect(listStoredHashes(mediaId)).toEqual([]);
    expect(findLocalFile(phone, mediaId)).toBeDefined();
  });

  test('that was altered in transit uploads on a retry', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, ({request, send}) =>
      send({body: invertLastByte(request.body)}),
    );
    const {mediaId, sha256} = await attachPdf(phone, caseId);

    await phone.dispatch(retryJobs());

    expect(listStoredHashes(mediaId)).toEqual([sha256]);
  });

  test('that has disappeared fails its job without a transfer', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    await goOffline(phone);
    const {mediaId} = await attachPdf(phone, caseId);
    await phone.controls.fileSystem.remove(findLocalFile(phone, mediaId));

    await goOnline(phone);
    await phone.advance(MINUTE_MS);

    expect(listJobs(phone)).toMatchObject([
      {state: 'failed', lastError: 'file_missing'},
    ]);
    expect(phone.link.listRequests(UPLOAD)).toEqual([]);
  });
});
