const createKeychainModule = () => {
  const entries = new Map();
  return {
    getGenericPasswordForOptions: async ({service}) =>
      entries.get(service) ?? false,
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        entries.set(service, {service, username, password});
        return {service};
      },
    ),
    resetGenericPasswordForOptions: async ({service}) => {
      entries.delete(service);
      return true;
    },
  };
};

/** The native modules that need no more than default answers. */
export const createSystemModules = () => ({
  ImagePicker: {launchImageLibrary: jest.fn()},
  RNBootSplash: {getConstants: () => ({}), hide: jest.fn(async () => {})},
  RNCClipboard: {setString: jest.fn()},
  RNCGeolocation: {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({type: 'none', isConnected: false})),
  },
  RNDeviceInfo: {
    appVersion: '1.0.0',
    getFreeDiskStorage: jest.fn(async () => 5_000_000_000),
    isLocationEnabled: jest.fn(async () => true),
  },
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  RNDocumentViewer: {viewDocument: jest.fn(async () => null)},
  RNGetRandomValues: {
    getRandomBase64: byteCount =>
      require('node:crypto').randomBytes(byteCount).toString('base64'),
  },
  RNKeychainManager: createKeychainModule(),
  RNLocalize: {
    getCountry: () => 'IN',
    getLocales: () => [{languageCode: 'en', countryCode: 'GB'}],
    getNumberFormatSettings: () => ({decimalSeparator: '.'}),
    uses24HourClock: () => false,
  },
  RNMapsAirModule: {},
  RNPermissions: {},
});
