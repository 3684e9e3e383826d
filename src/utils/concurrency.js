/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export const createSerialRunner = () => {
  let previousTask = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    // The caller of `task` receives its rejection; later tasks still run.
    previousTask = result.catch(() => {});
    return result;
  };
};

/** Wraps `operation` so that a call made while it is running shares that run's result. */
export const createSingleFlight = operation => {
  let runningResult = null;
  return (...parameters) => {
    runningResult ??= operation(...parameters).finally(() => {
      runningResult = null;
    });
    return runningResult;
  };
};
