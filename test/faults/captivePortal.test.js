import {selectIsOffline} from '@redux/selectors/app';
import {editCase} from '@redux/thunks/cases';
import {fetchReport} from './support/backOffice';
import {ANY_ROUTE, REGISTER, UPLOAD} from './support/link';
import {respondWith, showCaptivePortal} from './support/linkFaults';
import {
  MINUTE_MS,
  findLocalFile,
  listJobs,
  setUpAssignedCase,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';

describe('a captive portal', () => {
  test.each([REGISTER, UPLOAD])(
    'that answers %s counts as offline, and the local file stays',
    async route => {
      const {phone, caseId} = await setUpVisitedCase();
      phone.link.addFault(route, showCaptivePortal);

      const photoId = await takePhoto(phone, caseId);

      expect(phone.select(selectIsOffline)).toBe(true);
      expect(listJobs(phone)).toMatchObject([{state: 'pending', attempts: 0}]);
      expect(findLocalFile(phone, photoId)).toBeDefined();
    },
  );

  test.each([
    ['an HTML page', showCaptivePortal],
    ['JSON of its own', respondWith(200, {captive: true})],
    ['status 204', respondWith(204)],
  ])(
    'that answers an edit with %s does not acknowledge it',
    async (_, fault) => {
      const {phone, caseId} = await setUpAssignedCase();
      phone.link.addFault(ANY_ROUTE, fault);

      await phone.dispatch(editCase(caseId, {tenureMonths: 24}));
      await phone.advance(MINUTE_MS);

      expect((await fetchReport(caseId)).case.tenureMonths).toBe(24);
    },
  );
});
