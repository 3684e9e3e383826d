import {expect} from '@playwright/test';
import {TEST_CODE} from '../../dev/server/testLogins.js';
import {enterCode, pressButton, requestCode} from './actions.js';

const DESKTOP_VIEWPORT = {width: 1440, height: 900};

/** Completes both sign-in steps, from the sign-in page that `page` shows. */
export const submitSignIn = async (page, {phone}) => {
  await requestCode(page, phone);
  await enterCode(page, TEST_CODE);
  await pressButton(page, 'Verify');
};

/** Signs in at `/office`, and leaves `page` on the review queue. */
export const signInToOffice = async (page, login) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/office');
  await submitSignIn(page, login);
  await expect(page.getByRole('heading', {name: 'Review queue'})).toBeVisible();
};

export const followLink = (page, name) =>
  page.getByRole('link', {name, exact: true}).click();

export const openQueuedCase = async (page, borrowerName) => {
  await followLink(page, /^Review queue/);
  await followLink(page, borrowerName);
  await expect(page.getByRole('heading', {name: borrowerName})).toBeVisible();
  // The heading renders before the module scripts have added their event listeners.
  await page.waitForLoadState('domcontentloaded');
};
