import {setUpPhone} from './nativeModules/setUpPhone';

const setUp = (platform = 'android', settings = {}) => ({
  ...setUpPhone(platform),
  services: require('../createServices').createServices({
    apiUrl: 'https://doorstep.example/',
    ...settings,
  }),
});

test('refuses an API address that is not HTTPS', () => {
  expect(() => setUp('ios', {apiUrl: 'http://doorstep.example'})).toThrow(
    'API_URL must be an HTTPS origin',
  );
});

test.each([
  ['android', undefined, false],
  ['android', 'key', true],
  ['ios', undefined, true],
])('on %s with Maps key %j, having a map is %j', (platform, key, expected) => {
  const {services} = setUp(platform, {googleMapsApiKey: key});

  expect(services.views.Map !== null).toBe(expected);
});

test('device reports the version and the locale', () => {
  const {device} = setUp().services;

  expect(device.getAppVersion()).toBe('1.0.0');
  expect(device.getLocale()).toEqual({
    languageCode: 'en',
    countryCode: 'IN',
    decimalSeparator: '.',
    uses24HourClock: false,
  });
});

test('clipboard sets the text', () => {
  const {services, modules} = setUp();

  services.clipboard.setText('8884.88');

  expect(modules.RNCClipboard.setString).toHaveBeenCalledWith('8884.88');
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, battery optimization is %j', async (platform, expected) => {
  const {battery} = setUp(platform).services;

  expect(await battery.isOptimizationEnabled()).toBe(expected);
});

test('appState reports only the active state as active', () => {
  const {services, reactNative} = setUp();
  const listener = jest.fn();
  services.appState.subscribe(listener);

  const [, onChange] = reactNative.AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => onChange(state));

  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

test('a cancelled timer does not fire', () => {
  const {clock} = setUp().services;
  jest.useFakeTimers();
  const fired = [];
  clock.setTimer(() => fired.push('kept'), 1000);
  const cancel = clock.setTimer(() => fired.push('cancelled'), 1000);

  cancel();
  jest.advanceTimersByTime(1000);
  jest.useRealTimers();

  expect(fired).toEqual(['kept']);
});
