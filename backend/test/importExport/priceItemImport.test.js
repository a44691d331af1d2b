import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  findPriceItem,
  importPriceItems,
  listRecords,
  postCsv,
} from './support.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const listItemsNamed = async name =>
  (await listRecords(owner, 'price-items')).filter(item => item.name === name);

test('reads a semicolon file with commas in the name and the price', async () => {
  await importPriceItems(
    owner,
    '\uFEFFname;unit;price\r\nMulch, dark;yd3;42,50\r\n',
  );

  expect(await findPriceItem(owner, 'Mulch, dark')).toMatchObject({
    unit: 'yd3',
    unitPrice: 42.5,
  });
});

test('reads a Jobber product, which has no unit', async () => {
  await importPriceItems(owner, [
    'Name,Description,Unit Price,Unit Cost,Taxable,Active',
    'Plowing,Per storm,"1,250.00",400,false,false',
  ]);

  expect(await findPriceItem(owner, 'Plowing')).toMatchObject({
    unit: 'each',
    unitPrice: 1250,
    unitCost: 400,
    isTaxable: false,
    active: false,
  });
});

test('updates the price of an existing item and keeps its quantity rule', async () => {
  await importPriceItems(owner, ['Service,Unit,Rate', 'Mulch,cubic yards,$99']);

  expect(await findPriceItem(owner, 'Mulch')).toMatchObject({
    unitPrice: 99,
    quantityRule: { depthInches: 3 },
    visitPricing: null,
  });
});

test('a row without a unit updates the price of an item sold by each', async () => {
  await importPriceItems(owner, ['Name,Unit Price', 'Delivery,110']);

  expect(await listItemsNamed('Delivery')).toMatchObject([
    { unit: 'each', unitPrice: 110 },
  ]);
});

test.each([
  ['price', 'Sod,450,'],
  ['cost', 'Sod,,210'],
])(
  'skips a new %s without a unit for an item sold by another unit',
  async (description, row) => {
    const result = await importPriceItems(owner, ['Name,Price,Cost', row]);

    expect(result.errors).toEqual([
      {
        row: 2,
        field: 'unit',
        message:
          '“Sod”: Your price is per sq ft, and this row has no unit. Enter the unit in a Unit column.',
      },
    ]);
  },
);

test('a row without a unit updates an item whose price it repeats', async () => {
  await importPriceItems(owner, ['Name,Price,Taxable', 'Sod,1.75,no']);

  expect(await listItemsNamed('Sod')).toMatchObject([
    { unit: 'sqft', isTaxable: false },
  ]);
});

test('a name with a double space adds no duplicate', async () => {
  const result = await importPriceItems(owner, [
    'Name,Unit,Price',
    'River  rock,ton,190',
  ]);

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 1 });
});

test.each(['BEDS', 'beds', 'Bed'])('reads the label %s', async label => {
  await importPriceItems(owner, ['Name,Price,Offered for', `Bark,9,${label}`]);

  expect((await findPriceItem(owner, 'Bark')).label).toBe('bed');
});

test.each([
  ['0.30000000000000004', 0.3],
  ['42.499999999999993', 42.5],
  ['42,499999999999993', 42.5],
  ['0.0999999999999943', 0.1],
  ['3.5000000000000003E-2', 0.035],
  ['-5.55111512312578E-17', 0],
  ['987654321.1200001', 987_654_321.12],
])('reads the price %s as %d', async (text, expectedPrice) => {
  await importPriceItems(owner, ['Name;Price', `Plowing;${text}`]);

  expect((await findPriceItem(owner, 'Plowing')).unitPrice).toBe(expectedPrice);
});

test('floating-point error in any number column changes no item', async () => {
  const result = await importPriceItems(owner, [
    'Name,Price,Waste (%),Tons per cubic yard',
    'Gravel base,48.00000000000001,20.000000000000004,1.4000000000000001',
  ]);

  expect(result.unchangedCount).toBe(1);
});

