import {fireEvent, screen} from '@testing-library/react-native';

import {
  changeInSettings,
  listMedia,
  openVisit,
  pressWhenEnabled,
  waitForMedia,
} from '../../../../test/support/caseActions';

const openCamera = async deviceState => {
  const app = await openVisit({deviceState});
  await app.press(/^Mortgage,/);
  return app;
};

const findShutter = () =>
  screen.findByRole('button', {name: 'Take photo', disabled: false});

test('saves a photo with its section, collateral mark and geotag', async () => {
  const app = await openCamera();
  await app.press('Collateral', 'switch');

  await pressWhenEnabled(app, 'Take photo');
  await waitForMedia(app, 'photo', 1);

  expect(listMedia(app, 'photo')[0]).toMatchObject({
    section: 'mortgage',
    collateral: true,
    source: 'camera',
    lat: 12.9716,
    lng: 77.5946,
  });
});

test('the visit counts a photo under the section that was chosen in the camera', async () => {
  const app = await openCamera();
  await app.press('Residence', 'radio');
  await pressWhenEnabled(app, 'Take photo');
  await waitForMedia(app, 'photo', 1);

  await app.press('Done');

  expect(
    await screen.findByRole('button', {name: 'Residence, 1 photo'}),
  ).toBeOnTheScreen();
});

test('a double press takes one photo', async () => {
  const app = await openCamera();
  const shutter = await findShutter();

  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await findShutter();

  expect(app.controls.getState().sceneIndex).toBe(1);
  expect(listMedia(app, 'photo')).toHaveLength(1);
});

test('the flash button switches the mode', async () => {
  const app = await openCamera();

  await app.press('Flash: automatic');

  expect(screen.getByRole('button', {name: 'Flash: on'})).toBeOnTheScreen();
});

test.each([
  ['camera.capturePhoto', "Couldn't take the photo. Try again."],
  ['files.moveIn', /Couldn't save this on your phone/],
])('reports a failure of %s', async (operation, expectedText) => {
  const app = await openCamera();
  await app.updateDevice({failingOperations: [operation]});

  await pressWhenEnabled(app, 'Take photo');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a camera that failed to start can be tried again', async () => {
  const app = await openCamera({isCameraAvailable: false});
  await screen.findByText("The camera isn't working");
  await app.updateDevice({isCameraAvailable: true});

  await app.press('Try again');

  expect(await findShutter()).toBeOnTheScreen();
});

test('without the camera permission, the gallery adds photos to the section', async () => {
  const app = await openCamera({permissions: {camera: 'blocked'}});

  await app.press('Add from gallery');
  await app.press('Choose photos');
  await waitForMedia(app, 'photo', 1);

  expect(listMedia(app, 'photo')[0]).toMatchObject({
    section: 'mortgage',
    source: 'gallery',
  });
});

test('the camera starts once the settings allow it', async () => {
  const app = await openCamera({permissions: {camera: 'blocked'}});
  await screen.findByText('Allow the camera');

  await changeInSettings(app, {permissions: {camera: 'granted'}});

  expect(await findShutter()).toBeOnTheScreen();
});
