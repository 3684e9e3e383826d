import {getDemoCase} from '../dev/server/demo/demoCases.js';
import {
  getVisibleText,
  openCase,
  pressButton,
  signIn,
} from './support/actions.js';
import {expect, test} from './support/fixtures.js';

let app;

test.beforeEach(async ({page, server}) => {
  await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);
  await page.setViewportSize({width: 1280, height: 900});
  await page.reload();
  app = page.frameLocator('iframe');
});

test('the distance control places the phone relative to the open case', async ({
  page,
}) => {
  await page.getByRole('combobox', {name: 'Distance'}).selectOption('350 m');

  await openCase(app, 'Meera Tailoring Works');
  await expect(page.getByRole('status', {name: 'Near'})).toHaveText(
    'Meera Tailoring Works',
  );
  await pressButton(app, 'Start visit');

  await expect(getVisibleText(app, '350 m away')).toBeVisible();
});

test('airplane mode takes the app offline', async ({page}) => {
  await page.getByRole('switch', {name: 'Airplane mode'}).click();

  await expect(getVisibleText(app, "You're offline")).toBeVisible();
});

test('a media store switch reaches the server', async ({page, server}) => {
  await page.getByRole('switch', {name: 'Media store refuses files'}).click();

  await expect.poll(() => server.switches.isRefusing).toBe(true);
});
