import { randomUUID } from 'node:crypto';
import { priceDraft } from '../../domain/pricing.js';
import { createRectangle } from './shapes.js';

export const createShape = (...rectangles) => ({
  id: randomUUID(),
  label: 'turf',
  geometry: createRectangle(...rectangles),
});

/** Prices a draft in USD with 8% tax, without a server. */
export const priceSampleDraft = (draft, context = {}) =>
  priceDraft(draft, {
    company: { currency: 'USD', taxRatePct: 8 },
    client: {},
    ...context,
  });

export const priceLinkedLine = (line, measurements) => {
  const measurementIds = measurements.map(shape => shape.id);
  return priceSampleDraft(
    { items: [{ ...line, measurementIds }] },
    { measurements },
  ).items[0];
};
