import {applyFailure, calculateRetryDelayMs} from '../retryPolicy';

const JOB = {state: 'pending', attempts: 0, lastError: null, isRefused: false};
const NO_RESPONSE = {code: 'offline', status: null};

describe('applyFailure', () => {
  test.each([
    NO_RESPONSE,
    {code: 'internal', status: 500},
    {code: 'request_refused', status: 408},
    {code: 'rate_limited', status: 429},
    {code: 'offset_mismatch', status: 409},
  ])('counts %j and keeps the job pending', error => {
    expect(applyFailure(JOB, error, true)).toMatchObject({
      state: 'pending',
      attempts: 1,
    });
  });

  test.each([
    {code: 'case_closed', status: 403},
    {code: 'hash_mismatch', status: 422},
    {code: 'file_missing'},
  ])('fails the job at once for %j', error => {
    expect(applyFailure(JOB, error, true)).toEqual({
      state: 'failed',
      attempts: 1,
      lastError: error.code,
      isRefused: true,
    });
  });

  test.each([
    [NO_RESPONSE, false],
    [{code: 'captive_portal', status: null}, true],
    [{code: 'unauthorized', status: 401}, true],
  ])('does not count %j when isConnected is %s', (error, isConnected) => {
    expect(applyFailure(JOB, error, isConnected)).toEqual(JOB);
  });

  test.each([
    [8, 'pending'],
    [9, 'failed'],
  ])('leaves a job with %d earlier attempts %s', (attempts, expectedState) => {
    expect(applyFailure({...JOB, attempts}, NO_RESPONSE, true).state).toBe(
      expectedState,
    );
  });
});

test.each([
  [null, 20_000],
  [5, 20_000],
  [90, 90_000],
  [86_400, 1_800_000],
])(
  'a first failure with Retry-After %p waits %d ms',
  (retryAfterSeconds, expectedMs) => {
    expect(calculateRetryDelayMs(1, {details: {retryAfterSeconds}})).toBe(
      expectedMs,
    );
  },
);
