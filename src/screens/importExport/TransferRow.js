import { ActivityIndicator } from 'react-native';
import { Icon, ListRow } from '../../components';
import { colors } from '../../constants/theme';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../store';

/** A row that starts an import or export, and shows progress while it runs. */
const TransferRow = ({
  title,
  hint,
  icon,
  actionIcon,
  label = title,
  onPress,
}) => {
  const isOnline = useIsOnline();
  const { runAction, isWorking } = useAsyncAction(onPress);

  return (
    <ListRow
      title={title}
      subtitle={isOnline ? hint : 'Needs connection'}
      label={isOnline ? label : `${label} · Needs connection`}
      icon={icon}
      aria-busy={isWorking}
      isDisabled={!isOnline}
      onPress={() => runAction()}
      trailing={
        isWorking ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name={isOnline ? actionIcon : 'cloud-off-outline'}
            color="textMuted"
          />
        )
      }
    />
  );
};

export default TransferRow;
