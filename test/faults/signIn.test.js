import {normalizePhone} from '@domain/phone';
import {selectIsSignedIn, selectLaunchPhase} from '@redux/selectors/app';
import {selectAssignedCases} from '@redux/selectors/cases';
import {selectRecentSessions} from '@redux/selectors/evidence';
import {selectRunningSession} from '@redux/selectors/visit';
import {requestCode, signOut} from '@redux/thunks/auth';
import {launchApp} from '@redux/thunks/launch';
import {fetchCaseMedia} from '@redux/thunks/media';
import {syncCases} from '@redux/thunks/sync';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {createCase, createOfficer, fetchReport} from './support/backOffice';
import {REGISTER} from './support/link';
import {
  createGate,
  dropRequest,
  loseResponse,
  respondWith,
  showCaptivePortal,
} from './support/linkFaults';
import {
  MINUTE_MS,
  SECOND_MS,
  goOnline,
  listJobs,
  listLocalFiles,
  setUpAssignedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  signIn,
  takePhoto,
} from './support/officer';
import {createPhone} from './support/phone';
import {
  expireAccessTokens,
  expireAllTokens,
  listStoredHashes,
} from './support/server';

const REFRESH = 'POST /auth/refresh';

const listStoredKeys = (phone, officer) =>
  phone.getServices().storage.open(`officer-${officer.id}`).getAllKeys();

describe('a typed phone number', () => {
  beforeAll(async () => {
    await createOfficer({phone: '+919876543210'});
    await createOfficer({phone: '+911098765432'});
  });

  test.each([
    '+91 98765 43210',
    '+91-98765-43210',
    '(+91) 98765 43210',
    '0091 98765 43210',
    // No mobile number has this prefix today.
    '+91 10987 65432',
  ])('"%s" signs its officer in', async text => {
    const phone = createPhone();
    await phone.launch();

    await signIn(phone, {phone: normalizePhone(text)});

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  test('of the right shape is left to the server to refuse', async () => {
    const phone = createPhone();
    await phone.launch();

    await expect(
      phone.dispatch(requestCode(normalizePhone('+91 00000 00000'))),
    ).rejects.toMatchObject({
      code: 'not_registered',
    });
  });
});

test('a sign-in whose records cannot be opened shows the recovery screen, and a retry finishes it', async () => {
  const phone = createPhone();
  await phone.launch();
  await phone.update({failingOperations: ['storage.setMany']});
  await signIn(phone, await createOfficer());
  expect(phone.select(selectLaunchPhase)).toBe('loadFailed');

  await phone.update({failingOperations: []});
  await phone.dispatch(launchApp());

  expect(phone.select(selectIsSignedIn)).toBe(true);
});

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
  test('shows the sign-in screen, and costs the queue no attempt', async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAllTokens(officer);

    await takePhoto(phone, caseId);

    expect(phone.select(selectIsSignedIn)).toBe(false);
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

describe('signing out', () => {
  test('with uploads pending, the work uploads when its officer signs in again', async () => {
    const {phone, officer, photoId} = await setUpUnsentVisit();
    await phone.dispatch(signOut());
    await phone.restart({isConnected: true});

    await signIn(phone, officer);

    expect(listJobs(phone)).toEqual([]);
    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test("with nothing unsent erases the officer's records and files", async () => {
    const {phone, officer} = await setUpVisitedCase();

    await phone.dispatch(signOut());

    expect(await listStoredKeys(phone, officer)).toEqual([]);
    expect(listLocalFiles(phone)).toEqual([]);
  });

  test.each([0, 1, 2])(
    'that is killed after %i writes leaves no data of a signed-out officer',
    async writeCount => {
      const {phone, officer} = await setUpVisitedCase();
      phone.killAfterWrites(writeCount);
      await expect(phone.dispatch(signOut())).rejects.toThrow('killed');

      await phone.restart();

      const hasData =
        listLocalFiles(phone).length > 0 ||
        (await listStoredKeys(phone, officer)).length > 0;
      expect(hasData).toBe(phone.select(selectIsSignedIn));
    },
  );

  test('is refused during a visit', async () => {
    const {phone, caseId} = await setUpAssignedCase();
    await phone.dispatch(startVisit(caseId));

    await expect(phone.dispatch(signOut())).rejects.toMatchObject({
      code: 'visit_running',
    });
  });

  test('while a visit waits for its fix cancels that visit', async () => {
    const {phone, caseId} = await setUpAssignedCase({position: null});
    const start = phone.store
      .dispatch(startVisit(caseId))
      .catch(error => error);
    await phone.advance(SECOND_MS);

    await phone.dispatch(signOut());
    await phone.update({position: {lat: 12.9716, lng: 77.5946}});
    await phone.advance(2 * SECOND_MS);

    expect(await start).toMatchObject({code: 'sign_in_expired'});
    expect(phone.select(selectRunningSession)).toBeNull();
    expect(phone.controls.history.notifications).toEqual([]);
  });
});

describe('a second officer on the same phone', () => {
  const switchOfficer = async phone => {
    const officer = await createOfficer();
    await phone.dispatch(signOut());
    await goOnline(phone);
    await signIn(phone, officer);
    return officer;
  };

  test("neither sees nor uploads the first officer's work", async () => {
    const {phone, caseId} = await setUpUnsentVisit();

    await switchOfficer(phone);
    await phone.dispatch(syncCases());

    expect(phone.select(selectAssignedCases)).toEqual([]);
    expect(phone.select(selectRecentSessions)).toEqual([]);
    expect(listJobs(phone)).toEqual([]);
    expect((await fetchReport(caseId)).sessions).toEqual([]);
  });

  test("leaves the first officer's work intact by signing out", async () => {
    const {phone, officer, photoId} = await setUpUnsentVisit();
    await switchOfficer(phone);
    await phone.restart();

    await phone.dispatch(signOut());
    await signIn(phone, officer);

    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test("does not receive the cases of the first officer's sync in flight", async () => {
    const {phone, officer} = await setUpAssignedCase();
    await createCase(officer);
    const gate = createGate();
    phone.link.addFault('GET /cases', gate.holdResponse);
    const sync = Promise.allSettled([phone.store.dispatch(syncCases())]);
    await phone.waitUntilIdle();
    await switchOfficer(phone);

    gate.open();
    await sync;

    expect(phone.select(selectAssignedCases)).toEqual([]);
  });

  test("does not lend their token to the first officer's request in flight", async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAccessTokens(officer);
    const gate = createGate();
    phone.link.addFault(REFRESH, gate.holdResponse);
    await takePhoto(phone, caseId);
    await switchOfficer(phone);

    gate.open();
    await phone.advance(MINUTE_MS);

    expect(phone.link.listRequests(REGISTER)).toHaveLength(1);
  });

  test("stays signed in when the first officer's refresh completes late", async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAccessTokens(officer);
    const gate = createGate();
    phone.link.addFault(REFRESH, gate.holdResponse);
    await takePhoto(phone, caseId);
    const secondOfficer = await switchOfficer(phone);
    const {id: secondCaseId} = await createCase(secondOfficer);

    gate.open();
    await phone.waitUntilIdle();
    await phone.restart();
    await phone.dispatch(syncCases());

    expect(phone.select(selectAssignedCases)).toMatchObject([
      {id: secondCaseId},
    ]);
  });
});
