import {selectIsSignedIn} from '@redux/selectors/app';
import {fetchCaseMedia} from '@redux/thunks/media';
import {syncCases} from '@redux/thunks/sync';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {REFRESH} from './support/link';
import {
  dropRequest,
  loseResponse,
  respondWith,
  showCaptivePortal,
} from './support/linkFaults';
import {
  MINUTE_MS,
  SECOND_MS,
  listJobs,
  setUpAssignedCase,
  setUpVisitedCase,
  signIn,
  takePhoto,
} from './support/officer';
import {
  expireAccessTokens,
  expireAllTokens,
  listStoredHashes,
} from './support/server';

describe('refreshing the token', () => {
  test.each([
    ['the network drops', dropRequest],
    ['its response is lost', loseResponse],
    ['the server answers 503', respondWith(503)],
    ['a captive portal answers', showCaptivePortal],
    ['a proxy answers 403', respondWith(403)],
  ])('keeps the officer signed in and uploading when %s', async (_, fault) => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAccessTokens(officer);
    phone.link.addFault(REFRESH, fault);

    const photoId = await takePhoto(phone, caseId);
    await phone.advance(MINUTE_MS);

    expect(phone.select(selectIsSignedIn)).toBe(true);
    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test('keeps the officer signed in when the app is killed before storing it', async () => {
    const {phone, officer} = await setUpAssignedCase();
    await expireAccessTokens(officer);
    phone.killAfterWrites(0);
    await expect(phone.dispatch(syncCases())).rejects.toThrow('killed');

    await phone.restart();
    await phone.dispatch(syncCases());

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  test('happens once when ten requests get 401 together', async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAccessTokens(officer);

    const results = await Promise.all(
      Array.from({length: 10}, () =>
        phone.store.dispatch(fetchCaseMedia(caseId)),
      ),
    );

    expect(results.map(media => media.length)).toEqual(Array(10).fill(2));
    expect(phone.link.listRequests(REFRESH)).toHaveLength(1);
  });
});

describe('an expired sign-in', () => {
  test('shows the sign-in screen', async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAllTokens(officer);

    await takePhoto(phone, caseId);

    expect(phone.select(selectIsSignedIn)).toBe(false);
  });

  test("does not increase a job's attempt count", async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAllTokens(officer);

    await takePhoto(phone, caseId);

    expect(listJobs(phone)).toMatchObject([{state: 'pending', attempts: 0}]);
  });

  test('lets a running visit finish, which uploads after the next sign-in', async () => {
    const {phone, officer, caseId} = await setUpAssignedCase();
    await expireAllTokens(officer);
    await phone.dispatch(startVisit(caseId));
    await phone.advance(2 * SECOND_MS);
    await takePhoto(phone, caseId);
    expect(phone.select(selectIsSignedIn)).toBe(true);
    await phone.dispatch(endVisit());

    await signIn(phone, officer);

    expect((await fetchReport(caseId)).media).toHaveLength(2);
  });
});
