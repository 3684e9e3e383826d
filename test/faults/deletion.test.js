import {selectCase} from '@redux/selectors/cases';
import {completeCase, forwardCase} from '@redux/thunks/cases';
import {deleteMedia} from '@redux/thunks/media';
import {syncCases} from '@redux/thunks/sync';
import {discardJob} from '@redux/thunks/uploads';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport, fetchStatus} from './support/backOffice';
import {REGISTER, UPLOAD} from './support/link';
import {createLatch, loseResponse, respondWith} from './support/linkFaults';
import {
  MINUTE_MS,
  findAudio,
  findMedia,
  goOffline,
  goOnline,
  listJobs,
  listLocalFiles,
  setUpAssignedCase,
  setUpCompletedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listPartialSizes, listStoredHashes} from './support/server';

/** Resolves everything that either side still has of the media. */
const listMediaCopies = async (phone, caseId, mediaId) => [
  ...listLocalFiles(phone).filter(path => path.includes(mediaId)),
  ...[findMedia(phone, caseId, mediaId)].filter(Boolean),
  ...(await fetchReport(caseId)).media.filter(
    ({id, deleted}) => id === mediaId && !deleted,
  ),
  ...listStoredHashes(mediaId),
  ...listPartialSizes(mediaId),
];

describe('a deleted photo', () => {
  test.each([
    ['before its upload', REGISTER, latch => latch.holdRequest],
    ['after its registration', UPLOAD, latch => latch.holdRequest],
    ['during its upload', UPLOAD, latch => latch.holdAfter(1000)],
    ['before its acknowledgement', UPLOAD, () => loseResponse],
  ])(
    'is gone from both sides when deleted offline %s',
    async (_, route, getFault) => {
      const {phone, caseId} = await setUpVisitedCase();
      phone.link.addFault(route, getFault(createLatch()));
      const photoId = await takePhoto(phone, caseId);
      await goOffline(phone);

      await phone.dispatch(deleteMedia(caseId, [photoId]));
      await goOnline(phone);
      await phone.dispatch(syncCases());

      expect(await listMediaCopies(phone, caseId, photoId)).toEqual([]);
      expect(listJobs(phone)).toEqual([]);
    },
  );

  test('is gone from both sides when deleted offline after its upload', async () => {
    const {phone, caseId, photoId} = await setUpVisitedCase();
    await goOffline(phone);

    await phone.dispatch(deleteMedia(caseId, [photoId]));
    await goOnline(phone);

    expect(await listMediaCopies(phone, caseId, photoId)).toEqual([]);
  });

  test('has its running transfer cancelled', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, createLatch().holdAfter(1000));
    const photoId = await takePhoto(phone, caseId);

    await phone.dispatch(deleteMedia(caseId, [photoId]));

    expect(phone.link.listRequests(UPLOAD)).toMatchObject([
      {isCancelled: true},
    ]);
    expect(await listMediaCopies(phone, caseId, photoId)).toEqual([]);
  });

  test('is not brought back by a sync while its deletion is unsent', async () => {
    const {phone, caseId, photoId} = await setUpVisitedCase();
    phone.link.addFault('DELETE /media/:id', respondWith(503));
    await phone.dispatch(deleteMedia(caseId, [photoId]));

    await phone.dispatch(syncCases());

    expect(findMedia(phone, caseId, photoId)).toBeUndefined();
  });

  test('is not brought back by a sync that was read before the deletion', async () => {
    const {phone, caseId, photoId} = await setUpVisitedCase();
    const latch = createLatch();
    phone.link.addFault('GET /cases', latch.holdResponse);
    const sync = phone.store.dispatch(syncCases());
    await phone.waitUntilIdle();
    await phone.dispatch(deleteMedia(caseId, [photoId]));

    latch.release();
    await sync;

    expect(findMedia(phone, caseId, photoId)).toBeUndefined();
  });

  test('is deleted again when its registration arrives after the deletion', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    const latch = createLatch();
    phone.link.addFault(REGISTER, latch.deliverLate);
    const photoId = await takePhoto(phone, caseId);
    await phone.dispatch(deleteMedia(caseId, [photoId]));

    latch.release();
    await phone.waitUntilIdle();
    await phone.dispatch(syncCases());

    expect(await listMediaCopies(phone, caseId, photoId)).toEqual([]);
  });

  test('cancels an unsent completion that needed it', async () => {
    const {phone, caseId, photoId} = await setUpUnsentVisit();
    await phone.dispatch(completeCase(caseId));

    await phone.dispatch(deleteMedia(caseId, [photoId]));
    await goOnline(phone);

    expect(listJobs(phone)).toEqual([]);
    expect(phone.select(selectCase, caseId).status).toBe('in_progress');
  });
});

test("a forwarded case's media cannot be deleted", async () => {
  const {phone, caseId, photoId} = await setUpCompletedCase();
  await phone.dispatch(forwardCase(caseId));

  await expect(
    phone.dispatch(deleteMedia(caseId, [photoId])),
  ).rejects.toMatchObject({code: 'delete_not_allowed'});
});

describe('removing a job from the queue', () => {
  test('deletes a refused upload, so that the case can be forwarded', async () => {
    const {phone, caseId} = await setUpCompletedCase();
    phone.link.addFault(UPLOAD, respondWith(422, {code: 'hash_mismatch'}));
    const photoId = await takePhoto(phone, caseId);

    await phone.dispatch(discardJob(listJobs(phone)[0].id));
    await phone.dispatch(forwardCase(caseId));

    expect(await listMediaCopies(phone, caseId, photoId)).toEqual([]);
    expect(await fetchStatus(caseId)).toBe('forwarded');
  });

  test('restores the photo of a refused deletion', async () => {
    const {phone, caseId, photoId} = await setUpVisitedCase();
    phone.link.addFault('DELETE /media/:id', respondWith(403));
    await phone.dispatch(deleteMedia(caseId, [photoId]));

    await phone.dispatch(discardJob(listJobs(phone)[0].id));

    expect(findMedia(phone, caseId, photoId)).toBeDefined();
  });

  test('does nothing to a job that can still succeed', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, respondWith(503));
    const photoId = await takePhoto(phone, caseId);

    await phone.dispatch(discardJob(listJobs(phone)[0].id));
    await phone.advance(MINUTE_MS);

    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test('is refused for a chunk of the recording that is still running', async () => {
    const {phone, caseId} = await setUpAssignedCase({chunkDurationMs: 5000});
    phone.link.addFault(UPLOAD, respondWith(422, {code: 'hash_mismatch'}));
    await phone.dispatch(startVisit(caseId));
    await phone.advance(8000);

    await expect(
      phone.dispatch(discardJob(listJobs(phone)[0].id)),
    ).rejects.toMatchObject({code: 'visit_running'});

    await phone.dispatch(endVisit());
    expect(findAudio(phone, caseId).files).toHaveLength(2);
  });
});
