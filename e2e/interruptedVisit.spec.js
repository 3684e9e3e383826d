import {getDemoCase} from '../dev/server/demo/demoCases.js';
import {
  getVisibleText,
  openCase,
  signIn,
  startVisit,
  takePhotos,
  waitForUploads,
} from './support/actions.js';
import {expect, test} from './support/fixtures.js';
import {listUploadedFiles} from './support/serverData.js';

test('a visit that is killed after a minute uploads its photo and its audio', async ({
  page,
  device,
  server,
}) => {
  const loanCase = await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);
  await openCase(page, 'Meera Tailoring Works');
  await device.update({isConnected: false});
  await startVisit({page, device}, loanCase);
  await takePhotos(page, {section: 'Business'});
  await device.advance(60_000);

  await device.launch();
  await device.update({isConnected: true});

  await expect(getVisibleText(page, 'was interrupted')).toBeVisible();
  await waitForUploads(page);
  expect(await server.database('sessions')).toMatchObject([
    {wasInterrupted: true},
  ]);
  expect(await listUploadedFiles(server, 'photo')).toHaveLength(1);
  const [audio] = await listUploadedFiles(server, 'audio');
  expect(audio.durationMs).toBeGreaterThanOrEqual(55_000);
});
