import { DateTime } from 'luxon';
import { HttpError } from '../../utils/HttpError.js';
import { createSignedToken, readSignedToken } from '../../utils/tokens.js';

const getSigner = config => ({
  secret: config.signingSecret,
  purpose: 'imagery',
});

/**
 * The token is part of every tile's URL, so it stays the same for a calendar
 * week to keep caches valid. It works for at least two weeks.
 */
export const createImageryAccess = (config, companyId) => {
  const expiresAt = DateTime.utc().startOf('week').plus({ weeks: 3 }).toISO();
  return {
    token: createSignedToken(getSigner(config), {
      subject: companyId,
      expiresAt,
    }),
    expiresAt,
  };
};

export const assertImageryAccess = (config, token) => {
  if (!readSignedToken(getSigner(config), token)) {
    throw new HttpError(
      403,
      'imagery_token_invalid',
      'This imagery link has expired.',
    );
  }
};
