import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { createAppStore } from './createAppStore';
import { StoreContext } from './hooks/storeContext';
import { startSyncTriggers } from './sync/syncTriggers';

const StoreProvider = ({ children }) => {
  const platform = usePlatform();
  const [appStore] = useState(() => createAppStore(platform));

  useEffect(
    () =>
      platform.network.subscribeToConnection(appStore.actions.setNetworkState),
    [platform, appStore],
  );
  useEffect(() => startSyncTriggers(appStore, AppState), [appStore]);

  return <StoreContext value={appStore}>{children}</StoreContext>;
};

export default StoreProvider;
