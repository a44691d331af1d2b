import { getLinkedShapeIds } from './lineItems.js';
import { calculateLabelTotals } from './shapeTotals.js';

/** Returns the measurements that any of `items` links to. */
export const getPricedShapes = (items, measurements) => {
  const linkedIds = new Set(getLinkedShapeIds({ items }));
  return measurements.filter(shape => linkedIds.has(shape.id));
};

/**
 * Returns what a document prints besides its lines. A draft builds it on every
 * view; sending stores it as `frozenDetails`.
 */
export const buildDocumentDetails = ({
  company,
  client,
  property = null,
  pricedShapes = [],
}) => ({
  company: {
    name: company.name,
    email: company.email,
    phone: company.phone,
    address: company.address,
    logoUrl: company.logoUrl,
    brandColor: company.brandColor,
    terms: company.terms,
    paymentInstructions: company.paymentInstructions,
  },
  client: {
    name: client.name,
    email: client.email,
    phone: client.phone,
    billingAddress: client.billingAddress,
  },
  propertyAddress: property?.address ?? null,
  labelTotals: calculateLabelTotals(pricedShapes),
});
