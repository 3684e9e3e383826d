import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {
  endVisit,
  getVisibleText,
  goBack,
  openCase,
  openTab,
  pressButton,
  signIn,
  startVisit,
  takePhotos,
} from '../support/actions.js';
import {expect, test, waitForToastToHide} from './support/fixtures.js';

test.beforeEach(async ({page, device, server}) => {
  const loanCase = await server.addCase(getDemoCase('Imran Auto Spares'));
  await signIn(page);
  await openCase(page, 'Imran Auto Spares');
  await device.update({isConnected: false});
  await startVisit({page, device}, loanCase);
  await takePhotos(page, {section: 'Business', count: 2});
  await device.advance(30_000);
  await endVisit(page);
  await pressButton(page, 'Complete case');
  await expect(getVisibleText(page, 'Case completed.')).toBeVisible();
  await waitForToastToHide(page, 'Case completed.');
  await goBack(page);
});

test('pending', async ({page, device, server, capture}) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await capture('settings-sign-out-unsent');
  await pressButton(page, 'Stay signed in');
  await goBack(page);

  await openTab(page, 'Recent');
  await capture('recent-pending');
  await pressButton(page, /^Uploads/);
  await capture('uploads-offline');

  server.switches.isOffline = true;
  await device.update({isConnected: true});
  await expect(getVisibleText(page, /retry in/).first()).toBeVisible();
  await capture('uploads-retrying');

  await goBack(page);
  await openTab(page, 'Completed');
  await pressButton(page, 'Forward to committee');
  await capture('forward-blocked');
});

test('uploading', async ({page, device, server, capture}) => {
  await pressButton(page, /^Uploads/);
  server.switches.isSlow = true;
  await device.update({isConnected: true});
  await expect(getVisibleText(page, /^Uploading [2-9]/)).toBeVisible();
  await capture('uploads-uploading');
});

test('failed', async ({page, device, server, capture}) => {
  await pressButton(page, /^Uploads/);
  server.switches.isRefusing = true;
  await device.update({isConnected: true});
  await expect(getVisibleText(page, /^Failed:/)).toHaveCount(3);
  await capture('uploads-failed');

  await page
    .getByRole('button', {name: /^Remove/})
    .first()
    .click();
  await capture('uploads-remove');
});
