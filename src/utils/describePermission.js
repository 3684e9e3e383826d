import {PERMISSION_ICONS} from '@constants/permissions';
import i18n from '@translations/i18n';

/** Explains the first missing permission of a `usePermissions` result. */
export const describePermission = ({missingName, statuses, canPrompt}) => {
  const status = statuses[missingName];
  const topic = ['approximate', 'servicesOff'].includes(status)
    ? status
    : missingName;
  return {
    icon: PERMISSION_ICONS[missingName],
    title: i18n.t(`permission.${topic}.title`),
    reason: i18n.t(`permission.${topic}.reason`),
    settingsSteps: canPrompt(missingName)
      ? null
      : i18n.t(`permission.${topic}.settingsSteps`),
  };
};
