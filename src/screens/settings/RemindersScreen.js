import {
  INVOICE_REMINDER_DAYS,
  PROPOSAL_REMINDER_DAYS,
} from '../../../backend/domain/reminders';
import { Card, ListRow, SectionHeading, SwitchField } from '../../components';
import { useCompany, useIsOwner } from '../../store';
import CompanySettingsForm from './CompanySettingsForm';
import ReadOnlySettings from './ReadOnlySettings';

const SETTING_LABEL = 'Email reminders to clients';

const ReminderSchedule = () => (
  <>
    <SectionHeading title="When they go out" />
    <Card variant="rows">
      <ListRow
        icon="clipboard-text-clock-outline"
        title="Proposals"
        subtitle={`Once, if there’s no answer after ${PROPOSAL_REMINDER_DAYS} days.`}
      />
      <ListRow
        icon="receipt-text-clock-outline"
        title="Invoices"
        subtitle={`On the due date, then ${INVOICE_REMINDER_DAYS.slice(1).join(' and ')} days after.`}
      />
      <ListRow
        icon="weather-sunny"
        title="Daytime only"
        subtitle="In your company’s time zone."
      />
      <ListRow
        icon="bell-check-outline"
        title="Only while you’re waiting"
        subtitle="They stop once a proposal is answered or replaced, or an invoice is paid or void."
      />
    </Card>
  </>
);

const RemindersScreen = () => {
  const { remindersEnabled } = useCompany();
  const isOwner = useIsOwner();

  return isOwner ? (
    <CompanySettingsForm title="Reminders" fieldNames={['remindersEnabled']}>
      <Card>
        <SwitchField
          name="remindersEnabled"
          label={SETTING_LABEL}
          hint="The default from now on. You can change it each time you send."
        />
      </Card>
      <ReminderSchedule />
    </CompanySettingsForm>
  ) : (
    <ReadOnlySettings
      title="Reminders"
      subject="reminders"
      facts={[{ label: SETTING_LABEL, value: remindersEnabled ? 'On' : 'Off' }]}
    >
      <ReminderSchedule />
    </ReadOnlySettings>
  );
};

export default RemindersScreen;
