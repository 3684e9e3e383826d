import {readM4aDurationMs} from '../../dev/fakes/samples/createM4a.js';
import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {
  calculateDistanceM,
  getExpectedPoint,
} from '../../src/domain/location.js';
import {detectMimeType, FILE_HEADER_BYTES} from '../../src/domain/media.js';
import {
  endVisit,
  getVisibleText,
  goBack,
  openCase,
  signIn,
  startVisit,
  takePhotos,
  waitForUploads,
} from '../support/actions.js';
import {expect, test} from '../support/fixtures.js';
import {getCaseStatus, listUploadedFiles} from '../support/serverData.js';

const FIVE_MINUTES_MS = 5 * 60 * 1000;

let loanCase;

test.use({mediaStoreKind: 'memory'});

test.beforeEach(async ({page, server}) => {
  loanCase = await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);
  await openCase(page, 'Meera Tailoring Works');
});

test('3. Location check pass', async ({page, device, server}) => {
  await startVisit({page, device}, loanCase, 150);

  await expect(getVisibleText(page, 'At the expected place')).toBeVisible();
  await expect
    .poll(() => getCaseStatus(server, loanCase.id))
    .toBe('in_progress');
  expect(await server.database('sessions')).toMatchObject([
    {locationCheck: 'pass', distanceStartM: expect.closeTo(150, 0)},
  ]);
});

test('4. Background recording (with the fake recorder and clock)', async ({
  page,
  device,
  server,
}) => {
  await startVisit({page, device}, loanCase);
  expect(await device.getNotification()).toMatchObject({
    title: 'Recording your visit',
  });

  await device.update({isAppActive: false});
  await device.advance(FIVE_MINUTES_MS);
  await device.update({isAppActive: true});
  const {notifications} = await device.getHistory();
  await endVisit(page);

  await expect.poll(() => listUploadedFiles(server, 'audio')).toHaveLength(1);
  const [audio] = await listUploadedFiles(server, 'audio');
  expect(await readM4aDurationMs(audio.bytes)).toBeGreaterThanOrEqual(
    FIVE_MINUTES_MS,
  );
  // A hidden notification is recorded as null, and a silenced microphone changes the title.
  expect(
    new Set(notifications.map(({notification}) => notification?.title)),
  ).toEqual(new Set(['Recording your visit']));
});

test('5. Collateral photo', async ({page, device, server}) => {
  await startVisit({page, device}, loanCase, 40);

  await takePhotos(page, {section: 'Mortgage', isCollateral: true});

  await expect.poll(() => listUploadedFiles(server, 'photo')).toHaveLength(1);
  const [photo] = await listUploadedFiles(server, 'photo');
  expect(photo).toMatchObject({
    section: 'mortgage',
    collateral: true,
    accuracyM: 12,
  });
  expect(calculateDistanceM(photo, getExpectedPoint(loanCase))).toBeCloseTo(
    40,
    0,
  );
});

test('6. Offline queue', async ({page, device, server}) => {
  await device.update({isConnected: false});
  await startVisit({page, device}, loanCase);
  await takePhotos(page, {section: 'Business', count: 3});
  await endVisit(page);
  await goBack(page);
  expect(await server.database('media')).toEqual([]);

  await device.update({isConnected: true});

  await waitForUploads(page);
  const photos = await listUploadedFiles(server, 'photo');
  expect(
    photos.map(({bytes}) =>
      detectMimeType(bytes.subarray(0, FILE_HEADER_BYTES)),
    ),
  ).toEqual(['image/jpeg', 'image/jpeg', 'image/jpeg']);
});
