import {createLocationTracker} from '../locationTracker';

const YEAR_MS = 365 * 24 * 3_600_000;

let emitFix;
let stopWatch;
let tracker;

const createFix = fields => ({
  lat: 12.97,
  lng: 77.59,
  accuracyM: 10,
  timestampMs: Date.now(),
  isMocked: false,
  ...fields,
});

beforeEach(() => {
  jest.useFakeTimers();
  stopWatch = jest.fn();
  tracker = createLocationTracker({
    location: {
      watch: onFix => {
        emitFix = onFix;
        return stopWatch;
      },
    },
    clock: {
      getTimeMs: () => Date.now(),
      getMonotonicMs: () => performance.now(),
      setTimer: (callback, delayMs) => {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    },
    onChange: () => {},
  });
});

afterEach(() => jest.useRealTimers());

test('resolves the first fix that is accurate to 100 m', async () => {
  const result = tracker.waitForFix();

  emitFix(createFix({accuracyM: 101}));
  emitFix(createFix({accuracyM: 100}));

  expect(await result).toMatchObject({accuracyM: 100});
});

test('resolves the best inaccurate fix after 30 s', async () => {
  const result = tracker.waitForFix();

  for (const accuracyM of [400, 150, 300]) {
    jest.advanceTimersByTime(5000);
    emitFix(createFix({accuracyM}));
  }
  jest.advanceTimersByTime(15_000);

  expect(await result).toMatchObject({accuracyM: 150});
});

test('resolves null when only a cached fix arrives', async () => {
  const result = tracker.waitForFix();

  emitFix(createFix({timestampMs: Date.now() - 60_000}));
  jest.advanceTimersByTime(30_000);

  expect(await result).toBeNull();
});

test('rejects a cached fix that is delivered twice', () => {
  const cachedFix = createFix({timestampMs: Date.now() - 60_000});
  tracker.acquire();

  emitFix(cachedFix);
  jest.advanceTimersByTime(1000);
  emitFix(cachedFix);

  expect(tracker.getFreshFix()).toBeNull();
});

test('accepts live satellite fixes when the phone clock is a year wrong', () => {
  tracker.acquire();

  emitFix(createFix({timestampMs: Date.now() + YEAR_MS}));
  jest.advanceTimersByTime(1000);
  emitFix(createFix({timestampMs: Date.now() + YEAR_MS, accuracyM: 8}));

  expect(tracker.getFreshFix()).toMatchObject({accuracyM: 8});
});

test('a fix is not fresh after the phone slept for a minute', () => {
  tracker.acquire();
  emitFix(createFix());

  jest.setSystemTime(Date.now() + 60_000);

  expect(tracker.getFreshFix()).toBeNull();
});

test('an expired fix remains the last known one', () => {
  tracker.acquire();
  emitFix(createFix({accuracyM: 7}));

  jest.advanceTimersByTime(120_000);

  expect(tracker.getLastKnownFix()).toMatchObject({accuracyM: 7});
});

test('a new watch does not know the fix of the previous one', () => {
  const release = tracker.acquire();
  emitFix(createFix());
  release();

  tracker.acquire();

  expect(tracker.getLastKnownFix()).toBeNull();
});

test('the watch keeps running while another user holds it', () => {
  const release = tracker.acquire();
  tracker.acquire();

  release();

  expect(stopWatch).not.toHaveBeenCalled();
});
