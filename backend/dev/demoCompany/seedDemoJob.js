import { randomUUID } from 'node:crypto';
import { kebabCase, deburr } from 'es-toolkit';
import { createServiceLine, linkLine } from '../../domain/lineBuilding.js';
import { findRecords, getRecord } from '../../models/records.js';
import { runCompanyWrite } from '../../services/companyWrite.js';
import {
  recordAcceptance,
  recordDecline,
  recordView,
} from '../../services/documents/answerProposal.js';
import { convertProposalToInvoice } from '../../services/documents/convertProposal.js';
import {
  sendInvoiceToClient,
  sendProposalToClient,
} from '../../services/documents/sendDocuments.js';
import { storeImage } from '../../services/media.js';
import { recordManualPayment } from '../../services/payments/manualPayments.js';
import { activityResource } from '../../services/records/activityResource.js';
import { clientResource } from '../../services/records/clientResource.js';
import { proposalResource } from '../../services/records/documentResources.js';
import { findLinkedShapes } from '../../services/records/draftPricing.js';
import { saveRecord } from '../../services/records/editRecords.js';
import { measurementResource } from '../../services/records/measurementResource.js';
import { propertyResource } from '../../services/records/propertyResource.js';
import { getInstantAfter } from '../../utils/instants.js';
import { renderDemoSnapshot } from './renderDemoImages.js';

const createRecord = (write, resource, input) =>
  saveRecord(write, resource, randomUUID(), input);

const buildLine = ({ name, shapeName, ...fields }, priceItems, shapes) => {
  const item = priceItems.find(entry => entry.name === name);
  const linkedShapes = shapes.filter(shape =>
    shapeName ? shape.name === shapeName : shape.label === item.label,
  );
  return { ...linkLine(createServiceLine(item), linkedShapes), ...fields };
};

const createDraft = async (write, job, lot) => {
  const { id: clientId } = await createRecord(write, clientResource, {
    ...job.client,
    email: `${kebabCase(deburr(job.client.name))}@example.com`,
    billingAddress: lot.address,
  });
  const { id: propertyId } = await createRecord(write, propertyResource, {
    ...lot,
    clientId,
    boundarySource: 'parcel',
  });
  const shapes = [];
  for (const shape of lot.shapes) {
    shapes.push(
      await createRecord(write, measurementResource, { ...shape, propertyId }),
    );
  }
  if (job.note) {
    await createRecord(write, activityResource, {
      clientId,
      type: 'call',
      text: job.note,
      at: getInstantAfter({ hours: -20 }),
    });
  }
  const priceItems = await findRecords(write, 'priceItems', {});
  return createRecord(write, proposalResource, {
    ...job.proposal,
    clientId,
    propertyId,
    items: job.services.map(service => buildLine(service, priceItems, shapes)),
  });
};

const buildSendRequest = ({ version, total }) => ({
  version,
  expectedTotal: total,
  message: '',
});

const STEP_RUNNERS = {
  send: (write, proposal, snapshotUrl) =>
    sendProposalToClient(write, proposal.id, {
      ...buildSendRequest(proposal),
      snapshotUrl,
    }),
  view: (write, proposal) => recordView(write, proposal.id),
  accept: (write, proposal) =>
    recordAcceptance(write, proposal.id, {
      acceptedName: proposal.frozenDetails.client.name,
      selectedItemIds: [],
    }),
  decline: (write, proposal) =>
    recordDecline(write, proposal.id, {
      declineReason: 'Putting this off until next season.',
    }),
  invoice: async (write, proposal) => {
    const invoice = await convertProposalToInvoice(write, proposal.id);
    await sendInvoiceToClient(write, invoice.id, buildSendRequest(invoice));
  },
  payByCheck: (write, { invoiceId, total }) =>
    recordManualPayment(write, invoiceId, { amount: total, method: 'check' }),
  payPartInCash: (write, { invoiceId }) =>
    recordManualPayment(write, invoiceId, { amount: 300, method: 'cash' }),
};

/** Runs one of DEMO_JOBS through the real services, each step backdated. */
export const seedDemoJob = async (dependencies, scope, job, lot) => {
  const { draft: draftAgeDays, ...laterSteps } = job.steps;
  const runBackdatedWrite = (ageDays, operation) =>
    runCompanyWrite(
      { ...scope, now: getInstantAfter({ days: -ageDays }) },
      operation,
    );

  const draft = await runBackdatedWrite(draftAgeDays, write =>
    createDraft(write, job, lot),
  );
  const snapshot = await renderDemoSnapshot(
    dependencies.imagery,
    await findLinkedShapes(scope, draft),
  );
  const snapshotUrl = await storeImage(dependencies, scope, snapshot);
  for (const [step, ageDays] of Object.entries(laterSteps)) {
    await runBackdatedWrite(ageDays, async write =>
      STEP_RUNNERS[step](
        write,
        await getRecord(write, 'proposals', draft.id),
        snapshotUrl,
      ),
    );
  }
};
