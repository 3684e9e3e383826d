import {createAudioModules} from './audio';
import {createBlobUtilModule} from './blobUtil';
import {createFileSystemModule} from './fileSystem';
import {createNitroModules} from './nitro';
import {createNotifeeModule} from './notifee';
import {createStorageModule} from './storage';
import {createSystemModules} from './system';

const EMITTER_METHODS = {addListener: () => {}, removeListeners: () => {}};

// With a cold cache, the first test also transforms every library that it loads.
jest.setTimeout(180_000);

let fileSystem = null;

afterEach(() => {
  fileSystem?.removeAll();
  fileSystem = null;
});

/**
 * Resets the module registry and installs a mock of each native module, so that
 * a later `require` runs the libraries' real JavaScript on `platform`.
 * The mocks behave as the libraries' native source does.
 */
export const setUpPhone = platform => {
  jest.resetModules();
  const reactNative = require('react-native');
  const {AppState, DeviceEventEmitter, NativeModules, Platform} = reactNative;
  Platform.OS = platform;
  Platform.select = options =>
    options[platform] ?? options.native ?? options.default;
  AppState.currentState = 'active';

  const emit = (eventName, payload) =>
    DeviceEventEmitter.emit(eventName, payload);
  fileSystem = createFileSystemModule(platform);
  const audio = createAudioModules();
  const blobUtil = createBlobUtilModule(emit);
  const nitro = createNitroModules(platform, fileSystem.cacheDirectory);
  Object.assign(global, audio.globals);
  jest.doMock('react-native-nitro-modules', () => nitro.bridge);
  // Metro loads this package's source. Its CommonJS build has a broken import.
  jest.doMock('react-native-nitro-image', () =>
    require('react-native-nitro-image/src'),
  );

  const modules = {
    ...createSystemModules(),
    AudioAPIModule: audio.module,
    NotifeeApiModule: createNotifeeModule(),
    ReactNativeBlobUtil: blobUtil.module,
    ReactNativeFs: fileSystem.module,
    RNAsyncStorage: createStorageModule(),
  };
  for (const [name, module] of Object.entries(modules)) {
    NativeModules[name] = Object.assign(module, EMITTER_METHODS);
  }

  return {reactNative, modules, emit, audio, blobUtil, fileSystem, nitro};
};
