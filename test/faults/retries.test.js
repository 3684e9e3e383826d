import {editCase} from '@redux/thunks/cases';
import {retryJobs} from '@redux/thunks/uploads';
import {fetchReport} from './support/backOffice';
import {REGISTER} from './support/link';
import {dropRequest, respondWith} from './support/linkFaults';
import {
  DAY_MS,
  SECOND_MS,
  goOffline,
  goOnline,
  listJobs,
  setUpAssignedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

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
