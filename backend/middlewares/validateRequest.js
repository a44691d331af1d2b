import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { LIMITS } from '../domain/limits.js';
import { ValidationError } from '../domain/ValidationError.js';

// The validator coerces `1e400` to Infinity and then skips its range checks.
const rejectInfiniteParameters = (request, response, next) => {
  const parameters = { ...request.query, ...request.openapi?.pathParams };
  for (const [name, value] of Object.entries(parameters)) {
    if (value === Infinity || value === -Infinity) {
      throw new ValidationError(name, 'This must be a finite number.');
    }
  }
  next();
};

export const createContractValidator = ({ shouldValidateResponses }) =>
  express.Router().use(
    express.json({
      limit: LIMITS.jsonBodyBytes,
      verify: (request, response, rawBody) => {
        request.rawBody = rawBody;
      },
    }),
    express.raw({ type: 'text/csv', limit: LIMITS.csvBytes }),
    OpenApiValidator.middleware({
      apiSpec: fileURLToPath(new URL('../openapi.yaml', import.meta.url)),
      validateRequests: { removeAdditional: true },
      validateResponses: shouldValidateResponses,
      validateSecurity: false,
      ajvFormats: { mode: 'full' },
      fileUploader: false,
    }),
    rejectInfiniteParameters,
  );

/** Parses the body, checks the request against openapi.yaml and adds defaults. */
export const validateRequest = (request, response, next) =>
  request.app.locals.contractValidator(request, response, next);
