import {parseDecimal} from '@domain/numbers';
import {
  selectAssignedCases,
  selectCase,
  selectForwardState,
} from '@redux/selectors/cases';
import {completeCase, editCase, forwardCase} from '@redux/thunks/cases';
import {deleteMedia} from '@redux/thunks/media';
import {syncCases} from '@redux/thunks/sync';
import {retryJobs} from '@redux/thunks/uploads';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {
  assignCase,
  createCase,
  createOfficer,
  fetchReport,
  fetchStatus,
  returnCase,
} from './support/backOffice';
import {REGISTER, UPLOAD} from './support/link';
import {createGate, respondWith} from './support/linkFaults';
import {
  MINUTE_MS,
  SECOND_MS,
  findLocalFile,
  goOffline,
  goOnline,
  launchSignedIn,
  listJobs,
  listLocalFiles,
  recordVisit,
  setUpAssignedCase,
  setUpCompletedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

const EDIT = 'PUT /cases/:id';
const FORWARD = 'POST /cases/:id/forward';

describe('editing', () => {
  test('a refresh keeps an unsent edit, and updates the other fields', async () => {
    const {phone, officer, caseId} = await setUpAssignedCase();
    phone.link.addFault(EDIT, respondWith(503));
    await phone.dispatch(editCase(caseId, {loanAmount: '250000'}));
    const otherPhone = await launchSignedIn(officer);
    await otherPhone.dispatch(
      editCase(caseId, {borrowerName: 'Meera K Nair', loanAmount: '5000'}),
    );

    await phone.dispatch(syncCases());

    expect(phone.select(selectCase, caseId)).toMatchObject({
      loanAmount: '250000',
      borrowerName: 'Meera K Nair',
    });
  });

  test('a refresh that was read before an edit does not undo it', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    const gate = createGate();
    phone.link.addFault('GET /cases', gate.holdResponse);
    const sync = phone.store.dispatch(syncCases());
    await phone.waitUntilIdle();
    await phone.dispatch(editCase(caseId, {loanAmount: '250000'}));

    gate.open();
    await sync;

    expect(phone.select(selectCase, caseId).loanAmount).toBe('250000');
  });

  test('a corrected edit replaces a refused one, and keeps its other fields', async () => {
    const {phone, officer, caseId} = await setUpAssignedCase();
    const {dealNumber} = await createCase(officer);
    await phone.dispatch(editCase(caseId, {dealNumber, tenureMonths: 24}));
    expect(listJobs(phone)).toMatchObject([{lastError: 'deal_number_taken'}]);

    await phone.dispatch(editCase(caseId, {dealNumber: 'DL-CORRECTED'}));

    expect((await fetchReport(caseId)).case).toMatchObject({
      dealNumber: 'DL-CORRECTED',
      tenureMonths: 24,
    });
  });

  test.each([
    ['loanAmount', '1,25,000', '.', '125000'],
    ['loanAmount', '1.000,50', ',', '1000.5'],
    ['loanAmount', ' ₹ 50,000 ', '.', '50000'],
    ['loanAmount', '١٢٠٠', '.', '1200'],
    ['ratePct', '12,5', '.', '12.5'],
    ['ratePct', '१२.५', '.', '12.5'],
    ['ratePct', '14 %', '.', '14'],
  ])(
    '%s typed as "%s" with separator "%s" reaches the server as %s',
    async (field, text, separator, expected) => {
      const {phone, caseId} = await setUpAssignedCase();

      await phone.dispatch(
        editCase(caseId, {[field]: parseDecimal(text, separator)}),
      );

      expect((await fetchReport(caseId)).case[field]).toBe(expected);
    },
  );
});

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
