import { createContext, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { durations } from '../constants/theme';
import KeyboardSafeView from './screen/KeyboardSafeView';
import Toast from './Toast';

export const ToastContext = createContext(() => {});

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, options = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, ...options });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const needsAttention = toast.onAction || toast.variant === 'error';
    const timer = setTimeout(
      () => setToast(null),
      needsAttention ? durations.toastWithAction : durations.toast,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardSafeView>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  layer: {
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

export default ToastProvider;
