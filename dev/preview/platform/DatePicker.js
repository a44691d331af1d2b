import { useState } from 'react';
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
        onChange={event => setInputValue(event.target.value)}
      />
    </DatePickerDialog>
  );
};

export default DatePicker;
