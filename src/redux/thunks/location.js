/** Starts the shared location watch, and returns the function that releases it. */
export const acquireLocation =
  () =>
  (dispatch, getState, {locationTracker}) =>
    locationTracker.acquire();

export const restartLocationSearch =
  () =>
  (dispatch, getState, {locationTracker}) =>
    locationTracker.restartSearch();
