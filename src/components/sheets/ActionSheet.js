import { StyleSheet, View } from 'react-native';
import { opacities, spacing } from '../../constants/theme';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../store';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** `actions` are `{ label, icon, onPress, hint?, isDestructive?, needsConnection? }`; falsy entries are skipped. */
const ActionSheet = ({ isVisible, onClose, title, actions }) => {
  const isOnline = useIsOnline();
  const { runAction } = useAsyncAction(action => action.onPress());

  const renderAction = action => {
    const isBlockedOffline = Boolean(action.needsConnection) && !isOnline;
    return (
      <ListRow
        key={action.key ?? action.label}
        title={action.label}
        subtitle={isBlockedOffline ? 'Needs connection' : action.hint}
        leading={
          <Avatar
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'tint'}
          />
        }
        isDestructive={action.isDestructive}
        isDisabled={isBlockedOffline}
        style={[styles.action, isBlockedOffline && styles.disabled]}
        onPress={() => {
          onClose();
          runAction(action);
        }}
      />
    );
  };

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View>{actions.filter(Boolean).map(renderAction)}</View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  action: { paddingVertical: spacing.sm },
  disabled: { opacity: opacities.pressed },
});

export default ActionSheet;
