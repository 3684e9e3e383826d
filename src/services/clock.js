/* global performance */

export const clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
