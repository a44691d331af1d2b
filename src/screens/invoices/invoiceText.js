import { addDays } from '../../../backend/domain/dates';
import { getDepositDue } from '../../../backend/domain/deposits';
import { formatMoney } from '../../../backend/domain/formatting';
import { formatRelativeDate, formatShortDate } from '../../utils/relativeTime';

const MAX_RELATIVE_DAY_COUNT = 7;

/** `Due Apr 27`, `Due in 3 days`, `Due 12 days ago`, `$194.40 deposit due` */
export const describeDueDate = (invoice, today) => {
  const { dueDate, currency } = invoice;
  if (!dueDate) {
    const depositDue = getDepositDue(invoice);
    return depositDue > 0
      ? `${formatMoney(depositDue, currency)} deposit due`
      : 'Deposit paid';
  }
  return dueDate > addDays(today, MAX_RELATIVE_DAY_COUNT)
    ? `Due ${formatShortDate(dueDate)}`
    : `Due ${formatRelativeDate(dueDate, today)}`;
};
