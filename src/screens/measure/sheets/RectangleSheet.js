import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { createNumberSchema } from '../../../../backend/domain/fieldSchemas';
import { formatQuantity } from '../../../../backend/domain/formatting';
import { FormSheet, NumberField, Row } from '../../../components';

const sideSchema = createNumberSchema({
  minimum: 0.5,
  maximum: 5000,
  decimalCount: 2,
});

const RECTANGLE_SCHEMA = object({
  lengthFeet: sideSchema.required('Enter a length.'),
  widthFeet: sideSchema.required('Enter a width.'),
});

const getSubmitLabel = ({ lengthFeet, widthFeet }) =>
  lengthFeet > 0 && widthFeet > 0
    ? `Place · ${formatQuantity(lengthFeet * widthFeet, 'sqft')}`
    : 'Place';

const RectangleSheet = sheetProps => (
  <FormSheet
    title="Rectangle"
    initialValues={{ lengthFeet: null, widthFeet: null }}
    schema={RECTANGLE_SCHEMA}
    submitLabel={getSubmitLabel}
    {...sheetProps}
  >
    <Row align="flex-start">
      <NumberField
        name="lengthFeet"
        label="Length"
        suffix="ft"
        autoFocus
        style={styles.field}
      />
      <NumberField
        name="widthFeet"
        label="Width"
        suffix="ft"
        style={styles.field}
      />
    </Row>
  </FormSheet>
);

const styles = StyleSheet.create({
  field: { flex: 1 },
});

export default RectangleSheet;
