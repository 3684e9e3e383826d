import {TEST_OFFICER} from '../../dev/server/testLogins.js';
import {
  enterCode,
  getVisibleText,
  pressButton,
  requestCode,
  signIn,
} from '../support/actions.js';
import {expect, test} from './support/fixtures.js';

test('phone number', async ({page, device, capture}) => {
  await expect(getVisibleText(page, 'Sign in to Doorstep')).toBeVisible();
  await capture('sign-in');

  await requestCode(page, '98765');
  await expect(getVisibleText(page, 'Enter the full number')).toBeVisible();
  await capture('sign-in-invalid');

  await requestCode(page, '+91 90000 00000');
  await expect(getVisibleText(page, 'not registered')).toBeVisible();
  await capture('sign-in-unregistered');

  await page.route('**/auth/otp/request', route =>
    route.fulfill({
      status: 429,
      headers: {'Retry-After': '900'},
      json: {code: 'rate_limited', retryAfterSeconds: 900},
    }),
  );
  await requestCode(page, TEST_OFFICER.phone);
  await expect(getVisibleText(page, 'Too many attempts')).toBeVisible();
  await capture('sign-in-rate-limited');

  await device.update({isConnected: false});
  await device.launch();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await capture('sign-in-offline');
});

test('code', async ({page, device, server, capture}) => {
  await requestCode(page, TEST_OFFICER.phone);
  await enterCode(page, '481');
  await capture('code');

  await enterCode(page, '000000');
  await expect(getVisibleText(page, '4 attempts left')).toBeVisible();
  await capture('code-incorrect');

  await server.database('otpCodes').update({attemptCount: 5});
  await enterCode(page, '000001');
  await expect(getVisibleText(page, 'Too many wrong attempts')).toBeVisible();
  await capture('code-locked');

  await server.database('otpCodes').delete();
  await device.advance(30_000);
  await enterCode(page, '000002');
  await expect(getVisibleText(page, 'This code has expired')).toBeVisible();
  await capture('code-expired');
});

test('expired sign-in', async ({page, server, capture}) => {
  await signIn(page);
  await expect(getVisibleText(page, 'No cases assigned')).toBeVisible();
  await server.database('signIns').delete();
  await pressButton(page, /^Refresh/);
  await expect(getVisibleText(page, 'Your sign-in has expired')).toBeVisible();
  await capture('sign-in-expired');
});
