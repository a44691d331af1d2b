import { formatDocumentNumber } from '../../domain/formatting.js';
import { getPagePath } from '../../services/documents/documentTypes.js';
import { buildProposalSummary } from './documentEmails.js';

const buildAcceptanceSummary = proposal =>
  buildProposalSummary(proposal, [
    {
      label: 'Options',
      value: proposal.items
        .filter(line => line.isSelected)
        .map(line => line.description)
        .join(' · '),
    },
    { label: 'Accepted by', value: proposal.acceptedName },
  ]);

const formatAnswer = (proposal, proposalName) =>
  `${proposal.frozenDetails.client.name} ${proposal.status} ${proposalName}`;

/** For the client. `invoice` is the deposit invoice, or null. */
export const buildAcceptanceConfirmation = (proposal, invoice) => {
  const companyName = proposal.frozenDetails.company.name;
  return {
    ...buildAcceptanceSummary(proposal),
    subject: `You accepted proposal ${formatDocumentNumber(proposal)} from ${companyName}`,
    heading: 'Thank you for accepting',
    paragraphs: [
      invoice
        ? `${companyName} has your answer. If you have not paid the deposit yet, that is the last step.`
        : `${companyName} has your answer and will be in touch to schedule the work.`,
    ],
    action: invoice
      ? { label: 'View and pay deposit', path: getPagePath(invoice) }
      : { label: 'View proposal', path: getPagePath(proposal) },
  };
};

/** For the owners. `invoice` is the deposit invoice, or null. */
export const buildAcceptanceNotice = (proposal, invoice) => ({
  ...buildAcceptanceSummary(proposal),
  subject: formatAnswer(proposal, formatDocumentNumber(proposal)),
  heading: formatAnswer(proposal, 'your proposal'),
  paragraphs: [
    invoice
      ? `Invoice ${invoice.number} is issued, and the client has the link to pay the deposit.`
      : 'Open it in Yardmark when you are ready to convert it to an invoice.',
  ],
});

export const buildDeclineNotice = proposal => ({
  ...buildProposalSummary(proposal),
  subject: formatAnswer(proposal, formatDocumentNumber(proposal)),
  heading: formatAnswer(proposal, 'your proposal'),
  paragraphs: [
    proposal.declineReason
      ? `Their reason: “${proposal.declineReason}”`
      : 'They gave no reason.',
    'You can send them a revision from Yardmark.',
  ],
});
