import { useContext } from 'react';
import { ConfirmationContext } from '../components/sheets/ConfirmationContext';

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })`,
 * which resolves to whether the user confirmed.
 */
const useConfirmation = () => useContext(ConfirmationContext);

export default useConfirmation;
