import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';
import useAsyncAction from './useAsyncAction';

/** Returns the pull-to-refresh element for an async `onRefresh`, or undefined without one. */
const useRefreshControl = onRefresh => {
  const { runAction, isWorking } = useAsyncAction(onRefresh);
  return onRefresh ? (
    <RefreshControl
      refreshing={isWorking}
      onRefresh={runAction}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  ) : undefined;
};

export default useRefreshControl;
