import { insertRecord } from '../models/records.js';

/**
 * Adds a system entry to a client's timeline.
 * @param {{ clientId: string, event: string, text: string, proposalId?: string, invoiceId?: string }} entry
 */
export const addTimelineEntry = (write, entry) =>
  insertRecord(write, 'activities', {
    type: 'system',
    at: write.now,
    userId: write.user?.id,
    userName: write.user?.displayName,
    ...entry,
  });
