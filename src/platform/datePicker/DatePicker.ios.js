import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import DatePickerDialog from './DatePickerDialog';
import { clampDate, createPickerDates, formatLocalDate } from './pickerDates';

/** @param {import('../PlatformContext').DatePickerProps} props */
const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  // The calendar also reports a change of month or year, so the selection is
  // final only on confirmation.
  const [selectedDate, setSelectedDate] = useState(
    clampDate({ value, minimumDate, maximumDate }),
  );

  return (
    <DatePickerDialog
      onConfirm={() => onSelect(selectedDate)}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        {...createPickerDates({
          value: selectedDate,
          minimumDate,
          maximumDate,
        })}
        onValueChange={(event, date) => setSelectedDate(formatLocalDate(date))}
      />
    </DatePickerDialog>
  );
};

export default DatePicker;
