import {selectRunningSession} from '@redux/selectors/visit';
import {acquireLocation} from '@redux/thunks/location';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {REGISTER} from './support/link';
import {respondWith} from './support/linkFaults';
import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  findMedia,
  goOffline,
  goOnline,
  listJobs,
  recordVisit,
  setUpAssignedCase,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';

const YEAR_MS = 365 * DAY_MS;
const PREVIOUS_BORROWER_FIX = {lat: 13.1, lng: 77.7, ageMs: 20 * MINUTE_MS};

const findSkewDays = async caseId => {
  const {flags} = await fetchReport(caseId);
  const {clockSkewMs} = flags.find(({code}) => code === 'clock_skew');
  return Math.round(clockSkewMs / DAY_MS);
};

describe('a wrong clock', () => {
  const recordVisitWithJump = async jumpMs => {
    const {phone, caseId} = await setUpAssignedCase();
    await phone.dispatch(startVisit(caseId));
    await phone.advance(10 * SECOND_MS);
    await phone.controls.jumpWallClock(jumpMs);
    await phone.advance(10 * SECOND_MS);
    await phone.dispatch(endVisit());
    return caseId;
  };

  test.each([2, -2])(
    'that jumps %i days during a visit does not change its duration',
    async dayCount => {
      const caseId = await recordVisitWithJump(dayCount * DAY_MS);

      const [{durationMs}] = (await fetchReport(caseId)).sessions;
      expect(durationMs).toBeCloseTo(20_000, -3);
    },
  );

  test.each([2, -2])(
    'that jumps %i days during a visit is shown to the reviewer',
    async dayCount => {
      const caseId = await recordVisitWithJump(dayCount * DAY_MS);

      expect(await findSkewDays(caseId)).toBe(dayCount);
    },
  );

  test.each([365, -365])(
    'that is off by %i days is shown to the reviewer',
    async dayCount => {
      const {phone, caseId} = await setUpAssignedCase({
        wallClockOffsetMs: dayCount * DAY_MS,
      });

      await recordVisit(phone, caseId);

      expect(await findSkewDays(caseId)).toBe(dayCount);
    },
  );

  test("does not change the queue's order", async () => {
    const {phone, caseId} = await setUpVisitedCase();
    await goOffline(phone);
    const firstId = await takePhoto(phone, caseId);
    await phone.controls.jumpWallClock(-YEAR_MS);
    const secondId = await takePhoto(phone, caseId);

    await goOnline(phone);

    const requests = phone.link.listRequests(REGISTER);
    expect(requests.map(({json}) => json.id)).toEqual([firstId, secondId]);
  });

  test('does not extend a backoff', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(503));
    await takePhoto(phone, caseId);

    await phone.controls.jumpWallClock(-YEAR_MS);
    await phone.advance(20 * SECOND_MS);

    expect(listJobs(phone)).toEqual([]);
  });
});

describe('location', () => {
  test("the previous borrower's cached fix is skipped for a live one", async () => {
    const {phone, caseId} = await setUpAssignedCase({
      cachedFix: PREVIOUS_BORROWER_FIX,
    });

    await phone.dispatch(startVisit(caseId));

    expect((await fetchReport(caseId)).sessions).toMatchObject([
      {startLat: 12.9716, startLng: 77.5946, locationCheck: 'pass'},
    ]);
  });

  test('a cached fix alone starts no visit', async () => {
    const {phone, caseId} = await setUpAssignedCase({
      cachedFix: PREVIOUS_BORROWER_FIX,
      position: null,
    });

    await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
      code: 'no_location',
    });
  });

  test('a poor fix is kept with its accuracy after 30 s', async () => {
    const {phone, caseId} = await setUpAssignedCase({accuracyM: 350});
    const pressedAtMs = phone.getTimeMs();

    await phone.dispatch(startVisit(caseId));

    const session = phone.select(selectRunningSession);
    expect(session.startAccuracyM).toBe(350);
    expect(Date.parse(session.startedAt) - pressedAtMs).toBe(30_000);
  });

  test('a mocked fix is flagged for the reviewer, and the visit goes on', async () => {
    const {phone, caseId} = await setUpAssignedCase({isLocationMocked: true});

    const photoId = await recordVisit(phone, caseId);

    const {sessions, flags} = await fetchReport(caseId);
    expect(flags).toEqual(
      expect.arrayContaining([
        {code: 'mocked_location', sessionId: sessions[0].id, mediaId: null},
        {code: 'mocked_location', sessionId: sessions[0].id, mediaId: photoId},
      ]),
    );
  });

  test('a visit ends without a geotag when the signal is lost', async () => {
    const {phone, caseId} = await setUpAssignedCase();
    await phone.dispatch(startVisit(caseId));
    await phone.update({position: null});
    await phone.advance(40 * SECOND_MS);

    await phone.dispatch(endVisit());

    expect((await fetchReport(caseId)).sessions).toMatchObject([
      {endedAt: expect.any(String), endLat: null},
    ]);
  });

  test('a photo does not wait for a fix after the search has timed out', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    await phone.update({position: null});
    phone.store.dispatch(acquireLocation());
    await phone.advance(30 * SECOND_MS);
    const pressedAtMs = phone.getTimeMs();

    const photoId = await takePhoto(phone, caseId);

    expect(phone.getTimeMs()).toBe(pressedAtMs);
    expect(findMedia(phone, caseId, photoId).lat).toBeNull();
  });
});
