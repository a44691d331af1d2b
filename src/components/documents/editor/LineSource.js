import { StyleSheet } from 'react-native';
import {
  formatCount,
  formatNumber,
  formatQuantity,
} from '../../../../backend/domain/formatting';
import {
  compareLabels,
  getLabelColor,
  getLabelName,
} from '../../../../backend/domain/labels';
import {
  getConversionFields,
  getMeasurementBasis,
} from '../../../../backend/domain/quantities';
import { isMinimumCharged } from '../../../../backend/domain/visitPricing';
import { sizes, spacing, tones } from '../../../constants/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Row from '../../Row';
import Swatch from '../../Swatch';

const getLinkedLabels = (line, measurements) => {
  const labels = measurements
    .filter(({ id }) => line.measurementIds.includes(id))
    .map(({ label }) => label);
  return [...new Set(labels)].sort(compareLabels);
};

const describeShapes = (line, labels) => {
  const labelName = labels.map(getLabelName).join(' + ');
  const shapeCount = line.measurementIds.length;
  const basis = getMeasurementBasis(line);
  if (basis !== 'area') {
    return basis === 'perimeter'
      ? `Around ${labelName.toLowerCase()}`
      : `${labelName}, ${formatCount(shapeCount, 'line')}`;
  }
  if (line.unit === 'sqft') {
    return `${labelName}, ${formatCount(shapeCount, 'area')}`;
  }
  if (
    line.visitPricing &&
    isMinimumCharged(line.visitPricing, line.measuredValue)
  ) {
    return `${labelName}, minimum charge applies`;
  }
  const area = `${labelName}, ${formatQuantity(Math.round(line.measuredValue), 'sqft')}`;
  return getConversionFields(line).includes('depthInches')
    ? `${area} at ${formatNumber(line.quantityRule.depthInches)} in`
    : area;
};

/** What only staff see of a line: where its quantity comes from, markup and tax. */
const LineSource = ({ line, measurements }) => {
  const labels = getLinkedLabels(line, measurements);
  const text = [
    line.hasDeletedShapes && 'Shapes deleted, check the quantity',
    labels.length > 0 && describeShapes(line, labels),
    line.markupPct > 0 && `Includes ${formatNumber(line.markupPct)}% markup`,
    !line.isTaxable && 'No tax',
  ]
    .filter(Boolean)
    .join(' · ');
  const color = line.hasDeletedShapes ? tones.warning.text : 'textSecondary';
  const kind = getMeasurementBasis(line) === 'length' ? 'length' : 'area';

  if (!text) {
    return null;
  }
  return (
    <Row gap={spacing.sm}>
      {line.hasDeletedShapes && (
        <Icon name="alert" size={sizes.swatch} color={color} />
      )}
      {labels.map(label => (
        <Swatch key={label} color={getLabelColor({ label, kind })} />
      ))}
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default LineSource;
