import {setUpPhone} from './nativeModules/setUpPhone';

const SAFE_AREA = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

// Metro resolves the package to its source. Jest would load the compiled build as a second copy.
jest.mock('react-native-reanimated', () =>
  jest.requireActual('react-native-reanimated/src'),
);

let stopApp;

afterEach(() => stopApp());

/** Runs index.js, and mounts the component that it registers. */
const boot = platform => {
  const {modules, reactNative} = setUpPhone(platform);
  const {AppRegistry} = reactNative;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('react-native-gesture-handler/jestSetup');
  require('../../../index');

  const [appName, getRoot] = registerComponent.mock.lastCall;
  const {fireEvent, render} = require('@testing-library/react-native/pure');
  const view = render(require('react').createElement(getRoot()));
  fireEvent(view.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: SAFE_AREA,
  });

  const {services} = view.UNSAFE_getByType(require('../../App').default).props;
  stopApp = () => {
    view.unmount();
    return require('../../getRuntime').getRuntime(services).stop();
  };
  return {appName, modules, view};
};

test.each(['android', 'ios'])(
  'on %s, index.js boots to the sign-in screen',
  async platform => {
    const {appName, modules, view} = boot(platform);

    await view.findByText('Sign in to Doorstep', {}, {timeout: 60_000});

    expect(appName).toBe('Doorstep');
    expect(modules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
  },
);
