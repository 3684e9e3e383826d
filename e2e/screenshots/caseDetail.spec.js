import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {
  fillField,
  getVisibleText,
  goBack,
  openCase,
  openTab,
  pressButton,
  signIn,
} from '../support/actions.js';
import {expect, test} from './support/fixtures.js';

const CASES = [
  {
    name: 'assigned',
    tabName: 'Assigned',
    borrowerName: 'Meera Tailoring Works',
  },
  {name: 'in-progress', tabName: 'Assigned', borrowerName: 'Annapurna Dairy'},
  {name: 'rework', tabName: 'Assigned', borrowerName: 'Kaveri Textiles'},
  {
    name: 'completed',
    tabName: 'Completed',
    borrowerName: 'Sri Ganesh Provisions',
  },
  {name: 'forwarded', tabName: 'Completed', borrowerName: 'Nandi Poultry Farm'},
  {name: 'accepted', tabName: 'Completed', borrowerName: 'Venkatesh Hardware'},
];

for (const {name, tabName, borrowerName} of CASES) {
  test(`${name} case`, async ({page, server, capture}) => {
    await server.addCase(getDemoCase(borrowerName));
    await signIn(page);
    await openTab(page, tabName);
    await openCase(page, borrowerName);
    await capture(`case-${name}`);
    await capture(`case-${name}-full`, {height: 1550});
  });
}

test('loan form and EMI calculator', async ({page, server, capture}) => {
  await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);
  await openCase(page, 'Meera Tailoring Works');

  await pressButton(page, 'EMI calculator');
  await capture('emi');
  await fillField(page, 'Annual rate', '65');
  await page.keyboard.press('Tab');
  await capture('emi-invalid');
  await goBack(page);

  await pressButton(page, 'Edit');
  await capture('edit-case');
  await fillField(page, 'Borrower phone', '98450');
  await fillField(page, 'Tenure', '600');
  await pressButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Enter 1 to 480')).toBeVisible();
  await capture('edit-case-invalid');
  await goBack(page);
  await capture('edit-case-discard');
});

test('session', async ({page, server, capture}) => {
  await server.addCase(getDemoCase('Nandi Poultry Farm'));
  await signIn(page);
  await openTab(page, 'Recent');
  await openCase(page, 'Nandi Poultry Farm');
  await capture('session');
  await capture('session-full', {height: 1350});
});

test('photo viewer and deletion', async ({page, server, capture}) => {
  await server.addCase(getDemoCase('Annapurna Dairy'));
  await signIn(page);
  await openCase(page, 'Annapurna Dairy');

  await page
    .getByRole('button', {name: /^Mortgage photo,/})
    .first()
    .click();
  await capture('photo-viewer');
  await pressButton(page, /^(Back|Close)$/);

  await pressButton(page, 'Delete media');
  await page.getByRole('checkbox').first().click();
  await capture('delete-media');
  await pressButton(page, 'Select all');
  await pressButton(page, /^Delete \d+ items/);
  await capture('delete-media-confirmation');
});
