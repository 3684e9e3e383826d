import {screen} from '@testing-library/react-native';

import {
  buildCase,
  buildJob,
  buildPhoto,
  buildSession,
} from '../../../../test/support/buildRecords';
import {renderApp} from '../../../../test/support/renderApp';

const openRecent = async records => {
  const app = await renderApp({
    records: {
      cases: [buildCase({status: 'in_progress'})],
      sessions: [buildSession()],
      media: [buildPhoto()],
      ...records,
    },
  });
  await app.press('Recent', 'tab');
  return app;
};

test('says when there is no session', async () => {
  await openRecent({sessions: [], media: []});

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

test.each(['9:48 – 10:12 am', '24 min', '150 m away', 'Uploaded'])(
  'a row shows "%s"',
  async expectedText => {
    await openRecent();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('groups sessions by day, newest first', async () => {
  const createSession = startedAt =>
    buildSession({id: startedAt, startedAt: new Date(startedAt).toISOString()});
  await openRecent({
    sessions: ['2027-01-09T15:05', '2027-01-10T08:31', '2027-01-10T09:48'].map(
      createSession,
    ),
  });

  const texts = screen
    .getAllByText(/^(Today|Yesterday)$|–/)
    .map(text => text.props.children.split(/\s/)[0]);

  expect(texts).toEqual(['Today', '9:48', '8:31', 'Yesterday', '3:05']);
});

test.each([
  ['pending', '1 pending'],
  ['failed', '1 failed'],
])('a %s job gives the upload state "%s"', async (state, expectedText) => {
  await openRecent({jobs: [buildJob({state})]});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('marks an interrupted session', async () => {
  await openRecent({sessions: [buildSession({wasInterrupted: true})]});

  expect(screen.getByText('Interrupted')).toBeOnTheScreen();
});

test('a row opens its session', async () => {
  const {press} = await openRecent({
    sessions: [buildSession({notes: 'Stock counted'})],
  });

  await press(/Kaveri Textiles/);

  expect(await screen.findByText('Stock counted')).toBeOnTheScreen();
});

test('search keeps only the sessions of matching cases', async () => {
  const otherCase = buildCase({id: 'case-2', borrowerName: 'Royal Printers'});
  const {user} = await openRecent({
    cases: [buildCase(), otherCase],
    sessions: [
      buildSession(),
      buildSession({id: 'session-2', caseId: 'case-2'}),
    ],
  });

  await user.paste(screen.getByRole('searchbox'), 'royal');

  expect(screen.getByText('Royal Printers')).toBeOnTheScreen();
  expect(screen.queryByText('Kaveri Textiles')).toBeNull();
});
