import {syncCases} from '@redux/thunks/sync';
import {createCase} from './support/backOffice';
import {REGISTER} from './support/link';
import {respondWith} from './support/linkFaults';
import {
  goOffline,
  goOnline,
  listJobs,
  recordVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';

const listRegisteredIds = phone =>
  phone.link.listRequests(REGISTER).map(request => request.json.id);

const setUpTwoVisitedCases = async () => {
  const {phone, officer, caseId} = await setUpVisitedCase();
  const {id: otherCaseId} = await createCase(officer);
  await phone.dispatch(syncCases());
  await recordVisit(phone, otherCaseId);
  phone.link.clearRequests();
  return {phone, caseId, otherCaseId};
};

describe('order', () => {
  test('jobs run oldest first, across cases', async () => {
    const {phone, caseId, otherCaseId} = await setUpTwoVisitedCases();
    await goOffline(phone);
    const photoIds = [
      await takePhoto(phone, otherCaseId),
      await takePhoto(phone, caseId),
      await takePhoto(phone, otherCaseId),
    ];

    await goOnline(phone);

    expect(listRegisteredIds(phone)).toEqual(photoIds);
  });

  test('a job in backoff holds back only the later jobs of its case', async () => {
    const {phone, caseId, otherCaseId} = await setUpTwoVisitedCases();
    phone.link.addFault(REGISTER, respondWith(503));

    const firstId = await takePhoto(phone, caseId);
    const secondId = await takePhoto(phone, caseId);
    await takePhoto(phone, otherCaseId);

    expect(listJobs(phone).map(job => job.mediaId)).toEqual([
      firstId,
      secondId,
    ]);
  });

  test('a failed upload does not hold back later uploads', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(400));

    const failedId = await takePhoto(phone, caseId);
    await takePhoto(phone, caseId);

    expect(listJobs(phone).map(job => job.mediaId)).toEqual([failedId]);
  });
});
