import {
  MAX_ATTEMPT_COUNT,
  MAX_BACKOFF_MS,
  calculateBackoffMs,
  isRetryableStatus,
} from '@domain/backoff';

const LOCAL_FILE_ERROR_CODES = ['file_missing', 'file_changed'];

/** Whether repeating the job unchanged would fail in the same way. */
const isRefusal = error => {
  if (error.status) {
    return !isRetryableStatus(error.status) && !isResumable(error);
  }
  return LOCAL_FILE_ERROR_CODES.includes(error.code);
};

/** Whether a transfer can continue from the server's offset after `error`. */
export const isResumable = error =>
  error.code === 'offline' || error.code === 'offset_mismatch';

/** Whether `error` says nothing about the job: the phone is offline or must sign in. */
const isUncounted = (error, isConnected) =>
  error.status === 401 ||
  error.code === 'sign_in_expired' ||
  error.code === 'captive_portal' ||
  (error.code === 'offline' && !isConnected);

/** Returns `job` after an attempt that failed with `error`. */
export const applyFailure = (job, error, isConnected) => {
  if (isUncounted(error, isConnected)) {
    return job;
  }
  const attempts = job.attempts + 1;
  const isRefused = isRefusal(error);
  return {
    ...job,
    attempts,
    isRefused,
    lastError: error.status >= 500 ? 'server_error' : (error.code ?? 'unknown'),
    state: isRefused || attempts >= MAX_ATTEMPT_COUNT ? 'failed' : 'pending',
  };
};

export const calculateRetryDelayMs = (attemptCount, error) => {
  const retryAfterMs = (error.details?.retryAfterSeconds ?? 0) * 1000;
  return Math.min(
    Math.max(calculateBackoffMs(attemptCount), retryAfterMs),
    MAX_BACKOFF_MS,
  );
};
