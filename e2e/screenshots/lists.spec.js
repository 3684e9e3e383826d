import {
  getCaseCard,
  getVisibleText,
  forwardCase,
  openTab,
  pressButton,
  signIn,
} from '../support/actions.js';
import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {addAllDemoCases, expect, test} from './support/fixtures.js';

test('with cases', async ({page, device, server, capture}) => {
  await addAllDemoCases(server);
  await signIn(page);
  await expect(getCaseCard(page, 'Kaveri Textiles')).toBeVisible();
  await capture('assigned');

  await page.getByRole('searchbox').fill('bakery');
  await capture('assigned-no-match');
  await pressButton(page, 'Clear search');

  await openTab(page, 'Completed');
  await capture('completed');
  await capture('completed-full', {height: 1300});

  await openTab(page, 'Recent');
  await capture('recent');

  await device.update({isConnected: false});
  await openTab(page, 'Assigned');
  await capture('assigned-offline');
});

test('forwarding', async ({page, device, server, capture}) => {
  await server.addCase(getDemoCase('Sri Ganesh Provisions'));
  await signIn(page);
  await openTab(page, 'Completed');
  await pressButton(page, 'Forward to committee');
  await capture('forward-confirmation');
  await pressButton(page, 'Cancel');

  await device.update({isConnected: false});
  await forwardCase(page);
  await capture('forward-queued');
});

test('empty', async ({page, capture}) => {
  await signIn(page);
  await expect(getVisibleText(page, 'No cases assigned')).toBeVisible();
  await capture('assigned-empty');
  await openTab(page, 'Completed');
  await capture('completed-empty');
  await openTab(page, 'Recent');
  await capture('recent-empty');
  await pressButton(page, /^Uploads/);
  await capture('uploads-empty');
});

test('loading', async ({page, capture}) => {
  await page.route('**/api/cases*', () => {});
  await signIn(page);
  await capture('assigned-loading');
});

test('first load failed', async ({page, capture}) => {
  await page.route('**/api/cases*', route =>
    route.fulfill({status: 500, json: {code: 'internal_error'}}),
  );
  await signIn(page);
  await expect(getVisibleText(page, "Couldn't load your cases")).toBeVisible();
  await capture('assigned-load-failed');
});
