import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {getExpectedPoint} from '../../src/domain/location.js';
import {
  getButton,
  getVisibleText,
  goBack,
  openCamera,
  openCase,
  pressButton,
  signIn,
  startVisit,
  takePhotos,
} from '../support/actions.js';
import {expect, test} from './support/fixtures.js';

const MEBIBYTE = 1024 * 1024;

let loanCase;

test.beforeEach(async ({page, server}) => {
  loanCase = await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);
  await openCase(page, 'Meera Tailoring Works');
});

const START_STATES = [
  {name: 'pass', distanceM: 150, text: "You're at the expected place"},
  {name: 'warn', distanceM: 350, text: "You're near the expected place"},
  {name: 'fail', distanceM: 2400, text: "You're far from the expected place"},
  {
    name: 'location-denied',
    changes: {permissions: {location: 'blocked'}},
    text: 'Allow location',
  },
  {
    name: 'location-approximate',
    changes: {permissions: {location: 'approximate'}},
    text: 'Use precise location',
  },
  {
    name: 'microphone-denied',
    changes: {permissions: {microphone: 'blocked'}},
    text: 'Allow the microphone',
  },
  {
    name: 'warnings',
    changes: {freeBytes: 200 * MEBIBYTE, isBatteryOptimized: true},
    text: 'low on storage',
  },
];

for (const {name, distanceM = 40, changes = {}, text} of START_STATES) {
  test(`start sheet: ${name}`, async ({page, device, capture}) => {
    await device.moveTo(getExpectedPoint(loanCase), distanceM);
    await device.update(changes);
    await pressButton(page, 'Start visit');
    await expect(getVisibleText(page, text)).toBeVisible();
    await capture(`start-${name}`);
  });
}

test('start sheet: no fix', async ({page, device, capture}) => {
  await device.update({position: null});
  await pressButton(page, 'Start visit');
  await capture('start-searching');
  await device.advance(30_000);
  await expect(
    getVisibleText(page, "Couldn't find your location"),
  ).toBeVisible();
  await capture('start-no-fix');
});

test('running visit', async ({page, device, capture}) => {
  await startVisit({page, device}, loanCase, 150);
  await capture('visit-started');

  await takePhotos(page, {section: 'Business', count: 2});
  await takePhotos(page, {section: 'Mortgage', count: 2, isCollateral: true});
  await device.advance(40_000);
  // The level meter needs this long to fill at its real rate.
  await page.waitForTimeout(4000);
  await capture('visit');

  await device.update({isCallActive: true});
  await expect(getVisibleText(page, 'Paused for a phone call')).toBeVisible();
  await capture('visit-call');
  await device.update({isCallActive: false, isMicrophoneMuted: true});
  await expect(getVisibleText(page, 'No sound')).toBeVisible();
  await capture('visit-silent');
  await device.update({isMicrophoneMuted: false, freeBytes: 30 * MEBIBYTE});
  await expect(getVisibleText(page, 'Storage is almost full')).toBeVisible();
  await capture('visit-storage-low');

  await pressButton(page, 'End visit');
  await capture('visit-end');
  await pressButton(page, 'Keep recording');

  await goBack(page);
  await capture('case-with-running-visit');
  await goBack(page);
  await capture('assigned-with-running-visit');

  await device.launch();
  await expect(getVisibleText(page, 'was interrupted')).toBeVisible();
  await capture('visit-interrupted');
});

test('camera', async ({page, device, capture}) => {
  await startVisit({page, device}, loanCase);
  await device.update({sceneIndex: 1});
  await openCamera(page, 'Mortgage');
  await page.getByRole('switch', {name: 'Collateral'}).click();
  await pressButton(page, 'Take photo');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await capture('camera');
  await pressButton(page, 'Done');

  await device.update({isCameraAvailable: false});
  await openCamera(page, 'Business');
  await expect(getVisibleText(page, "The camera isn't working")).toBeVisible();
  await capture('camera-failed');
});

test('camera denied', async ({page, device, capture}) => {
  await device.update({permissions: {camera: 'blocked'}});
  await startVisit({page, device}, loanCase);
  await capture('visit-camera-denied');
  await openCamera(page, 'Business');
  await expect(
    page.getByRole('heading', {name: 'Allow the camera'}),
  ).toBeVisible();
  await capture('camera-denied');
});

test('gallery and document', async ({page, device, capture}) => {
  await startVisit({page, device}, loanCase);
  await pressButton(page, 'Gallery');
  await capture('gallery');
  await device.setNextImages([{}, {bytes: [1, 2, 3]}]);
  await pressButton(page, 'Choose photos');
  await expect(getVisibleText(page, 'Added 1 of 2')).toBeVisible();
  await capture('gallery-partly-added');
  await pressButton(page, 'Done');

  await pressButton(page, 'Document');
  await capture('document');
  await device.setNextDocument({sizeBytes: 21 * MEBIBYTE});
  await pressButton(page, 'Choose file');
  await expect(getVisibleText(page, 'larger than 20 MB')).toBeVisible();
  await capture('document-too-large');
  await pressButton(page, 'Choose file');
  await expect(getButton(page, 'Attach')).toBeVisible();
  await capture('document-chosen');
});
