import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'VisitVerification';

const ANDROID_LOCATION = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];

const convertResult = result =>
  result === RESULTS.UNAVAILABLE ? 'blocked' : result;

const createHandler = permission => ({
  check: async () => convertResult(await check(permission)),
  request: async () => convertResult(await request(permission)),
});

const convertAndroidLocation = results => {
  const [fine, coarse] = ANDROID_LOCATION.map(name => results[name]);
  return fine !== RESULTS.GRANTED && coarse === RESULTS.GRANTED
    ? 'approximate'
    : convertResult(fine);
};

/** `getAccuracy` rejects unless the permission is granted. */
const convertIosLocation = async (result, getAccuracy) => {
  if (result !== RESULTS.GRANTED) {
    return convertResult(result);
  }
  return (await getAccuracy()) === 'full' ? 'granted' : 'approximate';
};

const isAuthorized = ({authorizationStatus}) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED;

const HANDLERS = {
  android: {
    camera: createHandler(ANDROID.CAMERA),
    microphone: createHandler(ANDROID.RECORD_AUDIO),
    location: {
      check: async () =>
        convertAndroidLocation(await checkMultiple(ANDROID_LOCATION)),
      request: async () =>
        convertAndroidLocation(await requestMultiple(ANDROID_LOCATION)),
    },
    notifications: {
      check: async () =>
        isAuthorized(await notifee.getNotificationSettings())
          ? 'granted'
          : 'denied',
      // notifee cannot tell whether the system would prompt again, and the
      // settings screen works in both cases.
      request: async () =>
        isAuthorized(await notifee.requestPermission()) ? 'granted' : 'blocked',
    },
  },
  ios: {
    camera: createHandler(IOS.CAMERA),
    microphone: createHandler(IOS.MICROPHONE),
    location: {
      check: async () =>
        convertIosLocation(
          await check(IOS.LOCATION_WHEN_IN_USE),
          checkLocationAccuracy,
        ),
      request: async () =>
        convertIosLocation(await request(IOS.LOCATION_WHEN_IN_USE), () =>
          requestLocationAccuracy({purposeKey: FULL_ACCURACY_PURPOSE_KEY}),
        ),
    },
    // The audio background mode needs no notification.
    notifications: {check: () => 'granted', request: () => 'granted'},
  },
};

const resolveStatus = async (name, operation) => {
  // With location services off, iOS reports the permission as blocked.
  if (name === 'location' && !(await isLocationEnabled())) {
    return 'servicesOff';
  }
  return HANDLERS[Platform.OS][name][operation]();
};

export const permissions = {
  check: name => resolveStatus(name, 'check'),
  request: name => resolveStatus(name, 'request'),
  openSettings: (name, status) => {
    // iOS has no public link to the Location Services switch.
    if (status === 'servicesOff' && Platform.OS === 'android') {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return openSettings(
      name === 'notifications' ? 'notifications' : 'application',
    );
  },
};
