import { DateTime } from 'luxon';
import { Keyboard } from 'react-native';
import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { formatShortDate } from '../../utils/relativeTime';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import useFormField from './useFormField';

/** The form value and both limits are `YYYY-MM-DD`. */
const DateField = ({
  name,
  label,
  hint,
  placeholder,
  minimumDate,
  maximumDate,
  style,
}) => {
  const { DatePicker } = usePlatform();
  const field = useFormField(name);
  const picker = useDisclosure();

  const openPicker = () => {
    Keyboard.dismiss();
    picker.open();
  };

  const selectDate = date => {
    picker.close();
    field.setValue(date);
  };

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      hint={hint}
      error={field.error}
      style={style}
    >
      <PickerButton
        label={label}
        text={field.value ? formatShortDate(field.value) : undefined}
        placeholder={placeholder}
        icon="calendar-blank-outline"
        hasError={Boolean(field.error)}
        onPress={openPicker}
      />
      {picker.isOpen && (
        <DatePicker
          value={field.value || DateTime.now().toISODate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={picker.close}
        />
      )}
    </FieldFrame>
  );
};

export default DateField;
