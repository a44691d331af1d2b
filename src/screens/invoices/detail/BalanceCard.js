import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { getInvoiceBalance } from '../../../../backend/domain/statuses';
import { AppText, Card, ProgressBar, Row } from '../../../components';
import AmountHeadline from '../../../components/AmountHeadline';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../store';
import { formatShortDate } from '../../../utils/relativeTime';
import { describeDueDate } from '../invoiceText';

const BalanceCard = ({ invoice, status }) => {
  const today = useToday();
  const { total, currency, amountPaid = 0 } = invoice;
  const isVoid = status === 'void';
  const isClosed = isVoid || status === 'paid';
  const isOverdue = status === 'overdue';
  const balance = formatMoney(
    isClosed ? 0 : getInvoiceBalance(invoice),
    currency,
  );

  return (
    <Card style={styles.card}>
      <AmountHeadline label="Balance due" amount={balance} status={status} />
      {!isVoid && total > 0 && (
        <ProgressBar label="Amount paid" fraction={amountPaid / total} />
      )}
      <Row justify="space-between" gap={spacing.sm} isWrapping>
        <AppText color="textSecondary">
          {isVoid
            ? `Voided ${formatShortDate(invoice.voidedAt)}`
            : `${formatMoney(amountPaid, currency)} of ${formatMoney(total, currency)} paid`}
        </AppText>
        {!isClosed && (
          <AppText
            color={isOverdue ? 'error' : 'textSecondary'}
            isBold={isOverdue}
          >
            {describeDueDate(invoice, today)}
          </AppText>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

export default BalanceCard;
