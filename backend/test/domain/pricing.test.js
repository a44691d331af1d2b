import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatLinePricing,
  getPrintedUnitPrice,
} from '../../domain/lineItems.js';
import {
  calculateMargin,
  findDraftSaveErrors,
  findPricingErrors,
} from '../../domain/pricing.js';
import { priceSampleDraft } from '../support/drafts.js';
import { SAMPLE_ITEMS } from '../support/records.js';

const createLine = (unitPrice, fields) => ({
  qty: 1,
  unit: 'each',
  unitPrice,
  ...fields,
});

test('rounds tax once, on the subtotal', () => {
  const totals = priceSampleDraft({
    items: [10.06, 10.06, 10.06].map(price => createLine(price)),
  });

  expect(totals).toMatchObject({ subtotal: 30.18, tax: 2.41, total: 32.59 });
});

test('rounds half a cent up', () => {
  expect(priceSampleDraft({ items: [createLine(1.005)] }).subtotal).toBe(1.01);
});

test('takes the discount before tax', () => {
  const totals = priceSampleDraft({ items: SAMPLE_ITEMS, discount: 120 });

  expect(totals).toMatchObject({ subtotal: 600, tax: 48, total: 648 });
});

test('shares the discount between taxable and untaxed lines', () => {
  const totals = priceSampleDraft({
    items: [createLine(2698.5), createLine(3360, { isTaxable: false })],
    discount: 200,
  });

  expect(totals).toMatchObject({ tax: 208.75, total: 6067.25 });
});

test.each([
  [false, 100],
  [true, 150],
])(
  'an optional line with isSelected %s gives a subtotal of %d',
  (isSelected, expected) => {
    const items = [
      createLine(100),
      createLine(50, { isOptional: true, isSelected }),
    ];

    expect(priceSampleDraft({ items }).subtotal).toBe(expected);
  },
);

test('limits the discount to the required lines', () => {
  const draft = priceSampleDraft({
    items: [
      createLine(100),
      createLine(50, { isOptional: true, isSelected: true }),
    ],
  });

  expect(findPricingErrors({ ...draft, discount: 120 })).toMatchObject([
    { field: 'discount' },
  ]);
});

test('saves an unchanged discount that exceeds the lines', () => {
  const pricing = priceSampleDraft({ items: [createLine(100)], discount: 500 });

  expect(findDraftSaveErrors(pricing, { discount: 500 })).toEqual([]);
});

test('refuses to save a changed discount that exceeds the lines', () => {
  const pricing = priceSampleDraft({ items: [createLine(100)], discount: 400 });

  expect(findDraftSaveErrors(pricing, { discount: 500 })).toEqual([
    { field: 'discount', message: 'The discount can be at most $100.00.' },
  ]);
});

test('never totals below zero', () => {
  expect(
    priceSampleDraft({ items: [createLine(100)], discount: 500 }).total,
  ).toBe(0);
});

test('takes the deposit from the total with tax', () => {
  expect(
    priceSampleDraft({ items: SAMPLE_ITEMS, depositPct: 25 }).depositAmount,
  ).toBe(194.4);
});

test('takes the margin after the discount', () => {
  const draft = priceSampleDraft({
    items: [createLine(125, { unitCost: 60 })],
    discount: 25,
  });

  expect(calculateMargin(draft)).toEqual({
    profit: 40,
    marginPct: 40,
    isPartial: false,
  });
});

describe('printed prices', () => {
  const lawnTreatment = { qty: 12_500, unit: 'sqft', unitPrice: 0.035 };

  test('prices with the third decimal of a unit price', () => {
    expect(priceSampleDraft({ items: [lawnTreatment] }).subtotal).toBe(437.5);
  });

  test('prints the third decimal of a unit price', () => {
    expect(formatLinePricing(lawnTreatment, 'USD')).toBe(
      '12,500 sq ft × $0.035',
    );
  });

  test('prints the price with its markup', () => {
    expect(formatLinePricing(SAMPLE_ITEMS[1], 'USD')).toBe('1 each × $220.00');
  });
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 1, numRuns: 300 };

  // Scaled integers, so that BigInt arithmetic is an exact oracle.
  const scaledLineArbitrary = fc.record({
    qtyHundredths: fc.bigInt(1n, 2_000_000n),
    priceTenThousandths: fc.bigInt(0n, 5_000_000n),
    markupPct: fc.bigInt(0n, 200n),
    isTaxable: fc.boolean(),
  });

  const convertToLine = scaled => ({
    unit: 'sqft',
    qty: Number(scaled.qtyHundredths) / 100,
    unitPrice: Number(scaled.priceTenThousandths) / 10_000,
    markupPct: Number(scaled.markupPct),
    isTaxable: scaled.isTaxable,
  });

  const divideHalfUp = (dividend, divisor) =>
    divisor === 0n ? 0n : (2n * dividend + divisor) / (2n * divisor);

  const sumLineCents = lines =>
    lines.reduce(
      (sum, line) =>
        sum +
        divideHalfUp(
          line.qtyHundredths *
            line.priceTenThousandths *
            (100n + line.markupPct),
          1_000_000n,
        ),
      0n,
    );

  test('the total equals exact integer arithmetic', () => {
    const linesArbitrary = fc.array(scaledLineArbitrary, { maxLength: 8 });

    fc.assert(
      fc.property(linesArbitrary, fc.bigInt(0n, 100n), (lines, discountPct) => {
        const itemCents = sumLineCents(lines);
        const discountCents = (itemCents * discountPct) / 100n;
        const subtotalCents = itemCents - discountCents;
        const taxableCents = sumLineCents(lines.filter(line => line.isTaxable));
        const taxCents = divideHalfUp(
          subtotalCents * taxableCents * 8n,
          itemCents * 100n,
        );

        const { total } = priceSampleDraft({
          items: lines.map(convertToLine),
          discount: Number(discountCents) / 100,
        });

        expect(total).toBe(Number(subtotalCents + taxCents) / 100);
      }),
      RUN_OPTIONS,
    );
  });

  test('quantity times the printed price gives the line total', () => {
    fc.assert(
      fc.property(scaledLineArbitrary, scaledLine => {
        const [line] = priceSampleDraft({
          items: [convertToLine(scaledLine)],
        }).items;

        const product = Big(getPrintedUnitPrice(line)).times(line.qty);

        expect(product.round(2).toNumber()).toBe(line.lineTotal);
      }),
      RUN_OPTIONS,
    );
  });
});
