import { delay } from 'es-toolkit';
import { calculateRetryDelayMs, createSyncScheduler } from '../../src/sync/syncScheduler';

jest.useFakeTimers();

test('the retry delay doubles up to one minute', () => {
  expect([1, 2, 3, 20].map((failureCount) => calculateRetryDelayMs(failureCount, 1))).toEqual([
    1000, 2000, 4000, 60_000,
  ]);
});

test('jitter shortens a delay by at most half', () => {
  expect(calculateRetryDelayMs(3, 0)).toBe(2000);
});

test('calls made during a pass share one following pass', async () => {
  const runPass = jest.fn(() => delay(100));
  const scheduler = createSyncScheduler(runPass);
  scheduler.synchronize();
  await jest.advanceTimersByTimeAsync(50);

  scheduler.synchronize();
  scheduler.synchronize();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runPass).toHaveBeenCalledTimes(2);
});

test('a stopped scheduler does not retry', async () => {
  const runPass = jest.fn().mockRejectedValue(new Error('Offline'));
  const scheduler = createSyncScheduler(runPass);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPass).toHaveBeenCalledTimes(1);
});
