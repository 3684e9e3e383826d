import {screen} from '@testing-library/react-native';

import {
  buildAudio,
  buildCase,
  buildPhoto,
  buildSession,
} from '../../../../test/support/buildRecords';
import {
  neverRespond,
  respondWithCases,
  respondWithError,
} from '../../../../test/support/createFakeApi';
import {renderApp} from '../../../../test/support/renderApp';

const OFFLINE_MESSAGE = "You're offline. Your work is saved on this phone.";
const REWORK_CASE = buildCase({
  id: 'case-2',
  borrowerName: 'Sunrise Hardware',
  dealNumber: 'DL-2027-0163',
  status: 'rework',
  reworkNotes: '\nRetake the stock room photo.\nAttach the bill.',
});

const listBorrowerNames = () =>
  screen
    .queryAllByText(/Kaveri Textiles|Sunrise Hardware/)
    .map(text => text.props.children);

test('shows a skeleton until the first sync ends', async () => {
  await renderApp({routes: {'GET /cases': neverRespond}});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  expect(screen.queryByText('No cases assigned')).toBeNull();
});

test('says when no case is assigned', async () => {
  await renderApp();

  expect(await screen.findByText('No cases assigned')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const {api, press} = await renderApp({
    routes: {'GET /cases': respondWithError(503, 'server_error')},
  });
  await screen.findByText("Couldn't load your cases");
  api.routes['GET /cases'] = respondWithCases([buildCase()]);

  await press('Try again');

  expect(await screen.findByText('Kaveri Textiles')).toBeOnTheScreen();
});

test.each([
  'Kaveri Textiles',
  'DL-2027-0142',
  '14 Weavers Lane, Bengaluru',
  'Assigned',
  '₹12,00,000',
  'Not visited yet',
])('the card of a new case shows "%s"', async expectedText => {
  await renderApp({records: {cases: [buildCase()]}});

  expect(
    screen.getByRole('button', {name: /Kaveri Textiles/}),
  ).toHaveTextContent(expectedText, {exact: false});
});

test('the card of a visited case counts its evidence', async () => {
  await renderApp({
    records: {
      cases: [buildCase({status: 'in_progress'})],
      sessions: [buildSession()],
      media: [buildAudio(), buildPhoto()],
    },
  });

  expect(
    screen.getByLabelText('Audio: 24 min. Photos: 1. Documents: 0.'),
  ).toBeOnTheScreen();
});

test('a rework card has the badge and the first line of the notes', async () => {
  await renderApp({records: {cases: [REWORK_CASE]}});

  expect(screen.getByText('Rework')).toBeOnTheScreen();
  expect(screen.getByText('Retake the stock room photo.')).toBeOnTheScreen();
});

test('lists rework first', async () => {
  await renderApp({records: {cases: [buildCase(), REWORK_CASE]}});

  expect(listBorrowerNames()).toEqual(['Sunrise Hardware', 'Kaveri Textiles']);
});

test('search filters the cases', async () => {
  const {user} = await renderApp({
    records: {cases: [buildCase(), REWORK_CASE]},
  });

  await user.type(screen.getByPlaceholderText(/^Search/), '0142');

  expect(listBorrowerNames()).toEqual(['Kaveri Textiles']);
});

test('search says when nothing matches', async () => {
  const {user} = await renderApp({records: {cases: [buildCase()]}});

  await user.type(screen.getByPlaceholderText(/^Search/), 'mill');

  expect(screen.getByText('No matching cases')).toBeOnTheScreen();
});

test('shows cached cases under the offline banner', async () => {
  await renderApp({
    records: {cases: [buildCase()]},
    deviceState: {isConnected: false},
  });

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Kaveri Textiles')).toBeOnTheScreen();
});

test('the subtitle refreshes the list', async () => {
  const {api, press} = await renderApp();
  api.routes['GET /cases'] = respondWithCases([buildCase()]);

  await press('Refresh, Updated just now');

  expect(await screen.findByText('Kaveri Textiles')).toBeOnTheScreen();
});

test('a failed refresh says why', async () => {
  const {api, press} = await renderApp();
  api.routes['GET /cases'] = respondWithError(500, 'internal_error');

  await press('Refresh, Updated just now');

  expect(
    await screen.findByText(/^The server has a problem/),
  ).toBeOnTheScreen();
});

test('a card opens its case', async () => {
  const {press} = await renderApp({records: {cases: [buildCase()]}});

  await press(/Kaveri Textiles/);

  expect(
    await screen.findByRole('button', {name: 'Start visit'}),
  ).toBeOnTheScreen();
});
