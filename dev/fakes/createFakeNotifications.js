export const createFakeNotifications = ({state, clock, recordEvent}) => {
  const pressListeners = new Set();
  let visibleNotification = null;

  const setNotification = notification => {
    visibleNotification = notification;
    recordEvent('notifications', {notification, timeMs: clock.getTimeMs()});
  };

  return {
    service: {
      showVisit: async notification => {
        const {platform, isAppActive} = state.get();
        if (platform !== 'android') {
          return;
        }
        if (!visibleNotification && !isAppActive) {
          throw new Error(
            'A foreground service cannot start while isAppActive is false',
          );
        }
        setNotification(notification);
      },
      hideVisit: async () => {
        if (visibleNotification) {
          setNotification(null);
        }
      },
      subscribeToPress: listener => {
        pressListeners.add(listener);
        return () => pressListeners.delete(listener);
      },
    },
    getNotification: () => visibleNotification,
    pressNotification: () => pressListeners.forEach(listener => listener()),
  };
};
