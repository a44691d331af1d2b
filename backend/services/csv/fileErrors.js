import { formatNumber } from '../../domain/formatting.js';
import { ValidationError } from '../../domain/ValidationError.js';

/** Refuses the whole file. */
export const createFileError = message => new ValidationError('file', message);

export const createFileErrorAtRow = (rowNumber, predicate) =>
  createFileError(`Row ${formatNumber(rowNumber)} ${predicate}.`);
