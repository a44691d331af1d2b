import { loadRemainingRecords, openReplica } from '../openReplica.js';
import {
  clearSession,
  readSession,
  saveSession,
} from '../storage/sessionStorage.js';

export const createSessionActions = context => {
  const { store, platform, api } = context;
  let sessionCleanup = null;

  const setSession = fields =>
    store.setState(({ session }) => ({ session: { ...session, ...fields } }));

  const enterSession = async ({ token, user }) => {
    store.setState({ token, replica: null, queries: {} });
    setSession({ user });
    if (!user.companyId) {
      setSession({ status: 'needsCompany', signOutReason: null });
      return;
    }
    await openReplica(context);
    setSession({ status: 'signedIn', signOutReason: null });
    try {
      await loadRemainingRecords(store);
    } catch (error) {
      await endSession({ keepsData: true });
      throw error;
    }
  };

  const startSession = async ({ token, user }, knownCompany) => {
    await Promise.allSettled([sessionCleanup]);
    store.setState({ token });
    const company =
      knownCompany ?? (user.companyId && (await api.getCompany()));
    await saveSession(platform, { token, user, company });
    await enterSession({ token, user });
  };

  const cleanUpSession = async (replica, keepsData) => {
    await replica?.storage.closeStorage();
    if (!keepsData) {
      await replica?.storage.removeAllValues();
    }
    await clearSession(platform);
  };

  // The user, company and records stay in memory until the next sign-in, since
  // the signed-in screens still render while they animate away.
  const endSession = ({ signOutReason = null, keepsData }) => {
    sessionCleanup = cleanUpSession(store.getState().replica, keepsData);
    store.setState({
      token: null,
      isLoadingRecords: false,
      syncError: null,
      isServerReachable: true,
    });
    setSession({ status: 'signedOut', signOutReason });
    return sessionCleanup;
  };

  const enterCompany = async company => {
    const user = await api.getAccount();
    await startSession({ token: store.getState().token, user }, company);
  };

  /** Also finds a membership whose response was lost before a restart. */
  const requestMembership = async sendRequest => {
    const company = await sendRequest().catch(async error => {
      if (error.status === 409 && (await api.getAccount()).companyId) {
        return api.getCompany();
      }
      throw error;
    });
    await enterCompany(company);
    return company;
  };

  return {
    /** An unreadable session leads to sign-in, and its stored data is kept. */
    async restoreSession() {
      try {
        const session = await readSession(platform);
        if (session) {
          await enterSession(session);
          return;
        }
      } catch {
        store.setState({ token: null });
      }
      setSession({ status: 'signedOut' });
    },

    signIn: async credentials => startSession(await api.signIn(credentials)),
    signUp: async account => startSession(await api.signUp(account)),
    createCompany: body => requestMembership(() => api.createCompany(body)),
    joinCompany: body => requestMembership(() => api.acceptInvite(body)),

    async signOut() {
      const { replica } = store.getState();
      // Signing out must work offline, so the request is not awaited.
      Promise.allSettled([api.signOut()]);
      await endSession({ keepsData: replica?.outbox.getChanges().length > 0 });
    },

    async deleteAccount(body) {
      await api.deleteAccount(body);
      await endSession({ keepsData: false });
    },

    handleRejectedToken({ code }) {
      const isRemoved = code === 'membership_ended';
      return endSession({
        signOutReason: isRemoved ? code : 'expired',
        keepsData: !isRemoved,
      });
    },
  };
};
