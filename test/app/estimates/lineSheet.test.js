import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {
  createGeometry,
  expectLabel,
  expectStoredLines,
  expectText,
  reconnectPhone,
  renderNewEstimate,
  renderProposal,
} from './estimateFixtures';

const renderMulchEstimate = () =>
  renderProposal('EstimateBuilder', { hasMulch: true });

const openMulchLine = async () => {
  const app = await renderMulchEstimate();
  await pressButton(/^Mulch/);
  return app;
};

const openMowingLine = async () => {
  const app = await renderNewEstimate();
  await pressControl('checkbox', /^Mowing/);
  await pressButton(/^Mowing/);
  return app;
};

test('shows the arithmetic of a linked quantity in words', async () => {
  await openMulchLine();

  await expectText('640 sq ft × 3 in = 5.93 yd³, rounded up to 6 yd³');
});

test('recalculates the quantity when the depth changes', async () => {
  await openMulchLine();

  await fillField('Depth', '4');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('8');
});

test('recovers from a rule that gave too large a quantity', async () => {
  await renderNewEstimate();
  await pressButton('Price list');
  await pressButton(/^Shrubs/);

  await fillField('Spacing', '0.001');
  await fillField('Spacing', '24');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('160');
});

test('unlinks the line when a quantity is typed', async () => {
  const { server } = await openMulchLine();

  await fillField('Quantity', '7');
  await pressButton('Done · $665.00');

  await expectStoredLines(server, [{ qty: 7, measurementIds: [] }]);
});

test('unlinks a single shape', async () => {
  const { server, seeded } = await openMulchLine();

  await pressControl('checkbox', /^Side bed/);
  await pressButton('Done · $475.00');

  await expectStoredLines(server, [
    { measurementIds: [seeded.shapes.poolBed.id] },
  ]);
});

test.each([
  ['0', 'Enter a quantity above 0.'],
  ['4,8,5', 'Enter a number.'],
])('refuses the quantity %s', async (text, message) => {
  await openMulchLine();

  await fillField('Quantity', text);
  await pressButton('Done');

  await expectText(message);
});

test('keeps an invalid rule field visible after unlinking', async () => {
  await openMulchLine();

  await fillField('Depth', '999');
  await fillField('Quantity', '7');
  await pressButton('Done');

  await expectText('Enter 240 or less.');
});

test('keeps a visit line linked when the visit count is typed', async () => {
  const { server } = await openMowingLine();

  await fillField('Visits', '26');
  await pressButton('Done · $1,170.00');

  await expectStoredLines(server, [{ qty: 26, measuredValue: 6400 }]);
});

test('explains the minimum charge of a visit', async () => {
  await openMowingLine();

  await expectText(
    '6,400 sq ft at $5.50 per 1,000 sq ft = $35.20, raised to the minimum of $45.00 a visit',
  );
});

test('charges a flat visit price below the minimum', async () => {
  const { server } = await openMowingLine();

  await pressControl('radio', 'Flat');
  await fillField('Unit price', '40');
  await pressButton(/^Done ·/);

  await expectStoredLines(server, [{ lineTotal: 1200 }]);
});

test('charges no tax on a line that is not taxable', async () => {
  await openMulchLine();

  await pressControl('switch', 'Taxable');
  await pressButton(/^Done/);

  await expectLabel('Total, $570.00');
});

test('leaves an optional line out of the total', async () => {
  await renderProposal('EstimateBuilder');

  await pressButton(/^Spring cleanup/);
  await pressControl('switch', 'Let the client choose');
  await pressButton(/^Done/);

  await expectLabel('Total, $540.00');
});

test('shows the margin once a unit cost is entered', async () => {
  await openMulchLine();

  await fillField('Your unit cost', '57');
  await pressButton(/^Done/);

  await expectText('Total · 40% margin');
});

test('follows an edit of a linked shape', async () => {
  const { server, platform, seeded } = await renderMulchEstimate();

  server.seedRecord('measurements', {
    ...seeded.shapes.sideBed,
    geometry: createGeometry({ east: 150, width: 28, height: 16 }),
  });
  await reconnectPhone(platform);

  await expectText('9 yd³ × $95.00');
});

test('flags a line whose shapes were deleted', async () => {
  const { server, platform, seeded } = await renderMulchEstimate();

  server.deleteRecord('measurements', seeded.shapes.poolBed.id);
  server.deleteRecord('measurements', seeded.shapes.sideBed.id);
  await reconnectPhone(platform);

  await expectText('Shapes deleted, check the quantity');
});
