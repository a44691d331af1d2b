import { memo } from 'react';
import { STATUS_NAMES } from '../../backend/domain/statuses';
import Badge from './Badge';

const STATUS_TONES = {
  sent: 'info',
  viewed: 'accent',
  accepted: 'success',
  paid: 'success',
  partially_paid: 'warning',
  declined: 'danger',
  overdue: 'danger',
};

const StatusChip = ({ status, style }) => (
  <Badge
    label={STATUS_NAMES[status]}
    tone={STATUS_TONES[status] ?? 'neutral'}
    style={style}
  />
);

export default memo(StatusChip);
