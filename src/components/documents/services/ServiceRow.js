import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../../constants/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import ListRow from '../../ListRow';
import Row from '../../Row';

/** A service or package that a tap adds to the draft. `amount` is formatted text. */
const ServiceRow = ({ amount, isAdded = false, ...rowProps }) => (
  <ListRow
    style={styles.row}
    trailing={
      <Row>
        {Boolean(amount) && <AppText isBold>{amount}</AppText>}
        <Icon
          name={isAdded ? 'check-circle' : 'plus-circle-outline'}
          size={sizes.iconLarge}
          color="primary"
        />
      </Row>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.divider,
  },
});

export default ServiceRow;
