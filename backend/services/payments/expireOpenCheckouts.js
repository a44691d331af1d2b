import { updateCheckouts } from '../../models/checkouts.js';
import { scheduleReconciliation } from './scheduleReconciliation.js';

/** Marks the invoice's open checkout stale; a job expires it at the processor. */
export const expireOpenCheckouts = async (write, invoiceId) => {
  const checkouts = await updateCheckouts(
    write,
    { invoiceId, status: 'open' },
    { status: 'stale' },
  );
  for (const { id } of checkouts) {
    await scheduleReconciliation(write, id);
  }
};
