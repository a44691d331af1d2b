import useAsyncAction from '../../hooks/useAsyncAction';
import useConfirmation from '../../hooks/useConfirmation';
import useToast from '../../hooks/useToast';
import { useActions } from '../../store';

/** Returns `deleteEntry(record)`, which asks first and then calls `onDeleted`. */
const useEntryDeletion = (type, onDeleted) => {
  const { deleteRecordOnline } = useActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return useAsyncAction(async ({ id, name }) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        'It leaves your price list. Estimates and invoices that use it stay as they are.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteRecordOnline(type, id);
      showToast(`${name} deleted`);
      onDeleted();
    }
  }).runAction;
};

export default useEntryDeletion;
