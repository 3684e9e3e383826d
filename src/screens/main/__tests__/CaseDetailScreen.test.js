import {screen} from '@testing-library/react-native';

import {
  buildAudio,
  buildCase,
  buildJob,
  buildPhoto,
  buildSession,
} from '../../../../test/support/buildRecords';
import {
  buildVisitedCase,
  listJobs,
  openCase,
  openTabsDuringVisit,
  openVisit,
  reassignCase,
} from '../../../../test/support/caseActions';
import {
  respondWith,
  respondWithError,
} from '../../../../test/support/createFakeApi';

const MEDIA_ROUTE = 'GET /cases/case-1/media';

const openAcceptedCase = routes =>
  openCase({
    records: {...buildVisitedCase({status: 'accepted'}), media: []},
    routes,
  });

test.each([
  '₹12,00,000',
  '₹31,600.60',
  '12% a year',
  '48 months',
  '14 Weavers Lane, Bengaluru',
])('shows "%s"', async text => {
  await openCase();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('draws the diagram when the build has no map', async () => {
  await openCase();

  expect(screen.getByText('12.97160, 77.59460')).toBeOnTheScreen();
  expect(screen.getByText('200 m radius')).toBeOnTheScreen();
});

test('replaces the map with the diagram while offline', async () => {
  const app = await openCase();
  app.services.views.Map = () => null;
  await app.press('Back');
  await app.press(/Kaveri Textiles/);
  expect(screen.queryByText('200 m radius')).toBeNull();

  await app.updateDevice({isConnected: false});

  expect(await screen.findByText('200 m radius')).toBeOnTheScreen();
});

test("shows all of the reviewer's notes", async () => {
  const reworkNotes = 'Retake the stock photo.\nAttach the bill.';
  await openCase({records: buildVisitedCase({status: 'rework', reworkNotes})});

  expect(screen.getByText(reworkNotes)).toBeOnTheScreen();
});

test('pressing the phone number calls the borrower', async () => {
  const app = await openCase();

  await app.press('Call +91 98450 12345', 'link');

  expect(app.controls.history.openedUrls).toEqual(['tel:+919845012345']);
});

test('counts the photos of each section', async () => {
  const media = [
    buildPhoto(),
    buildPhoto({id: 'photo-2', section: 'mortgage'}),
    buildPhoto({id: 'photo-3', section: 'mortgage'}),
  ];
  await openCase({records: {...buildVisitedCase(), media}});

  expect(screen.getByText('Business · 1')).toBeOnTheScreen();
  expect(screen.getByText('Mortgage · 2')).toBeOnTheScreen();
});

test('a section of 30 photos mounts eight tiles', async () => {
  const media = Array.from({length: 30}, (_, index) =>
    buildPhoto({id: `photo-${index}`}),
  );
  await openCase({records: {...buildVisitedCase(), media}});

  expect(screen.getAllByRole('button', {name: /^Business photo/})).toHaveLength(
    7,
  );
  expect(
    screen.getByRole('button', {name: '23 more photos'}),
  ).toBeOnTheScreen();
});

test('completing offers Forward', async () => {
  const app = await openCase({records: buildVisitedCase()});

  await app.press('Complete case');

  expect(
    await screen.findByRole('button', {name: 'Forward to committee'}),
  ).toBeOnTheScreen();
});

test.each([
  ['a photo', [buildAudio()], 'To complete this case, add at least one photo.'],
  [
    'audio',
    [buildPhoto()],
    'To complete this case, finish a visit with audio.',
  ],
])(
  'completing without %s names what is missing',
  async (_, media, expectedMessage) => {
    const app = await openCase({records: {...buildVisitedCase(), media}});

    await app.press('Complete case');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(listJobs(app, 'completeCase')).toEqual([]);
  },
);

test('completing removes the notice of an interrupted visit', async () => {
  const notice = {
    id: 'visitNotice',
    reason: 'appClosed',
    caseId: 'case-1',
    sessionId: 'session-1',
    audioDurationMs: 240_000,
    photoCount: 1,
  };
  const records = {...buildVisitedCase(), meta: [notice]};
  const app = await openCase({records});

  await app.press('Complete case');
  await screen.findByRole('button', {name: 'Forward to committee'});

  expect(screen.queryByText(/was interrupted/)).toBeNull();
});

test('a completed case can take a new visit', async () => {
  await openVisit({records: buildVisitedCase({status: 'completed'})});

  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('a second visit cannot start while one is running', async () => {
  const otherCase = buildCase({id: 'case-2', borrowerName: 'Royal Printers'});
  const app = await openTabsDuringVisit({
    records: {cases: [buildCase(), otherCase]},
  });
  await app.press(/Royal Printers/);

  await app.press('Start visit');

  expect(
    await screen.findByText('End the running visit first.'),
  ).toBeOnTheScreen();
});

test('a forwarded case is read-only and says why', async () => {
  await openCase({records: buildVisitedCase({status: 'forwarded'})});

  expect(screen.getByText('With the committee')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /^(Edit|Select|New visit|Attach.*)$/}),
  ).toBeNull();
});

test('shows why an edit was refused', async () => {
  const job = buildJob({
    action: 'editCase',
    mediaId: null,
    fields: {dealNumber: 'DL-1'},
    state: 'failed',
    isRefused: true,
    lastError: 'deal_number_taken',
  });
  await openCase({records: {jobs: [job]}});

  expect(
    screen.getByText(/another case has this deal number/),
  ).toBeOnTheScreen();
});

test('says when the open case moves to another officer', async () => {
  const app = await openCase({records: {sessions: [buildSession()]}});

  await reassignCase(app);

  expect(await screen.findByText('This case has moved')).toBeOnTheScreen();
});

test("shows a skeleton while an accepted case's media loads", async () => {
  await openAcceptedCase();

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test("loads an accepted case's media again after a failure", async () => {
  const app = await openAcceptedCase({
    [MEDIA_ROUTE]: respondWithError(500, 'server_error'),
  });
  await screen.findByText(/kept by your organization/);
  app.api.routes[MEDIA_ROUTE] = respondWith({media: [buildPhoto()]});

  await app.press('Try again');

  expect(await screen.findByText('Business · 1')).toBeOnTheScreen();
});
