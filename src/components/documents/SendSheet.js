import { getDefaultTermDate } from '../../../backend/domain/dates';
import { formatMoney } from '../../../backend/domain/formatting';
import { sendRequestSchema } from '../../../backend/domain/pricingSchemas';
import useToast from '../../hooks/useToast';
import { useCompany, useRecord, useToday } from '../../store';
import DateField from '../forms/DateField';
import EmailField from '../forms/EmailField';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import { CAPTURE_ERROR_CODE } from '../imagery/captureSvg';
import FormSheet from '../sheets/FormSheet';
import { DOCUMENT_TYPES } from './documentTypes';
import useDocumentSend from './useDocumentSend';

/** Emails a proposal or invoice, or emails it again. `uploadSnapshot` resolves to a media URL. */
const SendSheet = ({
  type,
  document,
  isVisible,
  onClose,
  onSent,
  uploadSnapshot,
}) => {
  const { noun, dateField, dateLabel, reminderHint } = DOCUMENT_TYPES[type];
  const company = useCompany();
  const client = useRecord('clients', document.clientId);
  const today = useToday();
  const showToast = useToast();
  const sendValues = useDocumentSend({
    type,
    document,
    isSheetOpen: isVisible,
    uploadSnapshot,
  });

  const knownEmail = document.recipientEmail ?? client?.email;
  const hasDatePassed =
    document.status === 'draft' && document[dateField] < today;

  const submitValues = async values => {
    await sendValues(values);
    showToast(`Sent to ${values.recipientEmail}`);
    onSent?.();
  };

  return (
    <FormSheet
      title={`${document.sentAt ? 'Resend' : 'Send'} ${noun}`}
      isVisible={isVisible}
      onClose={onClose}
      initialValues={{
        recipientEmail: knownEmail ?? '',
        message: '',
        isSnapshotOmitted: false,
        remindersEnabled: (document.sentAt ? document : company)
          .remindersEnabled,
        newDate: hasDatePassed ? getDefaultTermDate(today) : undefined,
      }}
      schema={sendRequestSchema}
      needsConnection
      submitLabel={`Send · ${formatMoney(document.balance ?? document.total, document.currency)}`}
      onSubmit={submitValues}
    >
      {({ values, status }) => (
        <>
          {(values.isSnapshotOmitted ||
            status?.error.code === CAPTURE_ERROR_CODE) && (
            <SwitchField
              name="isSnapshotOmitted"
              label="Send without the picture"
            />
          )}
          <EmailField
            name="recipientEmail"
            label="Client’s email"
            icon="email-outline"
            autoFocus={!knownEmail}
            hint={
              knownEmail
                ? undefined
                : 'This client has no email yet. It will be saved for next time.'
            }
          />
          {Boolean(values.newDate) && (
            <DateField
              name="newDate"
              label={dateLabel}
              minimumDate={today}
              hint={`The earlier date has passed, so this ${noun} needs a new one.`}
            />
          )}
          <TextField
            name="message"
            label="Message"
            placeholder={`Add a personal note. The email links to the ${noun}.`}
            multiline
          />
          <SwitchField
            name="remindersEnabled"
            label="Send reminders"
            hint={reminderHint}
          />
        </>
      )}
    </FormSheet>
  );
};

export default SendSheet;
