import { delay } from 'es-toolkit';
import { createRectangle } from '../support/shapes.js';
import { runJob } from './runJob.js';

export const repeatUntilAborted = async (signal, intervalMs, runAction) => {
  for (let index = 0; !signal.aborted; index += 1) {
    await runAction(index);
    await delay(intervalMs);
  }
};

/** Adds to `jobs`, which starts with one, until `signal` aborts. */
export const runLoad = async ({ client, cardProcessor, jobs, signal }) => {
  const { body: access } = await client.sendRequest('get', '/imagery/access');
  const boundary = createRectangle({ width: 60, height: 60 });

  const addJob = async () => jobs.push(await runJob(client, cardProcessor));
  const downloadPdf = () =>
    client.sendRequest('get', `/invoices/${jobs.at(-1).invoice.id}/pdf`);
  const downloadUncachedTile = index =>
    client.sendRequest(
      'get',
      `/imagery/tiles/19/${140_000 + index * 4}/198000?token=${access.token}`,
    );
  const measureLot = () =>
    client.sendRequest('post', '/measure', {
      body: { lat: 40, lng: -83, boundary },
    });

  await Promise.all([
    repeatUntilAborted(signal, 0, addJob),
    repeatUntilAborted(signal, 0, addJob),
    repeatUntilAborted(signal, 2_000, downloadPdf),
    repeatUntilAborted(signal, 1_000, downloadUncachedTile),
    repeatUntilAborted(signal, 5_000, measureLot),
  ]);
};
