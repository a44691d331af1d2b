import { expect, pressButton } from './fixtures.mjs';

const EQUATOR_FEET = 131_479_713.5;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const TILE_SIZE = 256;

/** @typedef {[number, number]} Offset Feet east and north of the map's center. */

/** Returns the page coordinates of an Offset, on the WGS84 ellipsoid. */
const convertToPagePoint = async (page, [east, north]) => {
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('data-is-moving', 'false');
  const { center, zoom } = JSON.parse(await map.getAttribute('data-camera'));
  const { x, y, width, height } = await map.boundingBox();

  const latitude = (center[1] * Math.PI) / 180;
  const feetPerPixel =
    (EQUATOR_FEET * Math.cos(latitude)) / (TILE_SIZE * 2 ** zoom);
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  return [
    x + width / 2 + (east * curvature ** 0.5) / feetPerPixel,
    y +
      height / 2 -
      (north * curvature ** 1.5) / (feetPerPixel * (1 - ECCENTRICITY_SQUARED)),
  ];
};

/** Returns the corners of a rectangle. A property opens with about ±95 by ±80 feet in reach. */
export const getRectangleCorners = ({
  width,
  height,
  center: [east, north] = [0, 0],
}) => [
  [east - width / 2, north - height / 2],
  [east + width / 2, north - height / 2],
  [east + width / 2, north + height / 2],
  [east - width / 2, north + height / 2],
];

/** Taps each Offset, to the nearest pixel: about half a foot. */
export const tapMap = async (page, offsets) => {
  for (const offset of offsets) {
    await page.mouse.click(...(await convertToPagePoint(page, offset)));
  }
};

const dragOnMap = async (page, startOffset, endOffset) => {
  const endPoint = await convertToPagePoint(page, endOffset);
  await page.mouse.move(...(await convertToPagePoint(page, startOffset)));
  await page.mouse.down();
  await page.mouse.move(...endPoint, { steps: 5 });
  await page.mouse.up();
};

const startTool = async (page, { tool = 'Area', label }) => {
  await pressButton(page, tool);
  if (label) {
    await page.getByRole('radio', { name: label, exact: true }).click();
  }
};

/** @param {{ tool?: 'Area' | 'Line' | 'Cut out' | 'Split', label?: string, offsets: Offset[] }} shape */
export const drawShape = async (page, { offsets, ...toolOptions }) => {
  await startTool(page, toolOptions);
  await tapMap(page, offsets);
  await pressButton(page, 'Finish');
};

/** Types a rectangle's sides in feet, which gives an exact area. `center` is an Offset. */
export const placeRectangle = async (
  page,
  { length, width, center, ...toolOptions },
) => {
  await startTool(page, toolOptions);
  await pressButton(page, 'Rectangle');
  await page.getByRole('textbox', { name: 'Length' }).fill(String(length));
  await page.getByRole('textbox', { name: 'Width' }).fill(String(width));
  await pressButton(page, /^Place/);
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
  if (center) {
    await dragOnMap(page, [0, 0], center);
  }
  await pressButton(page, 'Finish');
};

/** Returns the panel's total for a label such as "Turf", in square feet or feet. */
export const readLabelTotal = async (page, label) => {
  const row = page.getByRole('group', { name: new RegExp(`^${label}, `) });
  const [, digits] = (await row.getAttribute('aria-label')).match(
    /([\d,]+\.\d) (sq )?ft/,
  );
  return Number(digits.replaceAll(',', ''));
};
