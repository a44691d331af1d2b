import { getCurrentInstant } from '../utils/instants.js';

const selectDueEmails = database =>
  database('emails').whereRaw('(next_attempt_at > ?) is not true', [
    getCurrentInstant(),
  ]);

/** Returns the new row's id. */
export const insertEmail = async ({ database, company, now }, fields) => {
  const [{ id }] = await database('emails').insert(
    { ...fields, companyId: company.id, createdAt: now },
    ['id'],
  );
  return id;
};

export const findDueEmailIds = database =>
  selectDueEmails(database).pluck('id');

/** Returns a due email, which nobody else can claim until `leaseExpiresAt`. */
export const claimEmail = async (database, id, leaseExpiresAt) => {
  const [email] = await selectDueEmails(database)
    .where({ id })
    .increment('attemptCount')
    .update({ nextAttemptAt: leaseExpiresAt }, '*');
  return email;
};

export const postponeEmail = (database, id, nextAttemptAt) =>
  database('emails').where({ id }).update({ nextAttemptAt });

export const markEmailSent = (database, id) =>
  database('emails').where({ id }).update({ sentAt: getCurrentInstant() });

export const deleteEmail = (database, id) =>
  database('emails').where({ id }).delete();
