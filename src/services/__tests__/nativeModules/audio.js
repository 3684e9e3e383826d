const SUCCESS = {status: 'success'};
const createError = message => ({status: 'error', message});

const createEventEmitter = () => {
  const listeners = new Map();
  let lastId = 0;
  return {
    addAudioEventListener: (name, listener) => {
      lastId += 1;
      listeners.set(String(lastId), {name, listener});
      return String(lastId);
    },
    removeAudioEventListener: (name, id) => listeners.delete(id),
    emit: (name, event, id) =>
      [...listeners]
        .filter(([key, entry]) => entry.name === name && (!id || key === id))
        .forEach(([, entry]) => entry.listener(event)),
  };
};

const createRecorder = () => {
  const recorder = {
    isRunning: false,
    isFileOpen: false,
    enableFileOutput: jest.fn(() =>
      recorder.isRunning
        ? createError('File output cannot be changed while recording')
        : SUCCESS,
    ),
    disableFileOutput: () => {
      recorder.isFileOpen = false;
    },
    setOnAudioReady: jest.fn(() => SUCCESS),
    clearOnAudioReady: jest.fn(),
    start: jest.fn(async () => {
      Object.assign(recorder, {isRunning: true, isFileOpen: true});
      return SUCCESS;
    }),
    stop: async () => {
      if (!recorder.isRunning) {
        return createError('Recorder is not in recording state.');
      }
      Object.assign(recorder, {isRunning: false, isFileOpen: false});
      return SUCCESS;
    },
    resume: jest.fn(),
  };
  return recorder;
};

const createContext = () => {
  const context = {
    destination: {},
    isRunning: false,
    sources: [],
    resume: async () => {
      context.isRunning = true;
    },
    suspend: async () => {
      context.isRunning = false;
    },
    createFileSource: jest.fn(({source}) => {
      const node = {
        path: source,
        duration: 60,
        isPlaying: false,
        positionSeconds: 0,
        connect: () => {},
        disconnect: () => {},
        start: () => Object.assign(node, {isPlaying: true}),
        pause: () => Object.assign(node, {isPlaying: false}),
        seekToTime: positionSeconds => Object.assign(node, {positionSeconds}),
      };
      context.sources.push(node);
      return node;
    }),
  };
  return context;
};

/** The native module and the JSI globals of react-native-audio-api. */
export const createAudioModules = () => {
  const emitter = createEventEmitter();
  const recorder = createRecorder();
  const context = createContext();
  const probeDuration = jest.fn(async () => null);

  return {
    recorder,
    context,
    probeDuration,
    emit: emitter.emit,
    module: {
      install: () => true,
      getDevicePreferredSampleRate: () => 48_000,
      observeAudioInterruptions: jest.fn(),
      setAudioSessionActivity: jest.fn(async () => {}),
      setAudioSessionOptions: jest.fn(),
    },
    globals: {
      AudioEventEmitter: emitter,
      createAudioContext: () => context,
      createAudioFileUtils: () => ({probeDuration}),
      createAudioRecorder: () => recorder,
    },
  };
};
