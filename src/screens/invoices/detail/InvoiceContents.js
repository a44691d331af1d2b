import { Button, Card } from '../../../components';
import {
  DateRow,
  DocumentItems,
  NotesCard,
} from '../../../components/documents';
import { useActions, useToday } from '../../../store';

/** A draft converted from a proposal keeps its lines; only its date and notes change. */
const InvoiceContents = ({ invoice, editAction }) => {
  const { saveRecord } = useActions();
  const today = useToday();
  const isDraft = invoice.status === 'draft';
  const isConvertedDraft = isDraft && Boolean(invoice.proposalId);
  const saveDraft = (fields, options) =>
    saveRecord('invoices', { id: invoice.id, ...fields }, options);

  return (
    <>
      <Card variant="rows">
        <DocumentItems document={invoice} />
        {isConvertedDraft && (
          <DateRow
            label="Due date"
            date={invoice.dueDate}
            minimumDate={today}
            onChange={dueDate => saveDraft({ dueDate })}
          />
        )}
        {isDraft && !isConvertedDraft && (
          <Button variant="text" {...editAction} />
        )}
      </Card>
      <NotesCard
        document={invoice}
        onSave={isConvertedDraft ? saveDraft : undefined}
      />
    </>
  );
};

export default InvoiceContents;
