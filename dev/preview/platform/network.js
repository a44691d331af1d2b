export const network = {
  subscribeToConnection(listener) {
    const reportConnection = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    reportConnection();
    return () => {
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  },
};
