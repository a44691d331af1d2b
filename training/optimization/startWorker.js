import { fork } from 'node:child_process';
import { once } from 'node:events';

const WORKER_PATH = new URL('./trainingWorker.js', import.meta.url);

/**
 * The kernels are too short to gain from a thread pool, so each worker has one
 * thread. The glibc settings keep freed activations mapped between steps.
 */
const WORKER_ENVIRONMENT = {
  TF_ENABLE_ONEDNN_OPTS: '1',
  TF_NUM_INTRAOP_THREADS: '1',
  TF_NUM_INTEROP_THREADS: '1',
  TF_CPP_MIN_LOG_LEVEL: '2',
  GLIBC_TUNABLES: [
    'glibc.malloc.hugetlb=1',
    'glibc.malloc.mmap_max=0',
    `glibc.malloc.trim_threshold=${2 ** 32}`,
    `glibc.malloc.top_pad=${2 ** 26}`,
  ].join(':'),
};

/** Starts a training worker. `runRound` rejects if the worker exits. */
export const startWorker = async options => {
  const child = fork(WORKER_PATH, [JSON.stringify(options)], {
    serialization: 'advanced',
    env: { ...process.env, ...WORKER_ENVIRONMENT },
  });
  const exitController = new AbortController();
  child.on('exit', (code, signal) =>
    exitController.abort(
      new Error(`Worker ${options.workerIndex} exited with ${signal ?? code}`),
    ),
  );
  const readMessage = async () => {
    const [message] = await once(child, 'message', {
      signal: exitController.signal,
    });
    return message;
  };
  await readMessage();
  return {
    runRound: round => {
      child.send(round);
      return readMessage();
    },
    stopProcess: () => child.disconnect(),
  };
};
