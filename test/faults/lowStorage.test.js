import {selectRecording, selectVisitNotice} from '@redux/selectors/visit';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {
  MEBIBYTE,
  SECOND_MS,
  findAudio,
  goOffline,
  listJobs,
  setUpAssignedCase,
  setUpRunningVisit,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

describe('storage', () => {
  test('a visit does not start with less than 50 MB free', async () => {
    const {phone, caseId} = await setUpAssignedCase({freeBytes: 49 * MEBIBYTE});

    await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  test('a visit shows a warning with less than 300 MB free', async () => {
    const {phone} = await setUpRunningVisit({freeBytes: 299 * MEBIBYTE});

    expect(phone.select(selectRecording).storageLevel).toBe('low');
  });

  test('a visit ends with its audio saved when storage fills', async () => {
    const {phone, caseId} = await setUpRunningVisit();

    await phone.update({freeBytes: 9 * MEBIBYTE});
    await phone.advance(SECOND_MS);

    expect(phone.select(selectVisitNotice).reason).toBe('storageFull');
    expect(listStoredHashes(findAudio(phone, caseId).id)).toHaveLength(1);
  });

  test('a failed write of recovery audio is shown, and the visit continues', async () => {
    const {phone} = await setUpRunningVisit();

    await phone.update({failingOperations: ['files.appendBytes']});
    await phone.advance(2 * SECOND_MS);

    expect(phone.select(selectRecording)).toMatchObject({
      status: 'recording',
      hasWriteFailed: true,
    });
  });

  test('storage that fills completely harms nothing saved earlier', async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await goOffline(phone);
    const photoId = await takePhoto(phone, caseId);

    await phone.update({freeBytes: 0});
    await phone.advance(2 * SECOND_MS);
    await phone.restart({freeBytes: 1024 * MEBIBYTE, isConnected: true});

    expect(listStoredHashes(photoId)).toHaveLength(1);
    expect(findAudio(phone, caseId).durationMs).toBeGreaterThanOrEqual(4000);
    expect(listJobs(phone)).toEqual([]);
  });

  test('End visit can be repeated after its write has failed', async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await phone.update({failingOperations: ['storage.setMany']});
    await expect(phone.dispatch(endVisit())).rejects.toMatchObject({
      code: 'save_failed',
    });

    await phone.update({failingOperations: []});
    await phone.dispatch(endVisit('Shop was open'));

    expect((await fetchReport(caseId)).sessions).toMatchObject([
      {notes: 'Shop was open', audioChunkCount: 1, wasInterrupted: false},
    ]);
  });
});
