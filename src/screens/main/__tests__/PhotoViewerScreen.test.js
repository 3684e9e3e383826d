import {screen} from '@testing-library/react-native';

import {buildPhoto} from '../../../../test/support/buildRecords';
import {
  buildVisitedCase,
  listMedia,
  openCase,
} from '../../../../test/support/caseActions';

const MORTGAGE_PHOTO = buildPhoto({
  id: 'photo-2',
  section: 'mortgage',
  collateral: true,
  source: 'gallery',
});

const openViewer = async ({
  media = [buildPhoto(), MORTGAGE_PHOTO],
  status = 'in_progress',
  deviceState,
} = {}) => {
  const app = await openCase({
    records: {...buildVisitedCase({status}), media},
    deviceState,
  });
  await app.press(/^Mortgage photo/);
  return app;
};

test.each([
  '2 of 2',
  '12.97295, 77.59460 · accurate to 12 m',
  '150 m away',
  'Collateral',
  /Added from the gallery/,
])('the pressed photo shows "%s"', async expectedText => {
  await openViewer();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says when a photo has no geotag', async () => {
  await openViewer({
    media: [{...MORTGAGE_PHOTO, lat: null, lng: null, accuracyM: null}],
  });

  expect(screen.getByText('No location was found')).toBeOnTheScreen();
});

test('steps to the previous photo', async () => {
  const app = await openViewer();

  await app.press('Previous photo');

  expect(
    await screen.findByRole('heading', {name: 'Business photo'}),
  ).toBeOnTheScreen();
});

test('says that the full-size photo cannot load offline', async () => {
  await openViewer({deviceState: {isConnected: false}});

  expect(
    await screen.findByText("Couldn't load the full-size photo."),
  ).toBeOnTheScreen();
});

test('deleting a photo shows its neighbour', async () => {
  const app = await openViewer();

  await app.press('Delete Mortgage photo');
  await app.press('Delete');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  expect(listMedia(app, 'photo')).toMatchObject([{id: 'photo-1'}]);
});

test('deleting the last photo closes the viewer', async () => {
  const app = await openViewer({media: [MORTGAGE_PHOTO]});

  await app.press('Delete Mortgage photo');
  await app.press('Delete');

  expect(await screen.findByText('No photos yet.')).toBeOnTheScreen();
});

test("a forwarded case's photo gives the rule instead of deleting", async () => {
  const app = await openViewer({status: 'forwarded'});

  await app.press('Delete Mortgage photo');

  expect(
    await screen.findByText('Forwarded or accepted media cannot be deleted.'),
  ).toBeOnTheScreen();
});
