import {Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getVersion} from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

export const device = {
  platform: Platform.OS,
  getAppVersion: () => getVersion(),
  getLocale: () => ({
    languageCode: getLocales()[0].languageCode,
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock(),
  }),
  openUrl: url => Linking.openURL(url),
  hideSplashScreen: () => BootSplash.hide({fade: true}),
};
