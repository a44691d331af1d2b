import { delay } from 'es-toolkit';
import {
  listDescendants,
  waitUntilExited,
} from '../operations/support/processes.js';
import { waitUntil } from '../operations/support/waitUntil.js';

const OUTAGE_MS = 8_000;
const RECOVERY_MS = 8_000;

/** Also proves that the server's Chromium and inference process end with it. */
const killServer = async ({ servers, startServer }) => {
  const descendants = listDescendants(servers[0].processId);
  await servers[0].stopProcess('SIGKILL');
  await waitUntilExited(descendants);
  await startServer(0);
};

const killServerChildren = async ({ servers }, commandPattern) => {
  const findChildren = () =>
    servers.flatMap(
      ({ processId }) =>
        listDescendants(processId).find(({ command }) =>
          commandPattern.test(command),
        ) ?? [],
    );
  await waitUntil(
    `a server has a child that matches ${commandPattern}`,
    () => findChildren().length > 0,
    { intervalMs: 1_000 },
  );
  findChildren().forEach(({ id }) => process.kill(id, 'SIGKILL'));
};

const restartPostgres = async ({ postgres }, signal) => {
  await postgres.stopCluster(signal);
  await delay(OUTAGE_MS);
  await postgres.startCluster();
};

const interruptService = async service => {
  service.setAvailable(false);
  await delay(OUTAGE_MS);
  service.setAvailable(true);
};

const FAULTS = Object.entries({
  'Interrupt SMTP': ({ inbox }) => interruptService(inbox),
  'Restart PostgreSQL': deployment => restartPostgres(deployment, 'SIGINT'),
  'Kill Chromium': deployment => killServerChildren(deployment, /--headless/),
  'Interrupt imagery': ({ imageryService }) => interruptService(imageryService),
  'Kill the inference process': deployment =>
    killServerChildren(deployment, /inferenceProcess\.js/),
  'Interrupt the card processor': ({ cardProcessor }) =>
    interruptService(cardProcessor),
  'Crash PostgreSQL': deployment => restartPostgres(deployment, 'SIGQUIT'),
  'Kill a server': killServer,
});

const assertServersRunning = ({ servers }) => {
  const { stdout, stderr } =
    servers.find(server => !server.isRunning())?.output ?? {};
  if (stdout) {
    throw new Error(`A server crashed:\n${stdout.slice(-2_000)}${stderr}`);
  }
};

/** Injects the faults in turn for `durationMs`, and each at least once. */
export const injectFaults = async (deployment, { durationMs, printLine }) => {
  const deadline = AbortSignal.timeout(durationMs);
  for (let index = 0; index < FAULTS.length || !deadline.aborted; index += 1) {
    const [name, injectFault] = FAULTS[index % FAULTS.length];
    printLine(`Fault ${index + 1}: ${name}`);
    await injectFault(deployment);
    await delay(RECOVERY_MS);
    assertServersRunning(deployment);
  }
};
