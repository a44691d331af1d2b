import NetInfo from '@react-native-community/netinfo';

// API responses show whether the server is reachable, so NetInfo's periodic
// request to a third-party host is disabled.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while undetermined, which does not mean offline.
  subscribeToConnection: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
