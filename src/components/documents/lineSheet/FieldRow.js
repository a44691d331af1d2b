import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes } from '../../../constants/theme';
import Row from '../../Row';

/** Lays fields side by side, and wraps them on a narrow phone or with large text. */
const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  const flexBasis = sizes.multilineField * fontScale;
  return (
    <Row align="flex-start" isWrapping>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={[styles.cell, { flexBasis }]}>
          {field}
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
});

export default FieldRow;
