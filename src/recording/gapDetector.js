const SILENCE_TIMEOUT_MS = 3000;
const CALL_SILENCE_TIMEOUT_MS = 500;

/** An interruption explains a silence that begins at most this long after it. */
const INTERRUPTION_WINDOW_MS = 3000;

/**
 * Finds the periods without audio. Times are offsets from the start of the visit.
 *
 * A gap is defined by the audio alone: no buffers on iOS, or all-zero buffers on Android.
 * An interruption only labels it, because a music app reports one without muting us.
 */
export const createGapDetector = () => {
  let lastSoundMs = 0;
  let interruption = null;

  const isCall = () =>
    interruption !== null &&
    interruption.beganMs >= lastSoundMs - INTERRUPTION_WINDOW_MS;

  /** Returns the gap that lasts until `offsetMs`, or null while audio arrives. */
  const getOpenGap = offsetMs => {
    const durationMs = offsetMs - lastSoundMs;
    const timeoutMs = isCall() ? CALL_SILENCE_TIMEOUT_MS : SILENCE_TIMEOUT_MS;
    if (durationMs < timeoutMs) {
      return null;
    }
    const reason = isCall() ? 'call' : 'silence';
    return {offsetMs: lastSoundMs, durationMs, reason};
  };

  return {
    getOpenGap,

    /** Returns the gap that this sound ends, or null. */
    reportSound: offsetMs => {
      const gap = getOpenGap(offsetMs);
      lastSoundMs = offsetMs;
      if (gap) {
        interruption = null;
      }
      return gap;
    },

    reportInterruption: (type, offsetMs) => {
      if (type === 'began') {
        interruption = {beganMs: offsetMs, endedMs: null};
      } else if (interruption) {
        interruption.endedMs = offsetMs;
      }
    },

    /** Returns 'recording', 'call', or 'silent' when audio is missing without a call. */
    getStatus: offsetMs => {
      const gap = getOpenGap(offsetMs);
      if (!gap) {
        return 'recording';
      }
      const isDuringCall =
        gap.reason === 'call' &&
        (interruption.endedMs === null ||
          offsetMs - interruption.endedMs < SILENCE_TIMEOUT_MS);
      return isDuringCall ? 'call' : 'silent';
    },
  };
};
