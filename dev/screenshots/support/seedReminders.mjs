import { getDateInZone } from '../../../backend/domain/dates.js';
import { runCompanyWrite } from '../../../backend/services/companyWrite.js';
import { queueClientEmail } from '../../../backend/services/emails/queueEmails.js';
import { createOwner } from '../../../backend/test/support/accounts.js';
import {
  createSentInvoice,
  createSentProposal,
} from '../../../backend/test/support/documents.js';
import { getCurrentInstant } from '../../../backend/utils/instants.js';
import {
  buildInvoiceReminder,
  buildProposalReminder,
} from '../../../backend/views/emails/documentEmails.js';

export const REMINDER_RECIPIENT = 'reminders@example.com';

/** Queues one reminder of each kind, which the server would send only days later. */
export const seedReminders = async server => {
  const owner = await createOwner(server);
  const { company } = owner;
  const sendFields = { recipientEmail: REMINDER_RECIPIENT };
  const proposal = await createSentProposal(owner, {}, sendFields);
  const invoice = await createSentInvoice(
    owner,
    { dueDate: getDateInZone(company.timeZone) },
    sendFields,
  );
  const { database } = server.dependencies;
  await runCompanyWrite(
    { database, company, now: getCurrentInstant() },
    async write => {
      await queueClientEmail(write, proposal, buildProposalReminder(proposal));
      await queueClientEmail(write, invoice, buildInvoiceReminder(invoice));
    },
  );
};
