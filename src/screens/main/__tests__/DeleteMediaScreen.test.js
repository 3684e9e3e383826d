import {screen} from '@testing-library/react-native';

import {
  buildAudio,
  buildDocument,
  buildPhoto,
} from '../../../../test/support/buildRecords';
import {
  buildVisitedCase,
  listJobs,
  openCase,
} from '../../../../test/support/caseActions';

const openSelection = async (status = 'in_progress') => {
  const media = [
    buildAudio(),
    buildPhoto(),
    buildPhoto({id: 'photo-2', section: 'other'}),
    buildDocument(),
  ];
  const app = await openCase({records: {...buildVisitedCase({status}), media}});
  await app.press('Delete media');
  return app;
};

const confirmDeletion = async app => {
  await app.press('Delete');
  await screen.findByText('Borrower and loan');
};

const listDeletedIds = app =>
  listJobs(app, 'deleteMedia')
    .map(job => job.mediaId)
    .sort();

test('deletes only the selection', async () => {
  const app = await openSelection();
  await app.press(/^Other photo/, 'checkbox');
  await app.press(/^Electricity bill/, 'checkbox');

  await app.press('Delete 2 items');
  await confirmDeletion(app);

  expect(listDeletedIds(app)).toEqual(['document-1', 'photo-2']);
});

test('Select all deletes photos, documents and audio', async () => {
  const app = await openSelection();
  await app.press('Select all');

  await app.press('Delete 4 items');
  await confirmDeletion(app);

  expect(listDeletedIds(app)).toEqual([
    'audio-1',
    'document-1',
    'photo-1',
    'photo-2',
  ]);
});

test('an empty selection cannot be deleted', async () => {
  await openSelection();

  expect(
    screen.getByRole('button', {name: 'Select what to delete'}),
  ).toBeDisabled();
});

test('Cancel deletes nothing', async () => {
  const app = await openSelection();
  await app.press('Select all');
  await app.press('Delete 4 items');

  await app.press('Cancel');

  expect(listDeletedIds(app)).toEqual([]);
});

test('warns before the only recording is deleted', async () => {
  const app = await openSelection('completed');
  await app.press(/^Visit audio/, 'checkbox');

  await app.press('Delete 1 item');

  expect(
    screen.getByText(/The case will have no recording\./),
  ).toBeOnTheScreen();
});

test('a failed deletion is shown in the sheet', async () => {
  const app = await openSelection();
  await app.press('Select all');
  await app.press('Delete 4 items');
  await app.updateDevice({failingOperations: ['storage.setMany']});

  await app.press('Delete');

  expect(
    await screen.findByText(/Couldn't save this on your phone/),
  ).toBeOnTheScreen();
});

test('a forwarded case gives the rule instead of the selection', async () => {
  await openSelection('forwarded');

  expect(
    await screen.findByText('Forwarded or accepted media cannot be deleted.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
