import notifee from '@notifee/react-native';

export const battery = {
  isOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
  openSettings: () => notifee.openBatteryOptimizationSettings(),
};
