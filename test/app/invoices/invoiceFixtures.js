import { renderApp } from '../../support/renderApp';
import { SAMPLE_ITEMS } from '../estimates/estimateFixtures';

/** Seeds a sent invoice of $777.60. */
export const seedInvoice = (server, fields = {}, clientFields = {}) => {
  const client = server.seedRecord('clients', {
    name: 'Oak Ridge HOA',
    email: 'board@example.com',
    ...clientFields,
  });
  return server.seedRecord('invoices', {
    clientId: client.id,
    items: SAMPLE_ITEMS,
    status: 'sent',
    ...fields,
  });
};

/** Seeds $300.00 in cash. */
const seedPayment = (server, { id, clientId }, fields = {}) =>
  server.seedRecord('payments', {
    invoiceId: id,
    clientId,
    amount: 300,
    method: 'cash',
    paidAt: new Date().toISOString(),
    ...fields,
  });

/** Opens an invoice. With `payment` fields, $300.00 of it is paid. */
export const renderInvoice = ({ fields, client, payment, ...options } = {}) =>
  renderApp({
    seed: server => {
      const invoice = seedInvoice(
        server,
        { amountPaid: payment ? 300 : 0, ...fields },
        client,
      );
      if (payment) {
        seedPayment(server, invoice, payment);
      }
      return invoice;
    },
    route: 'InvoiceDetail',
    params: ({ id }) => ({ invoiceId: id }),
    ...options,
  });
