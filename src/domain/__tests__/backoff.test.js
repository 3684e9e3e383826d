import {calculateBackoffMs, isRetryableStatus} from '../backoff';

test.each([
  [0, 10_000],
  [1, 20_000],
  [2, 40_000],
  [7, 1_280_000],
  [8, 1_800_000],
  [2000, 1_800_000],
])('the backoff after %d attempts is %d ms', (attemptCount, expectedMs) => {
  expect(calculateBackoffMs(attemptCount)).toBe(expectedMs);
});

test.each([
  [400, false],
  [403, false],
  [408, true],
  [409, false],
  [429, true],
  [500, true],
  [503, true],
])('isRetryableStatus(%d) is %s', (status, expected) => {
  expect(isRetryableStatus(status)).toBe(expected);
});
