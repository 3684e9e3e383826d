const STATE_KEY = 'deviceState';

export const CHUNK_DURATION_MS = 10 * 60 * 1000;

const ALL_GRANTED = {
  location: 'granted',
  microphone: 'granted',
  camera: 'granted',
  notifications: 'granted',
};

const DEFAULT_STATE = {
  platform: 'android',
  appVersion: '1.0.0',
  locale: {
    languageCode: 'en',
    countryCode: 'IN',
    decimalSeparator: '.',
    uses24HourClock: false,
  },
  isAppActive: true,
  isConnected: true,
  isCallActive: false,
  /** The recorder delivers silence with no interruption event, as when another app has the microphone. */
  isMicrophoneMuted: false,
  isBatteryOptimized: false,
  /** `{lat, lng}`, or null for no fix. */
  position: {lat: 12.9716, lng: 77.5946},
  accuracyM: 12,
  isLocationMocked: false,
  /** `{lat, lng, ageMs}`, delivered first by each watch, or null. */
  cachedFix: null,
  permissions: ALL_GRANTED,
  /** The status that a request gives to a permission that is `denied`. */
  permissionAnswers: ALL_GRANTED,
  /** A write of more bytes than this fails. Writes do not reduce it. */
  freeBytes: 8 * 1024 ** 3,
  /** Functions that reject, such as 'storage.setMany', 'files.moveIn' or 'recorder.start'. */
  failingOperations: [],
  /** The length at which the recorder starts a new file. At least 1 s, since file names have whole seconds. */
  chunkDurationMs: CHUNK_DURATION_MS,
  isCameraAvailable: true,
  canOpenDocuments: true,
  /** The wall clock minus the real time. */
  wallClockOffsetMs: 0,
  /** The scene in front of the camera. It changes after each photo. */
  sceneIndex: 0,
};

const MERGED_KEYS = ['locale', 'permissions', 'permissionAnswers'];

const applyChanges = (state, changes) => {
  const nextState = {...state};
  for (const [key, value] of Object.entries(changes)) {
    if (!(key in DEFAULT_STATE)) {
      throw new Error(`Unknown device state key "${key}"`);
    }
    nextState[key] = MERGED_KEYS.includes(key)
      ? {...state[key], ...value}
      : value;
  }
  return nextState;
};

/** The conditions that the fakes read. They survive a relaunch. */
export const createDeviceState = (backing, initialChanges) => {
  const listeners = new Set();
  let state = applyChanges(DEFAULT_STATE, {
    ...backing.get(STATE_KEY),
    isAppActive: true,
  });

  const update = changes => {
    const previousState = state;
    const nextState = applyChanges(state, changes);
    state = nextState;
    const write = backing.write([[STATE_KEY, nextState]]);
    [...listeners].forEach(listener => listener(nextState, previousState));
    return write;
  };

  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  update(initialChanges);

  return {
    get: () => state,
    update,
    subscribe,
    subscribeToKey: (key, listener) =>
      subscribe((nextState, previousState) => {
        if (nextState[key] !== previousState[key]) {
          listener(nextState[key]);
        }
      }),
    removeListeners: () => listeners.clear(),
  };
};
