import { pick } from 'es-toolkit';
import { validateInput } from '../../domain/fieldSchemas.js';
import { INPUT_FIELDS } from '../../domain/inputFields.js';
import {
  lineItemTemplateSchema,
  priceItemSchema,
} from '../../domain/pricingSchemas.js';
import { readLineInput } from './draftPricing.js';

/** @type {import('./editRecords.js').Resource} */
export const priceItemResource = {
  recordType: 'priceItems',
  buildFields: (write, input) =>
    validateInput(priceItemSchema, pick(input, INPUT_FIELDS.priceItems)),
};

/** @type {import('./editRecords.js').Resource} */
export const lineItemTemplateResource = {
  recordType: 'lineItemTemplates',
  buildFields: (write, input) => {
    const { name, label, items } = validateInput(lineItemTemplateSchema, input);
    return {
      name,
      label,
      items: items.map(line => ({
        ...readLineInput(line),
        measurementIds: [],
      })),
    };
  },
};
