import {beforeEach, describe, expect, test} from 'vitest';
import {createLender, useLender} from './support/accounts.js';
import {
  buildSessionEnd,
  buildSessionStart,
  completeCase,
  createStartedCase,
  createVisitedCase,
  fetchReport,
  getLatitudeAt,
} from './support/cases.js';
import {buildPhoto, storeFile} from './support/media.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
const {officer} = lender;
let loanCase;

beforeEach(async () => {
  loanCase = await createStartedCase(lender);
});

const fetchFlags = async () => (await fetchReport(lender, loanCase)).flags;
const getTimeInMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

test('a visit at the expected place has no flags', async () => {
  loanCase = await createVisitedCase(lender);

  expect(await fetchFlags()).toEqual([]);
});

describe('a session', () => {
  const saveSession = async fields => {
    const session = buildSessionEnd(buildSessionStart(loanCase), fields);
    await officer.post('/sessions', session).expect(200);
    return session;
  };

  test.each([
    [
      'location_warn',
      {startLat: getLatitudeAt(300)},
      {distanceM: expect.closeTo(300, 1)},
    ],
    [
      'location_fail',
      {startLat: getLatitudeAt(900)},
      {distanceM: expect.closeTo(900, 1)},
    ],
    ['poor_accuracy', {startAccuracyM: 101}, {accuracyM: 101}],
    ['mocked_location', {isLocationMocked: true}, {}],
    ['clock_skew', {durationMs: 60_000}, {clockSkewMs: 540_000}],
    ['interrupted_visit', {wasInterrupted: true}, {}],
    [
      'audio_gaps',
      {
        audioGaps: [
          {offsetMs: 0, durationMs: 4000, reason: 'call'},
          {offsetMs: 9000, durationMs: 2000, reason: 'silence'},
        ],
      },
      {gapCount: 2, gapDurationMs: 6000},
    ],
  ])('is flagged %s', async (code, fields, expectedDetails) => {
    const {id} = await saveSession(fields);

    expect(await fetchFlags()).toEqual([
      {code, sessionId: id, mediaId: null, ...expectedDetails},
    ]);
  });

  test('is not flagged for an accuracy of exactly 100 m', async () => {
    await saveSession({startAccuracyM: 100});

    expect(await fetchFlags()).toEqual([]);
  });

  test.each([
    [4, []],
    [-6, ['clock_skew']],
  ])(
    'from a clock that is off by %i min has the flags %j',
    async (minutes, expectedCodes) => {
      await saveSession({deviceTime: getTimeInMinutes(minutes)});

      expect((await fetchFlags()).map(({code}) => code)).toEqual(expectedCodes);
    },
  );

  test('that is still running is not flagged', async () => {
    await officer.post('/sessions', buildSessionStart(loanCase));

    expect(await fetchFlags()).toEqual([]);
  });

  test('that never ended is flagged once the case is completed', async () => {
    loanCase = await createVisitedCase(lender);
    await officer.post('/sessions', buildSessionStart(loanCase));
    await completeCase(officer, loanCase);

    expect(await fetchFlags()).toMatchObject([{code: 'interrupted_visit'}]);
  });
});

describe('a photo', () => {
  test.each([
    [
      'photo_far',
      {lat: getLatitudeAt(501)},
      {distanceM: expect.closeTo(501, 1)},
    ],
    ['poor_accuracy', {accuracyM: 250}, {accuracyM: 250}],
    ['mocked_location', {isLocationMocked: true}, {}],
    ['gallery_source', {source: 'gallery'}, {}],
  ])('is flagged %s', async (code, fields, expectedDetails) => {
    const {id} = await storeFile(officer, buildPhoto(loanCase, fields));

    expect(await fetchFlags()).toEqual([
      {code, sessionId: null, mediaId: id, ...expectedDetails},
    ]);
  });

  test.each([
    ['within the warning radius', {lat: getLatitudeAt(499)}],
    ['without a geotag', {lat: null, lng: null, accuracyM: null}],
  ])('%s is not flagged as far', async (_description, fields) => {
    await storeFile(officer, buildPhoto(loanCase, fields));

    expect(await fetchFlags()).toEqual([]);
  });

  test('that was deleted is not flagged', async () => {
    const {id} = await storeFile(
      officer,
      buildPhoto(loanCase, {source: 'gallery'}),
    );
    await officer.delete(`/media/${id}`);

    expect(await fetchFlags()).toEqual([]);
  });

  test('that another case also has is flagged with that case', async () => {
    const photo = await storeFile(officer, buildPhoto(loanCase));
    const otherCase = await createStartedCase(lender, {dealNumber: 'DL-2'});
    await storeFile(officer, buildPhoto(otherCase, {bytes: photo.bytes}));

    expect(await fetchFlags()).toMatchObject([
      {
        code: 'duplicate_file',
        mediaId: photo.id,
        otherCases: [{id: otherCase.id, dealNumber: 'DL-2'}],
      },
    ]);
  });

  test('that appears twice in its own case is not flagged', async () => {
    const photo = await storeFile(officer, buildPhoto(loanCase));
    await storeFile(officer, buildPhoto(loanCase, {bytes: photo.bytes}));

    expect(await fetchFlags()).toEqual([]);
  });

  test('that another organization has is not flagged', async () => {
    const photo = await storeFile(officer, buildPhoto(loanCase));
    const otherLender = await createLender(server);
    const otherCase = await createStartedCase(otherLender);
    await storeFile(
      otherLender.officer,
      buildPhoto(otherCase, {bytes: photo.bytes}),
    );

    expect(await fetchFlags()).toEqual([]);
  });
});
