import { useFormikContext } from 'formik';
import { formatCount } from '../../../../backend/domain/formatting';
import { Notice } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { useMeasurements } from '../../../store';
import { splitAddress } from '../../../utils/text';
import { hasLocationChanged } from './clientFormValues';

/** Warns that shapes keep their coordinates when `row` gets another location. */
const MovedPropertyNotice = ({ row, onRestored }) => {
  const { createId } = usePlatform();
  const { values, initialValues, setFieldValue } = useFormikContext();
  const { measurements } = useMeasurements(row.id);
  const savedRow = initialValues.properties.find(({ id }) => id === row.id);

  if (
    !savedRow ||
    measurements.length === 0 ||
    !hasLocationChanged(row, savedRow)
  ) {
    return null;
  }

  const keepBothProperties = () => {
    setFieldValue('properties', [
      ...values.properties.map(other => (other === row ? savedRow : other)),
      { ...row, id: createId(), isSaved: false },
    ]);
    onRestored();
  };

  return (
    <Notice
      variant="warning"
      message={`${formatCount(measurements.length, 'measured shape stays', 'measured shapes stay')} at ${splitAddress(savedRow.address).street}. Is this a second property?`}
      actionLabel="Keep both"
      onAction={keepBothProperties}
    />
  );
};

export default MovedPropertyNotice;
