import { SelectField } from '../../../components';
import { useCompany } from '../../../store';
import {
  COMMON_TIME_ZONES,
  formatTimeZone,
  getPhoneTimeZone,
} from '../../../utils/timeZones';

/** Hermes cannot list time zones, so the phone's own stands for those outside North America. */
const TimeZoneField = () => {
  const { timeZone } = useCompany();
  const timeZones = new Set([
    ...COMMON_TIME_ZONES,
    getPhoneTimeZone(),
    timeZone,
  ]);
  return (
    <SelectField
      name="timeZone"
      label="Time zone"
      hint="Decides when proposals expire, invoices fall due and reminders go out."
      options={[...timeZones].map(value => ({
        value,
        label: formatTimeZone(value),
      }))}
    />
  );
};

export default TimeZoneField;
