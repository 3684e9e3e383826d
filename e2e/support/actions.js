import {expect} from '@playwright/test';
import {TEST_CODE, TEST_OFFICER} from '../../dev/server/testLogins.js';
import {getExpectedPoint} from '../../src/domain/location.js';

/** A string `name` must match the whole accessible name. */
export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

/**
 * A mouse click is lost when a toast slides over the button between its down and up events,
 * which a phone's touch is not. So this checks that the button can be pressed, then sends one event.
 */
export const pressButton = async (page, name) => {
  const button = getButton(page, name);
  await button.click({trial: true});
  await button.dispatchEvent('click');
};

/** Screens lower in the stack stay mounted, so their text is excluded. */
export const getVisibleText = (page, text) =>
  page.getByText(text).filter({visible: true});

export const fillField = (page, name, text) =>
  page.getByRole('textbox', {name}).fill(text);

export const requestCode = async (page, phone) => {
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
};

export const enterCode = (page, code) =>
  page.getByLabel('6-digit code').fill(code);

export const signIn = async (
  page,
  {phone = TEST_OFFICER.phone, code = TEST_CODE} = {},
) => {
  await requestCode(page, phone);
  await enterCode(page, code);
  await expect(page.getByRole('tab', {name: 'Assigned'})).toBeVisible();
};

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const getCaseCard = (page, borrowerName) =>
  page.getByRole('button', {name: borrowerName});

export const openCase = (page, borrowerName) =>
  getCaseCard(page, borrowerName).click();

export const goBack = page => pressButton(page, 'Back');

/** From case detail: puts the phone `distanceM` from the case's expected place and starts a visit. */
export const startVisit = async ({page, device}, loanCase, distanceM = 40) => {
  await device.moveTo(getExpectedPoint(loanCase), distanceM);
  await pressButton(page, /^(Start|New) visit$/);
  await pressButton(page, 'Borrower agrees, start visit');
  await expect(getButton(page, 'End visit')).toBeVisible();
};

export const openCamera = (page, section) =>
  pressButton(page, new RegExp(`^${section},`));

/** From the visit screen, and back to it. `section` is its label, and must have no photo yet. */
export const takePhotos = async (
  page,
  {section, count = 1, isCollateral = false},
) => {
  await openCamera(page, section);
  if (isCollateral) {
    await page.getByRole('switch', {name: 'Collateral'}).click();
  }
  for (let index = 0; index < count; index += 1) {
    await pressButton(page, 'Take photo');
  }
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await pressButton(page, 'Done');
  await expect(
    getButton(page, new RegExp(`^${section}, ${count} photo`)),
  ).toBeVisible();
};

/** From the visit screen to case detail. */
export const endVisit = async (page, notes = '') => {
  await pressButton(page, 'End visit');
  await fillField(page, 'Notes (optional)', notes);
  await pressButton(page, 'End and save');
  await expect(getButton(page, 'New visit')).toBeVisible();
};

/** From a tab, and back to it. */
export const waitForUploads = async page => {
  await pressButton(page, /^Uploads/);
  await expect(
    page.getByRole('heading', {name: 'Everything is uploaded'}),
  ).toBeVisible();
  await goBack(page);
};

/** From the Completed tab or case detail. */
export const forwardCase = async page => {
  await pressButton(page, 'Forward to committee');
  await pressButton(page, 'Forward');
};
