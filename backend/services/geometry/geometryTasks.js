import { buildDocumentDetails } from '../../domain/documentDetails.js';
import { priceDraft } from '../../domain/pricing.js';
import { validateGeometry } from '../../domain/shapeValidation.js';
import { ValidationError } from '../../domain/ValidationError.js';

const TASKS = { buildDocumentDetails, priceDraft, validateGeometry };

/** Field errors are returned, since a thrown error loses them between threads. */
const runTask = ({ name, taskArguments }) => {
  try {
    return { result: TASKS[name](...taskArguments), errors: [] };
  } catch (error) {
    if (error instanceof ValidationError) {
      return { errors: error.errors };
    }
    throw error;
  }
};

export default runTask;
