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
        if (state.get().platform === 'android') {
          setNotification(notification);
        }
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
