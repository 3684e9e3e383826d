import {createAppProcess} from './createAppProcess.js';
import {createBacking} from './createBacking.js';
import {createDeviceState} from './createDeviceState.js';
import {createFakeCapture} from './createFakeCapture.js';
import {createFakeClock} from './createFakeClock.js';
import {createFakeFiles} from './createFakeFiles.js';
import {createFakeLocation} from './createFakeLocation.js';
import {createFakeNetwork} from './createFakeNetwork.js';
import {createFakeNotifications} from './createFakeNotifications.js';
import {createFakePlatform} from './createFakePlatform.js';
import {createFakeRecorder} from './createFakeRecorder.js';
import {createFakeDatabase, createFakeKeychain} from './createFakeStorage.js';
import {createFakeViews} from './createFakeViews.js';
import {createFileSystem} from './createFileSystem.js';
import {createUriRegistry} from './createUriRegistry.js';
import {offsetPoint} from './offsetPoint.js';

/** Builds `{services, controls}` on a Node or browser `host`. See `createFakeDevice` for the options. */
export const assembleFakeDevice = ({
  host,
  apiUrl,
  sendRequest,
  backing: sharedBacking = createBacking(),
  state: initialState = {},
}) => {
  const appProcess = createAppProcess(sharedBacking);
  const {backing} = appProcess;
  const state = createDeviceState(backing, initialState);

  const history = {
    clipboard: [],
    notifications: [],
    openedDocuments: [],
    openedSettings: [],
    openedUrls: [],
  };
  const recordEvent = (name, event) => {
    history[name].push(event);
  };

  const fakeClock = createFakeClock({
    state,
    waitForPendingWork: () =>
      backing.waitForWrites().then(host.waitForNextTask),
  });
  const clock = fakeClock.service;
  const fileSystem = createFileSystem({backing, state});
  const uris = createUriRegistry({fileSystem, host});
  const context = {host, backing, state, clock, fileSystem, uris, recordEvent};

  const network = createFakeNetwork({...context, sendRequest});
  const notifications = createFakeNotifications(context);
  const capture = createFakeCapture(context);
  const recorder = createFakeRecorder({
    ...context,
    isServiceRunning: () => notifications.getNotification() !== null,
  });

  /** Makes each asynchronous function of a service obey `kill` and `failingOperations`. */
  const guardService = (serviceName, service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, operation]) => [
        name,
        appProcess.guardFunction(async (...args) => {
          if (
            state.get().failingOperations.includes(`${serviceName}.${name}`)
          ) {
            throw new Error(`${serviceName}.${name} is in failingOperations`);
          }
          return operation(...args);
        }),
      ]),
    );

  const guardTransfer = startTransfer => options => {
    const {promise, cancel} = startTransfer(options);
    return {promise: appProcess.guardPromise(promise), cancel};
  };

  const services = {
    ...createFakePlatform(context),
    apiUrl,
    clock,
    httpAdapter: appProcess.guardFunction(network.httpAdapter),
    network: {subscribe: network.subscribe},
    transfer: {
      upload: guardTransfer(network.transfer.upload),
      download: guardTransfer(network.transfer.download),
    },
    location: createFakeLocation(context),
    storage: {
      open: name => guardService('storage', createFakeDatabase(context, name)),
    },
    keychain: guardService('keychain', createFakeKeychain(context)),
    files: guardService('files', createFakeFiles(context)),
    recorder: guardService('recorder', recorder),
    notifications: notifications.service,
    images: guardService('images', capture.images),
    pickers: guardService('pickers', capture.pickers),
    views: createFakeViews({
      ...context,
      ...guardService('camera', {capturePhoto: capture.capturePhoto}),
    }),
  };

  const controls = {
    backing: sharedBacking,
    history,
    getState: state.get,
    update: state.update,
    subscribe: state.subscribe,
    moveTo: (point, distanceM = 0) =>
      state.update({position: offsetPoint(point, distanceM)}),
    advance: fakeClock.advance,
    jumpWallClock: fakeClock.jumpWallClock,
    capturePhoto: capture.capturePhoto,
    setNextImages: capture.setNextImages,
    setNextDocument: capture.setNextDocument,
    createTemporaryFile: uris.createTemporaryFile,
    listTemporaryFiles: uris.listTemporaryFiles,
    getNotification: notifications.getNotification,
    pressNotification: notifications.pressNotification,
    fileSystem: createFileSystem({backing: sharedBacking, state}),
    kill: () => {
      appProcess.kill();
      fakeClock.stop();
      state.removeListeners();
      network.abortRequests();
    },
  };

  return {services, controls};
};
