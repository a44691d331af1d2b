import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { createPickerDates, formatLocalDate } from './pickerDates';

/** @param {import('../PlatformContext').DatePickerProps} props */
const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  // Reopening the dialog resets its selection, so the callbacks are not
  // dependencies of the effect.
  const selectDate = useEffectEvent(date => onSelect(formatLocalDate(date)));
  const dismissPicker = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...createPickerDates({ value, minimumDate, maximumDate }),
      onValueChange: (event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate, maximumDate]);

  return null;
};

export default DatePicker;
