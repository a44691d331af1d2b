import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useActions, useCachedQuery, useCompany } from '../../store';

/** Has the server check with the processor now, and on return from the browser. */
const usePaymentAccount = () => {
  const { syncRecords } = useActions();
  const { paymentAccountStatus } = useCompany();
  const { data, error, reloadQuery } = useCachedQuery(
    'paymentAccount',
    async api => {
      const account = await api.getPaymentAccount();
      // The server stored the status on the company, which Settings shows too.
      await syncRecords();
      return account;
    },
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        reloadQuery();
      }
    });
    return () => subscription.remove();
  }, [reloadQuery]);

  const status =
    data?.isProcessorConfigured === false
      ? 'not_configured'
      : paymentAccountStatus;
  return { status, error, reloadQuery };
};

export default usePaymentAccount;
