import { enqueueJob } from '../../jobs/enqueueJob.js';

/** One attempt: reconcilePayments resumes work that fails or is interrupted. */
export const scheduleReconciliation = (write, checkoutId) =>
  enqueueJob(
    write.database,
    'reconcileCheckout',
    { checkoutId },
    { maxAttempts: 1 },
  );
