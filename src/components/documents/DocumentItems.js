import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../backend/domain/formatting';
import { spacing } from '../../constants/theme';
import Divider from '../Divider';
import AmountRow from './AmountRow';
import LineRow from './LineRow';
import {
  formatDepositLabel,
  formatDiscount,
  formatTaxLabel,
} from './totalLabels';

/** The lines and totals of a proposal or invoice, as the client reads them. */
const DocumentItems = ({ document }) => {
  const { items, currency } = document;
  const formatAmount = field => formatMoney(document[field], currency);

  return (
    <View>
      {items.map(line => (
        <Fragment key={line.id}>
          <LineRow line={line} currency={currency} />
          <Divider />
        </Fragment>
      ))}
      <View style={styles.totals}>
        {document.discount > 0 && (
          <>
            <AmountRow label="Items" value={formatAmount('itemsTotal')} />
            <AmountRow label="Discount" value={formatDiscount(document)} />
          </>
        )}
        <AmountRow label="Subtotal" value={formatAmount('subtotal')} />
        <AmountRow
          label={formatTaxLabel(document)}
          value={formatAmount('tax')}
        />
        <AmountRow isTotal label="Total" value={formatAmount('total')} />
        {document.depositPct > 0 && (
          <AmountRow
            label={formatDepositLabel(document)}
            value={formatAmount('depositAmount')}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md },
});

export default DocumentItems;
