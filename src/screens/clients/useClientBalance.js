import {
  calculateOutstandingBalance,
  getInvoiceStatus,
} from '../../../backend/domain/statuses';
import { useChildRecords, useToday } from '../../store';

const useClientBalance = clientId => {
  const invoices = useChildRecords('invoices', { clientId });
  const today = useToday();
  return {
    balance: calculateOutstandingBalance(invoices),
    isOverdue: invoices.some(
      invoice => getInvoiceStatus(invoice, today) === 'overdue',
    ),
  };
};

export default useClientBalance;
