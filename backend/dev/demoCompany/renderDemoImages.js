import sharp from 'sharp';
import { getBounds } from '../../domain/geometry.js';
import { getLabelColor } from '../../domain/labels.js';
import {
  projectToMercator,
  unprojectFromMercator,
} from '../../domain/mercator.js';

const WIDTH = 1080;
const HEIGHT = 720;
const MARGIN_FACTOR = 1.2;

const LOGO_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 32 32">
    <path fill="#1E3A5F" d="M16 3l6 8h-3l6 7h-4l6 7h-9v4h-4v-4H5l6-7H7l6-7h-3z"/>
  </svg>`;

export const renderDemoLogo = () =>
  sharp(Buffer.from(LOGO_SVG)).png().toBuffer();

const fitFrame = shapes => {
  const extent = getBounds(
    shapes.flatMap(shape => shape.geometry.coordinates[0]),
  );
  const [minimumX, minimumY] = projectToMercator([extent.west, extent.south]);
  const [maximumX, maximumY] = projectToMercator([extent.east, extent.north]);
  const unitsPerPixel =
    MARGIN_FACTOR *
    Math.max((maximumX - minimumX) / WIDTH, (maximumY - minimumY) / HEIGHT);
  const left = (minimumX + maximumX - WIDTH * unitsPerPixel) / 2;
  const top = (minimumY + maximumY + HEIGHT * unitsPerPixel) / 2;
  const [west, north] = unprojectFromMercator([left, top]);
  const [east, south] = unprojectFromMercator([
    left + WIDTH * unitsPerPixel,
    top - HEIGHT * unitsPerPixel,
  ]);
  const projectToPixel = position => {
    const [x, y] = projectToMercator(position);
    return [(x - left) / unitsPerPixel, (top - y) / unitsPerPixel];
  };
  return { bounds: { west, south, east, north }, projectToPixel };
};

/** Stands in for the snapshot that the phone draws at Send. */
export const renderDemoSnapshot = async (imagery, shapes) => {
  const { bounds, projectToPixel } = fitFrame(shapes);
  const { pixels } = await imagery.readImage({
    bounds,
    width: WIDTH,
    height: HEIGHT,
  });
  const paths = shapes.map(shape => {
    const color = getLabelColor(shape);
    const pathData = shape.geometry.coordinates
      .map(ring => `M${ring.map(projectToPixel).join(' ')}Z`)
      .join('');
    return `<path d="${pathData}" fill="${color}" stroke="${color}"/>`;
  });
  const overlay = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
      fill-opacity="0.3" fill-rule="evenodd" stroke-width="4" stroke-linejoin="round">
      ${paths.join('')}
    </svg>`;
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 4 } })
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 92 })
    .toBuffer();
};
