import { storeImage } from '../services/media.js';
import { createNotFoundError } from '../utils/HttpError.js';

export const uploadMedia = async (request, response) => {
  const { app, scope, file } = request;
  response
    .status(201)
    .json({ url: await storeImage(app.locals, scope, file?.buffer) });
};

export const getMedia = (request, response) => {
  response.sendFile(request.params.fileName, {
    root: request.app.locals.mediaStore.directory,
    immutable: true,
    maxAge: '1y',
  });
};

/** The message of sendFile's error for a missing file holds the directory's path. */
export const hideMediaPath = (error, request, response, next) =>
  next(error.status < 500 ? createNotFoundError('image') : error);
