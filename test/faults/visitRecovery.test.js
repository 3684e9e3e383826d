import {selectCaseSessions} from '@redux/selectors/evidence';
import {selectVisitNotice} from '@redux/selectors/visit';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {
  MINUTE_MS,
  SECOND_MS,
  findAudio,
  setUpAssignedCase,
  setUpRunningVisit,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

describe('an app kill during a visit', () => {
  test.each([
    [4, ['audio/wav']],
    [14, ['audio/mp4', 'audio/wav']],
  ])(
    'at minute %i keeps the photos and all but 5 s of the audio',
    async (minuteCount, expectedMimes) => {
      const {phone, caseId} = await setUpAssignedCase();
      await phone.dispatch(startVisit(caseId));
      await takePhoto(phone, caseId);
      await phone.advance(minuteCount * MINUTE_MS);

      await phone.restart();

      const notice = phone.select(selectVisitNotice);
      expect(notice).toMatchObject({
        reason: 'appClosed',
        caseId,
        photoCount: 1,
      });
      expect(
        Math.abs(minuteCount * MINUTE_MS - notice.audioDurationMs),
      ).toBeLessThanOrEqual(5000);
      const {id, files} = findAudio(phone, caseId);
      expect(files.map(file => file.mime)).toEqual(expectedMimes);
      expect(listStoredHashes(id)).toEqual(files.map(file => file.sha256));
    },
  );

  test('is flagged for the reviewer', async () => {
    const {phone, caseId} = await setUpRunningVisit();

    await phone.restart();

    expect((await fetchReport(caseId)).flags).toContainEqual(
      expect.objectContaining({code: 'interrupted_visit'}),
    );
  });

  test('allows a new visit, which replaces the notice', async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await phone.restart();

    await phone.dispatch(startVisit(caseId));

    expect(phone.select(selectCaseSessions, caseId)).toHaveLength(2);
    expect(phone.select(selectVisitNotice)).toBeNull();
  });

  test.each([
    ['End visit', phone => phone.dispatch(endVisit())],
    ['the recovery', phone => phone.restart()],
    ['a chunk rotation', phone => phone.advance(2 * SECOND_MS)],
  ])('before any write of %s loses no audio', async (_, run) => {
    let wasKilled = true;
    let writeCount = 0;
    for (; wasKilled; writeCount += 1) {
      const {phone, caseId} = await setUpRunningVisit({chunkDurationMs: 5500});
      const cancelKill = phone.killAfterWrites(writeCount);
      await Promise.allSettled([run(phone)]);
      cancelKill();
      wasKilled = !phone.isRunning();

      await phone.restart();

      const {sessions, media} = await fetchReport(caseId);
      expect(media[0].durationMs).toBeGreaterThanOrEqual(4000);
      expect(listStoredHashes(media[0].id)).toHaveLength(
        sessions[0].audioChunkCount,
      );
    }
    expect(writeCount).toBeGreaterThan(5);
  });
});
