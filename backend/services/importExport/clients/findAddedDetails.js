import { compact, difference, pick } from 'es-toolkit';
import { clientSchema } from '../../../domain/clientSchemas.js';
import { validateRow } from '../rowErrors.js';
import { getAddressKey, getPhoneKey } from './comparisonKeys.js';

export const DETAIL_FIELDS = ['email', 'phone', 'billingAddress', 'notes'];

const notesSchema = clientSchema.pick(['notes']);

/** Returns lines for a row's details that neither `client` nor the row's property holds. */
const listMissingNoteLines = (
  client,
  { client: { email, phone, billingAddress, notes }, addressKey },
) =>
  difference(
    compact([
      ...notes.split('\n'),
      email && email !== client.email && `Other email: ${email}`,
      phone &&
        getPhoneKey(phone) !== getPhoneKey(client.phone) &&
        `Other phone: ${phone}`,
      billingAddress &&
        ![getAddressKey(client.billingAddress), addressKey].includes(
          getAddressKey(billingAddress),
        ) &&
        `Other billing address: ${billingAddress.replaceAll('\n', ', ')}`,
    ]),
    client.notes.split('\n'),
  );

/**
 * Returns the fields that a row changes. A stored client only gains what is
 * blank; a new one also keeps the rest of its later rows in its notes.
 * @param {import('./createClientPlan.js').ClientEntry} entry
 */
export const findAddedDetails = (entry, row) => {
  const details = pick(
    row.client,
    DETAIL_FIELDS.filter(field => row.client[field] && !entry.client[field]),
  );
  if (entry.outcome !== 'created') {
    return details;
  }
  const client = { ...entry.client, ...details };
  const lines = listMissingNoteLines(client, row);
  if (lines.length === 0) {
    return details;
  }
  const notes = [client.notes, ...lines].join('\n');
  return { ...details, ...validateRow(notesSchema, { notes }) };
};
