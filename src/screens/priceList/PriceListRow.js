import { StyleSheet } from 'react-native';
import { isPackage } from '../../../backend/domain/serviceOffers';
import { AppText, ListRow, Row, Stack, Swatch } from '../../components';
import { formatServiceRate } from '../../components/documents/services/priceListText';
import { spacing } from '../../constants/theme';
import { useCompany } from '../../store';
import { describeEntryDetails } from './priceListRows';

const ServiceRate = ({ priceItem, currency }) => {
  const [price, ...unitWords] = formatServiceRate(priceItem, currency).split(
    ' ',
  );
  return (
    <Stack gap={spacing.xxs} align="flex-end">
      <AppText
        variant="rowTitle"
        isBold
        color={priceItem.active ? 'text' : 'textMuted'}
      >
        {price}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {unitWords.join(' ')}
      </AppText>
    </Stack>
  );
};

/** `row` comes from buildPriceListRows. Without `onSelect` it is read-only. */
const PriceListRow = ({ row: { entry, heading }, onSelect }) => {
  const { currency } = useCompany();
  return (
    <>
      {heading && (
        <Row gap={spacing.sm} style={styles.heading}>
          {Boolean(heading.color) && <Swatch color={heading.color} />}
          <AppText role="heading" variant="overline" color="textSecondary">
            {heading.title}
          </AppText>
        </Row>
      )}
      <ListRow
        title={entry.name}
        subtitle={describeEntryDetails(entry, currency)}
        trailing={
          !isPackage(entry) && (
            <ServiceRate priceItem={entry} currency={currency} />
          )
        }
        hasChevron={isPackage(entry) && Boolean(onSelect)}
        onPress={onSelect && (() => onSelect(entry))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl },
});

export default PriceListRow;
