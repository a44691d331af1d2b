import { compact, difference, pick } from 'es-toolkit';
import { clientSchema } from '../../../domain/clientSchemas.js';
import { validateRow } from '../rowErrors.js';
import { getPhoneKey } from './comparisonKeys.js';

export const DETAIL_FIELDS = ['email', 'phone', 'billingAddress', 'notes'];

const notesSchema = clientSchema.pick(['notes']);

/** Returns lines for the notes, email and phone of a row that `client` lacks. */
const listMissingNoteLines = (client, { email, phone, notes }) =>
  difference(
    compact([
      ...notes.split('\n'),
      email && email !== client.email && `Other email: ${email}`,
      phone &&
        getPhoneKey(phone) !== getPhoneKey(client.phone) &&
        `Other phone: ${phone}`,
    ]),
    client.notes.split('\n'),
  );

/**
 * Returns the fields that a row changes. A stored client only gains what is
 * blank; a new one also keeps the rest of its later rows in its notes.
 * @param {import('./createClientPlan.js').ClientEntry} entry
 */
export const findAddedDetails = (entry, rowClient) => {
  const details = pick(
    rowClient,
    DETAIL_FIELDS.filter(field => rowClient[field] && !entry.client[field]),
  );
  if (entry.outcome !== 'created') {
    return details;
  }
  const client = { ...entry.client, ...details };
  const lines = listMissingNoteLines(client, rowClient);
  if (lines.length === 0) {
    return details;
  }
  const notes = [client.notes, ...lines].join('\n');
  return { ...details, ...validateRow(notesSchema, { notes }) };
};
