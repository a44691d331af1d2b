import useAsyncAction from '../../hooks/useAsyncAction';
import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { formatShortDate } from '../../utils/relativeTime';
import AmountRow from './AmountRow';

/** `date` and `minimumDate` are `YYYY-MM-DD`; a failure of `onChange` is shown as a toast. */
const DateRow = ({ label, date, minimumDate, onChange }) => {
  const { DatePicker } = usePlatform();
  const picker = useDisclosure();
  const { runAction: saveDate } = useAsyncAction(onChange);

  const selectDate = selectedDate => {
    picker.close();
    saveDate(selectedDate);
  };

  return (
    <>
      <AmountRow
        label={label}
        value={formatShortDate(date)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          value={date}
          minimumDate={minimumDate}
          onSelect={selectDate}
          onDismiss={picker.close}
        />
      )}
    </>
  );
};

export default DateRow;
