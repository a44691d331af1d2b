import { useContext } from 'react';
import { ToastContext } from '../components/ToastProvider';

/** Returns `showToast(message, { actionLabel?, onAction?, variant?: 'error' })`. */
const useToast = () => useContext(ToastContext);

export default useToast;
