import { enqueueJob } from '../../jobs/enqueueJob.js';
import { updateCheckouts } from '../../models/checkouts.js';

/**
 * Marks the invoice's open checkout stale, and enqueues its expiry at the
 * processor. reconcilePayments retries an attempt that fails or is interrupted.
 */
export const expireOpenCheckouts = async (write, invoiceId) => {
  const checkouts = await updateCheckouts(
    write,
    { invoiceId, status: 'open' },
    { status: 'stale' },
  );
  for (const { id } of checkouts) {
    await enqueueJob(
      write.database,
      'reconcileCheckout',
      { checkoutId: id },
      { maxAttempts: 1 },
    );
  }
};
