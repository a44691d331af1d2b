import { fork } from 'node:child_process';
import { once } from 'node:events';
import PQueue from 'p-queue';

const PROCESS_URL = new URL('./inferenceProcess.js', import.meta.url);
const JOB_TIMEOUT_MS = 90_000;

/**
 * Runs analyzeLot in a child process, one job at a time, because inference
 * blocks its event loop. The process starts with the first job, and again
 * after it exits. A job that an exit interrupts is retried once.
 */
export const createInferenceClient = ({ processUrl = PROCESS_URL } = {}) => {
  const queue = new PQueue({ concurrency: 1 });
  let current = null;
  let isClosed = false;

  const startProcess = () => {
    const child = fork(processUrl, { serialization: 'advanced', execArgv: [] });
    const exitController = new AbortController();
    child.on('error', error => exitController.abort(error));
    child.on('exit', (code, signal) =>
      exitController.abort(
        new Error(`Inference process exited with ${signal ?? code}`),
      ),
    );
    return { child, exitSignal: exitController.signal };
  };

  const stopProcess = () => {
    current?.child.kill('SIGKILL');
    current = null;
  };

  const requestReply = async (job, retryCount) => {
    if (isClosed) {
      throw new Error('The inference client is closed');
    }
    if (!current || current.exitSignal.aborted) {
      current = startProcess();
    }
    const { child, exitSignal } = current;
    let isTimedOut = false;
    const timeout = setTimeout(() => {
      isTimedOut = true;
      stopProcess();
    }, JOB_TIMEOUT_MS);
    try {
      child.send(job);
      const [reply] = await once(child, 'message', { signal: exitSignal });
      return reply;
    } catch (error) {
      stopProcess();
      if (isTimedOut) {
        throw new Error(
          `Inference exceeded its timeout of ${JOB_TIMEOUT_MS} ms`,
        );
      }
      if (retryCount === 0) {
        throw exitSignal.reason ?? error;
      }
      return requestReply(job, retryCount - 1);
    } finally {
      clearTimeout(timeout);
    }
  };

  return {
    /** Takes the `job` of analyzeLot and returns its result. */
    runJob: async job => {
      const { result, error } = await queue.add(() => requestReply(job, 1));
      if (error) {
        throw error;
      }
      return result;
    },
    getProcessId: () => current?.child.pid ?? null,
    close: () => {
      isClosed = true;
      stopProcess();
    },
  };
};
