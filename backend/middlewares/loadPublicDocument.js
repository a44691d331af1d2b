import { findPublicLink } from '../models/publicDocuments.js';
import { createNotFoundError } from '../utils/HttpError.js';

export const rejectUnknownLink = () => {
  throw createNotFoundError('link');
};

/** Sets `request.publicLink` to the `{ scope, document }` of the path's token. */
export const loadPublicDocument =
  recordType => async (request, response, next) => {
    request.publicLink = await findPublicLink(
      request.app.locals.database,
      recordType,
      request.params.token,
    );
    if (!request.publicLink) {
      rejectUnknownLink();
    }
    response.set('Cache-Control', 'no-store');
    next();
  };
