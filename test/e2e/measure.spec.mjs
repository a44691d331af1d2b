import { createProperty } from '../../backend/test/support/records.js';
import {
  drawShape,
  getRectangleCorners,
  readLabelTotal,
} from './support/drawing.mjs';
import {
  expect,
  findDemoPlace,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';

const listSavedShapes = async owner =>
  (await owner.get('/measurements')).body.items;

test.beforeEach(async ({ page, owner }) => {
  await createProperty(owner, await findDemoPlace(owner, '18 Cedar Ct'));
  await signIn(page, owner);
  await pressButton(page, 'Clients');
  await findVisibleText(page, 'Oak Ridge HOA').click();
  await pressButton(page, /^Measure/);
});

test('acceptance check 3: Auto-measure shows labeled polygons with square-foot totals', async ({
  page,
  owner,
}) => {
  await pressButton(page, 'Auto-measure');

  expect(await readLabelTotal(page, 'Turf')).toBeGreaterThan(5000);
  expect(await readLabelTotal(page, 'Building')).toBeGreaterThan(1500);
  await expect(
    page.getByTestId('map').locator('path[stroke="#A3E635"]').first(),
  ).toBeVisible();
  await expect
    .poll(() => listSavedShapes(owner))
    .toContainEqual(expect.objectContaining({ label: 'turf', source: 'auto' }));
});

test('acceptance check 4: a square with 100-foot sides measures about 10,000 sq ft', async ({
  page,
  owner,
}) => {
  await drawShape(page, {
    offsets: getRectangleCorners({ width: 100, height: 100 }),
  });

  const value = await readLabelTotal(page, 'Turf');
  expect(Math.abs(value - 10_000)).toBeLessThan(200);
  await expect.poll(() => listSavedShapes(owner)).toMatchObject([{ value }]);
});

test('acceptance check 5: a crossing polygon is blocked and not saved', async ({
  page,
  owner,
}) => {
  await drawShape(page, {
    offsets: [
      [-50, -50],
      [50, -50],
      [-50, 50],
      [50, 50],
    ],
  });

  await expect(findVisibleText(page, 'Shape crosses itself')).toBeVisible();
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await expect(findVisibleText(page, 'Nothing measured yet')).toBeVisible();
  expect(await listSavedShapes(owner)).toEqual([]);
});
