import {randomUUID} from 'node:crypto';
import {
  buildAudio,
  buildPhoto,
  createJpeg,
  EXPECTED_POINT,
  storeFile,
} from './media.js';

const METRES_PER_LATITUDE_DEGREE = 111_195.08;
const VISIT_DURATION_MS = 600_000;

/** Returns the latitude that is `distanceM` north of the expected point. */
export const getLatitudeAt = distanceM =>
  EXPECTED_POINT.lat + distanceM / METRES_PER_LATITUDE_DEGREE;

export const buildCase = (officer, fields) => ({
  officerId: officer.id,
  dealNumber: `DL-${randomUUID()}`,
  borrowerName: 'Riverside Mills',
  borrowerPhone: '+919876543210',
  expectedAddress: '14 Market Road, Bengaluru',
  expectedLat: EXPECTED_POINT.lat,
  expectedLng: EXPECTED_POINT.lng,
  loanAmount: '100000',
  ratePct: '12',
  tenureMonths: 12,
  ...fields,
});

export const createAssignedCase = async ({administrator, officer}, fields) =>
  (
    await administrator
      .post('/back-office/cases', buildCase(officer, fields))
      .expect(201)
  ).body;

export const buildSessionStart = (loanCase, fields) => ({
  id: randomUUID(),
  caseId: loanCase.id,
  startedAt: new Date(Date.now() - VISIT_DURATION_MS).toISOString(),
  startLat: EXPECTED_POINT.lat,
  startLng: EXPECTED_POINT.lng,
  startAccuracyM: 8,
  deviceTime: new Date().toISOString(),
  ...fields,
});

export const buildSessionEnd = (start, fields) => ({
  ...start,
  endedAt: new Date(
    Date.parse(start.startedAt) + VISIT_DURATION_MS,
  ).toISOString(),
  endLat: start.startLat,
  endLng: start.startLng,
  endAccuracyM: 8,
  durationMs: VISIT_DURATION_MS,
  ...fields,
});

/** Returns an in_progress case, with the request body of its running `session`. */
export const createStartedCase = async (lender, fields) => {
  const loanCase = await createAssignedCase(lender, fields);
  const session = buildSessionStart(loanCase);
  const {body} = await lender.officer.post('/sessions', session).expect(200);
  return {...body.case, session};
};

/** Returns an in_progress case with an ended `session`, its stored `audio` and a stored `photo`. */
export const createVisitedCase = async (lender, fields) => {
  const {officer} = lender;
  const started = await createStartedCase(lender, fields);
  const sessionId = started.session.id;
  const photo = await storeFile(
    officer,
    buildPhoto(started, {sessionId, bytes: await createJpeg()}),
  );
  const audio = await storeFile(officer, buildAudio(started, {sessionId}));
  const session = buildSessionEnd(started.session, {
    audioMediaId: audio.id,
    audioChunkCount: 1,
  });
  const {body} = await officer.post('/sessions', session).expect(200);
  return {...body.case, session, photo, audio};
};

export const completeCase = (officer, loanCase, operationId = randomUUID()) =>
  officer.post(`/cases/${loanCase.id}/complete`, {operationId});

export const forwardCase = (officer, loanCase, fields) =>
  officer.post(`/cases/${loanCase.id}/forward`, {
    operationId: randomUUID(),
    mediaIds: [],
    ...fields,
  });

export const acceptCase = (reviewer, loanCase, fields = {}) =>
  reviewer.post(`/back-office/cases/${loanCase.id}/accept`, fields);

export const returnCase = (
  reviewer,
  loanCase,
  notes = 'Retake the shop front.',
) => reviewer.post(`/back-office/cases/${loanCase.id}/rework`, {notes});

export const assignCase = (administrator, loanCase, officer) =>
  administrator.post(`/back-office/cases/${loanCase.id}/assign`, {
    officerId: officer.id,
  });

const TRANSITIONS_BY_STATUS = {
  completed: [
    'in_progress',
    ({officer}, loanCase) => completeCase(officer, loanCase),
  ],
  forwarded: [
    'completed',
    ({officer}, loanCase) => forwardCase(officer, loanCase),
  ],
  rework: [
    'forwarded',
    ({reviewer}, loanCase) => returnCase(reviewer, loanCase),
  ],
  accepted: [
    'forwarded',
    ({reviewer}, loanCase) => acceptCase(reviewer, loanCase),
  ],
};

/** Returns a case in `status`. Past `assigned` it has the evidence of `createVisitedCase`. */
export const createCaseInStatus = async (lender, status, fields) => {
  if (status === 'assigned') {
    return createAssignedCase(lender, fields);
  }
  if (status === 'in_progress') {
    return createVisitedCase(lender, fields);
  }
  const [previousStatus, sendTransition] = TRANSITIONS_BY_STATUS[status];
  const loanCase = await createCaseInStatus(lender, previousStatus, fields);
  const {body} = await sendTransition(lender, loanCase).expect(200);
  return {...loanCase, ...body};
};

export const fetchReport = async ({reviewer}, loanCase) =>
  (await reviewer.get(`/back-office/cases/${loanCase.id}/report`).expect(200))
    .body;
