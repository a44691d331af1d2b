import { formatDocumentNumber } from '../../../backend/domain/formatting';
import { getLabelName } from '../../../backend/domain/labels';
import { useLastKnownRecord } from '../../store';
import { splitAddress } from '../../utils/text';

const nameDocument = (noun, document) =>
  document.number
    ? `${noun} ${formatDocumentNumber(document)}`
    : `New ${noun.toLowerCase()}`;

// `editorRoute` holds the arguments of navigation.navigate.
const DESCRIBERS = {
  clients: client => ({
    icon: 'account-outline',
    title: client.name,
    context: 'Client',
    editorRoute: ['ClientForm', { clientId: client.id }],
  }),
  properties: (property, { client }) => ({
    icon: 'home-outline',
    title: property.address,
    context: client?.name,
    editorRoute: ['ClientForm', { clientId: property.clientId }],
  }),
  measurements: (shape, { property }) => ({
    icon: 'vector-polygon',
    title: shape.name || `${getLabelName(shape.label)} shape`,
    context: property && splitAddress(property.address).street,
    editorRoute: ['Measure', { propertyId: shape.propertyId }],
  }),
  proposals: (proposal, { client }) => ({
    icon: 'clipboard-text-outline',
    title: nameDocument('Estimate', proposal),
    context: client?.name,
    editorRoute: ['EstimateBuilder', { proposalId: proposal.id }],
  }),
  invoices: (invoice, { client }) => ({
    icon: 'receipt-text-outline',
    title: nameDocument('Invoice', invoice),
    context: client?.name,
    editorRoute: ['InvoiceEditor', { invoiceId: invoice.id }],
  }),
  activities: (activity, { client }) => ({
    icon: 'note-text-outline',
    title: activity.text,
    context: client?.name,
    editorRoute: ['ClientDetail', { clientId: activity.clientId }],
  }),
};

export const getEditorRoute = (type, record) =>
  DESCRIBERS[type](record, {}).editorRoute;

/** @returns {{ icon: string, title: string, context?: string, editorRoute: [string, object] }} */
const useChangeDescription = ({ type, id, lastValue }) => {
  const record = { ...useLastKnownRecord(type, id), ...lastValue, id };
  const client = useLastKnownRecord('clients', record.clientId);
  const property = useLastKnownRecord('properties', record.propertyId);
  return DESCRIBERS[type](record, { client, property });
};

export default useChangeDescription;
