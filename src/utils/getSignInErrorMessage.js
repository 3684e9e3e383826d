import i18n from '@translations/i18n';

import {getErrorMessage} from './toasts';

/** Adds the attempts left, or the time to wait, to a sign-in error that reports one. */
export const getSignInErrorMessage = error => {
  const {attemptsLeft, retryAfterSeconds} = error.details ?? {};
  if (error.code === 'code_incorrect') {
    return attemptsLeft > 0
      ? i18n.t('auth.code.incorrect', {count: attemptsLeft})
      : i18n.t('errors.code_locked');
  }
  if (error.code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('auth.rateLimited', {
      count: Math.ceil(retryAfterSeconds / 60),
    });
  }
  return getErrorMessage(error);
};
