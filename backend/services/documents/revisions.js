import { pick } from 'es-toolkit';
import { getDefaultTermDate } from '../../domain/dates.js';
import { formatDocumentNumber } from '../../domain/formatting.js';
import {
  findRecords,
  getRecord,
  getToday,
  insertRecord,
  updateRecord,
} from '../../models/records.js';
import { HttpError } from '../../utils/HttpError.js';
import { createRandomToken } from '../../utils/tokens.js';
import { priceWithShapes } from '../records/draftPricing.js';
import { CLIENT_PARENT, getParent } from '../records/editRecords.js';

const COPIED_FIELDS = [
  'number',
  'clientId',
  'propertyId',
  'notes',
  'depositPct',
];

/** Returns every revision of the number, or throws 409 if one is accepted. */
const getUnacceptedRevisions = async (write, proposal) => {
  const revisions = await findRecords(write, 'proposals', {
    number: proposal.number,
  });
  const accepted = revisions.find(({ status }) => status === 'accepted');
  if (accepted) {
    throw new HttpError(
      409,
      'proposal_accepted',
      `The client already accepted ${formatDocumentNumber(accepted)}. Copy it to make a new estimate.`,
      { current: proposal },
    );
  }
  return revisions;
};

const insertRevision = async (write, proposal, revision) => {
  const today = getToday(write);
  const client = await getParent(write, CLIENT_PARENT, proposal);
  return insertRecord(write, 'proposals', {
    ...pick(proposal, COPIED_FIELDS),
    ...(await priceWithShapes(write, proposal, client)),
    revision,
    publicToken: createRandomToken(),
    statusHistory: [{ status: 'draft', at: write.now }],
    validUntil:
      proposal.validUntil < today
        ? getDefaultTermDate(today)
        : proposal.validUntil,
  });
};

/** Returns the number's draft, which is first created if there is none. */
export const startRevision = async (write, proposalId) => {
  const proposal = await getRecord(write, 'proposals', proposalId);
  const revisions = await getUnacceptedRevisions(write, proposal);
  const lastRevision = Math.max(...revisions.map(({ revision }) => revision));
  return (
    revisions.find(({ status }) => status === 'draft') ??
    insertRevision(write, proposal, lastRevision + 1)
  );
};

export const supersedeEarlierRevisions = async (write, draft) => {
  for (const revision of await getUnacceptedRevisions(write, draft)) {
    if (revision.id !== draft.id && !revision.supersededById) {
      await updateRecord(write, 'proposals', revision.id, {
        supersededById: draft.id,
      });
    }
  }
};
