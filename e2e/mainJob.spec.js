import {getDemoCase} from '../dev/server/demo/demoCases.js';
import {
  endVisit,
  fillField,
  forwardCase,
  getVisibleText,
  goBack,
  openCase,
  openTab,
  pressButton,
  signIn,
  startVisit,
  takePhotos,
  waitForUploads,
} from './support/actions.js';
import {expect, test} from './support/fixtures.js';
import {
  calculateSha256,
  getCaseStatus,
  listUploadedFiles,
} from './support/serverData.js';

// Short chunks exercise the rotation without simulating 10 minutes.
const CHUNK_DURATION_MS = 120_000;

const listAllUploadedFiles = async server =>
  (
    await Promise.all(
      ['audio', 'photo', 'document'].map(kind =>
        listUploadedFiles(server, kind),
      ),
    )
  ).flat();

test('an offline visit survives a relaunch, uploads intact and is forwarded', async ({
  page,
  device,
  server,
}) => {
  const loanCase = await server.addCase(getDemoCase('Meera Tailoring Works'));
  let phoneHashes;

  await test.step('sign in and open the case', async () => {
    await signIn(page);
    await openCase(page, 'Meera Tailoring Works');
  });

  await test.step('run a visit with no signal', async () => {
    await device.update({
      isConnected: false,
      chunkDurationMs: CHUNK_DURATION_MS,
    });
    await startVisit({page, device}, loanCase, 150);
    await takePhotos(page, {section: 'Business', count: 2});
    await takePhotos(page, {section: 'Mortgage', isCollateral: true});
    await pressButton(page, 'Document');
    await pressButton(page, 'Choose file');
    await fillField(page, 'Title', 'Shop lease');
    await pressButton(page, 'Attach');
    await expect(getVisibleText(page, 'Document attached.')).toBeVisible();
    await device.advance(CHUNK_DURATION_MS);
    await endVisit(page, 'Six machines, all in use.');
  });

  await test.step('relaunch and complete the case, still offline', async () => {
    await device.launch();
    await openCase(page, 'Meera Tailoring Works');
    await pressButton(page, 'Complete case');
    await expect(getVisibleText(page, 'Case completed.')).toBeVisible();
    await goBack(page);
    phoneHashes = (await device.readFiles()).map(calculateSha256);

    expect(await server.database('sessions')).toEqual([]);
  });

  await test.step('regain the signal, upload and forward', async () => {
    await device.update({isConnected: true});
    await waitForUploads(page);
    await openTab(page, 'Completed');
    await forwardCase(page);

    await expect
      .poll(() => getCaseStatus(server, loanCase.id))
      .toBe('forwarded');
    await expect(getVisibleText(page, /^Forwarded$/)).toBeVisible();
  });

  const files = await listAllUploadedFiles(server);

  await test.step('PostgreSQL holds the visit and its media', async () => {
    expect(await server.database('sessions')).toMatchObject([
      {
        caseId: loanCase.id,
        locationCheck: 'pass',
        distanceStartM: expect.closeTo(150, 0),
        endedAt: expect.any(Date),
        audioChunkCount: 2,
        audioGaps: [],
        notes: 'Six machines, all in use.',
        wasInterrupted: false,
      },
    ]);
    expect(files).toMatchObject([
      {kind: 'audio', mime: 'audio/mp4', chunkIndex: 0, durationMs: 120_000},
      {kind: 'audio', mime: 'audio/mp4', chunkIndex: 1},
      {kind: 'photo', section: 'business', collateral: false},
      {kind: 'photo', section: 'business', collateral: false},
      {kind: 'photo', section: 'mortgage', collateral: true},
      {kind: 'document', mime: 'application/pdf', title: 'Shop lease'},
    ]);
  });

  await test.step("the stored files are the phone's, which has deleted its copies", async () => {
    const storedHashes = files.map(({bytes}) => calculateSha256(bytes));
    const remainingHashes = (await device.readFiles()).map(calculateSha256);

    expect(storedHashes).toEqual(files.map(({sha256}) => sha256));
    expect(phoneHashes).toEqual(expect.arrayContaining(storedHashes));
    expect(remainingHashes.filter(hash => storedHashes.includes(hash))).toEqual(
      [],
    );
  });
});
