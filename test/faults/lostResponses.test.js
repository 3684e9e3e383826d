import {selectCase} from '@redux/selectors/cases';
import {forwardCase} from '@redux/thunks/cases';
import {fetchReport, returnCase} from './support/backOffice';
import {REGISTER, UPLOAD} from './support/link';
import {loseResponse} from './support/linkFaults';
import {
  MINUTE_MS,
  goOnline,
  listJobs,
  setUpCompletedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

describe('a lost response', () => {
  test.each([REGISTER, UPLOAD])(
    'to %s leaves one record and one file',
    async route => {
      const {phone, caseId, photoId: firstId} = await setUpVisitedCase();
      phone.link.addFault(route, loseResponse);

      const photoId = await takePhoto(phone, caseId);
      await phone.advance(MINUTE_MS);

      const {media} = await fetchReport(caseId);
      expect(listJobs(phone)).toEqual([]);
      expect(
        media
          .filter(({kind}) => kind === 'photo')
          .map(({id}) => id)
          .sort(),
      ).toEqual([firstId, photoId].sort());
      expect(listStoredHashes(photoId)).toHaveLength(1);
    },
  );

  test('to the start and the end of a visit leaves one session', async () => {
    const {phone, caseId} = await setUpUnsentVisit();
    phone.link.addFault('POST /sessions', loseResponse, 2);

    await goOnline(phone);
    await phone.advance(MINUTE_MS);
    await phone.advance(MINUTE_MS);

    expect(listJobs(phone)).toEqual([]);
    expect((await fetchReport(caseId)).sessions).toHaveLength(1);
  });

  test('to a forward does not forward the case again after its return', async () => {
    const {phone, caseId} = await setUpCompletedCase();
    phone.link.addFault('POST /cases/:id/forward', loseResponse);
    await phone.dispatch(forwardCase(caseId));
    await returnCase(caseId, 'Photograph the stock room');

    await phone.advance(MINUTE_MS);

    expect(listJobs(phone)).toEqual([]);
    expect(phone.select(selectCase, caseId).status).toBe('rework');
  });
});
