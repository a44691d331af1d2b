import isDeepEqual from 'fast-deep-equal';
import { saveSessionUser } from './storage/sessionStorage.js';

const omitCounters = ({
  changeSequence,
  nextProposalNumber,
  nextInvoiceNumber,
  ...settings
}) => settings;

/**
 * Every write in the company changes its counters. `company` keeps its identity
 * through those, so that screens render again only when a setting changes.
 */
export const applyCompany = (store, company) => {
  const { replica, company: previous, changeSequence } = store.getState();
  if (company.id !== previous?.id || company.changeSequence < changeSequence) {
    return;
  }
  const hasSameSettings = isDeepEqual(
    omitCounters(company),
    omitCounters(previous),
  );
  if (!hasSameSettings || company.changeSequence > changeSequence) {
    replica.storage.setValue('company', company);
    store.setState({
      company: hasSameSettings ? previous : company,
      changeSequence: company.changeSequence,
    });
  }
};

export const applyUser = async ({ store, platform }, user) => {
  const { session, token } = store.getState();
  if (
    token &&
    user.id === session.user.id &&
    !isDeepEqual(user, session.user)
  ) {
    store.setState({ session: { ...session, user } });
    await saveSessionUser(platform, user);
  }
};
