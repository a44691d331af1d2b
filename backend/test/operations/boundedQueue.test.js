import { afterEach, expect, test, vi } from 'vitest';
import { createBoundedQueue } from '../../utils/createBoundedQueue.js';

afterEach(() => vi.useRealTimers());

/** Returns each task's result, or the status with which it was refused. */
const runTasks = (runInQueue, tasks) =>
  Promise.all(tasks.map(task => runInQueue(task).catch(error => error.status)));

test('refuses a task once the waiting ones reach the bound', async () => {
  const runInQueue = createBoundedQueue({ concurrency: 1, maximumWaiting: 1 });

  const results = await runTasks(
    runInQueue,
    Array(3).fill(async () => 'done'),
  );

  expect(results).toEqual(['done', 'done', 503]);
});

test('refuses a task whose turn comes after the maximum wait', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const runInQueue = createBoundedQueue({
    concurrency: 1,
    maximumWaiting: 1,
    maximumWaitMs: 1_000,
  });
  const pendingResults = runTasks(
    runInQueue,
    Array(2).fill(async () => 'done'),
  );

  vi.advanceTimersByTime(1_001);

  expect(await pendingResults).toEqual(['done', 503]);
});
