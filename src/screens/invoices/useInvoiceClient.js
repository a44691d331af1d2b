import { useRecord } from '../../store';

/** Falls back to the printed details when the client is not in the store. */
const useInvoiceClient = invoice =>
  useRecord('clients', invoice.clientId) ?? invoice.frozenDetails?.client;

export default useInvoiceClient;
