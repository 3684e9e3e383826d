import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

import i18n from '@translations/i18n';

const VISIBILITY_MS = {success: 3000, info: 4500, error: 6000};

/** Returns the `errors.<code>` text for an error. Its `details` fill the placeholders. */
export const getErrorMessage = ({code, status, details}) => {
  const fallbackCode = status >= 500 ? 'server_error' : 'unknown';
  return i18n.t([`errors.${code}`, `errors.${fallbackCode}`], {
    replace: details,
  });
};

/** `type` is 'success', 'info' or 'error'. */
export const showToast = (message, type = 'success') => {
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = error =>
  showToast(getErrorMessage(error), 'error');
