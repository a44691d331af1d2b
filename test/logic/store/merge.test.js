import fc from 'fast-check';
import {
  findConflicts,
  mergeRecord,
} from '../../../src/store/merge/mergeRecord';

const CLIENT = { name: 'Oak Ridge HOA', phone: '555-0100', notes: '' };
const SOD = {
  id: 'sod',
  description: 'Sod',
  unit: 'sqft',
  qty: 100,
  unitPrice: 2,
};
const MULCH = {
  id: 'mulch',
  description: 'Mulch',
  unit: 'yd3',
  qty: 3,
  unitPrice: 95,
};
const EDGING = {
  id: 'edging',
  description: 'Edging',
  unit: 'ft',
  qty: 40,
  unitPrice: 9,
};
const LINKED_SOD = { ...SOD, measurementIds: ['lawn'] };

const mergeChanges = (type, base, myFields, theirFields, preferredSide) => {
  const versions = {
    base,
    mine: { ...base, ...myFields },
    theirs: { ...base, ...theirFields },
  };
  return {
    value: mergeRecord(type, versions, preferredSide),
    conflicts: findConflicts(type, versions),
  };
};

const mergeItems = (base, mine, theirs) =>
  mergeChanges(
    'proposals',
    { items: base },
    { items: mine },
    { items: theirs },
  );

const getLineIds = ({ value }) => value.items.map(line => line.id);

test('merges changes to different fields', () => {
  const result = mergeChanges(
    'clients',
    CLIENT,
    { phone: '555-0199' },
    { notes: 'Gate code 12' },
  );

  expect(result).toEqual({
    value: { name: 'Oak Ridge HOA', phone: '555-0199', notes: 'Gate code 12' },
    conflicts: [],
  });
});

test('reports a field that both sides changed differently', () => {
  const { conflicts } = mergeChanges(
    'clients',
    CLIENT,
    { phone: '1' },
    { phone: '2' },
  );

  expect(conflicts).toMatchObject([{ field: 'phone' }]);
});

test('accepts the same change from both sides', () => {
  expect(
    mergeChanges('clients', CLIENT, { phone: '1' }, { phone: '1' }).conflicts,
  ).toEqual([]);
});

test('keeps my other changes when their side of a conflict is preferred', () => {
  const { value } = mergeChanges(
    'clients',
    CLIENT,
    { phone: '1', notes: 'Dog' },
    { phone: '2' },
    'theirs',
  );

  expect(value).toMatchObject({ phone: '2', notes: 'Dog' });
});

test('never pairs one side’s address with the other side’s pin', () => {
  const property = { address: '1 Elm St', lat: 40, lng: -83 };

  const { conflicts } = mergeChanges(
    'properties',
    property,
    { address: '9 Ash St' },
    { lat: 41 },
  );

  expect(conflicts).toMatchObject([{ field: 'address' }]);
});

test('merges different fields of one line', () => {
  const result = mergeItems(
    [SOD],
    [{ ...SOD, qty: 150 }],
    [{ ...SOD, unitPrice: 3 }],
  );

  expect(result).toMatchObject({
    value: { items: [{ qty: 150, unitPrice: 3 }] },
    conflicts: [],
  });
});

test('keeps the lines that each side added', () => {
  expect(getLineIds(mergeItems([SOD], [SOD, MULCH], [SOD, EDGING]))).toEqual([
    'sod',
    'edging',
    'mulch',
  ]);
});

test('keeps my order of the lines when they add one', () => {
  const result = mergeItems([SOD, MULCH], [MULCH, SOD], [SOD, MULCH, EDGING]);

  expect(getLineIds(result)).toEqual(['mulch', 'sod', 'edging']);
});

test('removes a line that the other side left unchanged', () => {
  expect(getLineIds(mergeItems([SOD, MULCH], [SOD, MULCH], [MULCH]))).toEqual([
    'mulch',
  ]);
});

test('reports a line that one side removed and the other edited', () => {
  const { conflicts } = mergeItems([SOD], [], [{ ...SOD, qty: 150 }]);

  expect(conflicts).toMatchObject([{ field: 'line', lineId: 'sod' }]);
});

test('ignores a quantity that the server derived from a shape', () => {
  const result = mergeItems(
    [LINKED_SOD],
    [{ ...SOD, qty: 50, measurementIds: [] }],
    [{ ...LINKED_SOD, qty: 120, lineTotal: 240 }],
  );

  expect(result).toMatchObject({
    value: { items: [{ qty: 50, measurementIds: [] }] },
    conflicts: [],
  });
});

test('reports a typed quantity that a new link would replace', () => {
  const { conflicts } = mergeItems([SOD], [LINKED_SOD], [{ ...SOD, qty: 70 }]);

  expect(conflicts).toMatchObject([{ field: 'qty', lineId: 'sod' }]);
});

test('returns the changed side whenever the other side is unchanged', () => {
  const lines = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      qty: fc.nat(2),
      unitPrice: fc.nat(2),
    }),
    {
      selector: line => line.id,
    },
  );

  fc.assert(
    fc.property(lines, lines, (base, changed) => {
      const expected = { value: { items: changed }, conflicts: [] };
      expect(mergeItems(base, changed, base)).toEqual(expected);
      expect(mergeItems(base, base, changed)).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
