import {MAX_GOOD_ACCURACY_M} from '@domain/location';
import {getTimestamp} from '@utils/clock';

const SEARCH_TIMEOUT_MS = 30_000;
const MAX_DELIVERY_DELAY_MS = 10_000;
const MAX_FIX_AGE_MS = 30_000;

const isAccurate = fix => fix.accuracyM <= MAX_GOOD_ACCURACY_M;

/**
 * Rejects cached fixes. Satellite time differs from a wrong phone clock, so a fix also
 * counts as live when its timestamp has advanced in step with the monotonic clock.
 */
const isLiveFix = (fix, previousFix, timeMs) => {
  if (Math.abs(timeMs - fix.timestampMs) <= MAX_DELIVERY_DELAY_MS) {
    return true;
  }
  if (!previousFix || fix.timestampMs <= previousFix.timestampMs) {
    return false;
  }
  const timestampDeltaMs = fix.timestampMs - previousFix.timestampMs;
  const deliveryDeltaMs = fix.receivedAtMs - previousFix.receivedAtMs;
  return Math.abs(timestampDeltaMs - deliveryDeltaMs) <= MAX_DELIVERY_DELAY_MS;
};

/**
 * Shares one location watch between its users, and applies the best-fix rule.
 * `onChange({status, fix})` reports 'idle', 'searching', 'ready' or 'unavailable'.
 */
export const createLocationTracker = ({location, clock, onChange}) => {
  let watch = null;
  let userCount = 0;
  let waitingResolvers = [];

  // The monotonic clock stops while the phone sleeps, and the wall clock can be set back.
  const isFresh = fix =>
    clock.getMonotonicMs() - fix.receivedAtMs <= MAX_FIX_AGE_MS &&
    clock.getTimeMs() - Date.parse(fix.fixedAt) <= MAX_FIX_AGE_MS;

  /** The latest accurate fix that is still fresh, or else the most accurate fresh one. */
  const getFreshFix = () => {
    const freshFixes = watch.fixes.filter(isFresh);
    return (
      freshFixes.find(isAccurate) ??
      freshFixes.sort(
        (first, second) => first.accuracyM - second.accuracyM,
      )[0] ??
      null
    );
  };

  const getSearchStatus = fix => {
    if (fix && (isAccurate(fix) || watch.hasTimedOut)) {
      return 'ready';
    }
    return watch.hasTimedOut ? 'unavailable' : 'searching';
  };

  const publishSearch = () => {
    const fix = getFreshFix();
    const status = getSearchStatus(fix);
    onChange({status, fix});
    if (status !== 'searching') {
      waitingResolvers.forEach(resolve => resolve(fix));
      waitingResolvers = [];
    }
  };

  const handleFix = rawFix => {
    const fix = {
      ...rawFix,
      receivedAtMs: clock.getMonotonicMs(),
      fixedAt: getTimestamp(clock),
    };
    const isLive = isLiveFix(fix, watch.previousFix, clock.getTimeMs());
    watch.previousFix = fix;
    if (isLive) {
      watch.fixes = [fix, ...watch.fixes.filter(isFresh)];
      publishSearch();
    }
  };

  const stopWatch = () => {
    watch?.stop();
    watch?.cancelTimer();
  };

  const restartSearch = () => {
    stopWatch();
    watch = {fixes: watch?.fixes ?? [], previousFix: null, hasTimedOut: false};
    watch.cancelTimer = clock.setTimer(() => {
      watch.hasTimedOut = true;
      publishSearch();
    }, SEARCH_TIMEOUT_MS);
    watch.stop = location.watch(handleFix);
    publishSearch();
  };

  /** Keeps the watch running until the returned function is called, once. */
  const acquire = () => {
    userCount += 1;
    if (userCount === 1) {
      restartSearch();
    }
    return () => {
      userCount -= 1;
      if (userCount === 0) {
        stopWatch();
        watch = null;
        onChange({status: 'idle', fix: null});
      }
    };
  };

  /** Resolves an accurate fix, or after 30 s the best one, or null. */
  const waitForFix = async () => {
    const release = acquire();
    const fix = await new Promise(resolve => {
      waitingResolvers.push(resolve);
      if (watch.hasTimedOut && !getFreshFix()) {
        restartSearch();
      } else {
        publishSearch();
      }
    });
    release();
    return fix;
  };

  /** A fresh fix or else the last one of this watch, so never an earlier visit's. */
  const getLastKnownFix = () =>
    watch && (getFreshFix() ?? watch.fixes[0] ?? null);

  /** Resolves a fix for a geotag, or null. It waits only for a search that has not timed out. */
  const waitForGeotagFix = async () =>
    getLastKnownFix() ?? (watch?.hasTimedOut ? null : waitForFix());

  return {
    acquire,
    restartSearch: () => watch && restartSearch(),
    waitForFix,
    getFreshFix: () => watch && getFreshFix(),
    getLastKnownFix,
    waitForGeotagFix,
  };
};
