import { getCurrentInstant } from '../utils/instants.js';

const EXPIRING_TABLES = [
  'sessions',
  'passwordResets',
  'invites',
  'idempotencyKeys',
  'rateLimits',
];

export const deleteExpiredRows = async ({ database }) => {
  for (const table of EXPIRING_TABLES) {
    await database(table).where('expiresAt', '<', getCurrentInstant()).delete();
  }
};
