import {
  AudioManager,
  AudioRecorder,
  BitDepth,
  FileDirectory,
  FileFormat,
  FlacCompressionLevel,
  IOSAudioQuality,
  getAudioDuration,
} from 'react-native-audio-api';
import {files} from './files';

const BIT_RATE = 64_000;
const CHUNK_SECONDS = 10 * 60;

const FILE_OPTIONS = {
  directory: FileDirectory.Document,
  format: FileFormat.M4A,
  channelCount: 1,
  rotateIntervalBytes: (BIT_RATE / 8) * CHUNK_SECONDS,
  // The native side reads all five fields, whatever the format.
  preset: {
    bitRate: BIT_RATE,
    sampleRate: 48_000,
    bitDepth: BitDepth.Bit16,
    iosQuality: IOSAudioQuality.High,
    flacCompressionLevel: FlacCompressionLevel.L0,
  },
};

const BUFFER_OPTIONS = {sampleRate: 8000, bufferLength: 800, channelCount: 1};

// Only a mixable session can be reactivated in the background after a call.
const RECORDING_SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker'],
};

const PLAYBACK_SESSION = {iosCategory: 'playback', iosMode: 'default'};

/** Far below the smallest step of a 24-bit microphone. */
const MAX_RESIDUE = 1e-12;

/** On muted input, Android's resampling filter settles at 1.4e-45 instead of 0. */
const removeResidue = sample => (Math.abs(sample) < MAX_RESIDUE ? 0 : sample);

const assertSuccess = (operation, {status, message}) => {
  if (status === 'error') {
    throw new Error(`AudioRecorder.${operation} failed: ${message}`);
  }
};

const getDurationMs = async path => {
  try {
    const seconds = await getAudioDuration(await files.getUri(path));
    return seconds > 0 ? Math.round(seconds * 1000) : null;
  } catch {
    return null;
  }
};

export const createRecorder = () => {
  const recorder = new AudioRecorder();
  let interruptionSubscription = null;

  const releaseResources = async () => {
    // Closes the open file when `stop` did not: Android refuses to stop a
    // recorder that has lost its input stream.
    recorder.disableFileOutput();
    recorder.clearOnAudioReady();
    interruptionSubscription?.remove();
    interruptionSubscription = null;
    AudioManager.observeAudioInterruptions(false);
    // iOS can refuse the deactivation during a call. The file is closed by now.
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
    AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
  };

  const start = async ({directoryPath, onBuffer, onInterruption}) => {
    // Outside the `try`: this fails while a recording runs, which must go on.
    assertSuccess(
      'enableFileOutput',
      recorder.enableFileOutput({...FILE_OPTIONS, subDirectory: directoryPath}),
    );
    try {
      AudioManager.setAudioSessionOptions(RECORDING_SESSION);
      await AudioManager.setAudioSessionActivity(true);
      AudioManager.observeAudioInterruptions(true);
      interruptionSubscription = AudioManager.addSystemEventListener(
        'interruption',
        ({type}) => onInterruption(type),
      );
      assertSuccess(
        'onAudioReady',
        recorder.onAudioReady(BUFFER_OPTIONS, ({buffer}) =>
          onBuffer({
            samples: buffer.getChannelData(0).map(removeResidue),
            sampleRate: buffer.sampleRate,
          }),
        ),
      );
      assertSuccess('start', await recorder.start());
    } catch (error) {
      await releaseResources();
      throw error;
    }
  };

  return {
    start,
    resume: async () => recorder.resume(),
    stop: async () => {
      // An error result leaves nothing to retry. `getDurationMs` tells the
      // caller whether the last file is playable.
      await recorder.stop();
      await releaseResources();
    },
    getDurationMs,
  };
};
