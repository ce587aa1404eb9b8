import { MAX_RETRY_DELAY_MS } from '../../src/constants/saving';
import { getRetryDelayMs } from '../../src/store/saveQueue/sendErrors';

test('doubles the retry delay up to a limit', () => {
  const delaysMs = [1, 2, 3, 2000].map(failureCount => getRetryDelayMs({ code: 'unreachable' }, failureCount));

  expect(delaysMs).toEqual([1000, 2000, 4000, MAX_RETRY_DELAY_MS]);
});

test('uses retryAfterSeconds of a rate limit as the delay', () => {
  expect(getRetryDelayMs({ code: 'rateLimited', retryAfterSeconds: 45 }, 1)).toBe(45_000);
});
