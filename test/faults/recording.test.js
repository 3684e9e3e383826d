import {selectCaseMedia, selectCaseSessions} from '@redux/selectors/evidence';
import {
  selectRecording,
  selectRunningSession,
  selectVisitNotice,
} from '@redux/selectors/visit';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {
  MEBIBYTE,
  MINUTE_MS,
  SECOND_MS,
  findAudio,
  goOffline,
  listJobs,
  setUpAssignedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes} from './support/server';

const setUpRunningVisit = async state => {
  const context = await setUpAssignedCase(state);
  await context.phone.dispatch(startVisit(context.caseId));
  await context.phone.advance(5 * SECOND_MS);
  return context;
};

const setCallActive = async (phone, isCallActive, durationMs) => {
  await phone.update({isCallActive});
  await phone.advance(durationMs);
};

describe('a call during a visit', () => {
  test.each(['android', 'ios'])('is shown on %s', async platform => {
    const {phone} = await setUpRunningVisit({platform});

    await setCallActive(phone, true, 2 * SECOND_MS);

    expect(phone.select(selectRecording).status).toBe('call');
  });

  test('is named in the notification until it ends', async () => {
    const {phone} = await setUpRunningVisit();

    await setCallActive(phone, true, 2 * SECOND_MS);
    await setCallActive(phone, false, 2 * SECOND_MS);

    expect(
      phone.controls.history.notifications.map(
        ({notification}) => notification.title,
      ),
    ).toEqual([
      'Recording your visit',
      'Recording paused for a phone call',
      'Recording your visit',
    ]);
  });

  test.each(['android', 'ios'])(
    'is logged as a gap on %s, and the recording continues',
    async platform => {
      const {phone, caseId} = await setUpRunningVisit({platform});

      await setCallActive(phone, true, 30 * SECOND_MS);
      await setCallActive(phone, false, 10 * SECOND_MS);
      expect(phone.select(selectRecording).status).toBe('recording');
      await phone.dispatch(endVisit());

      const [{audioGaps}] = (await fetchReport(caseId)).sessions;
      expect(audioGaps).toEqual([
        {
          reason: 'call',
          offsetMs: expect.closeTo(5000, -3),
          durationMs: expect.closeTo(30_000, -3),
        },
      ]);
    },
  );

  test('is still logged when the app is killed afterwards', async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await setCallActive(phone, true, 30 * SECOND_MS);
    await setCallActive(phone, false, 10 * SECOND_MS);

    await phone.restart();

    const [{audioGaps}] = (await fetchReport(caseId)).sessions;
    expect(audioGaps).toMatchObject([{reason: 'call'}]);
  });

  test.each(['android', 'ios'])(
    'is still logged on %s when the app is killed during it',
    async platform => {
      const {phone, caseId} = await setUpRunningVisit({platform});
      await setCallActive(phone, true, 30 * SECOND_MS);

      await phone.restart();

      const [{audioGaps}] = (await fetchReport(caseId)).sessions;
      expect(audioGaps).toMatchObject([
        {reason: 'call', offsetMs: expect.closeTo(5000, -3)},
      ]);
    },
  );
});

test('a microphone that goes silent without a call is shown and logged', async () => {
  const {phone, caseId} = await setUpRunningVisit();

  await phone.update({isMicrophoneMuted: true});
  await phone.advance(5 * SECOND_MS);
  await phone.dispatch(endVisit());

  const titles = phone.controls.history.notifications.map(
    ({notification}) => notification?.title,
  );
  expect(titles).toContain('No sound is being recorded');
  const [{audioGaps}] = (await fetchReport(caseId)).sessions;
  expect(audioGaps).toMatchObject([{reason: 'silence'}]);
});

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

describe('storage', () => {
  test('a visit does not start with less than 50 MB free', async () => {
    const {phone, caseId} = await setUpAssignedCase({freeBytes: 49 * MEBIBYTE});

    await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  test('a visit shows a warning with less than 300 MB free', async () => {
    const {phone} = await setUpRunningVisit({freeBytes: 299 * MEBIBYTE});

    expect(phone.select(selectRecording).storageLevel).toBe('low');
  });

  test('a visit ends with its audio saved when storage fills', async () => {
    const {phone, caseId} = await setUpRunningVisit();

    await phone.update({freeBytes: 9 * MEBIBYTE});
    await phone.advance(SECOND_MS);

    expect(phone.select(selectVisitNotice).reason).toBe('storageFull');
    expect(listStoredHashes(findAudio(phone, caseId).id)).toHaveLength(1);
  });

  test('a failed write of recovery audio is shown, and the visit continues', async () => {
    const {phone} = await setUpRunningVisit();

    await phone.update({failingOperations: ['files.appendBytes']});
    await phone.advance(2 * SECOND_MS);

    expect(phone.select(selectRecording)).toMatchObject({
      status: 'recording',
      hasWriteFailed: true,
    });
  });

  test('storage that fills completely harms nothing saved earlier', async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await goOffline(phone);
    const photoId = await takePhoto(phone, caseId);

    await phone.update({freeBytes: 0});
    await phone.advance(2 * SECOND_MS);
    await phone.restart({freeBytes: 1024 * MEBIBYTE, isConnected: true});

    expect(listStoredHashes(photoId)).toHaveLength(1);
    expect(findAudio(phone, caseId).durationMs).toBeGreaterThanOrEqual(4000);
    expect(listJobs(phone)).toEqual([]);
  });

  test('End visit can be repeated after its write has failed', async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await phone.update({failingOperations: ['storage.setMany']});
    await expect(phone.dispatch(endVisit())).rejects.toMatchObject({
      code: 'save_failed',
    });

    await phone.update({failingOperations: []});
    await phone.dispatch(endVisit('Shop was open'));

    expect((await fetchReport(caseId)).sessions).toMatchObject([
      {notes: 'Shop was open', audioChunkCount: 1, wasInterrupted: false},
    ]);
  });
});

describe('starting and ending', () => {
  test('Start visit pressed twice starts one visit', async () => {
    const {phone, caseId} = await setUpAssignedCase();

    await Promise.all([
      phone.store.dispatch(startVisit(caseId)),
      phone.dispatch(startVisit(caseId)),
    ]);

    expect((await fetchReport(caseId)).sessions).toHaveLength(1);
  });

  test('End visit pressed twice saves one recording', async () => {
    const {phone, caseId} = await setUpRunningVisit();

    await Promise.all([
      phone.store.dispatch(endVisit()),
      phone.dispatch(endVisit()),
    ]);

    expect(phone.select(selectCaseMedia, caseId)).toHaveLength(1);
    expect(phone.link.listRequests('POST /sessions')).toHaveLength(2);
  });

  test.each(['location', 'microphone', 'notifications'])(
    'a visit does not start without the %s permission',
    async name => {
      const {phone, caseId} = await setUpAssignedCase({
        permissions: {[name]: 'blocked'},
      });

      await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
        code: 'permission_required',
        details: {name, status: 'blocked'},
      });
    },
  );

  test.each([
    ['recorder.start', 'recording_failed'],
    ['storage.setMany', 'save_failed'],
  ])('a failure of %s leaves no visit running', async (operation, code) => {
    const {phone, caseId} = await setUpAssignedCase();
    await phone.update({failingOperations: [operation]});

    await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
      code,
    });

    expect(phone.select(selectRunningSession)).toBeNull();
    expect(phone.controls.getNotification()).toBeNull();
  });
});
