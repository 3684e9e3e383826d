/** Less missing audio than this is the delivery delay of a buffer or two. */
const MIN_MISSING_MS = 250;

/**
 * A visit's gaps, reported to `onChange(gaps)`. Gaps are detected by arrival time, so a
 * stalled JavaScript thread looks like one until its late buffers arrive in a burst.
 */
export const createGapLog = onChange => {
  let gaps = [];
  let lastGap = null;
  let soundSinceGapMs = 0;

  const listOtherGaps = gap =>
    gaps.filter(({offsetMs}) => offsetMs !== gap.offsetMs);

  return {
    /** Adds a gap, or updates the one that began at the same offset. */
    putGap: gap => {
      gaps = [...listOtherGaps(gap), gap];
      lastGap = gap;
      soundSinceGapMs = 0;
      onChange(gaps);
    },

    /** Withdraws the last gap once the sound delivered since covers it. */
    reportSound: (offsetMs, durationMs) => {
      soundSinceGapMs += durationMs;
      if (
        lastGap &&
        offsetMs - lastGap.offsetMs - soundSinceGapMs < MIN_MISSING_MS
      ) {
        gaps = listOtherGaps(lastGap);
        lastGap = null;
        onChange(gaps);
      }
    },
  };
};
