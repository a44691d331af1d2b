import { ValidationError } from '../domain/ValidationError.js';

/** Throws a ValidationError on `field` unless the company uploaded `url`. */
export const assertOwnMedia = async ({ database, company }, url, field) => {
  const media = await database('media')
    .where({ url, companyId: company.id })
    .first('url');
  if (!media) {
    throw new ValidationError(field, 'Upload the image again.');
  }
};

export const findMediaUrls = ({ database, company }) =>
  database('media').where({ companyId: company.id }).pluck('url');

export const insertMedia = ({ database, company }, url) =>
  database('media')
    .insert({ url, companyId: company.id })
    .onConflict('url')
    .ignore();
