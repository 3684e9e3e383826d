import {beforeEach, expect, test} from 'vitest';
import {updateAppConfig} from '../src/services/appConfig.js';
import {useLender} from './support/accounts.js';
import {
  buildSessionEnd,
  buildSessionStart,
  completeCase,
  createAssignedCase,
  createCaseInStatus,
  forwardCase,
  getLatitudeAt,
  returnCase,
} from './support/cases.js';
import {raceOnCase} from './support/locks.js';
import {useTestServer} from './support/testServer.js';

const YEAR_MS = 365 * 24 * 3_600_000;

const server = useTestServer();
const lender = useLender(server);
let loanCase;
let start;

beforeEach(async () => {
  await updateAppConfig(server, {matchRadiusM: 200, warnRadiusM: 500});
  loanCase = await createAssignedCase(lender);
  start = buildSessionStart(loanCase);
});

const saveSession = session => lender.officer.post('/sessions', session);

test.each([
  ['assigned', 'in_progress'],
  ['in_progress', 'in_progress'],
  ['rework', 'in_progress'],
  ['completed', 'completed'],
])(
  'a new session leaves a case that was %s as %s',
  async (status, expectedStatus) => {
    const response = await saveSession(
      buildSessionStart(await createCaseInStatus(lender, status)),
    );

    expect(response.body.case.status).toBe(expectedStatus);
  },
);

test.each(['forwarded', 'accepted'])(
  'a new session on a case that is %s is refused',
  async status => {
    const response = await saveSession(
      buildSessionStart(await createCaseInStatus(lender, status)),
    );

    expect([response.status, response.body.code]).toEqual([403, 'case_closed']);
  },
);

test.each([
  [150, 'pass'],
  [201, 'warn'],
  [501, 'fail'],
])(
  'the server checks a start at %i m as %s, whatever the phone says',
  async (distanceM, expectedCheck) => {
    const {body} = await saveSession({
      ...start,
      startLat: getLatitudeAt(distanceM),
      distanceStartM: 0,
      locationCheck: 'pass',
    });

    expect(body.session.distanceStartM).toBeCloseTo(distanceM, 1);
    expect(body.session.locationCheck).toBe(expectedCheck);
  },
);

test('the check uses the configured radii', async () => {
  await updateAppConfig(server, {matchRadiusM: 100});

  const {body} = await saveSession({...start, startLat: getLatitudeAt(150)});

  expect(body.session.locationCheck).toBe('warn');
});

test('the first request can carry the end', async () => {
  const {body} = await saveSession(buildSessionEnd(start));

  expect(body).toMatchObject({
    session: {durationMs: 600_000},
    case: {status: 'in_progress'},
  });
});

test('the end cannot move the start', async () => {
  await saveSession({...start, startLat: getLatitudeAt(900)});

  const {body} = await saveSession(buildSessionEnd(start));

  expect(body.session).toMatchObject({
    startLat: getLatitudeAt(900),
    locationCheck: 'fail',
  });
});

test('the end cannot clear a mocked location', async () => {
  await saveSession({...start, isLocationMocked: true});

  const {body} = await saveSession(
    buildSessionEnd(start, {isLocationMocked: false}),
  );

  expect(body.session.isLocationMocked).toBe(true);
});

test('repeating the end changes nothing', async () => {
  const end = buildSessionEnd(start, {
    notes: 'Shop was open.',
    endLat: 12.97161234567891,
    audioGaps: [{offsetMs: 1000.5, durationMs: 4000, reason: 'call'}],
  });
  const first = await saveSession(end);

  const second = await saveSession({
    ...end,
    deviceTime: new Date(0).toISOString(),
  });

  expect(second.body).toEqual(first.body);
});

test('a start that arrives after the end changes nothing', async () => {
  const first = await saveSession(buildSessionEnd(start));

  expect((await saveSession(start)).body).toEqual(first.body);
});

test('a different end is refused', async () => {
  await saveSession(buildSessionEnd(start));

  const response = await saveSession(
    buildSessionEnd(start, {notes: 'Added later.'}),
  );

  expect([response.status, response.body.code]).toEqual([409, 'session_ended']);
});

test('two concurrent copies of a start save one session', async () => {
  const responses = await raceOnCase(server, loanCase, [
    saveSession(start),
    saveSession(start),
  ]);

  expect(responses.map(({body}) => body.case.version)).toEqual([2, 2]);
});

test('a repeat succeeds after the case was forwarded', async () => {
  const {session} = await createCaseInStatus(lender, 'forwarded');

  expect((await saveSession(session)).status).toBe(200);
});

test('the late end of an earlier session leaves a returned case in rework', async () => {
  const visitedCase = await createCaseInStatus(lender, 'in_progress');
  const unendedSession = buildSessionStart(visitedCase);
  await saveSession(unendedSession);
  await completeCase(lender.officer, visitedCase);
  await forwardCase(lender.officer, visitedCase);
  await returnCase(lender.reviewer, visitedCase);

  const {body} = await saveSession(buildSessionEnd(unendedSession));

  expect(body.case.status).toBe('rework');
});

test('a session id of another case is refused', async () => {
  await saveSession(start);

  const response = await saveSession({
    ...start,
    caseId: (await createAssignedCase(lender)).id,
  });

  expect([response.status, response.body.code]).toEqual([
    409,
    'session_conflict',
  ]);
});

test('a clock that was a year behind at the start stays recorded after its correction', async () => {
  await saveSession({
    ...start,
    deviceTime: new Date(Date.now() - YEAR_MS).toISOString(),
  });

  const {body} = await saveSession(buildSessionEnd(start));

  expect(body.session.clockSkewMs / YEAR_MS).toBeCloseTo(-1, 4);
});

test('a clock that jumped back during the visit is recorded as skew', async () => {
  const endedAt = new Date(
    Date.parse(start.startedAt) - 3_000_000,
  ).toISOString();

  const {body} = await saveSession(buildSessionEnd(start, {endedAt}));

  expect(body.session.clockSkewMs).toBe(-3_600_000);
});

test('notes with characters that PostgreSQL cannot store do not fail the visit', async () => {
  const {body} = await saveSession(
    buildSessionEnd(start, {notes: 'दुकान\0 open \ud83d'}),
  );

  expect(body.session.notes).toBe('दुकान open \ufffd');
});

test('a visit with 10,000 audio gaps is saved', async () => {
  const audioGaps = Array.from({length: 10_000}, (_, index) => ({
    offsetMs: index * 8000,
    durationMs: 4000,
    reason: 'silence',
  }));

  const {body} = await saveSession(buildSessionEnd(start, {audioGaps}));

  expect(body.session.audioGaps).toHaveLength(10_000);
});
