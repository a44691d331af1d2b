import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import {
  formatPayment,
  getNetAmount,
} from '../../../../backend/domain/payments';
import { AppText, Avatar, Button, Row, Stack } from '../../../components';
import { sizes, spacing, tones } from '../../../constants/theme';
import useDisclosure from '../../../hooks/useDisclosure';
import { useIsOwner } from '../../../store';
import { describeAdjustments, describeReceipt } from './paymentText';
import ReversalSheet from './ReversalSheet';

const METHOD_ICONS = { cash: 'cash', check: 'checkbook', card: 'credit-card' };

const PaymentRow = ({ payment, currency }) => {
  const isOwner = useIsOwner();
  const reversalSheet = useDisclosure();
  const isCounted = getNetAmount(payment) > 0;
  const isReversible =
    isOwner && payment.method !== 'card' && !payment.reversedAt;
  const adjustments = describeAdjustments(payment, currency);

  return (
    <Row style={styles.row}>
      <Avatar
        icon={METHOD_ICONS[payment.method]}
        tone={isCounted ? 'success' : 'neutral'}
        size={sizes.avatarSmall}
      />
      <Stack gap={spacing.xxs} style={styles.texts}>
        <AppText>
          <AppText isBold style={!isCounted && styles.uncounted}>
            {formatMoney(payment.amount, currency)}
          </AppText>{' '}
          {payment.method}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeReceipt(payment)}
        </AppText>
        {Boolean(adjustments) && (
          <AppText variant="captionStrong" color={tones.warning.text}>
            {adjustments}
          </AppText>
        )}
      </Stack>
      {isReversible && (
        <Button
          variant="text"
          size="small"
          label="Reverse"
          style={styles.reverseButton}
          accessibilityLabel={`Reverse ${formatPayment(payment, currency)}`}
          onPress={reversalSheet.open}
        />
      )}
      <ReversalSheet
        payment={payment}
        currency={currency}
        isVisible={reversalSheet.isOpen}
        onClose={reversalSheet.close}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { flex: 1 },
  reverseButton: { paddingRight: 0 },
  uncounted: { textDecorationLine: 'line-through' },
});

export default PaymentRow;
