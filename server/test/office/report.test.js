import {beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {provisionOfficer, useLender} from '../support/accounts.js';
import {
  acceptCase,
  assignCase,
  buildSessionEnd,
  buildSessionStart,
  createAssignedCase,
  createCaseInStatus,
  createStartedCase,
  fetchReport,
  getLatitudeAt,
} from '../support/cases.js';
import {
  buildAudio,
  buildPhoto,
  registerFile,
  storeFile,
} from '../support/media.js';
import {signInNewStaff} from '../support/officeBrowser.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
let browser;

beforeAll(async () => {
  browser = await signInNewStaff(server, lender, 'reviewer');
});

const openReport = loanCase => browser.get(`/office/cases/${loanCase.id}`);

const openReportOfVisit = async fields => {
  const loanCase = await createAssignedCase(lender);
  const session = buildSessionEnd(buildSessionStart(loanCase), fields);
  await lender.officer.post('/sessions', session).expect(200);
  return openReport(loanCase);
};

const CALL_GAP = {offsetMs: 184_000, durationMs: 42_000, reason: 'call'};

describe('flags', () => {
  test.each([
    [{startLat: getLatitudeAt(340)}, 'started 340 m from the expected place.'],
    [
      {startLat: getLatitudeAt(1200)},
      'started 1.2 km from the expected place.',
    ],
    [{startAccuracyM: 130}, 'has a position that may be off by 130 m.'],
    [
      {isLocationMocked: true},
      'has a simulated position, which proves nothing.',
    ],
    [{wasInterrupted: true}, 'stopped before the officer ended it.'],
    [{audioGaps: [CALL_GAP]}, 'has 1 gap, 42 s in all.'],
    [{durationMs: 4_200_000}, 'has times from a clock that was off by 1 h.'],
  ])('explain a visit with %j', async (fields, text) => {
    const page = await openReportOfVisit(fields);

    expect(page.getTexts('.flag-list p')).toEqual([`Visit 1 ${text}`]);
  });

  test.each([
    [{lat: getLatitudeAt(800)}, 'was added 800 m away.'],
    [{source: 'gallery'}, 'may have been taken at another time or place.'],
  ])('explain a photo with %j', async (fields, text) => {
    const loanCase = await createStartedCase(lender);
    await storeFile(lender.officer, buildPhoto(loanCase, fields));

    expect((await openReport(loanCase)).getTexts('.flag-list p')).toEqual([
      `Photo 1 ${text}`,
    ]);
  });

  test('name the other case of a reused file', async () => {
    const other = await createCaseInStatus(lender, 'in_progress', {
      dealNumber: 'DL-7',
    });
    const loanCase = await createStartedCase(lender);
    await storeFile(
      lender.officer,
      buildPhoto(loanCase, {bytes: other.photo.bytes}),
    );

    expect((await openReport(loanCase)).getTexts('.flag-list p')).toEqual([
      'Photo 1 is identical to a file in DL-7.',
    ]);
  });
});

test("shows a field's original value after the officer's edits", async () => {
  const loanCase = await createAssignedCase(lender, {
    borrowerName: 'Riverside',
  });
  for (const borrowerName of ['Riverside M', 'Riverside Mills']) {
    await lender.officer
      .put(`/cases/${loanCase.id}`, {borrowerName})
      .expect(200);
  }

  expect((await openReport(loanCase)).getTexts('.changed-value')).toEqual([
    'Was Riverside',
  ]);
});

test('lists the gaps of a recording', async () => {
  const page = await openReportOfVisit({audioGaps: [CALL_GAP]});

  expect(page.getTexts('.gap-list li')).toEqual([
    '42 s gap Phone call, 3:04 into the visit',
  ]);
});

test('says when a visit ended without a position', async () => {
  const page = await openReportOfVisit({
    endLat: null,
    endLng: null,
    endAccuracyM: null,
  });

  expect(page.getTexts('.visit-facts dd')).toContain(
    'The phone had no position',
  );
});

test.each([
  ['1970-01-01T00:00:00.000Z', '1 Jan 1970'],
  ['2099-12-31T00:00:00.000Z', '31 Dec 2099'],
])('shows a visit from a clock that was set to %s', async (time, date) => {
  const page = await openReportOfVisit({startedAt: time, deviceTime: time});

  expect(page.getTexts('.visit-facts time')[0]).toContain(date);
});

test('counts the audio chunks that have not arrived', async () => {
  const loanCase = await createStartedCase(lender);
  const sessionId = loanCase.session.id;
  const {id} = await storeFile(
    lender.officer,
    buildAudio(loanCase, {sessionId}),
  );
  await registerFile(
    lender.officer,
    buildAudio(loanCase, {id, sessionId, chunkIndex: 1}),
  );

  expect((await openReport(loanCase)).getTexts('.recording .caption')).toEqual([
    '10 min of audio · 1 part not uploaded yet · Download',
  ]);
});

test('marks collateral and gallery photos', async () => {
  const loanCase = await createStartedCase(lender);
  await storeFile(
    lender.officer,
    buildPhoto(loanCase, {collateral: true, source: 'gallery'}),
  );

  expect((await openReport(loanCase)).getTexts('.photo-marks .chip')).toEqual([
    'Collateral',
    'Gallery',
  ]);
});

describe('a deleted photo', () => {
  let page;

  beforeAll(async () => {
    const loanCase = await createCaseInStatus(lender, 'in_progress');
    await lender.officer.delete(`/media/${loanCase.photo.id}`).expect(204);
    page = await openReport(loanCase);
  });

  test('is not among the photos', () => {
    expect(page.$('.photo-grid figure')).toHaveLength(0);
  });

  test('is in the history', () => {
    expect(page.getTexts('.timeline strong')[0]).toBe('Deleted a photo');
  });
});

test('lists the history newest first, with consecutive uploads as one entry', async () => {
  const page = await openReport(await createCaseInStatus(lender, 'accepted'));

  expect(page.getTexts('.timeline strong')).toEqual([
    'Accepted',
    'Forwarded to the committee',
    'Completed',
    'Visit ended',
    '2 files uploaded',
    'Visit started',
    'Assigned to Field Officer',
  ]);
});

describe('a decision', () => {
  let loanCase, page;

  beforeEach(async () => {
    loanCase = await createCaseInStatus(lender, 'forwarded');
    page = await openReport(loanCase);
  });

  const fetchCase = async () => (await fetchReport(lender, loanCase)).case;

  test('accepts the case', async () => {
    await browser.submit(page, '/accept');

    expect((await fetchCase()).status).toBe('accepted');
  });

  test('returns the case with its notes', async () => {
    await browser.submit(page, '/rework', {notes: 'Too dark.\r\nRetake it.'});

    expect(await fetchCase()).toMatchObject({
      status: 'rework',
      reworkNotes: 'Too dark.\nRetake it.',
    });
  });

  test('needs notes to return the case', async () => {
    const result = await browser.submit(page, '/rework', {notes: '  '});

    expect(result.getTexts('#rework .field-error')).toEqual([
      'Enter 1 to 2000 characters.',
    ]);
  });

  test('is refused when the case changed after the report was opened', async () => {
    const officer = await provisionOfficer(server, lender.orgId);
    await assignCase(lender.administrator, loanCase, officer).expect(200);

    const result = await browser.submit(page, '/accept');

    expect(result.getTexts('.notice.danger')).toEqual([
      'This case has changed since you opened it. Review it again.',
    ]);
  });

  describe('after the sign-in has expired', () => {
    let reviewer, signInPage;

    beforeEach(async () => {
      reviewer = await signInNewStaff(server, lender, 'reviewer');
      const report = await reviewer.get(page.url);
      await server
        .database('signIns')
        .where({userId: reviewer.user.id})
        .delete();
      signInPage = await reviewer.submit(report, '/rework', {
        notes: 'Retake it.',
      });
    });

    test('says that nothing was changed', () => {
      expect(signInPage.getTexts('.notice.warning')).toEqual([
        'Your sign-in expired, so nothing was changed. Sign in and try again.',
      ]);
    });

    test('returns to the report after the next sign-in', async () => {
      const result = await reviewer.signIn(reviewer.user.phone, signInPage.url);

      expect(result.url).toBe(`/office/cases/${loanCase.id}`);
    });
  });

  test('keeps the typed notes when another reviewer decided first', async () => {
    await acceptCase(lender.reviewer, loanCase).expect(200);

    const result = await browser.submit(page, '/rework', {notes: 'Retake it.'});

    expect(result.getTexts('.notice.info')).toEqual([
      'Your notes were not sent Retake it.',
    ]);
  });
});
