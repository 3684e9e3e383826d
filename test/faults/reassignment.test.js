import {selectAssignedCases} from '@redux/selectors/cases';
import {completeCase, forwardCase} from '@redux/thunks/cases';
import {syncCases} from '@redux/thunks/sync';
import {retryJobs} from '@redux/thunks/uploads';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {
  assignCase,
  createOfficer,
  fetchReport,
  returnCase,
} from './support/backOffice';
import {UPLOAD} from './support/link';
import {respondWith} from './support/linkFaults';
import {
  MINUTE_MS,
  SECOND_MS,
  findLocalFile,
  goOnline,
  launchSignedIn,
  listJobs,
  listLocalFiles,
  recordVisit,
  setUpAssignedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

describe('reassignment', () => {
  test("an offline officer's evidence still reaches the server", async () => {
    const {phone, caseId, photoId} = await setUpUnsentVisit();
    await phone.dispatch(completeCase(caseId));
    await assignCase(caseId, await createOfficer());

    await goOnline(phone);

    expect(listStoredHashes(photoId)).toHaveLength(1);
    expect((await fetchReport(caseId)).media).toHaveLength(2);
    expect(listJobs(phone)).toEqual([]);
  });

  test('the case stays on the phone until its uploads are done', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(UPLOAD, respondWith(503));
    const photoId = await takePhoto(phone, caseId);
    await assignCase(caseId, await createOfficer());

    await phone.dispatch(syncCases());
    expect(findLocalFile(phone, photoId)).toBeDefined();

    await phone.advance(MINUTE_MS);
    expect(listStoredHashes(photoId)).toHaveLength(1);
    expect(phone.select(selectAssignedCases)).toEqual([]);
    expect(listLocalFiles(phone)).toEqual([]);
  });

  test('a running visit can be finished and uploaded', async () => {
    const {phone, caseId} = await setUpAssignedCase();
    await phone.dispatch(startVisit(caseId));
    await assignCase(caseId, await createOfficer());
    await phone.dispatch(syncCases());

    await phone.advance(2 * SECOND_MS);
    await takePhoto(phone, caseId);
    await phone.dispatch(endVisit());

    expect((await fetchReport(caseId)).media).toHaveLength(2);
  });

  const setUpRefusedEvidence = async () => {
    const context = await setUpUnsentVisit();
    const {phone, caseId} = context;
    const newOfficer = await createOfficer();
    await assignCase(caseId, newOfficer);
    const newPhone = await launchSignedIn(newOfficer);
    await recordVisit(newPhone, caseId);
    await newPhone.dispatch(completeCase(caseId));
    await newPhone.dispatch(forwardCase(caseId));
    await goOnline(phone);
    await phone.dispatch(syncCases());
    return context;
  };

  test('evidence stays on the phone when the new officer has forwarded the case', async () => {
    const {phone, photoId} = await setUpRefusedEvidence();

    await phone.restart();

    expect(listJobs(phone)[0]).toMatchObject({
      state: 'failed',
      lastError: 'case_closed',
    });
    expect(findLocalFile(phone, photoId)).toBeDefined();
  });

  test('refused evidence uploads on a retry once the case is returned', async () => {
    const {phone, caseId, photoId} = await setUpRefusedEvidence();
    await returnCase(caseId, 'The first visit is missing');

    await phone.dispatch(retryJobs());

    expect(listStoredHashes(photoId)).toHaveLength(1);
  });
});
