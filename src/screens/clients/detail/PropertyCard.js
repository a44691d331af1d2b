import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShapeSize } from '../../../../backend/domain/formatting';
import { getLabelName } from '../../../../backend/domain/labels';
import { calculateLabelTotals } from '../../../../backend/domain/shapeTotals';
import { AppText, Button, Card } from '../../../components';
import PropertyThumbnail from '../../../components/imagery/PropertyThumbnail';
import { sizes, spacing } from '../../../constants/theme';
import { useMeasurements } from '../../../store';
import { splitAddress } from '../../../utils/text';

const MAX_TOTAL_COUNT = 3;

const formatTotal = total =>
  `${formatShapeSize(total)} ${getLabelName(total.label).toLowerCase()}`;

const PropertyCard = ({ property }) => {
  const navigation = useNavigation();
  const { measurements, isLoading } = useMeasurements(property.id);
  const { street } = splitAddress(property.address);
  const totalsText = useMemo(
    () =>
      calculateLabelTotals(measurements)
        .slice(0, MAX_TOTAL_COUNT)
        .map(formatTotal)
        .join('\n'),
    [measurements],
  );

  return (
    <Card style={styles.card}>
      <PropertyThumbnail property={property} size={sizes.thumbnailLarge} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{street}</AppText>
        <AppText variant="caption" color="textSecondary">
          {isLoading ? ' ' : totalsText || 'Not measured yet'}
        </AppText>
      </View>
      <Button
        label="Measure"
        accessibilityLabel={`Measure ${street}`}
        variant="tonal"
        size="small"
        onPress={() =>
          navigation.navigate('Measure', { propertyId: property.id })
        }
        style={styles.button}
      />
    </Card>
  );
};

// The button wraps to a full-width line of its own when the text needs the room.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flexGrow: 1000, flexBasis: sizes.illustration },
  button: { flexGrow: 1 },
});

export default PropertyCard;
