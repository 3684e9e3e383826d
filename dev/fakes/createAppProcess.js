/** Models the app's process: after `kill`, no call starts, settles or writes. */
export const createAppProcess = backing => {
  let isKilled = false;
  const waitForever = () => new Promise(() => {});

  const guardPromise = promise =>
    promise.finally(() => isKilled && waitForever());

  return {
    backing: {
      ...backing,
      write: changes => (isKilled ? waitForever() : backing.write(changes)),
    },

    guardPromise,

    guardFunction:
      operation =>
      (...args) =>
        isKilled ? waitForever() : guardPromise(operation(...args)),

    kill: () => {
      isKilled = true;
    },
  };
};
