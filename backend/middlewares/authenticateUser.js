import { findSession, renewSession } from '../models/sessions.js';
import { HttpError } from '../utils/HttpError.js';
import { getCurrentInstant } from '../utils/instants.js';

/** Sets `request.scope` (see models/records.js) and `request.sessionToken`. */
export const authenticateUser = async (request, response, next) => {
  const { database } = request.app.locals;
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(database, token));
  if (!session) {
    throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
  }
  if (!session.user) {
    throw new HttpError(
      401,
      'membership_ended',
      'This account is no longer part of the company.',
    );
  }
  await renewSession(database, session);
  request.sessionToken = token;
  request.scope = {
    database,
    user: session.user,
    company: session.company,
    now: getCurrentInstant(),
  };
  response.set('Cache-Control', 'no-store');
  next();
};
