import {selectIsSignedIn} from '@redux/selectors/app';
import {selectAssignedCases} from '@redux/selectors/cases';
import {selectRecentSessions} from '@redux/selectors/evidence';
import {selectRunningSession} from '@redux/selectors/visit';
import {signOut} from '@redux/thunks/auth';
import {syncCases} from '@redux/thunks/sync';
import {startVisit} from '@redux/thunks/visit';
import {createCase, createOfficer, fetchReport} from './support/backOffice';
import {REFRESH, REGISTER} from './support/link';
import {createLatch} from './support/linkFaults';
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
import {expireAccessTokens, listStoredHashes} from './support/server';

const listStoredKeys = (phone, officer) =>
  phone.getServices().storage.open(`officer-${officer.id}`).getAllKeys();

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
    const latch = createLatch();
    phone.link.addFault('GET /cases', latch.holdResponse);
    const sync = Promise.allSettled([phone.store.dispatch(syncCases())]);
    await phone.waitUntilIdle();
    await switchOfficer(phone);

    latch.release();
    await sync;

    expect(phone.select(selectAssignedCases)).toEqual([]);
  });

  test("does not lend their token to the first officer's request in flight", async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAccessTokens(officer);
    const latch = createLatch();
    phone.link.addFault(REFRESH, latch.holdResponse);
    await takePhoto(phone, caseId);
    await switchOfficer(phone);

    latch.release();
    await phone.advance(MINUTE_MS);

    expect(phone.link.listRequests(REGISTER)).toHaveLength(1);
  });

  test("stays signed in when the first officer's refresh completes late", async () => {
    const {phone, officer, caseId} = await setUpVisitedCase();
    await expireAccessTokens(officer);
    const latch = createLatch();
    phone.link.addFault(REFRESH, latch.holdResponse);
    await takePhoto(phone, caseId);
    const secondOfficer = await switchOfficer(phone);
    const {id: secondCaseId} = await createCase(secondOfficer);

    latch.release();
    await phone.waitUntilIdle();
    await phone.restart();
    await phone.dispatch(syncCases());

    expect(phone.select(selectAssignedCases)).toMatchObject([
      {id: secondCaseId},
    ]);
  });
});
