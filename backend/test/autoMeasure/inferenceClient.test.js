import { expect, onTestFinished, test, vi } from 'vitest';
import { createInferenceClient } from '../../imagery/segmentation/createInferenceClient.js';

const processUrl = new URL('./support/scriptedProcess.js', import.meta.url);

const startClient = () => {
  const client = createInferenceClient({ processUrl });
  onTestFinished(client.close);
  return client;
};

test('gives each of several concurrent jobs its own result', async () => {
  const client = startClient();

  const results = await Promise.all(
    [1, 2, 3].map(value => client.runJob({ action: 'reply', value })),
  );

  expect(results).toEqual([1, 2, 3]);
});

test('reuses one process for consecutive jobs', async () => {
  const client = startClient();
  await client.runJob({ action: 'reply' });
  const firstProcessId = client.getProcessId();

  await client.runJob({ action: 'reply' });

  expect(client.getProcessId()).toBe(firstProcessId);
});

test('answers the next job after the process is killed', async () => {
  const client = startClient();
  await client.runJob({ action: 'reply' });

  process.kill(client.getProcessId(), 'SIGKILL');

  expect(await client.runJob({ action: 'reply', value: 7 })).toBe(7);
});

test('rejects a job that ends the process on its retry too', async () => {
  await expect(startClient().runJob({ action: 'exit' })).rejects.toThrow(
    'Inference process exited with 3',
  );
});

test('rejects with the error that the job threw', async () => {
  await expect(startClient().runJob({ action: 'fail' })).rejects.toThrow(
    'Scripted failure',
  );
});

test('replaces a process whose job exceeds the timeout', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const client = startClient();
  const jobs = [
    client.runJob({ action: 'hang' }),
    client.runJob({ action: 'reply', value: 7 }),
  ];

  vi.advanceTimersByTime(90_000);

  expect(await Promise.allSettled(jobs)).toMatchObject([
    { reason: { message: 'Inference exceeded its timeout of 90000 ms' } },
    { value: 7 },
  ]);
});

test('starts no process after it is closed', async () => {
  const client = startClient();

  client.close();

  await expect(client.runJob({ action: 'reply' })).rejects.toThrow(
    'The inference client is closed',
  );
});
