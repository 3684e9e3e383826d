import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createM4a} from '../../../../dev/fakes/samples/createM4a';
import {
  buildAudio,
  buildFile,
  buildPhoto,
  buildSession,
} from '../../../../test/support/buildRecords';
import {
  buildVisitedCase,
  openCase,
  openVisit,
} from '../../../../test/support/caseActions';

const SESSION_ROW = /^Today, 9:48/;
const CHUNK_DURATION_MS = 20_000;
const CHUNK_PATHS = ['audio/0.m4a', 'audio/1.m4a'];

const openSession = async records => {
  const app = await openCase({records: {...buildVisitedCase(), ...records}});
  await app.press(SESSION_ROW);
  return app;
};

test.each([
  [{}, '12.97295, 77.59460 · accurate to 12 m'],
  [{}, '12.97295, 77.59460 · accurate to 9 m'],
  [{endLat: null, endLng: null, endAccuracyM: null}, 'No location was found'],
  [{endedAt: null, durationMs: null}, 'No end was recorded'],
  [{notes: 'Counted 14 cattle.'}, 'Counted 14 cattle.'],
  [{wasInterrupted: true}, /This visit was interrupted/],
  [{isLocationMocked: true}, /fake-location app/],
  [
    {audioGaps: [{offsetMs: 184_000, durationMs: 42_000, reason: 'call'}]},
    'Paused 42 s for a phone call, at 3:04',
  ],
])('a session with %j shows "%s"', async (fields, expectedText) => {
  await openSession({sessions: [buildSession(fields)]});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("lists only the session's own photos", async () => {
  await openSession({
    media: [buildPhoto(), buildPhoto({id: 'photo-2', sessionId: 'session-2'})],
  });

  expect(screen.getByText('Business · 1')).toBeOnTheScreen();
});

test('says when the session has no audio', async () => {
  await openSession({media: []});

  expect(screen.getByText('This visit has no audio.')).toBeOnTheScreen();
});

describe('playback', () => {
  const getSeekBar = () =>
    screen.getByRole('slider', {name: 'Playback position'});
  const getPlayerProps = app =>
    screen.UNSAFE_getByType(app.services.views.AudioPlayer).props;

  const openRecording = async () => {
    const files = CHUNK_PATHS.map((localPath, chunkIndex) =>
      buildFile({
        chunkIndex,
        localPath,
        mime: 'audio/mp4',
        durationMs: CHUNK_DURATION_MS,
      }),
    );
    const app = await openSession({media: [buildAudio({files})]});
    for (const path of CHUNK_PATHS) {
      await app.controls.fileSystem.save(
        path,
        await createM4a(CHUNK_DURATION_MS),
      );
    }
    return app;
  };

  /** Advances the clock in steps, so that each chunk can load. */
  const advanceSeconds = async (app, secondCount) => {
    for (let index = 0; index < secondCount; index += 1) {
      await app.advance(1000);
    }
  };

  const pressSeekBar = fraction => {
    const touch = {
      nativeEvent: {pageX: 70 + 200 * fraction, locationX: 200 * fraction},
    };
    fireEvent(getSeekBar(), 'layout', {nativeEvent: {layout: {width: 200}}});
    fireEvent(getSeekBar(), 'responderGrant', touch);
    fireEvent(getSeekBar(), 'responderRelease', touch);
  };

  test('continues into the next chunk', async () => {
    const app = await openRecording();

    await app.press('Play recording');
    await advanceSeconds(app, 28);

    expect(getSeekBar()).toHaveAccessibilityValue({text: /^0:2[2-9] of 0:40/});
  });

  test('a press on the seek bar sets the position', async () => {
    await openRecording();

    pressSeekBar(0.75);

    expect(getSeekBar()).toHaveAccessibilityValue({text: '0:30 of 0:40'});
  });

  test('seeking loads the chunk that contains the position', async () => {
    const app = await openRecording();
    pressSeekBar(0.75);

    await app.press('Play recording');

    const {uri, startPositionMs} = await waitFor(() => getPlayerProps(app));
    expect(uri).toBe(await app.services.files.getUri('audio/1.m4a'));
    expect(startPositionMs).toBeGreaterThanOrEqual(10_000);
    expect(startPositionMs).toBeLessThan(20_000);
  });

  test('returns to the start after the last chunk', async () => {
    const app = await openRecording();
    pressSeekBar(0.95);

    await app.press('Play recording');
    await advanceSeconds(app, 5);

    expect(getSeekBar()).toHaveAccessibilityValue({text: '0:00 of 0:40'});
    expect(
      screen.getByRole('button', {name: 'Play recording'}),
    ).toBeOnTheScreen();
  });

  test('a screen reader seeks in steps of 15 s', async () => {
    await openRecording();

    fireEvent(getSeekBar(), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(getSeekBar()).toHaveAccessibilityValue({text: '0:15 of 0:40'});
  });

  test('reports an unplayable chunk', async () => {
    const app = await openRecording();
    await app.controls.fileSystem.save(CHUNK_PATHS[0], Uint8Array.of(1, 2, 3));

    await app.press('Play recording');

    expect(
      await screen.findByText(/can't be played on this phone/),
    ).toBeOnTheScreen();
  });

  test('says that uploaded audio needs a connection', async () => {
    const app = await openSession();
    await app.updateDevice({isConnected: false});

    await app.press('Play recording');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  });

  test('is disabled during a visit', async () => {
    const app = await openVisit({records: buildVisitedCase()});
    await app.press('Back');

    await app.press(SESSION_ROW);

    expect(screen.getByRole('button', {name: 'Play recording'})).toBeDisabled();
    expect(
      screen.getByText('You can listen after the running visit ends.'),
    ).toBeOnTheScreen();
  });
});
