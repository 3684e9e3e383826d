import {setImmediate, setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;

/** Counts I/O in progress, so that a test can wait for its end instead of sleeping. */
export const createActivity = () => {
  const pendingOperations = new Set();
  return {
    track: promise => {
      const operation = Promise.allSettled([promise]).then(() =>
        pendingOperations.delete(operation),
      );
      pendingOperations.add(operation);
      return promise;
    },
    waitUntilIdle: async () => {
      do {
        await Promise.all(pendingOperations);
        await setImmediate();
      } while (pendingOperations.size > 0);
    },
  };
};

/** Polls a condition of another process. */
export const waitUntil = async isTrue => {
  while (!(await isTrue())) {
    await setTimeout(POLL_INTERVAL_MS);
  }
};
