import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {TEST_CODE, TEST_OFFICER} from '../../dev/server/testLogins.js';
import {updateAppConfig} from '../../server/src/services/appConfig.js';
import {
  enterCode,
  getButton,
  getCaseCard,
  getVisibleText,
  requestCode,
  signIn,
} from '../support/actions.js';
import {expect, test} from '../support/fixtures.js';

test('1. Provisioned sign-in', async ({page, server}) => {
  await server.addCase(getDemoCase('Meera Tailoring Works'));

  await requestCode(page, TEST_OFFICER.phone);
  await enterCode(page, TEST_CODE);

  await expect(
    page.getByRole('tab', {name: 'Assigned', selected: true}),
  ).toBeVisible();
  await expect(getCaseCard(page, 'Meera Tailoring Works')).toBeVisible();
});

test('2. Unregistered number', async ({page, server}) => {
  await requestCode(page, '+919000000000');

  await expect(
    getVisibleText(
      page,
      'This number is not registered with your organization.',
    ),
  ).toBeVisible();
  expect(server.sentMessages).toEqual([]);
  expect(await server.database('otpCodes')).toEqual([]);
});

test('11. Update gate', async ({page, device, server}) => {
  await signIn(page);
  await updateAppConfig(server, {minVersion: '1.1.0', latestVersion: '1.1.0'});

  await device.launch();

  await expect(
    page.getByRole('heading', {name: 'Update required'}),
  ).toBeVisible();
  await expect(getButton(page, 'Update on Google Play')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
