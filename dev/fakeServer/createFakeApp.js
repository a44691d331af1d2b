import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import cors from 'cors';
import express from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import yaml from 'js-yaml';
import { LIMITS } from '../../backend/domain/limits.js';
import { describeProblem } from '../../backend/middlewares/describeProblem.js';
import { createAuthenticator } from './accounts.js';
import { accountRoutes } from './routes/accountRoutes.js';
import { documentRoutes } from './routes/documentRoutes.js';
import { fileRoutes } from './routes/fileRoutes.js';
import { createGeodataRoutes } from './routes/geodataRoutes.js';
import { paymentRoutes } from './routes/paymentRoutes.js';
import { recordRoutes } from './routes/recordRoutes.js';

// The path is relative to the repository root, because Jest has no import.meta
// and ES modules have no __dirname. All servers share the compiled schemas.
const contractValidator = createValidator({
  apiSpec: yaml.load(readFileSync('backend/openapi.yaml', 'utf8')),
  validateApiSpec: false,
  validateSecurity: false,
  validateResponses: true,
  fileUploader: false,
});

const getSuccessStatus = operation =>
  Number(Object.keys(operation.responses)[0]);

/** `routes` maps each operationId to a function of the database and the request. */
const createDispatcher = (database, routes) => {
  const resultsByIdempotencyKey = new Map();

  return (request, response) => {
    const { schema: operation, pathParams } = request.openapi;
    const { body, query, user } = request;
    const origin = `http://${request.get('Host')}`;
    const key = request.get('Idempotency-Key');
    const result = resultsByIdempotencyKey.has(key)
      ? resultsByIdempotencyKey.get(key)
      : routes[operation.operationId](database, {
          id: pathParams.id,
          body,
          query,
          user,
          origin,
        });
    if (key) {
      resultsByIdempotencyKey.set(key, result);
    }

    response.status(getSuccessStatus(operation));
    if (response.statusCode === 204) {
      response.end();
    } else if (result.fileType) {
      response.type(result.fileType).send(result.content);
    } else {
      response.json(result);
    }
  };
};

const sendProblem = (error, request, response, next) => {
  const problem = describeProblem(error);
  if (problem.code === 'internal_error' && error.name !== 'HttpError') {
    console.error(`${request.method} ${request.path} failed:`, error);
  }
  response
    .status(problem.status)
    .type('application/problem+json')
    .send(
      JSON.stringify({
        title: STATUS_CODES[problem.status],
        errors: error.fieldErrors,
        ...problem,
      }),
    );
};

export const createFakeApp = ({
  database,
  applyOverrides,
  requests,
  measureResult,
}) => {
  const recordRequest = (request, response, next) => {
    const { method, query, body, headers } = request;
    requests.push({
      method,
      path: request.path,
      query: { ...query },
      body,
      headers,
    });
    next();
  };

  return express().use(
    cors(),
    express.json({ limit: LIMITS.jsonBodyBytes }),
    express.raw({ type: 'text/csv', limit: LIMITS.csvBytes }),
    recordRequest,
    applyOverrides,
    contractValidator,
    createAuthenticator(database),
    createDispatcher(database, {
      ...accountRoutes,
      ...recordRoutes,
      ...documentRoutes,
      ...paymentRoutes,
      ...fileRoutes,
      ...createGeodataRoutes(measureResult),
    }),
    sendProblem,
  );
};
