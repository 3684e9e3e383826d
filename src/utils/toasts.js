import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

import i18n from '@translations/i18n';

const VISIBILITY_MS = {success: 3000, info: 4500, error: 6000};

const getFallbackCode = status => {
  if (status >= 500) {
    return 'server_error';
  }
  return status >= 400 ? 'request_refused' : 'unknown';
};

/** Returns the `errors.<code>` text for an error. Its `details` fill the placeholders. */
export const getErrorMessage = ({code, status, details}) =>
  i18n.t([`errors.${code}`, `errors.${getFallbackCode(status)}`], {
    replace: details,
  });

/** `type` is 'success', 'info' or 'error'. */
export const showToast = (message, type = 'success') => {
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = error =>
  showToast(getErrorMessage(error), 'error');
