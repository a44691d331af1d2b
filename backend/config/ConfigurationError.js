/** A set-up fault that the operator can fix. Printed without a stack trace. */
export class ConfigurationError extends Error {
  name = 'ConfigurationError';
}
