import {createChunkWriter} from './createChunkWriter.js';
import {readM4aDurationMs} from './samples/createM4a.js';

const SAMPLE_RATE = 8000;
const BUFFER_DURATION_MS = 100;
const BUFFERS_PER_BATCH = 10;
const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000;

const TONE_SAMPLES = Float32Array.from(
  {length: BUFFER_SAMPLE_COUNT},
  (_, index) => Math.sin((2 * Math.PI * 250 * index) / SAMPLE_RATE),
);

/** Varies like syllables within phrases, so that the level meter moves. */
const calculateAmplitude = bufferIndex =>
  0.004 +
  0.4 * (Math.sin(bufferIndex * 0.9) * Math.sin(bufferIndex * 0.23)) ** 2;

export const createFakeRecorder = context => {
  const {state, clock, fileSystem, isServiceRunning} = context;
  let recording = null;

  // Android silences the microphone during a call, and in the background without a foreground service.
  const isSilenced = () => {
    const {platform, isCallActive, isAppActive} = state.get();
    return (
      platform === 'android' &&
      (isCallActive || (!isAppActive && !isServiceRunning()))
    );
  };

  const deliverBuffer = () => {
    const isSilent = state.get().isMicrophoneMuted || isSilenced();
    const amplitude = isSilent ? 0 : calculateAmplitude(recording.bufferCount);
    recording.writer.write(BUFFER_DURATION_MS, isSilent);
    recording.onBuffer({
      samples: TONE_SAMPLES.map(sample => sample * amplitude),
      sampleRate: SAMPLE_RATE,
    });
  };

  // Due times count from the start, so that late timers do not shorten the audio.
  const scheduleBuffer = () => {
    recording.bufferCount += 1;
    const dueMs =
      recording.startedAtMs + recording.bufferCount * BUFFER_DURATION_MS;
    recording.cancelTimer = clock.setTimer(
      () => {
        scheduleBuffer();
        if (!recording.isPaused) {
          deliverBuffer();
        }
      },
      dueMs - clock.getMonotonicMs(),
      {isBatched: recording.bufferCount % BUFFERS_PER_BATCH !== 0},
    );
  };

  state.subscribeToKey('isCallActive', isCallActive => {
    if (recording) {
      recording.isPaused ||= isCallActive && state.get().platform === 'ios';
      recording.onInterruption(isCallActive ? 'began' : 'ended');
    }
  });

  return {
    start: async ({directoryPath, onBuffer, onInterruption}) => {
      const {microphone} = state.get().permissions;
      if (microphone !== 'granted') {
        throw new Error(
          `recorder.start: the microphone permission is "${microphone}"`,
        );
      }
      if (recording) {
        throw new Error('recorder.start: a recording is already running');
      }
      recording = {
        writer: createChunkWriter(context, directoryPath),
        onBuffer,
        onInterruption,
        startedAtMs: clock.getMonotonicMs(),
        bufferCount: 0,
        isPaused: false,
      };
      scheduleBuffer();
      await recording.writer.open();
    },

    resume: async () => {
      if (recording && !state.get().isCallActive) {
        recording.isPaused = false;
      }
    },

    stop: async () => {
      const stoppedRecording = recording;
      recording = null;
      stoppedRecording?.cancelTimer();
      await stoppedRecording?.writer.close();
    },

    getDurationMs: async path =>
      fileSystem.getSize(path)
        ? readM4aDurationMs(fileSystem.read(path))
        : null,
  };
};
