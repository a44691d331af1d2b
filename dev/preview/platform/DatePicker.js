import { useState } from 'react';
import {
  colors,
  radii,
  spacing,
  typography,
} from '../../../src/constants/theme';
import DatePickerDialog from '../../../src/platform/datePicker/DatePickerDialog';
import { clampDate } from '../../../src/platform/datePicker/pickerDates';

/** @param {import('../../../src/platform/PlatformContext').DatePickerProps} props */
const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  const [inputValue, setInputValue] = useState(value);

  // inputValue is empty while the typed date is incomplete.
  const confirmDate = () =>
    onSelect(
      clampDate({ value: inputValue || value, minimumDate, maximumDate }),
    );

  return (
    <DatePickerDialog onConfirm={confirmDate} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={inputValue}
        min={minimumDate}
        max={maximumDate}
        style={inputStyle}
        onChange={event => setInputValue(event.target.value)}
      />
    </DatePickerDialog>
  );
};

const inputStyle = {
  minWidth: 220,
  margin: spacing.xl,
  padding: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  color: colors.text,
  fontFamily: 'system-ui, sans-serif',
  fontSize: typography.bodyLarge.fontSize,
};

export default DatePicker;
