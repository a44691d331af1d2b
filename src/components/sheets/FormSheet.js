import useConfirmation from '../../hooks/useConfirmation';
import useForm from '../../hooks/useForm';
import { DISCARD_CONFIRMATION } from '../../hooks/useUnsavedGuard';
import Button from '../Button';
import Form from '../forms/Form';
import SheetFrame from './SheetFrame';
import SheetPortal from './SheetPortal';

const resolveProp = (prop, argument) =>
  typeof prop === 'function' ? prop(argument) : prop;

const OpenFormSheet = ({
  title,
  initialValues,
  schema,
  validate,
  onSubmit,
  onClose,
  submitLabel = 'Save',
  submitVariant = 'primary',
  needsConnection = false,
  headerAction = null,
  children,
}) => {
  const requestConfirmation = useConfirmation();
  const form = useForm({
    initialValues,
    schema,
    validate,
    onSubmit: async (values, helpers) => {
      await onSubmit(values, helpers);
      onClose();
    },
  });

  const requestClose = async () => {
    // A pending submit cannot be discarded, and reports its failure in the sheet.
    if (form.isSubmitting) {
      return;
    }
    if (!form.dirty || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      onClose();
    }
  };

  return (
    <SheetFrame
      title={title}
      headerAction={resolveProp(headerAction, form)}
      isDraggable={!form.dirty && !form.isSubmitting}
      onClose={requestClose}
      footer={
        <Button
          isWide
          label={resolveProp(submitLabel, form.values)}
          variant={submitVariant}
          needsConnection={needsConnection}
          isWorking={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>{resolveProp(children, form)}</Form>
    </SheetFrame>
  );
};

/** `children` and `headerAction` may be functions of the form, and `submitLabel` of its values. */
const FormSheet = ({ isVisible, ...sheetProps }) => (
  <SheetPortal isVisible={isVisible}>
    <OpenFormSheet {...sheetProps} />
  </SheetPortal>
);

export default FormSheet;
