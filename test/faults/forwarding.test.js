import {selectForwardState} from '@redux/selectors/cases';
import {editCase, forwardCase} from '@redux/thunks/cases';
import {deleteMedia} from '@redux/thunks/media';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchStatus} from './support/backOffice';
import {REGISTER, UPLOAD} from './support/link';
import {respondWith} from './support/linkFaults';
import {
  goOffline,
  listJobs,
  setUpCompletedCase,
  takePhoto,
} from './support/officer';

const FORWARD = 'POST /cases/:id/forward';

describe('forwarding', () => {
  const acknowledgeFalsely = respondWith(200, {
    id: 'false',
    remoteKey: 'false',
    receivedBytes: 1,
  });

  test('is blocked on the phone while an upload is pending', async () => {
    const {phone, caseId} = await setUpCompletedCase();
    phone.link.addFault(UPLOAD, respondWith(503));
    await takePhoto(phone, caseId);

    await expect(phone.dispatch(forwardCase(caseId))).rejects.toMatchObject({
      code: 'uploads_pending',
    });
    expect(phone.select(selectForwardState, caseId).status).toBe(
      'uploadsPending',
    );
  });

  test.each([
    ['record', REGISTER],
    ['file', UPLOAD],
  ])("is refused when the server lacks a photo's %s", async (_, route) => {
    const {phone, caseId} = await setUpCompletedCase();
    phone.link.addFault(route, acknowledgeFalsely);
    await takePhoto(phone, caseId);

    await phone.dispatch(forwardCase(caseId));

    expect(listJobs(phone)).toMatchObject([{lastError: 'uploads_pending'}]);
    expect(await fetchStatus(caseId)).toBe('completed');
  });

  test('is refused when the server lacks an audio chunk', async () => {
    const {phone, caseId} = await setUpCompletedCase();
    await phone.update({chunkDurationMs: 5000});
    phone.link.addFault(REGISTER, acknowledgeFalsely);
    await phone.dispatch(startVisit(caseId));
    await phone.advance(8000);
    await phone.dispatch(endVisit());

    await phone.dispatch(forwardCase(caseId));

    expect(listJobs(phone)).toMatchObject([{lastError: 'uploads_pending'}]);
    expect(await fetchStatus(caseId)).toBe('completed');
  });

  test('names the evidence that was deleted after the completion', async () => {
    const {phone, caseId, photoId} = await setUpCompletedCase();
    await phone.dispatch(deleteMedia(caseId, [photoId]));

    await expect(phone.dispatch(forwardCase(caseId))).rejects.toMatchObject({
      code: 'evidence_missing',
      details: {missing: ['photo']},
    });
  });

  test('pressed twice sends one request', async () => {
    const {phone, caseId} = await setUpCompletedCase();

    await Promise.all([
      phone.store.dispatch(forwardCase(caseId)),
      phone.dispatch(forwardCase(caseId)),
    ]);

    expect(phone.link.listRequests(FORWARD)).toHaveLength(1);
  });

  test.each([
    ['an edit', (phone, id) => phone.dispatch(editCase(id, {tenureMonths: 6}))],
    ['a visit', (phone, id) => phone.dispatch(startVisit(id))],
    ['a photo', takePhoto],
  ])('locks the case against %s while it is queued', async (_, change) => {
    const {phone, caseId} = await setUpCompletedCase();
    await goOffline(phone);
    await phone.dispatch(forwardCase(caseId));

    await expect(change(phone, caseId)).rejects.toMatchObject({
      code: 'case_closed',
    });
  });
});
