export const createSyncActions = ({ store, api }) => {
  /** Sends the outbox, then reads the server's changes. Never rejects. */
  const syncRecords = async () => {
    const { replica, isLoadingRecords, hasNetwork } = store.getState();
    if (!replica?.isOpen() || isLoadingRecords || !hasNetwork) {
      return;
    }
    let syncError;
    try {
      syncError = await replica.pushChanges();
      await replica.pullChanges();
    } catch (error) {
      syncError = error;
    }
    if (replica.isOpen()) {
      store.setState({
        syncError,
        isServerReachable: !syncError?.isConnectionError,
      });
    }
  };

  /** Reads one page of a list endpoint into the store. */
  const loadPage = async (type, params) => {
    const { replica } = store.getState();
    const { items, nextCursor } = await api.listRecords(type, params);
    const changedCount = await replica.serverRecords.saveRecords(type, items);
    return { nextCursor, changedCount };
  };

  /** Reads one record into the store, unless it is known to be deleted. */
  const loadRecord = async (type, id) => {
    const { serverRecords, outbox } = store.getState().replica;
    if (!serverRecords.getTombstone(id) && !outbox.getChange(id)) {
      await serverRecords.saveRecords(type, [await api.getRecord(type, id)]);
    }
  };

  const setNetworkState = hasNetwork => {
    if (hasNetwork !== store.getState().hasNetwork) {
      store.setState({ hasNetwork, isServerReachable: true, syncError: null });
    }
  };

  return { syncRecords, loadPage, loadRecord, setNetworkState };
};
