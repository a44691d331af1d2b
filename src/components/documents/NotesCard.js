import { StyleSheet } from 'react-native';
import { invoiceSchema } from '../../../backend/domain/pricingSchemas';
import { spacing } from '../../constants/theme';
import useDisclosure from '../../hooks/useDisclosure';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import TextField from '../forms/TextField';
import DraftFormSheet from './DraftFormSheet';

const notesSchema = invoiceSchema.pick(['notes']);

/** Without `onSave(fields, { base })` the notes are read-only. */
const NotesCard = ({ document, onSave }) => {
  const { notes } = document;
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
      <DraftFormSheet
        title="Notes for the client"
        draft={document}
        isVisible={sheet.isOpen}
        onClose={sheet.close}
        initialValues={{ notes }}
        schema={notesSchema}
        onSave={onSave}
      >
        <TextField
          name="notes"
          label="Notes"
          placeholder="Scope, schedule, what isn’t included"
          multiline
          autoFocus
        />
      </DraftFormSheet>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});

export default NotesCard;
