import { fork } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil.js';

const SERVER_URL = new URL('../../../server.js', import.meta.url);
const NODE_OPTIONS = [
  '--max-old-space-size=384',
  '--expose-gc',
  `--import=${new URL('reportMemory.js', import.meta.url)}`,
];

/**
 * Runs the production entry point in a child process with a capped heap.
 * @param {object} environment Its TMPDIR is also the working directory, where
 *   there is no `.env`.
 */
export const spawnServerProcess = (environment, entryUrl = SERVER_URL) => {
  const child = fork(entryUrl, {
    cwd: environment.TMPDIR,
    env: {
      CHROMIUM_PATH: process.env.CHROMIUM_PATH,
      HOME: process.env.HOME,
      PATH: process.env.PATH,
      ...environment,
    },
    execArgv: NODE_OPTIONS,
    silent: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const pendingExit = once(child, 'close').then(
    ([code, signal]) => signal ?? code,
  );

  return {
    url: `http://127.0.0.1:${environment.PORT}`,
    processId: child.pid,
    output,
    /** Resolves to the exit code, or to the name of the fatal signal. */
    pendingExit,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    measureMemory: async () => {
      child.send('measure');
      return (await once(child, 'message'))[0];
    },
    stopProcess: (signal = 'SIGTERM') => {
      child.kill(signal);
      return pendingExit;
    },
  };
};

export const waitUntilLogged = (server, text) =>
  waitUntil(`the server logs "${text}"`, () => {
    if (!server.isRunning()) {
      throw new Error(`The server exited: ${JSON.stringify(server.output)}`);
    }
    return server.output.stdout.includes(text);
  });
