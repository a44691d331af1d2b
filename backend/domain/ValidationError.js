/** Input that the user can correct. Each message is shown beside its field. */
export class ValidationError extends Error {
  /**
   * @param {string} field A path such as `items[0].qty`.
   * @param {string} message
   * @param {{ field: string, message: string }[]} [additionalErrors]
   */
  constructor(field, message, additionalErrors = []) {
    super(message);
    this.name = 'ValidationError';
    this.errors = [{ field, message }, ...additionalErrors];
  }
}

/** Throws a ValidationError unless `errors` is empty. */
export const assertNoFieldErrors = errors => {
  if (errors.length > 0) {
    const [{ field, message }, ...additionalErrors] = errors;
    throw new ValidationError(field, message, additionalErrors);
  }
};
