import path from 'node:path';
import {DEMO_CASES} from '../../../dev/server/demo/demoCases.js';
import {getVisibleText} from '../../support/actions.js';
import {expect, test as baseTest} from '../../support/fixtures.js';

const OUTPUT_DIRECTORY = 'screenshots';

// React Native animates in JavaScript, so the browser cannot report when an animation ends.
const ANIMATION_MS = 500;

export {expect};

export const waitForToastToHide = (page, text) =>
  expect(getVisibleText(page, text)).not.toBeInViewport();

export const addAllDemoCases = async server => {
  for (const demoCase of DEMO_CASES) {
    await server.addCase(demoCase);
  }
};

export const test = baseTest.extend({
  /** Saves screenshots/<theme>/<name>.png for each theme. A taller `height` shows content that scrolls. */
  capture: ({page}, provide) =>
    provide(async (name, {height} = {}) => {
      const viewport = page.viewportSize();
      await page.setViewportSize({
        ...viewport,
        height: height ?? viewport.height,
      });
      await page.waitForTimeout(ANIMATION_MS);
      await page.evaluate(() =>
        Promise.allSettled([...document.images].map(image => image.decode())),
      );

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({colorScheme});
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, colorScheme, `${name}.png`),
        });
      }
      await page.emulateMedia({colorScheme: 'light'});
      await page.setViewportSize(viewport);
    }),
});
