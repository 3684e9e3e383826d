import {createBacking} from '../../../dev/fakes/createBacking';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createRuntime} from '../../../src/runtime';
import {createActivity} from './activity';
import {createLink} from './link';

const TIME_STEP_MS = 100;
const MAX_THUNK_DURATION_MS = 60_000;

const WRITE_OPERATIONS = [
  'files.appendBytes',
  'files.moveIn',
  'files.remove',
  'files.writeBytes',
  'keychain.clear',
  'keychain.write',
  'recorder.start',
  'recorder.stop',
  'storage.clear',
  'storage.removeMany',
  'storage.setMany',
];

const openPhones = new Set();

export class AppKilledError extends Error {}

/** Returns `services` with each I/O call routed through `intercept(name, args, call)`. */
const interceptServices = (services, intercept) => {
  const wrapService = (serviceName, service = services[serviceName]) =>
    Object.fromEntries(
      Object.entries(service).map(([name, operation]) => [
        name,
        (...args) =>
          intercept(`${serviceName}.${name}`, args, () => operation(...args)),
      ]),
    );
  return {
    ...services,
    files: wrapService('files'),
    images: wrapService('images'),
    keychain: wrapService('keychain'),
    recorder: wrapService('recorder'),
    storage: {
      open: name => wrapService('storage', services.storage.open(name)),
    },
  };
};

/**
 * The app's real runtime on a fake device, connected to the test server through `link`.
 * Each asynchronous method resolves once the app has nothing left to do at the current time.
 */
export const createPhone = () => {
  const backing = createBacking();
  const activity = createActivity();
  const {waitUntilIdle} = activity;
  const link = createLink(activity);
  const stateListeners = new Set();
  const writeListeners = new Set();
  let app = null;

  const kill = () => {
    app.controls.kill();
    app.isRunning = false;
    app.reportKill();
  };

  /** Runs a device control, which never settles after a kill. */
  const control = async promise => {
    await Promise.race([promise, app.killing]);
    await waitUntilIdle();
  };

  const advance = durationMs => control(app.controls.advance(durationMs));

  const launch = async (state = {}) => {
    const {services, controls} = createFakeDevice({
      backing,
      state,
      sendRequest: link.sendRequest,
    });
    let reportKill;
    const killing = new Promise(resolve => (reportKill = resolve));
    const runtime = createRuntime(
      interceptServices(services, (name, args, call) => {
        if (WRITE_OPERATIONS.includes(name)) {
          writeListeners.forEach(listener => listener(name, args));
        }
        const result = call();
        activity.track(Promise.race([result, killing]));
        return result;
      }),
    );
    runtime.store.subscribe(() =>
      stateListeners.forEach(listener => listener(runtime.store.getState())),
    );
    app = {services, controls, runtime, killing, reportKill, isRunning: true};
    await control(runtime.start());
    // The network status arrives after the launch, as it can on a phone.
    await advance(0);
  };

  /** Advances time only for as long as the thunk waits, as for a location fix. */
  const dispatch = async thunk => {
    const result = app.runtime.store.dispatch(thunk);
    let hasSettled = false;
    Promise.allSettled([result]).then(() => (hasSettled = true));
    await waitUntilIdle();
    for (let elapsedMs = 0; !hasSettled; elapsedMs += TIME_STEP_MS) {
      if (!app.isRunning) {
        throw new AppKilledError('The app was killed before the thunk settled');
      }
      if (elapsedMs > MAX_THUNK_DURATION_MS) {
        throw new Error(`The thunk has not settled after ${elapsedMs} ms`);
      }
      await advance(TIME_STEP_MS);
    }
    return result;
  };

  /** Calls `listener(name, args)` before each write to storage, the keychain or a file. */
  const subscribeToWrites = listener => {
    writeListeners.add(listener);
    return () => writeListeners.delete(listener);
  };

  const phone = {
    link,
    launch,
    kill,
    advance,
    dispatch,
    waitUntilIdle,
    subscribeToWrites,
    /** Calls `listener(state)` on each change, across restarts. */
    subscribeToState: listener => stateListeners.add(listener),
    isRunning: () => app.isRunning,
    getServices: () => app.services,
    getTimeMs: () => app.services.clock.getTimeMs(),
    update: state => control(app.controls.update(state)),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),
    restart: state => {
      kill();
      return launch(state);
    },
    /** Lets `writeCount` more writes happen, then kills the app. Returns a function that cancels it. */
    killAfterWrites: writeCount => {
      let remainingCount = writeCount;
      const unsubscribe = subscribeToWrites(() => {
        remainingCount -= 1;
        if (remainingCount < 0) {
          unsubscribe();
          kill();
        }
      });
      return unsubscribe;
    },
    get controls() {
      return app.controls;
    },
    get store() {
      return app.runtime.store;
    },
  };
  openPhones.add(phone);
  return phone;
};

export const closePhones = async () => {
  for (const phone of openPhones) {
    phone.kill();
    await phone.waitUntilIdle();
  }
  openPhones.clear();
};