test('a second run adds no duplicate of an item whose unit was corrected', async () => {
  const file = ['Name,Unit Price', 'Bark,95'];
  await importPriceItems(owner, file);
  const item = await findPriceItem(owner, 'Bark');
  await owner.put(`/price-items/${item.id}`, {
    ...item,
    unit: 'yd3',
    unitPrice: 99,
  });

  await importPriceItems(owner, file);

  expect(await listItemsNamed('Bark')).toMatchObject([{ unit: 'yd3' }]);
});

test('skips a row without a unit whose name has several units', async () => {
  await importPriceItems(owner, ['Name,Unit,Price', 'Mulch,each,6']);

  const result = await importPriceItems(owner, ['Name,Price', 'Mulch,110']);

  expect(result.errors).toMatchObject([{ row: 2, field: 'unit' }]);
});

test('the price of a visit that is priced by area sets its minimum', async () => {
  await importPriceItems(owner, ['Name,Unit,Price', 'Mowing,visit,35']);

  expect(await findPriceItem(owner, 'Mowing')).toMatchObject({
    unitPrice: 35,
    visitPricing: { pricePerRateArea: 5.5, minimumCharge: 35 },
  });
});

test('skips a new visit price that contradicts the minimum in its row', async () => {
  const result = await importPriceItems(owner, [
    'Name,Unit,Price,Minimum per visit',
    'Mowing,visit,35,45',
  ]);

  expect(result.errors).toMatchObject([{ row: 2, field: 'unitPrice' }]);
});

test.each([' $-   ', ' - ', ' -   € '])(
  'reads the accounting zero "%s"',
  async cost => {
    await importPriceItems(owner, [
      'Name,Price,Cost',
      `Design, $9.00 ,${cost}`,
    ]);

    expect((await findPriceItem(owner, 'Design')).unitCost).toBe(0);
  },
);

test('a second run changes nothing when two items share a name', async () => {
  const file = ['Name,Price', 'Boulder,90', 'Boulder,240'];
  await importPriceItems(owner, file);

  expect(await importPriceItems(owner, file)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
});

test('refuses the 201st item of one name', async () => {
  const result = await importPriceItems(owner, [
    'Name,Price',
    ...range(201).map(price => `Boulder,${price}`),
  ]);

  expect(result.errors).toMatchObject([{ row: 202, field: 'name' }]);
});

test('reads 1.250 as thousands when other prices have a decimal comma', async () => {
  await importPriceItems(owner, ['Name;Price', 'Plowing;1.250', 'Salt;42,50']);

  expect((await findPriceItem(owner, 'Plowing')).unitPrice).toBe(1250);
});

test.each([
  ['an ambiguous price', 'Plowing;each;1.250', 'unitPrice'],
  ['a price that is not a number', 'Plowing;each;call us', 'unitPrice'],
  ['a negative price', 'Plowing;each;-5', 'unitPrice'],
  ['a price in parentheses', 'Plowing;each;$(5.00)', 'unitPrice'],
  ['a fifth decimal place', 'Plowing;each;0.03501', 'unitPrice'],
  ['no price', 'Plowing;each;', 'unitPrice'],
  ['an unknown unit', 'Plowing;storm;5', 'unit'],
  ['no name', ';each;5', 'name'],
])('skips a row with %s', async (description, row, field) => {
  const result = await importPriceItems(owner, ['Name;Unit;Price', row]);

  expect(result).toMatchObject({
    createdCount: 0,
    errors: [{ row: 2, field }],
  });
});

test('refuses an empty body', async () => {
  expect((await postCsv(owner, 'price-items', '')).status).toBe(422);
});

test('refuses a body above 20 MB', async () => {
  const response = await postCsv(
    owner,
    'price-items',
    Buffer.alloc(21 * 1024 * 1024),
  );

  expect(response.body.detail).toBe('That is larger than the limit of 20 MB.');
});
