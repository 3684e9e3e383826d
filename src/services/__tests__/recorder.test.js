import {setUpPhone} from './nativeModules/setUpPhone';

const setUp = () => {
  const phone = setUpPhone('android');
  const recorder = require('../recorder').createRecorder();
  const options = {
    directoryPath: 'officer/session',
    onBuffer: jest.fn(),
    onInterruption: jest.fn(),
  };
  return {...phone, ...options, recorder, start: () => recorder.start(options)};
};

const createBufferEvent = samples => ({
  buffer: {
    sampleRate: 8000,
    numberOfChannels: 1,
    getChannelData: () => Float32Array.from(samples),
  },
});

test('records mono AAC at 64 kbps into the documents directory', async () => {
  const {start, audio} = setUp();
  const {FileDirectory, FileFormat} = require('react-native-audio-api');

  await start();

  expect(audio.recorder.enableFileOutput.mock.calls[0][0]).toMatchObject({
    directory: FileDirectory.Document,
    subDirectory: 'officer/session',
    format: FileFormat.M4A,
    channelCount: 1,
    rotateIntervalBytes: 4_800_000,
    preset: {bitRate: 64_000},
  });
});

test('configures a mixable recording session', async () => {
  const {start, audio} = setUp();

  await start();

  expect(audio.module.setAudioSessionOptions.mock.lastCall.slice(0, 3)).toEqual(
    ['playAndRecord', 'default', ['mixWithOthers', 'defaultToSpeaker']],
  );
});

test.each([
  ['delivers samples', [0.5, -0.25], [0.5, -0.25]],
  ['keeps the smallest 24-bit step', [2 ** -23], [2 ** -23]],
  ['delivers muted input as zeros', [1.4e-45, -1.4e-45], [0, 0]],
])('onBuffer %s', async (_, samples, expected) => {
  const {start, audio, onBuffer} = setUp();
  await start();

  audio.emit('audioReady', createBufferEvent(samples));

  expect(onBuffer).toHaveBeenCalledWith({
    samples: Float32Array.from(expected),
    sampleRate: 8000,
  });
});

test('reports an interruption and keeps recording', async () => {
  const {start, audio, onInterruption} = setUp();
  await start();

  audio.emit('interruption', {type: 'began', shouldResume: false});
  audio.emit('interruption', {type: 'ended', shouldResume: false});

  expect(onInterruption.mock.calls).toEqual([['began'], ['ended']]);
  expect(audio.recorder.isRunning).toBe(true);
});

test('resume resumes the native recorder', async () => {
  const {recorder, audio} = setUp();

  await recorder.resume();

  expect(audio.recorder.resume).toHaveBeenCalledTimes(1);
});

test('start rejects an error result and releases the session', async () => {
  const {start, audio} = setUp();
  audio.recorder.start.mockResolvedValue({
    status: 'error',
    message: 'Failed to open audio stream',
  });

  await expect(start()).rejects.toThrow('Failed to open audio stream');
  expect(audio.module.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('a second start rejects and leaves the open file alone', async () => {
  const {start, audio} = setUp();
  await start();

  await expect(start()).rejects.toThrow('cannot be changed while recording');
  expect(audio.recorder.isFileOpen).toBe(true);
});

test('no callback runs after stop', async () => {
  const {start, recorder, audio, onBuffer, onInterruption} = setUp();
  await start();

  await recorder.stop();
  audio.emit('audioReady', createBufferEvent([0.5]));
  audio.emit('interruption', {type: 'began'});

  expect(onBuffer).not.toHaveBeenCalled();
  expect(onInterruption).not.toHaveBeenCalled();
});

test('stop closes the file after Android has lost the input stream', async () => {
  const {start, recorder, audio} = setUp();
  await start();
  audio.recorder.isRunning = false;

  await recorder.stop();

  expect(audio.recorder.isFileOpen).toBe(false);
});

test('stop resolves when the session cannot be deactivated', async () => {
  const {start, recorder, audio} = setUp();
  await start();
  audio.module.setAudioSessionActivity.mockRejectedValue(new Error('busy'));
  // The library logs each session error.
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});

  await expect(recorder.stop()).resolves.toBeUndefined();
});

test.each([
  [600.0214, 600_021],
  [0, null],
  [null, null],
])('a probed duration of %j s is %j ms', async (seconds, expected) => {
  const {recorder, audio} = setUp();
  audio.probeDuration.mockResolvedValue(seconds);

  expect(await recorder.getDurationMs('1.m4a')).toBe(expected);
});
