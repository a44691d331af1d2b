import { createOwner } from '../../../backend/test/support/accounts.js';
import {
  createSentInvoice,
  createSentProposal,
} from '../../../backend/test/support/documents.js';
import {
  connectPaymentAccount,
  postPayment,
} from '../../../backend/test/support/payments.js';
import {
  createClient,
  createProperty,
  createProposal,
} from '../../../backend/test/support/records.js';

const ITEMS = Array.from({ length: 60 }, (_, index) => ({
  description:
    index % 3 === 0
      ? `Phase ${index + 1}: remove the existing turf, regrade toward the retention pond and install drought-tolerant sod`
      : `Phase ${index + 1} sod`,
  qty: index === 0 ? 653_400 : 12_500,
  unit: 'sqft',
  unitPrice: 1.75,
}));

/** Has long names, no logo, a pale brand color, and 60-line documents that exceed $1,000,000. */
export const createExtremeCompany = async server => {
  const owner = await createOwner(server, {
    name: 'Van der Westhuizen Brothers Landscape Architecture and Groundskeeping, LLC',
  });
  await owner.patch('/company', { brandColor: '#FDE68A' });
  await connectPaymentAccount(owner);
  const client = await createClient(owner, {
    name: 'The Preserve at Muirfield Village Homeowners and Condominium Association',
  });
  const property = await createProperty(owner, {
    clientId: client.id,
    address:
      '12875 Old Dublin-Granville Turnpike Northwest, Building 14, Upper Arlington, OH 43221',
  });
  const proposalFields = { property, items: ITEMS, depositPct: 50 };
  const proposal = await createSentProposal(owner, proposalFields);
  const draft = await createProposal(owner, proposalFields);
  const invoice = await createSentInvoice(owner, {
    clientId: client.id,
    items: ITEMS,
  });
  await postPayment(owner, invoice, { amount: 1_000_000, method: 'check' });
  return { owner, client, proposal, draft, invoice };
};
