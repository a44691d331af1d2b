/** Cuts rendered suburbs into labeled tiles for `train.js --scenes`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { renderNeighborhood } from '../backend/dev/neighborhood/renderNeighborhood.js';
import { closeCanopyGaps } from '../backend/imagery/polygons/closeCanopyGaps.js';
import { MODEL_METERS_PER_PIXEL } from '../backend/imagery/segmentation/landCover.js';
import { parseOptions, REQUIRED } from './parseOptions.js';

const TILE_SIZE = 256;

const options = parseOptions({
  output: REQUIRED,
  sceneCount: 3,
  firstSeed: 9001,
});

const writeTiles = async ({ pixels, labels, size, metersPerPixel }, seed) => {
  const scaledSize = Math.round(
    (size * metersPerPixel) / MODEL_METERS_PER_PIXEL,
  );
  const scaled = { width: scaledSize, height: scaledSize };
  const resizeLayer = (values, channels, kernel) =>
    sharp(values, { raw: { width: size, height: size, channels } }).resize({
      ...scaled,
      kernel,
    });
  const values = await resizeLayer(labels, 1, 'nearest')
    .extractChannel(0)
    .raw()
    .toBuffer();
  const layers = {
    images: await resizeLayer(pixels, 3, 'cubic').png().toBuffer(),
    // The real tiles label woodland as unbroken canopy.
    labels: await sharp(closeCanopyGaps({ ...scaled, values }).values, {
      raw: { ...scaled, channels: 1 },
    })
      .png()
      .toBuffer(),
  };
  const tileCount = Math.ceil(scaledSize / TILE_SIZE);
  const offsets = Array.from({ length: tileCount }, (_, index) =>
    Math.floor((index * (scaledSize - TILE_SIZE)) / (tileCount - 1)),
  );
  for (const [directory, image] of Object.entries(layers)) {
    await mkdir(path.join(options.output, directory), { recursive: true });
    for (const top of offsets) {
      for (const left of offsets) {
        await sharp(image)
          .extract({ left, top, width: TILE_SIZE, height: TILE_SIZE })
          .toFile(
            path.join(
              options.output,
              directory,
              `scene_${seed}_${left}_${top}.png`,
            ),
          );
      }
    }
  }
};

for (let index = 0; index < options.sceneCount; index += 1) {
  const seed = options.firstSeed + index;
  await writeTiles(await renderNeighborhood(seed), seed);
  console.log(`Wrote scene ${index + 1}/${options.sceneCount}`);
}
