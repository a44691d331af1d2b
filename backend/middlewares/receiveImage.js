import multer from 'multer';
import { LIMITS } from '../domain/limits.js';
import { ValidationError } from '../domain/ValidationError.js';
import { HttpError } from '../utils/HttpError.js';

const parseUpload = multer({
  limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 10 },
}).single('file');

const convertUploadError = error =>
  error.code === 'LIMIT_FILE_SIZE'
    ? new HttpError(
        413,
        'body_too_large',
        `That image is larger than the limit of ${LIMITS.imageBytes / 1024 ** 2} MB.`,
      )
    : new ValidationError('file', 'The upload failed. Choose one image.');

/** Reads the multipart part `file` into `request.file.buffer`. */
export const receiveImage = (request, response, next) =>
  parseUpload(request, response, error =>
    next(error && convertUploadError(error)),
  );
