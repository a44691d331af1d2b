import { formatMoney } from '../../../../backend/domain/formatting';
import {
  formatPayment,
  getNetAmount,
} from '../../../../backend/domain/payments';
import { getInvoiceBalance } from '../../../../backend/domain/statuses';
import { useValueAtOpening } from '../../../components/documents';
import useToast from '../../../hooks/useToast';
import { ApiError } from '../../../services/ApiError';
import { useActions, useChildRecords } from '../../../store';
import { formatTimeAgo } from '../../../utils/relativeTime';

const DUPLICATE_WINDOW_MS = 24 * 60 * 60 * 1000;

const findRecentPayments = (payments, amount) =>
  payments.filter(
    payment =>
      getNetAmount(payment) === amount &&
      Date.now() - Date.parse(payment.createdAt) < DUPLICATE_WINDOW_MS,
  );

const describeDuplicate = (payment, currency) =>
  `A ${formatPayment(payment, currency)} was already recorded ${formatTimeAgo(payment.createdAt)}. Close this, or save again if it’s another payment.`;

const describeBalanceChange = ({ balance, currency }) =>
  balance > 0
    ? `The balance is now ${formatMoney(balance, currency)}, so this payment may be recorded already. Close this to check, or save again if it’s another payment.`
    : 'This invoice is now paid in full. Close this to see its payments.';

const createRefusal = message => new ApiError({ kind: 'refused', message });

/**
 * Returns the `invoice` as it was when the sheet opened, and `savePayment`.
 * That refuses a possible duplicate once: of a recent payment that the phone
 * has, or of one that only the server has, which shows in a changed balance.
 */
const usePaymentSave = (currentInvoice, isSheetOpen) => {
  const { recordPayment } = useActions();
  const showToast = useToast();
  const [invoice, setInvoice] = useValueAtOpening(currentInvoice, isSheetOpen);
  const [candidates, setCandidates] = useValueAtOpening(
    useChildRecords('payments', { invoiceId: currentInvoice.id }),
    isSheetOpen,
  );

  const refuseDuplicateOnce = ({ amount }) => {
    const duplicates = findRecentPayments(candidates, amount);
    if (duplicates.length > 0) {
      setCandidates(candidates.filter(other => !duplicates.includes(other)));
      throw createRefusal(
        describeDuplicate(duplicates.at(-1), invoice.currency),
      );
    }
  };

  const savePayment = async payment => {
    refuseDuplicateOnce(payment);
    try {
      await recordPayment(invoice.id, {
        ...payment,
        expectedBalance: getInvoiceBalance(invoice),
      });
    } catch (error) {
      if (error.code !== 'balance_changed') {
        throw error;
      }
      setInvoice(error.current);
      throw createRefusal(describeBalanceChange(error.current));
    }
    showToast(`${formatPayment(payment, invoice.currency)} recorded`);
  };

  return { invoice, savePayment };
};

export default usePaymentSave;
