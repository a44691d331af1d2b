import {
  getDateInZone,
  getDefaultTermDate,
} from '../../../backend/domain/dates.js';
import {
  getGeometryKind,
  measureGeometry,
} from '../../../backend/domain/geometry.js';
import { priceDraft } from '../../../backend/domain/pricing.js';

const DOCUMENT_DEFAULTS = {
  items: [],
  discount: 0,
  notes: '',
  number: null,
  status: 'draft',
  snapshotUrl: null,
  frozenDetails: null,
  recipientEmail: null,
  sentAt: null,
  deliveryStatus: null,
};

const getTermDate = ({ company, createdAt }) =>
  getDefaultTermDate(getDateInZone(company.timeZone, createdAt));

const DEFAULTS_BY_TYPE = {
  clients: () => ({
    email: null,
    phone: null,
    billingAddress: null,
    notes: '',
    isTaxExempt: false,
    deletedAt: null,
  }),
  properties: () => ({
    lat: null,
    lng: null,
    placeId: null,
    boundary: null,
    boundarySource: null,
  }),
  measurements: () => ({
    name: null,
    source: 'drawn',
    edited: false,
    needsReview: false,
    areaUnderCanopy: 0,
  }),
  proposals: context => ({
    ...DOCUMENT_DEFAULTS,
    remindersEnabled: context.company.remindersEnabled,
    validUntil: getTermDate(context),
    depositPct: 0,
    revision: 1,
    statusHistory: [{ status: 'draft', at: context.createdAt }],
    acceptedName: null,
    declineReason: null,
    answeredAt: null,
    supersededById: null,
    invoiceId: null,
  }),
  invoices: context => ({
    ...DOCUMENT_DEFAULTS,
    remindersEnabled: context.company.remindersEnabled,
    dueDate: getTermDate(context),
    propertyId: null,
    proposalId: null,
    amountPaid: 0,
    issuedAt: null,
    voidedAt: null,
  }),
  activities: ({ user, createdAt }) => ({
    type: 'note',
    at: createdAt,
    userId: user.id,
    userName: user.displayName,
    event: null,
    proposalId: null,
    invoiceId: null,
  }),
};

/**
 * Returns the fields that the server gives a new record.
 * @param {{ company: object, user: object, createdAt: string }} context
 */
export const getRecordDefaults = (type, context) => ({
  companyId: context.company.id,
  createdAt: context.createdAt,
  updatedAt: context.createdAt,
  ...DEFAULTS_BY_TYPE[type]?.(context),
});

export const deriveMeasurement = measurement => ({
  ...measurement,
  kind: getGeometryKind(measurement.geometry),
  value: measureGeometry(measurement.geometry),
});

/** An invoice made from a proposal keeps the accepted prices. */
export const hasLivePricing = document =>
  document.status === 'draft' && !document.proposalId;

/** @param {{ company: object, client: object, measurements: object[] }} context */
export const deriveDraft = (type, draft, context) => {
  const pricing = priceDraft(draft, context);
  return {
    ...draft,
    ...pricing,
    ...(type === 'invoices' && { balance: pricing.total }),
  };
};
