import {selectRecording} from '@redux/selectors/visit';
import {endVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {SECOND_MS, setUpRunningVisit} from './support/officer';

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
    'is followed by more recording on %s',
    async platform => {
      const {phone} = await setUpRunningVisit({platform});

      await setCallActive(phone, true, 30 * SECOND_MS);
      await setCallActive(phone, false, 10 * SECOND_MS);

      expect(phone.select(selectRecording).status).toBe('recording');
    },
  );

  test.each(['android', 'ios'])('is logged as a gap on %s', async platform => {
    const {phone, caseId} = await setUpRunningVisit({platform});

    await setCallActive(phone, true, 30 * SECOND_MS);
    await setCallActive(phone, false, 10 * SECOND_MS);
    await phone.dispatch(endVisit());

    const [{audioGaps}] = (await fetchReport(caseId)).sessions;
    expect(audioGaps).toEqual([
      {
        reason: 'call',
        offsetMs: expect.closeTo(5000, -3),
        durationMs: expect.closeTo(30_000, -3),
      },
    ]);
  });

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

describe('a microphone that goes silent without a call', () => {
  const recordSilentVisit = async () => {
    const {phone, caseId} = await setUpRunningVisit();
    await phone.update({isMicrophoneMuted: true});
    await phone.advance(5 * SECOND_MS);
    await phone.dispatch(endVisit());
    return {phone, caseId};
  };

  test('is named in the notification', async () => {
    const {phone} = await recordSilentVisit();

    const titles = phone.controls.history.notifications.map(
      ({notification}) => notification?.title,
    );
    expect(titles).toContain('No sound is being recorded');
  });

  test('is logged as a gap', async () => {
    const {caseId} = await recordSilentVisit();

    const [{audioGaps}] = (await fetchReport(caseId)).sessions;
    expect(audioGaps).toMatchObject([{reason: 'silence'}]);
  });
});
