import { activitySchema } from '../../../../backend/domain/clientSchemas';
import {
  FormSheet,
  IconButton,
  SelectField,
  TextField,
} from '../../../components';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useToast from '../../../hooks/useToast';
import { useActions } from '../../../store';
import { NOTE_TYPES } from './timelineEntries';

/** `note` is an activity, `{ clientId, type, text }` for a new one, or null while closed. */
const NoteSheet = ({ note, onClose }) => {
  const { saveRecord, deleteRecord } = useActions();
  const showToast = useToast();
  const { id, clientId, type, text } = note ?? {};

  const saveNote = async values => {
    await saveRecord(
      'activities',
      { id, clientId, ...values },
      { base: id ? note : undefined },
    );
    showToast('Note saved');
  };

  const deletion = useAsyncAction(async () => {
    await deleteRecord('activities', id);
    onClose();
    showToast('Note deleted', {
      actionLabel: 'Undo',
      onAction: () => saveRecord('activities', note),
    });
  });

  return (
    <FormSheet
      isVisible={note !== null}
      title={id ? 'Edit note' : 'Log note'}
      headerAction={
        id && (
          <IconButton
            icon="trash-can-outline"
            label="Delete note"
            variant="danger"
            onPress={deletion.runAction}
          />
        )
      }
      initialValues={{ type, text }}
      schema={activitySchema}
      submitLabel="Save note"
      onSubmit={saveNote}
      onClose={onClose}
    >
      <SelectField name="type" label="Type" options={NOTE_TYPES} />
      <TextField name="text" label="What happened?" multiline autoFocus={!id} />
    </FormSheet>
  );
};

export default NoteSheet;
