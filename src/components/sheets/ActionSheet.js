import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../store';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** `actions` are `{ label, icon, onPress, hint?, isDestructive?, needsConnection? }`; falsy entries are skipped. */
const ActionSheet = ({
  isVisible,
  onClose,
  title,
  actions,
  onSelect = action => action.onPress(),
}) => {
  const isOnline = useIsOnline();

  const renderAction = action => {
    const isBlockedOffline = Boolean(action.needsConnection) && !isOnline;
    const tone = action.isDestructive ? 'danger' : 'tint';
    return (
      <ListRow
        key={action.key ?? action.label}
        title={action.label}
        subtitle={isBlockedOffline ? 'Needs connection' : action.hint}
        leading={
          <Avatar
            icon={isBlockedOffline ? 'cloud-off-outline' : action.icon}
            tone={isBlockedOffline ? 'neutral' : tone}
          />
        }
        isDestructive={action.isDestructive && !isBlockedOffline}
        isDisabled={isBlockedOffline}
        style={styles.action}
        onPress={() => {
          onClose();
          onSelect(action);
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
});

export default ActionSheet;
