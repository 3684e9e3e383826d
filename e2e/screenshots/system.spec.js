import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {TEST_CODE, TEST_OFFICER} from '../../dev/server/testLogins.js';
import {
  enterCode,
  getVisibleText,
  goBack,
  pressButton,
  requestCode,
  signIn,
} from '../support/actions.js';
import {expect, test} from './support/fixtures.js';

test('launch states', async ({page, device, server, capture}) => {
  const launchWith = async (changes, expectedText) => {
    await device.update(changes);
    await device.launch();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  };
  await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);

  await launchWith({appVersion: '0.9.0'}, 'Version 1.0.0 is available.');
  await capture('update-available');

  await launchWith({appVersion: '0.8.0'}, 'Update required');
  await capture('update-required');

  await launchWith(
    {appVersion: '1.0.0', failingOperations: ['storage.getMany']},
    "Couldn't open your saved work",
  );
  await capture('load-failed');
});

test('error boundary', async ({page, server, capture}) => {
  await server.addCase(getDemoCase('Meera Tailoring Works'));
  // React throws when it renders an object as text.
  await page.route('**/api/cases*', async route => {
    const json = await (await route.fetch()).json();
    json.cases.forEach(loanCase =>
      Object.assign(loanCase, {expectedAddress: {}}),
    );
    await route.fulfill({json});
  });
  await requestCode(page, TEST_OFFICER.phone);
  await enterCode(page, TEST_CODE);
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await capture('crash');
});

test('settings', async ({page, device, capture}) => {
  await signIn(page);
  await pressButton(page, 'Settings');
  await capture('settings');

  await pressButton(page, /^Language/);
  await capture('settings-language');
  await page.getByRole('radio', {name: 'English'}).click();

  await device.update({
    permissions: {
      location: 'approximate',
      camera: 'blocked',
      microphone: 'denied',
    },
    isBatteryOptimized: true,
  });
  await pressButton(page, /^Permissions/);
  await capture('settings-permissions');
  await goBack(page);

  await pressButton(page, 'Sign out');
  await capture('settings-sign-out');
});
