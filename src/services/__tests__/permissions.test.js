import {setUpPhone} from './nativeModules/setUpPhone';

// The library's JavaScript differs by platform file, so its API is mocked.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const setUp = platform => ({
  ...setUpPhone(platform),
  ...require('../permissions'),
  library: require('react-native-permissions'),
});

test.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
])('on %s, %s requests %s', async (platform, name, expected) => {
  const {permissions, library} = setUp(platform);

  await permissions.request(name);

  expect(library.request).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the result %s becomes %s', async (result, expected) => {
  const {permissions, library} = setUp('ios');
  library.check.mockResolvedValue(result);

  expect(await permissions.check('camera')).toBe(expected);
});

describe('location', () => {
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'on Android, fine %s and coarse %s is %s',
    async (fine, coarse, expected) => {
      const {permissions, library} = setUp('android');
      library.requestMultiple.mockResolvedValue({
        [FINE]: fine,
        [COARSE]: coarse,
      });

      expect(await permissions.request('location')).toBe(expected);
    },
  );

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('on iOS, %s accuracy is %s', async (accuracy, expected) => {
    const {permissions, library} = setUp('ios');
    library.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await permissions.check('location')).toBe(expected);
  });

  test('on iOS, accuracy is not read without the permission', async () => {
    const {permissions, library} = setUp('ios');
    library.check.mockResolvedValue('denied');
    library.checkLocationAccuracy.mockRejectedValue(
      new Error("Location permission hasn't been requested first"),
    );

    expect(await permissions.check('location')).toBe('denied');
  });

  test('on iOS, a request asks for full accuracy', async () => {
    const {permissions, library} = setUp('ios');

    await permissions.request('location');

    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'VisitVerification',
    });
  });

  test.each(['android', 'ios'])(
    'on %s, disabled location services are servicesOff',
    async platform => {
      const {permissions, modules} = setUp(platform);
      modules.RNDeviceInfo.isLocationEnabled.mockResolvedValue(false);

      expect(await permissions.check('location')).toBe('servicesOff');
    },
  );
});

test.each([
  ['android', 'check', 1, 'granted'],
  ['android', 'check', 0, 'denied'],
  ['android', 'request', 1, 'granted'],
  ['android', 'request', 0, 'blocked'],
  ['ios', 'check', 0, 'granted'],
  ['ios', 'request', 0, 'granted'],
])(
  'on %s, %s of notifications with authorizationStatus %i is %s',
  async (platform, operation, authorizationStatus, expected) => {
    const {permissions, modules} = setUp(platform);
    const {getNotificationSettings, requestPermission} =
      modules.NotifeeApiModule;
    getNotificationSettings.mockResolvedValue({authorizationStatus});
    requestPermission.mockResolvedValue({authorizationStatus});

    expect(await permissions[operation]('notifications')).toBe(expected);
  },
);

test.each([
  ['android', 'camera', 'blocked', 'application'],
  ['android', 'notifications', 'blocked', 'notifications'],
  ['ios', 'location', 'servicesOff', 'application'],
])(
  'on %s, %s %s opens the %s settings',
  async (platform, name, status, expected) => {
    const {permissions, library} = setUp(platform);

    await permissions.openSettings(name, status);

    expect(library.openSettings).toHaveBeenCalledWith(expected);
  },
);

test('on Android, servicesOff opens the location settings', async () => {
  const {permissions, reactNative} = setUp('android');

  await permissions.openSettings('location', 'servicesOff');

  expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
