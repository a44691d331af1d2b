import { chunk, mapValues, medianBy, sumBy } from 'es-toolkit';
import { listDescendants } from '../operations/support/processes.js';
import { repeatUntilAborted } from './runLoad.js';

const SAMPLE_INTERVAL_MS = 5_000;
const PERIOD_COUNT = 5;

/** Returns each measure's median, in megabytes, for each fifth of the run. */
export const trackMemory = async (server, signal) => {
  const samples = [];
  await repeatUntilAborted(signal, SAMPLE_INTERVAL_MS, async () => {
    const usage = await server.measureMemory();
    const descendants = listDescendants(server.processId);
    samples.push({
      heap: usage.heapMegabytes,
      external: usage.externalMegabytes,
      rss: usage.rssMegabytes,
      childrenRss: sumBy(descendants, child => child.rssMegabytes),
    });
  });
  const periods = chunk(samples, Math.ceil(samples.length / PERIOD_COUNT));
  return mapValues(samples[0], (value, name) =>
    periods.map(period => Math.round(medianBy(period, sample => sample[name]))),
  );
};
