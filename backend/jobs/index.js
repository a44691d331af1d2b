import { mapValues } from 'es-toolkit';
import { Logger, run } from 'graphile-worker';
import { deleteExpiredRows } from '../models/expiredRows.js';
import { sendReminders } from '../services/documents/sendReminders.js';
import {
  deliverEmail,
  requeueEmails,
} from '../services/emails/deliverEmails.js';
import { sendPasswordResetEmail } from '../services/emails/sendPasswordResetEmail.js';
import { deleteMediaFiles } from '../services/media.js';
import {
  reconcileCheckout,
  reconcilePayments,
} from '../services/payments/reconciliation.js';
import { recoverJobs } from './recoverJobs.js';

/** Each task is `(dependencies, payload, job) => Promise`. */
const TASKS = {
  deleteExpiredRows,
  deleteMediaFiles,
  deliverEmail,
  reconcileCheckout,
  reconcilePayments,
  recoverJobs,
  requeueEmails,
  sendPasswordResetEmail,
  sendReminders,
};

const CRONTAB = `
* * * * * reconcilePayments ?max=1
* * * * * recoverJobs ?max=1
* * * * * requeueEmails ?max=1
5 * * * * sendReminders ?max=1
17 3 * * * deleteExpiredRows
`;

// graphile-worker's log metadata holds job payloads, so only messages are kept.
const createWorkerLogger = logger =>
  new Logger(() => (level, message) => {
    const levels = { error: 'error', warning: 'warn' };
    logger[levels[level] ?? 'debug'](message);
  });

export const createWorkerOptions = dependencies => ({
  connectionString: dependencies.config.databaseUrl,
  concurrency: 4,
  maxPoolSize: 5,
  noHandleSignals: true,
  logger: createWorkerLogger(dependencies.logger),
  taskList: mapValues(
    TASKS,
    runTask => (payload, helpers) =>
      runTask(dependencies, payload, helpers.job),
  ),
});

export const startWorker = dependencies =>
  run({ ...createWorkerOptions(dependencies), crontab: CRONTAB });
