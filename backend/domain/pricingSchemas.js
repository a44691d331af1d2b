import { array, object } from 'yup';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  createZeroDefaultSchema,
  optionalEmailSchema,
} from './fieldSchemas.js';
import { LIMITS } from './limits.js';

const createRuleValueSchema = maximum =>
  createNumberSchema({ maximum }).nullable();

const quantityRuleSchema = object({
  depthInches: createRuleValueSchema(240),
  wastePct: createRuleValueSchema(100),
  tonsPerCubicYard: createRuleValueSchema(10),
  spacingInches: createRuleValueSchema(2_400),
  coverageSquareFeet: createRuleValueSchema(1_000_000),
  roundingIncrement: createRuleValueSchema(100_000),
});

const visitPricingSchema = object({
  pricePerRateArea: createNumberSchema().required('Enter a price.'),
  rateAreaSquareFeet: createNumberSchema({ minimum: 1 }).required(
    'Enter the area that the price covers.',
  ),
  minimumCharge: createZeroDefaultSchema({ decimalCount: 2 }),
});

const PRICING_FIELDS = {
  unitPrice: createNumberSchema().required('Enter a price.'),
  unitCost: createNumberSchema().nullable(),
  quantityRule: quantityRuleSchema.nullable().default(null),
  visitPricing: visitPricingSchema.nullable().default(null),
};

const nameSchema = createTextSchema(200).required('Enter a name.');

export const NEW_PRICE_ITEM = {
  name: '',
  unit: 'each',
  unitPrice: null,
  unitCost: null,
  label: null,
  quantityRule: null,
  visitPricing: null,
  defaultQty: 1,
  isTaxable: true,
  active: true,
};

export const priceItemSchema = object({
  ...PRICING_FIELDS,
  name: nameSchema,
  label: createOptionalTextSchema(60),
  defaultQty: createNumberSchema()
    .moreThan(0, 'Enter a quantity above 0.')
    .nonNullable('Enter a quantity above 0.'),
});

/** A quantity can be derived, so findLineErrors checks that it is above 0. */
export const lineItemSchema = object({
  ...PRICING_FIELDS,
  description: createTextSchema(2_000).required('Enter a description.'),
  qty: createZeroDefaultSchema(),
  markupPct: createZeroDefaultSchema({ maximum: 1_000, decimalCount: 2 }),
});

const itemsSchema = array(lineItemSchema).max(
  LIMITS.linesPerDocument,
  `Use at most ${LIMITS.linesPerDocument} lines.`,
);

export const lineItemTemplateSchema = object({
  name: nameSchema,
  label: createOptionalTextSchema(60),
  items: itemsSchema.min(1, 'Choose at least one line.'),
});

export const invoiceSchema = object({
  items: itemsSchema,
  discount: createZeroDefaultSchema({ decimalCount: 2 }),
  notes: createTextSchema(20_000),
});

export const proposalSchema = invoiceSchema.shape({
  depositPct: createZeroDefaultSchema({ maximum: 100, decimalCount: 2 }),
});

export const sendRequestSchema = object({
  recipientEmail: optionalEmailSchema.required("Enter the client's email."),
  message: createTextSchema(5_000),
});
