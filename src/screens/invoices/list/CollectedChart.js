import { DateTime } from 'luxon';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatWholeMoney } from '../../../../backend/domain/formatting';
import { AppText, Card, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import MonthBar from './MonthBar';

const parseMonth = month => DateTime.fromISO(month, { locale: 'en-US' });

/** `totals` are `{ month: 'YYYY-MM', amount }`, oldest first. Hidden while all are 0. */
const CollectedChart = ({ totals, currency }) => {
  const [selectedIndex, setSelectedIndex] = useState(totals.length - 1);
  const selected = totals[selectedIndex];
  const maximumAmount = Math.max(...totals.map(({ amount }) => amount));

  if (maximumAmount <= 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap={spacing.xs} isWrapping>
        <AppText variant="overline" color="textSecondary">
          Collected in {parseMonth(selected.month).monthLong}
        </AppText>
        <AppText variant="heading">
          {formatWholeMoney(selected.amount, currency)}
        </AppText>
      </Row>
      <Row
        role="radiogroup"
        aria-label="Collected by month"
        gap={0}
        style={styles.bars}
      >
        {totals.map(({ month, amount }, index) => (
          <MonthBar
            key={month}
            name={parseMonth(month).monthShort}
            label={`${parseMonth(month).monthLong}, ${formatWholeMoney(amount, currency)}`}
            fraction={amount / maximumAmount}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  bars: { marginHorizontal: -spacing.xs },
});

export default CollectedChart;
