/** The services that only read the device state or record what the app asked for. */
export const createFakePlatform = ({state, recordEvent}) => ({
  device: {
    get platform() {
      return state.get().platform;
    },
    getAppVersion: () => state.get().appVersion,
    getLocale: () => state.get().locale,
    openUrl: async url => recordEvent('openedUrls', url),
    hideSplashScreen: async () => {},
  },

  appState: {
    subscribe: listener => state.subscribeToKey('isAppActive', listener),
  },

  clipboard: {setText: text => recordEvent('clipboard', text)},

  battery: {
    isOptimizationEnabled: async () =>
      state.get().platform === 'android' && state.get().isBatteryOptimized,
    openSettings: async () => recordEvent('openedSettings', 'battery'),
  },

  permissions: {
    check: async name => state.get().permissions[name],
    request: async name => {
      const {permissions, permissionAnswers} = state.get();
      if (permissions[name] === 'denied') {
        await state.update({permissions: {[name]: permissionAnswers[name]}});
      }
      return state.get().permissions[name];
    },
    openSettings: async name => recordEvent('openedSettings', name),
  },

  documentViewer: {
    open: async request => {
      const {canOpenDocuments} = state.get();
      if (canOpenDocuments) {
        recordEvent('openedDocuments', request);
      }
      return canOpenDocuments;
    },
  },
});
