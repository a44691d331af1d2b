import { isDatabaseUnavailable } from '../config/isDatabaseUnavailable.js';
import { ValidationError } from '../domain/ValidationError.js';
import { HttpError } from '../utils/HttpError.js';

// SQLSTATE class 22 is a value that PostgreSQL cannot store, such as U+0000.
const DATA_EXCEPTION_CODE = /^22...$/;

const describeFieldErrors = errors => ({
  status: 422,
  code: 'validation_failed',
  detail: errors[0].message,
  errors,
});

/** Converts `/body/items/0/qty` to `items[0].qty`. */
const convertPointerToField = pointer =>
  pointer
    .replace(/^\/(body|query|params|headers)\/|^\//, '')
    .replace(/\/(\d+)/g, '[$1]')
    .replaceAll('/', '.');

const formatViolationMessage = message => {
  if (message.startsWith('must have required property')) {
    return 'This is required.';
  }
  return message.startsWith('must')
    ? `This ${message.replace('NOT', 'not')}.`
    : message;
};

const describeContractViolation = ({ errors }) => {
  if (errors[0].path === '/params/id') {
    return {
      status: 404,
      code: 'not_found',
      detail: 'There is no such record.',
    };
  }
  return describeFieldErrors(
    errors.map(({ path, message }) => ({
      field: convertPointerToField(path),
      message: formatViolationMessage(message),
    })),
  );
};

/** @returns {{ status: number, code: string, detail: string }} And extensions. */
export const describeProblem = error => {
  if (error instanceof HttpError) {
    const { status, code, message, current } = error;
    return { status, code, detail: message, current };
  }
  if (error instanceof ValidationError) {
    return describeFieldErrors(error.errors);
  }
  if (error.status === 400 && error.errors) {
    return describeContractViolation(error);
  }
  if (error.type === 'entity.too.large') {
    const megabytes = Number((error.limit / 1024 ** 2).toFixed(1));
    return {
      status: 413,
      code: 'body_too_large',
      detail: `That is larger than the limit of ${megabytes} MB.`,
    };
  }
  if (error.status >= 400 && error.status < 500) {
    return {
      status: error.status,
      code: error.status === 404 ? 'not_found' : 'invalid_request',
      detail: `The request was refused: ${error.message}.`,
    };
  }
  if (DATA_EXCEPTION_CODE.test(error.code)) {
    return describeFieldErrors([
      {
        field: 'body',
        message: 'This holds a character or value that cannot be saved.',
      },
    ]);
  }
  if (isDatabaseUnavailable(error)) {
    return {
      status: 503,
      code: 'service_unavailable',
      detail: 'The server is unavailable. Try again in a moment.',
    };
  }
  return {
    status: 500,
    code: 'internal_error',
    detail: 'Something went wrong on the server. Try again.',
  };
};
