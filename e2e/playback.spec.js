import {getDemoCase} from '../dev/server/demo/demoCases.js';
import {openCase, pressButton, signIn} from './support/actions.js';
import {expect, test} from './support/fixtures.js';

const getPlaybackTimeS = page =>
  page.locator('audio').evaluate(audio => audio.currentTime);

test('an uploaded recording downloads and plays into its second chunk', async ({
  page,
  server,
}) => {
  await server.addCase(getDemoCase('Annapurna Dairy'));
  await signIn(page);
  await openCase(page, 'Annapurna Dairy');
  await pressButton(page, 'Play recording');
  await expect.poll(() => getPlaybackTimeS(page)).toBeGreaterThan(0);

  await page.locator('audio').evaluate(audio => {
    audio.currentTime = audio.duration - 1;
  });

  // The first chunk ends at 10:00.
  await expect(page.getByText(/^10:0[2-9]$/)).toBeVisible();
});
