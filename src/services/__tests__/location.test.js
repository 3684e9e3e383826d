import {setUpPhone} from './nativeModules/setUpPhone';

const POSITION = {
  coords: {latitude: 18.52, longitude: 73.85, accuracy: 12},
  timestamp: 1_700_000_000_000.4,
  mocked: true,
};

const startWatch = () => {
  const phone = setUpPhone('ios');
  const onFix = jest.fn();
  const stop = require('../location').createLocation().watch(onFix);
  return {...phone, native: phone.modules.RNCGeolocation, onFix, stop};
};

test('translates a position into a fix', () => {
  const {emit, onFix} = startWatch();

  emit('geolocationDidChange', POSITION);

  expect(onFix).toHaveBeenCalledWith({
    lat: 18.52,
    lng: 73.85,
    accuracyM: 12,
    timestampMs: 1_700_000_000_000,
    isMocked: true,
  });
});

test('drops a position with a negative accuracy', () => {
  const {emit, onFix} = startWatch();

  emit('geolocationDidChange', {...POSITION, coords: {accuracy: -1}});

  expect(onFix).not.toHaveBeenCalled();
});

test('keeps watching after a temporary error', () => {
  const {emit, onFix} = startWatch();

  emit('geolocationError', {code: 2, message: 'Location not available'});
  emit('geolocationDidChange', POSITION);

  expect(onFix).toHaveBeenCalledTimes(1);
});

test('requests uncached, accurate updates every second', () => {
  expect(startWatch().native.startObserving).toHaveBeenCalledWith({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
    interval: 1000,
  });
});

test('leaves the permission prompt to the permissions adapter', () => {
  expect(startWatch().native.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test('the returned function stops the native watch', () => {
  const {native, stop} = startWatch();

  stop();

  expect(native.stopObserving).toHaveBeenCalledTimes(1);
});
