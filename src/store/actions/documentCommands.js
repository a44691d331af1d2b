import { formatDocumentNumber } from '../../../backend/domain/formatting.js';

export const createDocumentCommands = ({ api }, runCommand) => {
  const runDocumentCommand = (resultType, sendRequest, subject) =>
    runCommand(async replica => {
      const document = await sendRequest(replica);
      // The command succeeded, so a disk error must not invite a retry. The
      // sync that follows flushes this write.
      replica.serverRecords.applyUpdates({
        records: [{ type: resultType, record: document }],
      });
      return document;
    }, subject);

  const runInvoiceCommand = (id, sendRequest) =>
    runDocumentCommand('invoices', sendRequest, { type: 'invoices', id });

  return {
    /** The server refuses if, since the preview, the document was sent or anyone else edited it. */
    sendDocument: (type, { id, version, total, sentAt, status }, request) =>
      runDocumentCommand(
        type,
        ({ ownVersions }) =>
          api.sendDocument(type, id, {
            ...request,
            version: ownVersions.rebaseVersion(id, version),
            expectedTotal: total,
            expectedSentAt: sentAt,
          }),
        { type, id, isDraft: status === 'draft' },
      ),

    createRevision: id =>
      runDocumentCommand('proposals', () => api.createRevision(id), {
        type: 'proposals',
        id,
      }),

    convertProposal: id =>
      runDocumentCommand('invoices', () => api.convertProposal(id), {
        type: 'proposals',
        id,
      }),

    recordPayment: (id, payment) =>
      runInvoiceCommand(id, () => api.recordPayment(id, payment)),

    voidInvoice: id => runInvoiceCommand(id, () => api.voidInvoice(id)),

    reversePayment: (paymentId, body) =>
      runDocumentCommand('invoices', () => api.reversePayment(paymentId, body)),

    createPayLink: id =>
      runCommand(
        async ({ serverRecords }) => {
          const { url, invoice } = await api.createPayLink(id);
          await serverRecords.saveRecords('invoices', [invoice]);
          return url;
        },
        { type: 'invoices', id },
      ),

    downloadPdf: (type, id, { snapshotUrl } = {}) =>
      runCommand(
        ({ view }) =>
          api.downloadPdf(type, id, {
            name: `${formatDocumentNumber(view.getRecord(type, id))}.pdf`,
            snapshotUrl,
          }),
        { type, id },
      ),
  };
};
