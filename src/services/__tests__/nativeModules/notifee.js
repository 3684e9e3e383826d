const AUTHORIZED = {authorizationStatus: 1};

export const createNotifeeModule = () => ({
  ANDROID_API_LEVEL: 34,
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getNotificationSettings: jest.fn(async () => AUTHORIZED),
  isBatteryOptimizationEnabled: jest.fn(async () => true),
  openBatteryOptimizationSettings: jest.fn(async () => {}),
  requestPermission: jest.fn(async () => AUTHORIZED),
  stopForegroundService: jest.fn(async () => {}),
});
