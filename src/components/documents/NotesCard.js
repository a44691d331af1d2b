import { StyleSheet } from 'react-native';
import { invoiceSchema } from '../../../backend/domain/pricingSchemas';
import { spacing } from '../../constants/theme';
import useDisclosure from '../../hooks/useDisclosure';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import TextField from '../forms/TextField';
import FormSheet from '../sheets/FormSheet';

const notesSchema = invoiceSchema.pick(['notes']);

/** Without `onSave` the notes are read-only. */
const NotesCard = ({ notes, onSave }) => {
  const sheet = useDisclosure();

  if (!notes && !onSave) {
    return null;
  }
  return (
    <>
      <Card onPress={onSave && sheet.open} style={styles.card}>
        <Row justify="space-between" isWrapping>
          <AppText color="textSecondary">Notes for the client</AppText>
          {Boolean(onSave) && (
            <AppText isBold color="primary">
              {notes ? 'Edit' : 'Add'}
            </AppText>
          )}
        </Row>
        {Boolean(notes) && <AppText>{notes}</AppText>}
      </Card>
      <FormSheet
        title="Notes for the client"
        isVisible={sheet.isOpen}
        onClose={sheet.close}
        initialValues={{ notes }}
        schema={notesSchema}
        submitLabel="Done"
        onSubmit={values => onSave(values.notes)}
      >
        <TextField
          name="notes"
          label="Notes"
          placeholder="Scope, schedule, what isn’t included"
          multiline
          autoFocus
        />
      </FormSheet>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});

export default NotesCard;
