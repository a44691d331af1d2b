import { createRandom } from './createRandom.js';
import { MEADOW } from './plan/materials.js';
import {
  planNeighborhood,
  SCENE_SIZE_METERS,
} from './plan/planNeighborhood.js';
import { createCanvas } from './render/canvas.js';
import { lightCanvas } from './render/lightCanvas.js';
import { paintPlant } from './render/paintPlant.js';
import { paintRoof } from './render/paintRoof.js';
import { paintSurface } from './render/paintSurface.js';
import { createCenteredRectangle } from './rings.js';

const METERS_PER_PIXEL = 0.12;

const isVisible = ({ center, radius }) =>
  center.every(value => Math.abs(value) - radius < SCENE_SIZE_METERS / 2);

/**
 * Renders a suburb from above. The streets are fixed; `seed` decides the
 * houses, yards and trees.
 * @returns Square RGB `pixels`, land cover `labels` and the planned `lots`.
 */
export const renderNeighborhood = async seed => {
  const random = createRandom(seed);
  const { scene, lots } = planNeighborhood(random);
  const canvas = createCanvas(random, {
    sizeMeters: SCENE_SIZE_METERS,
    metersPerPixel: METERS_PER_PIXEL,
  });
  const ground = {
    ring: createCenteredRectangle([0, 0], SCENE_SIZE_METERS, SCENE_SIZE_METERS),
    material: MEADOW,
  };

  [ground, ...scene.surfaces].forEach(surface => paintSurface(canvas, surface));
  scene.roofs.forEach(roof => paintRoof(canvas, random, roof));
  scene.boxes.forEach(box => paintSurface(canvas, box));
  scene.plants
    .filter(isVisible)
    .forEach(plant => paintPlant(canvas, random, plant));

  const { size, labels, metersPerPixel } = canvas;
  return {
    pixels: await lightCanvas(canvas),
    labels,
    size,
    metersPerPixel,
    lots,
  };
};
