/** A clock that follows real time and can also be advanced. */
export const createFakeClock = ({state, waitForPendingWork}) => {
  const timers = new Set();
  let advancedMs = 0;
  let isStopped = false;

  const getMonotonicMs = () => performance.now() + advancedMs;

  const cancelTimer = timer => {
    clearTimeout(timer.handle);
    timers.delete(timer);
  };

  const runTimer = timer => {
    cancelTimer(timer);
    timer.callback();
  };

  const scheduleTimer = timer => {
    clearTimeout(timer.handle);
    const delayMs = Math.max(0, Math.ceil(timer.dueMs - getMonotonicMs()));
    timer.handle = setTimeout(() => runTimer(timer), delayMs);
  };

  /** `advance` does not wait after an `isBatched` timer, so React renders once for the batch. */
  const setTimer = (callback, delayMs, {isBatched = false} = {}) => {
    const timer = {callback, isBatched, dueMs: getMonotonicMs() + delayMs};
    if (!isStopped) {
      timers.add(timer);
      scheduleTimer(timer);
    }
    return () => cancelTimer(timer);
  };

  // The wall clock's share of `advancedMs` that the device state does not hold yet.
  let unsavedMs = 0;

  const skipTo = monotonicMs => {
    const skippedMs = Math.max(0, monotonicMs - getMonotonicMs());
    advancedMs += skippedMs;
    unsavedMs += skippedMs;
  };

  const jumpWallClock = deltaMs =>
    state.update({wallClockOffsetMs: state.get().wallClockOffsetMs + deltaMs});

  const findDueTimer = endMs =>
    [...timers]
      .filter(timer => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];

  /** Runs the timers that are due within `durationMs`, in order. */
  const advance = async durationMs => {
    const endMs = getMonotonicMs() + durationMs;
    await waitForPendingWork();
    for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
      skipTo(timer.dueMs);
      runTimer(timer);
      if (!timer.isBatched) {
        await waitForPendingWork();
      }
    }
    await waitForPendingWork();
    skipTo(endMs);
    timers.forEach(scheduleTimer);

    const skippedMs = unsavedMs;
    unsavedMs = 0;
    await jumpWallClock(skippedMs);
  };

  return {
    service: {
      getTimeMs: () =>
        Math.round(Date.now() + state.get().wallClockOffsetMs + unsavedMs),
      getMonotonicMs,
      setTimer,
    },
    advance,
    jumpWallClock,
    stop: () => {
      isStopped = true;
      timers.forEach(cancelTimer);
    },
  };
};
