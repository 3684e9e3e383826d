import {screen} from '@testing-library/react-native';

import {
  buildAudio,
  buildCase,
  buildJob,
  buildPhoto,
  buildSession,
} from '../../../../test/support/buildRecords';
import {
  respondWith,
  respondWithError,
} from '../../../../test/support/createFakeApi';
import {renderApp} from '../../../../test/support/renderApp';

const FORWARD_ROUTE = 'POST /cases/case-1/forward';
const FORWARDED_CASE = buildCase({
  status: 'forwarded',
  forwardedAt: new Date('2027-01-09T16:12').toISOString(),
  version: 2,
});

const openCompleted = async ({records, ...options} = {}) => {
  const app = await renderApp({
    records: {
      cases: [buildCase({status: 'completed'})],
      sessions: [buildSession()],
      media: [buildAudio(), buildPhoto()],
      ...records,
    },
    ...options,
  });
  await app.press('Completed', 'tab');
  return app;
};

const forwardCase = async ({press}) => {
  await press('Forward to committee');
  await press('Forward');
};

test('says when no case is completed', async () => {
  await openCompleted({records: {cases: [], sessions: [], media: []}});

  expect(await screen.findByText('No completed cases')).toBeOnTheScreen();
});

test('a case with everything uploaded says so', async () => {
  await openCompleted();

  expect(screen.getByText('All 2 items uploaded')).toBeOnTheScreen();
});

test('forwarding shows the Forwarded chip and its time', async () => {
  const app = await openCompleted({
    routes: {[FORWARD_ROUTE]: respondWith(FORWARDED_CASE)},
  });

  await forwardCase(app);

  expect(await screen.findByText('Forwarded')).toBeOnTheScreen();
  expect(
    screen.getByText('Sent to the committee · Yesterday, 4:12 pm'),
  ).toBeOnTheScreen();
});

test('cancelling the confirmation forwards nothing', async () => {
  const {api, press} = await openCompleted();

  await press('Forward to committee');
  await press('Cancel');

  expect(api.listRequestBodies(FORWARD_ROUTE)).toEqual([]);
});

test('a pending upload blocks forwarding with "uploads pending"', async () => {
  const {press} = await openCompleted({records: {jobs: [buildJob()]}});

  await press('Forward to committee');

  expect(
    await screen.findByText("Can't forward yet: uploads pending."),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Forward this case?')).toBeNull();
});

test('a case without a photo names what is missing', async () => {
  await openCompleted({records: {media: [buildAudio()]}});

  expect(screen.getByText('Needs at least one photo')).toBeOnTheScreen();
});

test('forwarding without a network is queued', async () => {
  const app = await openCompleted({deviceState: {isConnected: false}});

  await forwardCase(app);

  expect(await screen.findByText(/^Queued\./)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Forward to committee'}),
  ).toBeNull();
});

test('a forward that the server refused can be repeated', async () => {
  const app = await openCompleted({
    routes: {[FORWARD_ROUTE]: respondWithError(409, 'uploads_pending')},
  });
  await forwardCase(app);
  await screen.findByText('Failed: uploads pending on the server');
  app.api.routes[FORWARD_ROUTE] = respondWith(FORWARDED_CASE);

  await forwardCase(app);

  expect(await screen.findByText('Forwarded')).toBeOnTheScreen();
});

test('an accepted case has its chip and no action', async () => {
  await openCompleted({records: {cases: [buildCase({status: 'accepted'})]}});

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Forward to committee'}),
  ).toBeNull();
});

test('a queued forward no longer counts as one to forward', async () => {
  const app = await openCompleted({deviceState: {isConnected: false}});
  await screen.findByText('1 to forward');

  await forwardCase(app);
  await screen.findByText(/^Queued\./);

  expect(screen.queryByText('1 to forward')).toBeNull();
});

test('a failed upload is not also counted as pending', async () => {
  await openCompleted({records: {jobs: [buildJob({state: 'failed'})]}});

  expect(screen.getByText('1 failed')).toBeOnTheScreen();
});

test('search keeps only the matching cases', async () => {
  const otherCase = buildCase({
    id: 'case-2',
    borrowerName: 'Royal Printers',
    status: 'accepted',
  });
  const {user} = await openCompleted({
    records: {cases: [FORWARDED_CASE, otherCase]},
  });

  await user.paste(screen.getByRole('searchbox'), 'royal');

  expect(screen.getByText('Royal Printers')).toBeOnTheScreen();
  expect(screen.queryByText('Kaveri Textiles')).toBeNull();
});
