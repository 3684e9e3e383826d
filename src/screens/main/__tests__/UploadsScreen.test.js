import {screen} from '@testing-library/react-native';

import {
  buildCase,
  buildDocument,
  buildFile,
  buildJob,
  buildSession,
} from '../../../../test/support/buildRecords';
import {
  respondWith,
  respondWithError,
} from '../../../../test/support/createFakeApi';
import {renderApp} from '../../../../test/support/renderApp';

const respondWithStoredFile = respondWith({
  id: 'document-1',
  uploadUrl: '/upload',
  receivedBytes: 2_516_582,
  remoteKey: 'remote-key',
});
const EXHAUSTED = {state: 'failed', attempts: 10, lastError: 'server_error'};
const REFUSED = {
  state: 'failed',
  attempts: 1,
  lastError: 'file_too_large',
  isRefused: true,
};

/** Each element of `jobFields` adds one document with its upload job. */
const openUploads = async (jobFields, options) => {
  const app = await renderApp({
    records: {
      cases: [buildCase({status: 'in_progress'})],
      sessions: [buildSession()],
      media: jobFields.map((fields, index) =>
        buildDocument({
          id: `document-${index}`,
          files: [buildFile({remoteKey: null, localPath: `${index}.pdf`})],
        }),
      ),
      jobs: jobFields.map((fields, index) =>
        buildJob({
          id: `job-${index}`,
          sequence: index,
          mediaId: `document-${index}`,
          ...fields,
        }),
      ),
    },
    ...options,
  });
  await app.press(/^Uploads/);
  return app;
};

test('says when everything is uploaded', async () => {
  await openUploads([]);

  expect(screen.getByText('Everything is uploaded')).toBeOnTheScreen();
});

test('shows the progress of the queue and of the file in transfer', async () => {
  await openUploads([{receivedBytes: 1_258_291}, {}]);

  expect(screen.getByText('Uploading 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('3.6 MB left')).toBeOnTheScreen();
  expect(screen.getByText(/1.2 MB of 2.4 MB$/)).toBeOnTheScreen();
});

test('items wait without a network', async () => {
  await openUploads([{}], {deviceState: {isConnected: false}});

  expect(screen.getByText('1 upload pending')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test('an item in backoff shows its next retry', async () => {
  await openUploads([{}], {
    routes: {'POST /media': respondWithError(503, 'server_error')},
  });

  expect(await screen.findByText(/retry in \d+ s$/)).toBeOnTheScreen();
});

test.each([
  [EXHAUSTED, 'Failed: the server had a problem'],
  [REFUSED, 'Failed: the file is larger than 20 MB'],
  [{...REFUSED, lastError: 'unlisted_code'}, 'Failed: the server refused it'],
])('a job with %j shows "%s"', async (jobFields, expectedText) => {
  await openUploads([jobFields]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry sends a failed item', async () => {
  const {press} = await openUploads([EXHAUSTED], {
    routes: {'POST /media': respondWithStoredFile},
  });

  await press('Retry Electricity bill');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('Retry all sends every failed item', async () => {
  const {press} = await openUploads([EXHAUSTED, REFUSED], {
    routes: {'POST /media': respondWithStoredFile},
  });

  await press('Retry all');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('an item that the server did not refuse cannot be removed', async () => {
  await openUploads([EXHAUSTED]);

  expect(screen.queryByRole('button', {name: /^Remove/})).toBeNull();
});

test('a refused item is removed after a confirmation', async () => {
  const {press} = await openUploads([REFUSED], {
    routes: {'DELETE /media/document-0': respondWith('', 204)},
  });

  await press('Remove Electricity bill');
  await press('Yes, remove');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('declining the confirmation keeps the item', async () => {
  const {press} = await openUploads([REFUSED]);

  await press('Remove Electricity bill');
  await press('Keep it');

  expect(screen.getByText('Electricity bill')).toBeOnTheScreen();
});

test('the summary counts failed items apart from pending ones', async () => {
  await openUploads([{}, EXHAUSTED, REFUSED], {
    deviceState: {isConnected: false},
  });

  expect(screen.getByText('1 upload pending · 2 failed')).toBeOnTheScreen();
});

test('a refused item opens its case, where the cause can be corrected', async () => {
  const {press} = await openUploads([REFUSED]);

  await press('Open case');

  expect(await screen.findByText('Borrower and loan')).toBeOnTheScreen();
});
