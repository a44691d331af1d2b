import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Stack from '../Stack';
import { ConfirmationContext } from './ConfirmationContext';
import Sheet from './Sheet';

/** A change of `resetKey` cancels the open confirmation. */
const ConfirmationProvider = ({ resetKey, children }) => {
  const [request, setRequest] = useState(null);
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = true,
  } = request ?? {};

  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  const resolveRequest = isConfirmed => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };

  const cancelRequest = useEffectEvent(() => resolveRequest(false));
  useEffect(() => cancelRequest(), [resetKey]);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      <Sheet
        isVisible={request !== null}
        title={title}
        onClose={() => resolveRequest(false)}
        footer={
          <Stack gap={spacing.sm} style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={cancelLabel}
              variant="tonal"
              onPress={() => resolveRequest(false)}
            />
          </Stack>
        }
      >
        <AppText variant="bodyLarge" color="textSecondary">
          {message}
        </AppText>
      </Sheet>
    </ConfirmationContext>
  );
};

const styles = StyleSheet.create({
  buttons: { flex: 1 },
});

export default ConfirmationProvider;
