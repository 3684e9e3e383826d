import {beforeEach, expect, test} from 'vitest';
import {useLender} from './support/accounts.js';
import {
  buildSessionStart,
  createAssignedCase,
  createCaseInStatus,
  createStartedCase,
  fetchReport,
  getLatitudeAt,
} from './support/cases.js';
import {raceOnCase} from './support/locks.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
let loanCase;

beforeEach(async () => {
  loanCase = await createAssignedCase(lender);
});

const correctLocation = (fields, {id} = loanCase) =>
  lender.administrator.patch(`/back-office/cases/${id}`, fields);

const startVisit = () =>
  lender.officer.post('/sessions', buildSessionStart(loanCase));

test('a correction changes only the fields that it names', async () => {
  const {body} = await correctLocation({expectedAddress: '41 Market Road'});

  expect(body).toEqual({
    ...loanCase,
    expectedAddress: '41 Market Road',
    version: 2,
    updatedAt: expect.any(String),
  });
});

test("a correction is in the officer's next sync", async () => {
  const {nextSince} = (await lender.officer.get('/cases')).body;

  await correctLocation({expectedLat: 13.5});

  const {body} = await lender.officer.get('/cases').query({since: nextSince});
  expect(body.cases).toMatchObject([{expectedLat: 13.5}]);
});

test('a correction is audited with its old and new values', async () => {
  await correctLocation({expectedLat: 13.5, expectedLng: 77.5946});

  expect((await fetchReport(lender, loanCase)).history.at(-1)).toMatchObject({
    action: 'case.location_corrected',
    actorName: 'Loan system (administrator)',
    details: {
      changes: [{field: 'expectedLat', oldValue: 12.9716, newValue: 13.5}],
    },
  });
});

test.each([{expectedAddress: ' '}, {expectedLat: 91}, {loanAmount: '5'}])(
  'a correction with %j is refused',
  async fields => {
    expect((await correctLocation(fields)).status).toBe(400);
  },
);

test.each(['in_progress', 'completed', 'forwarded', 'rework', 'accepted'])(
  'a correction of a case that is %s is refused',
  async status => {
    const response = await correctLocation(
      {expectedLat: 13.5},
      await createCaseInStatus(lender, status),
    );

    expect([response.status, response.body.code]).toEqual([
      409,
      'location_locked',
    ]);
  },
);

test('repeating the stored values succeeds after a visit has started', async () => {
  const response = await correctLocation(
    {expectedLat: 12.9716},
    await createStartedCase(lender),
  );

  expect([response.status, response.body.version]).toEqual([200, 2]);
});

test('a correction that is queued after a visit is refused', async () => {
  const [, correction] = await raceOnCase(server, loanCase, [
    startVisit(),
    correctLocation({expectedLat: 13.5}),
  ]);

  expect(correction.body.code).toBe('location_locked');
});

test('a visit that is queued after a correction is checked against it', async () => {
  const [, visit] = await raceOnCase(server, loanCase, [
    correctLocation({expectedLat: getLatitudeAt(900)}),
    startVisit(),
  ]);

  expect(visit.body.session.locationCheck).toBe('fail');
});
