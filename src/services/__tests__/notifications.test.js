import {setUpPhone} from './nativeModules/setUpPhone';

const CONTENT = {
  title: 'Recording',
  body: 'Tap to open the visit',
  channelName: 'Visits',
  startedAtMs: 1_700_000_000_000,
};
const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const EVENT_TYPES = {dismissed: 0, press: 1};

const setUp = (platform = 'android') => {
  const phone = setUpPhone(platform);
  const taskProviders = {};
  jest
    .spyOn(phone.reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => {
      taskProviders[name] = provider;
    });
  return {
    ...phone,
    native: phone.modules.NotifeeApiModule,
    notifications: require('../notifications').createNotifications(),
    runHeadlessTask: (name, data) => taskProviders[name]()(data),
  };
};

test('showVisit starts a microphone service with a chronometer', async () => {
  const {notifications, native} = setUp();

  await notifications.showVisit(CONTENT);

  expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Recording',
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [128],
      ongoing: true,
      showChronometer: true,
      timestamp: 1_700_000_000_000,
      pressAction: {launchActivity: 'default'},
    },
  });
});

test('showVisit refuses to start the service in the background', async () => {
  const {notifications, native, reactNative} = setUp();
  reactNative.AppState.currentState = 'background';

  await expect(notifications.showVisit(CONTENT)).rejects.toThrow('background');
  expect(native.displayNotification).not.toHaveBeenCalled();
});

test('showVisit updates a running service in the background', async () => {
  const {notifications, native, reactNative} = setUp();
  await notifications.showVisit(CONTENT);
  reactNative.AppState.currentState = 'background';

  await notifications.showVisit({...CONTENT, title: 'Paused'});

  const [[first], [second]] = native.displayNotification.mock.calls;
  expect(second).toMatchObject({id: first.id, title: 'Paused'});
});

test('the service task is pending until hideVisit', async () => {
  const {notifications, runHeadlessTask} = setUp();
  const onFinish = jest.fn();
  runHeadlessTask(SERVICE_TASK_NAME, {}).then(onFinish);
  await notifications.showVisit(CONTENT);
  expect(onFinish).not.toHaveBeenCalled();

  await notifications.hideVisit();

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('hideVisit stops the service without an earlier showVisit', async () => {
  const {notifications, native} = setUp();

  await notifications.hideVisit();

  expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('iOS shows no notification', async () => {
  const {notifications, native} = setUp('ios');

  await notifications.showVisit(CONTENT);

  expect(native.displayNotification).not.toHaveBeenCalled();
});

describe.each([
  ['foreground', (phone, event) => phone.emit(EVENT_NAME, event)],
  ['background', (phone, event) => phone.runHeadlessTask(EVENT_NAME, event)],
])('in the %s', (_, sendEvent) => {
  test.each([
    ['press', 1],
    ['dismissed', 0],
  ])('a %s event calls the listener %i times', async (typeName, callCount) => {
    const phone = setUp();
    const listener = jest.fn();
    phone.notifications.subscribeToPress(listener);

    await sendEvent(phone, {type: EVENT_TYPES[typeName], detail: {}});

    expect(listener).toHaveBeenCalledTimes(callCount);
  });
});
