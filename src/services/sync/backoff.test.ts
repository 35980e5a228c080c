import { getRetryDelayMs } from './backoff';

test('the retry delay doubles with each failure', () => {
  expect([1, 2, 3].map(failureCount => getRetryDelayMs(failureCount, 1))).toEqual([
    2_000, 4_000, 8_000,
  ]);
});

test('the retry delay is capped', () => {
  expect(getRetryDelayMs(2_000, 1)).toBe(300_000);
});

test('jitter shortens the retry delay by at most half', () => {
  expect(getRetryDelayMs(1, 0)).toBe(1_000);
});
