import {parseDecimal} from '@domain/numbers';
import {selectCase} from '@redux/selectors/cases';
import {editCase} from '@redux/thunks/cases';
import {syncCases} from '@redux/thunks/sync';
import {createCase, fetchReport} from './support/backOffice';
import {createLatch, respondWith} from './support/linkFaults';
import {
  launchSignedIn,
  listJobs,
  setUpAssignedCase,
  setUpVisitedCase,
} from './support/officer';

const EDIT = 'PUT /cases/:id';

describe('editing', () => {
  test('a refresh keeps an unsent edit, and updates the other fields', async () => {
    const {phone, officer, caseId} = await setUpAssignedCase();
    phone.link.addFault(EDIT, respondWith(503));
    await phone.dispatch(editCase(caseId, {loanAmount: '250000'}));
    const otherPhone = await launchSignedIn(officer);
    await otherPhone.dispatch(
      editCase(caseId, {
        borrowerName: 'Riverside Rice Mills',
        loanAmount: '5000',
      }),
    );

    await phone.dispatch(syncCases());

    expect(phone.select(selectCase, caseId)).toMatchObject({
      loanAmount: '250000',
      borrowerName: 'Riverside Rice Mills',
    });
  });

  test('a refresh that was read before an edit does not undo it', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    const latch = createLatch();
    phone.link.addFault('GET /cases', latch.holdResponse);
    const sync = phone.store.dispatch(syncCases());
    await phone.waitUntilIdle();
    await phone.dispatch(editCase(caseId, {loanAmount: '250000'}));

    latch.release();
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
