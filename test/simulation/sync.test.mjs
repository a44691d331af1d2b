import { after, test } from 'node:test';
import { startTemporaryServer } from '../../backend/dev/startTemporaryServer.js';
import { runSchedule } from './runSchedule.mjs';

const SCHEDULE_TIMEOUT_MS = 300_000;

const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const scheduleCount = Number(process.env.SCHEDULE_COUNT ?? 20);

const server = await startTemporaryServer();
after(() => server.close());

test('three phones converge, with no edit lost or duplicated', async context => {
  const eventCounts = {};
  const countEvent = name => {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  };

  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed += 1) {
    await context.test(`seed ${seed}`, { timeout: SCHEDULE_TIMEOUT_MS }, () =>
      runSchedule({ server, seed, countEvent }),
    );
  }
  context.diagnostic(JSON.stringify(eventCounts));
});
