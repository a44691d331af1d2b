/** Usage: npm run test:faults -- [MINUTES]. See docs/deployment.md. */
import { once } from 'node:events';
import { timeout, uniqBy } from 'es-toolkit';
import { createConnectedOwner } from '../support/payments.js';
import { selectChecks, waitUntilSettled } from './checks.js';
import { createRetryingClient } from './createRetryingClient.js';
import { injectFaults } from './injectFaults.js';
import { trackMemory } from './memory.js';
import { runJob } from './runJob.js';
import { runLoad } from './runLoad.js';
import { startDeployment } from './startDeployment.js';

// A longer run would overflow the inbox and reach the company's daily email limit.
const MAXIMUM_MINUTES = 15;
const SET_UP_AND_SETTLE_TIMEOUT_MS = 600_000;

const printLine = text => process.stdout.write(`${text}\n`);

const parseDurationMs = (minutes = '2') => {
  if (!(Number(minutes) > 0 && Number(minutes) <= MAXIMUM_MINUTES)) {
    throw new RangeError(
      `MINUTES must be above 0 and at most ${MAXIMUM_MINUTES}, received ${minutes}`,
    );
  }
  return Math.round(Number(minutes) * 60_000);
};

const runLoadWithFaults = async (deployment, durationMs) => {
  const { cardProcessor, servers } = deployment;
  const { token } = await createConnectedOwner(servers[0]);
  const client = createRetryingClient(servers, token);
  const jobs = [await runJob(client, cardProcessor)];
  const load = new AbortController();
  const [memory] = await Promise.all([
    // The second server is never killed.
    trackMemory(servers[1], load.signal),
    runLoad({ client, cardProcessor, jobs, signal: load.signal }),
    injectFaults(deployment, { durationMs, printLine }).finally(() =>
      load.abort(),
    ),
  ]);
  return { jobs, memory, outcomeCounts: client.outcomeCounts };
};

const printFigures = ({ inbox, jobs, memory, outcomeCounts }) => {
  const emails = inbox.listMessages();
  const uniqueEmails = uniqBy(emails, ({ messageId }) => messageId);
  printLine(`Jobs from new client to paid invoice: ${jobs.length}`);
  printLine(`Responses by status: ${JSON.stringify(outcomeCounts)}`);
  printLine(
    `Emails: ${uniqueEmails.length}, and ${emails.length - uniqueEmails.length} duplicates`,
  );
  printLine(`Median MB in each fifth of the run: ${JSON.stringify(memory)}`);
};

/** Returns the number of failed checks. */
const runChecks = async (checks, result) => {
  let failureCount = 0;
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck(result);
      printLine(`PASS ${name}`);
    } catch (error) {
      failureCount += 1;
      printLine(`FAIL ${name}\n${error.message}`);
    }
  }
  return failureCount;
};

const runFaultDrill = async (durationMs, addCleanup) => {
  const deployment = await startDeployment(addCleanup);
  const result = {
    ...deployment,
    ...(await runLoadWithFaults(deployment, durationMs)),
  };
  await waitUntilSettled(deployment);
  printFigures(result);
  return runChecks(selectChecks(durationMs), result);
};

const rejectOnSignal = async signal => {
  await once(process, signal);
  throw new Error(`Interrupted by ${signal}`);
};

const cleanups = [];
try {
  const durationMs = parseDurationMs(process.argv[2]);
  process.exitCode = await Promise.race([
    runFaultDrill(durationMs, cleanUp => cleanups.push(cleanUp)),
    timeout(durationMs + SET_UP_AND_SETTLE_TIMEOUT_MS),
    ...['SIGINT', 'SIGTERM'].map(rejectOnSignal),
  ]);
} catch (error) {
  printLine(`FAIL ${error.stack}`);
  process.exitCode = 1;
}
while (cleanups.length > 0) {
  await cleanups.pop()();
}
process.exit();
