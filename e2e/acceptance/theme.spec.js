import sharp from 'sharp';
import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {
  goBack,
  openCase,
  openTab,
  pressButton,
  signIn,
  startVisit,
} from '../support/actions.js';
import {expect, test} from '../support/fixtures.js';

// Light screens measure above 200 on this scale of 0 to 255.
const MAX_DARK_BRIGHTNESS = 100;

const measureBrightness = async page => {
  const pixels = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
};

test('12. Theme', async ({page, device, server}) => {
  const expectDarkScreen = async headingName => {
    await expect(
      page.getByRole('heading', {name: headingName}).first(),
    ).toBeVisible();
    await expect
      .poll(() => measureBrightness(page), {message: headingName})
      .toBeLessThan(MAX_DARK_BRIGHTNESS);
  };
  const visitScreen = async (buttonName, headingName) => {
    await pressButton(page, buttonName);
    await expectDarkScreen(headingName);
    await goBack(page);
  };
  const loanCase = await server.addCase(getDemoCase('Annapurna Dairy'));
  await signIn(page);
  await pressButton(page, 'Settings');
  expect(await measureBrightness(page)).toBeGreaterThan(200);

  await page.getByRole('radio', {name: 'Dark'}).click();

  await expectDarkScreen('Settings');
  await visitScreen(/^Permissions/, 'Permissions');
  await goBack(page);
  await visitScreen(/^Uploads/, 'Uploads');
  for (const tabName of ['Completed', 'Recent']) {
    await openTab(page, tabName);
    await expectDarkScreen(tabName);
  }
  await visitScreen(/Annapurna Dairy/, 'Annapurna Dairy');
  await openTab(page, 'Assigned');
  await expectDarkScreen('Assigned');

  await openCase(page, 'Annapurna Dairy');
  await expectDarkScreen('Annapurna Dairy');
  await visitScreen('Edit', 'Edit details');
  await visitScreen('EMI calculator', 'EMI calculator');
  await visitScreen('Delete media', 'Delete media');
  await startVisit({page, device}, loanCase);
  await expectDarkScreen('Take a photo');
});
