import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { useToday } from '../../store';
import { formatShortDate } from '../../utils/relativeTime';
import AmountRow from './AmountRow';

/** `date` and `minimumDate` are `YYYY-MM-DD`; `date` may be null. */
const DateRow = ({ label, date, minimumDate, onChange }) => {
  const { DatePicker } = usePlatform();
  const today = useToday();
  const picker = useDisclosure();

  const selectDate = selectedDate => {
    picker.close();
    onChange(selectedDate);
  };

  return (
    <>
      <AmountRow
        label={label}
        value={date ? formatShortDate(date) : 'Add'}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          value={date ?? today}
          minimumDate={minimumDate}
          onSelect={selectDate}
          onDismiss={picker.close}
        />
      )}
    </>
  );
};

export default DateRow;
