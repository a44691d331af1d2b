import { getErrorMessage, isRetryable } from '../utils/errors';
import Notice from './Notice';

const ErrorNotice = ({ error, onRetry, style }) => {
  if (!error) {
    return null;
  }
  return (
    <Notice
      variant={error.status === 403 ? 'readOnly' : 'error'}
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={isRetryable(error) ? onRetry : undefined}
      style={style}
    />
  );
};

export default ErrorNotice;
