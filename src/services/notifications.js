import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';

const VISIT_ID = 'visit';

const displayVisit = async ({title, body, channelName, startedAtMs}) => {
  const channelId = await notifee.createChannel({
    id: VISIT_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: VISIT_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      timestamp: startedAtMs,
      pressAction: {id: 'default'},
    },
  });
};

/** Registers notifee's handlers, which must exist before its first event. */
export const createNotifications = () => {
  const pressListeners = new Set();
  let isServiceRunning = false;
  let finishServiceTask = () => {};

  const handleEvent = async ({type}) => {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener());
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // While this headless task is pending, JS timers run in the background.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  return {
    showVisit: async content => {
      if (Platform.OS !== 'android') {
        return;
      }
      // Android 14 would throw inside the service, which crashes the app.
      if (!isServiceRunning && AppState.currentState !== 'active') {
        throw new Error(
          `The microphone service cannot start while AppState is ${AppState.currentState}`,
        );
      }
      await displayVisit(content);
      isServiceRunning = true;
    },
    hideVisit: async () => {
      isServiceRunning = false;
      await notifee.stopForegroundService();
      finishServiceTask();
    },
    subscribeToPress: listener => {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
};
