import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { LIMITS } from '../domain/limits.js';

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
  );

/** Parses the body, checks the request against openapi.yaml and adds defaults. */
export const validateRequest = (request, response, next) =>
  request.app.locals.contractValidator(request, response, next);
