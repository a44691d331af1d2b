import sharp from 'sharp';

/** In class order: turf, bed, hardscape, building, canopy, water, soil. */
const CLASS_COLORS = [
  [163, 230, 53],
  [251, 146, 60],
  [56, 189, 248],
  [244, 114, 182],
  [22, 101, 52],
  [67, 56, 202],
  [168, 148, 120],
];
const UNKNOWN_COLOR = [0, 0, 0];
const PANEL_COLUMN_COUNT = 6;

const paintClasses = classIds =>
  Buffer.from(
    [...classIds].flatMap(classId => CLASS_COLORS[classId] ?? UNKNOWN_COLOR),
  );

/** Writes each result's image, labels and painted polygons side by side. */
export const writeContactSheet = (path, results) => {
  const { width, height } = results[0].tile;
  const panels = results
    .flatMap(({ tile, expected, predicted }) => [
      tile.pixels,
      paintClasses(expected),
      paintClasses(predicted),
    ])
    .map((input, index) => ({
      input,
      raw: { width, height, channels: 3 },
      left: (index % PANEL_COLUMN_COUNT) * width,
      top: Math.floor(index / PANEL_COLUMN_COUNT) * height,
    }));
  const create = {
    width: PANEL_COLUMN_COUNT * width,
    height: panels.at(-1).top + height,
    channels: 3,
    background: 'black',
  };
  return sharp({ create }).composite(panels).toFile(path);
};
