import { storeImage } from '../services/media.js';
import { createNotFoundError } from '../utils/HttpError.js';

export const uploadMedia = async (request, response) => {
  const { app, scope, file } = request;
  response
    .status(201)
    .json({ url: await storeImage(app.locals, scope, file?.buffer) });
};

export const getMedia = (request, response, next) => {
  const root = request.app.locals.mediaStore.directory;
  response.sendFile(
    request.params.fileName,
    { root, immutable: true, maxAge: '1y' },
    error => {
      if (error) {
        // The library's message for a missing file holds the directory's path.
        next(error.status < 500 ? createNotFoundError('image') : error);
      }
    },
  );
};
