import { ValidationError } from '../domain/ValidationError.js';
import {
  assertImageryAccess,
  createImageryAccess,
} from '../services/geodata/imageryAccess.js';
import { HttpError } from '../utils/HttpError.js';

const COMPLETE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;
// A gap closes as soon as the operator imports the missing file.
const INCOMPLETE_MAX_AGE_SECONDS = 10 * 60;

const sendImage = (response, { bytes, contentType, isComplete }) => {
  const maxAge = isComplete
    ? COMPLETE_MAX_AGE_SECONDS
    : INCOMPLETE_MAX_AGE_SECONDS;
  response
    .set('Cache-Control', `public, max-age=${maxAge}`)
    .type(contentType)
    .send(bytes);
};

export const getImageryAccess = (request, response) => {
  response.json(
    createImageryAccess(request.app.locals.config, request.scope.company.id),
  );
};

export const getImageryCoverage = async (request, response) => {
  const { imagery } = request.app.locals;
  response.json({ imageryMetadata: await imagery.findCoverage(request.query) });
};

export const getImageryTile = async (request, response) => {
  const { config, imagery } = request.app.locals;
  assertImageryAccess(config, request.query.token);
  const [z, x, y] = ['z', 'x', 'y'].map(name => Number(request.params[name]));
  if (Math.max(x, y) >= 2 ** z) {
    throw new HttpError(404, 'not_found', 'There is no such tile.');
  }
  sendImage(response, await imagery.renderTile({ z, x, y }));
};

export const getImageryImage = async (request, response) => {
  const { config, imagery } = request.app.locals;
  const { west, south, east, north, width, height, token } = request.query;
  assertImageryAccess(config, token);
  if (east <= west) {
    throw new ValidationError('east', 'This must be greater than west.');
  }
  if (north <= south) {
    throw new ValidationError('north', 'This must be greater than south.');
  }
  const bounds = { west, south, east, north };
  sendImage(response, await imagery.renderImage({ bounds, width, height }));
};
