import {selectIsOffline} from '@redux/selectors/app';
import {selectCase} from '@redux/selectors/cases';
import {editCase, forwardCase} from '@redux/thunks/cases';
import {syncCases} from '@redux/thunks/sync';
import {retryJobs} from '@redux/thunks/uploads';
import {createCase, fetchReport, returnCase} from './support/backOffice';
import {ANY_ROUTE, REGISTER, UPLOAD} from './support/link';
import {
  dropRequest,
  loseResponse,
  respondWith,
  showCaptivePortal,
} from './support/linkFaults';
import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  findLocalFile,
  goOffline,
  goOnline,
  listJobs,
  recordVisit,
  setUpAssignedCase,
  setUpCompletedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

const listRegisteredIds = phone =>
  phone.link.listRequests(REGISTER).map(request => request.json.id);

const getBackoffSeconds = phone =>
  (Date.parse(listJobs(phone)[0].nextAttemptAt) - phone.getTimeMs()) /
  SECOND_MS;

/** Lets each backoff of the first job pass until it has failed, and returns their lengths. */
const exhaustAttempts = async phone => {
  const delays = [];
  while (listJobs(phone)[0].state === 'pending') {
    delays.push(getBackoffSeconds(phone));
    await phone.advance(delays.at(-1) * SECOND_MS);
  }
  return delays;
};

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

describe('retries', () => {
  test('the backoff is 2^attempts × 10 s, capped at 30 min', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(500), Infinity);
    await takePhoto(phone, caseId);

    expect(await exhaustAttempts(phone)).toEqual([
      20, 40, 80, 160, 320, 640, 1280, 1800, 1800,
    ]);
  });

  test('a job is not sent before its backoff has passed', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(500));
    await takePhoto(phone, caseId);

    await phone.advance(20 * SECOND_MS - 1);
    expect(listJobs(phone)).toHaveLength(1);

    await phone.advance(1);
    expect(listJobs(phone)).toEqual([]);
  });

  test('a job fails after 10 attempts, and is not sent again', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(500), Infinity);
    await takePhoto(phone, caseId);

    await exhaustAttempts(phone);
    await phone.advance(DAY_MS);
    await phone.restart();

    expect(listJobs(phone)).toMatchObject([
      {state: 'failed', attempts: 10, lastError: 'server_error'},
    ]);
    expect(phone.link.listRequests(REGISTER)).toHaveLength(10);
  });

  test('a manual retry sends a failed job', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(500), 10);
    const photoId = await takePhoto(phone, caseId);
    await exhaustAttempts(phone);

    await phone.dispatch(retryJobs([listJobs(phone)[0].id]));

    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test.each([
    [400, 'failed'],
    [403, 'failed'],
    [404, 'failed'],
    [408, 'pending'],
    [409, 'failed'],
    [413, 'failed'],
    [429, 'pending'],
    [500, 'pending'],
    [502, 'pending'],
    [503, 'pending'],
  ])('after status %i, the job is %s', async (status, state) => {
    const {phone, caseId} = await setUpAssignedCase();
    phone.link.addFault('PUT /cases/:id', respondWith(status));

    await phone.dispatch(editCase(caseId, {tenureMonths: 24}));

    expect(listJobs(phone)).toMatchObject([
      {state, attempts: 1, lastError: expect.any(String)},
    ]);
  });

  test.each([
    [429, '120', 120],
    [503, '120', 120],
    [429, '1', 20],
    [429, '86400', 1800],
    [429, 'soon', 20],
  ])(
    'status %i with Retry-After "%s" delays the job by %i s',
    async (status, header, expectedSeconds) => {
      const {phone, caseId} = await setUpAssignedCase();
      const headers = {'retry-after': header};
      phone.link.addFault('PUT /cases/:id', respondWith(status, {}, headers));

      await phone.dispatch(editCase(caseId, {tenureMonths: 24}));

      expect(getBackoffSeconds(phone)).toBe(expectedSeconds);
    },
  );

  test("a Retry-After date is measured from the server's clock", async () => {
    const {phone, caseId} = await setUpAssignedCase();
    const headers = {
      date: 'Mon, 01 Jan 2024 10:00:00 GMT',
      'retry-after': 'Mon, 01 Jan 2024 10:05:00 GMT',
    };
    phone.link.addFault('PUT /cases/:id', respondWith(503, {}, headers));

    await phone.dispatch(editCase(caseId, {tenureMonths: 24}));

    expect(getBackoffSeconds(phone)).toBe(300);
  });

  test.each([
    [
      'regaining the network',
      phone => goOffline(phone).then(() => goOnline(phone)),
    ],
    ['starting the app', phone => phone.restart()],
  ])('%s ends a backoff', async (_, resume) => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, respondWith(500));
    const photoId = await takePhoto(phone, caseId);

    await resume(phone);

    expect(listStoredHashes(photoId)).toHaveLength(1);
  });
});

describe('time offline', () => {
  test('the queue drains after 3 days offline, with no manual retry', async () => {
    const {phone, caseId} = await setUpUnsentVisit();
    await phone.advance(3 * DAY_MS);

    await goOnline(phone);

    expect(listJobs(phone)).toEqual([]);
    expect((await fetchReport(caseId)).media).toHaveLength(2);
  });

  test('launching offline 12 times uses up no attempts', async () => {
    const {phone} = await setUpUnsentVisit();
    for (let launchCount = 0; launchCount < 12; launchCount += 1) {
      await phone.restart();
    }

    await goOnline(phone);

    expect(listJobs(phone)).toEqual([]);
  });

  test('a job that failed before the phone noticed the outage resumes after it', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    phone.link.addFault(REGISTER, dropRequest, 10);
    await takePhoto(phone, caseId);
    await exhaustAttempts(phone);

    await goOffline(phone);
    await goOnline(phone);

    expect(listJobs(phone)).toEqual([]);
  });
});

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
