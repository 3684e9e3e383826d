import 'react-native-gesture-handler/jestSetup';
import {
  act,
  cleanup,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {writeSignIn} from '@api/credentials';

import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import App from '../../src/App';
import {getRuntime} from '../../src/getRuntime';
import {OFFICER} from './buildRecords';
import {createFakeApi} from './createFakeApi';
import {fakeTimerHost} from './fakeTimerHost';

/** The local time on the fake device's clock at launch. */
const LAUNCH_TIME = '2027-01-10T10:42';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);

// Timers advance only inside Testing Library's waits, so every update happens within `act`.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

let runningApps = [];

afterEach(async () => {
  cleanup();
  for (const {runtime, controls} of runningApps) {
    await runtime.stop();
    controls.kill();
  }
  runningApps = [];
});

const writeDatabase = (services, name, entries) =>
  services.storage
    .open(name)
    .setMany(
      Object.fromEntries(
        [['formatVersion', 1], ...entries].map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    );

const seedDevice = async (services, {isSignedIn, records, deviceValues}) => {
  await writeDatabase(services, 'device', Object.entries(deviceValues));
  await writeDatabase(
    services,
    `officer-${OFFICER.id}`,
    Object.entries(records).flatMap(([type, items]) =>
      items.map(record => [`${type}:${record.id}`, record]),
    ),
  );
  if (isSignedIn) {
    await writeSignIn(services.keychain, {
      officer: OFFICER,
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    });
  }
};

/**
 * Launches the real App on the fake device, and resolves once the launch has settled.
 *
 * @param {object} [options]
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.records] Stored `cases`, `sessions`, `media`, `jobs` and `meta`, as arrays.
 * @param {object} [options.deviceValues] The stored `settings` and `config`.
 * @param {object} [options.deviceState] See dev/fakes/createDeviceState.js.
 * @param {object} [options.routes] See `createFakeApi`.
 */
export const renderApp = async ({
  isSignedIn = true,
  records = {},
  deviceValues = {},
  deviceState = {},
  routes = {},
} = {}) => {
  const api = createFakeApi(routes);
  const {services, controls} = createFakeDevice({
    host: fakeTimerHost,
    sendRequest: api.sendRequest,
    state: {wallClockOffsetMs: Date.parse(LAUNCH_TIME) - Date.now()},
  });
  await seedDevice(services, {isSignedIn, records, deviceValues});
  await controls.update(deviceState);

  const mountApp = () =>
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <App services={services} />
      </SafeAreaProvider>,
    );
  mountApp();
  const runtime = getRuntime(services);
  runningApps.push({runtime, controls});

  /** Advances the device's clock, and waits for the work that follows. */
  const advance = durationMs =>
    act(async () => {
      await controls.advance(durationMs);
      // React Query notifies its observers from a 0 ms timer.
      await jest.advanceTimersByTimeAsync(0);
    });
  await advance(0);
  await advance(0);

  const user = userEvent.setup();
  return {
    api,
    services,
    controls,
    store: runtime.store,
    user,
    advance,
    /** Replaces the React tree, as Android does when it recreates the activity. */
    remount: () => {
      screen.unmount();
      mountApp();
    },
    updateDevice: changes => act(() => controls.update(changes)),
    /** Presses the element with `role` and the accessible `name`, once it appears. */
    press: async (name, role = 'button') =>
      user.press(await screen.findByRole(role, {name})),
  };
};
