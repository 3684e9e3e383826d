const FIRST_FIX_DELAY_MS = 20;
const FIX_INTERVAL_MS = 1000;

export const createFakeLocation = ({state, clock}) => {
  const createFix = ({lat, lng, ageMs = 0}) => ({
    lat,
    lng,
    accuracyM: state.get().accuracyM,
    timestampMs: clock.getTimeMs() - ageMs,
    isMocked: state.get().isLocationMocked,
  });

  const watch = onFix => {
    let cancelTimer;

    const deliverFix = point => {
      cancelTimer = clock.setTimer(
        () => deliverFix(state.get().position),
        FIX_INTERVAL_MS,
      );
      if (point && state.get().permissions.location === 'granted') {
        onFix(createFix(point));
      }
    };

    cancelTimer = clock.setTimer(
      () => deliverFix(state.get().cachedFix ?? state.get().position),
      FIRST_FIX_DELAY_MS,
    );
    return () => cancelTimer();
  };

  return {watch};
};
