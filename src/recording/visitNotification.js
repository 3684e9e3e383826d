import i18n from '@translations/i18n';

/** Starts or updates the foreground service. The borrower's name stays off the lock screen. */
export const showVisitNotification = (notifications, status, startedAtMs) =>
  notifications.showVisit({
    title: i18n.t(`notification.${status}.title`),
    body: i18n.t(`notification.${status}.body`),
    channelName: i18n.t('notification.channelName'),
    startedAtMs,
  });
