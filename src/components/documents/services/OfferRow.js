import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { formatLinePricing } from '../../../../backend/domain/lineItems';
import { isOfferComplete } from '../../../../backend/domain/serviceOffers';
import { colors, sizes, spacing } from '../../../constants/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import ListRow from '../../ListRow';
import { formatPackageSize, formatServiceRate } from './priceListText';

const describeOffer = (offer, currency) => {
  if (offer.isPackage) {
    return formatPackageSize(offer.lines);
  }
  const formatLine = isOfferComplete(offer)
    ? formatLinePricing
    : formatServiceRate;
  return formatLine(offer.lines[0], currency);
};

const OfferRow = ({ offer, currency, isAdded, onPress }) => (
  <ListRow
    role="checkbox"
    aria-checked={isAdded}
    title={offer.name}
    subtitle={describeOffer(offer, currency)}
    onPress={onPress}
    style={styles.row}
    trailing={
      <>
        {isOfferComplete(offer) && (
          <AppText isBold>{formatMoney(offer.total, currency)}</AppText>
        )}
        <Icon
          name={isAdded ? 'check-circle' : 'plus-circle-outline'}
          size={sizes.iconLarge}
          color="primary"
        />
      </>
    }
  />
);

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.divider,
  },
});

export default OfferRow;
