import { analyzeLot } from '../../backend/imagery/lot/analyzeLot.js';
import {
  convertGeometryToRings,
  convertRingsToGeometry,
  createImageFrame,
} from '../../backend/imagery/lot/imageFrame.js';
import { createExtentRing } from '../../backend/imagery/polygons/planarGeometry.js';
import { visitPolygonPixels } from '../../backend/imagery/polygons/raster/rasterizePolygons.js';
import {
  CANOPY,
  CLASS_NAMES,
  HARDSCAPE,
  ROAD,
  SOIL,
} from '../../backend/imagery/segmentation/landCover.js';

/** The tiles have no georeference, so each is measured at this position. */
const TILE_POSITION = [-98, 39];

const addAlphaChannel = ({ pixels, width, height }) =>
  Uint8Array.from({ length: width * height * 4 }, (_, index) =>
    index % 4 === 3 ? 255 : pixels[Math.floor(index / 4) * 3 + (index % 4)],
  );

/**
 * Measures a whole tile as POST /measure would, and paints the polygons back
 * to pixels, with canopy on top and SOIL where there is no polygon.
 *
 * @returns {Promise<{ shapes: object[], predicted: Uint8Array, expected: Uint8Array }>}
 *   Each shape is a feature with its `classId` and `pixelIndexes`.
 */
export const measureTile = async (runModel, tile) => {
  const { width, height } = tile;
  const frame = { ...createImageFrame([TILE_POSITION], 0), width, height };
  const outline = createExtentRing({
    left: 0,
    top: 0,
    right: width,
    bottom: height,
  });
  const { features } = await analyzeLot(runModel, {
    image: { pixels: addAlphaChannel(tile), width, height },
    frame,
    boundary: convertRingsToGeometry(frame, [outline]),
  });
  const predicted = new Uint8Array(width * height).fill(SOIL);
  const shapes = features.map(feature => {
    const classId = CLASS_NAMES.indexOf(feature.properties.label);
    const pixelIndexes = [];
    visitPolygonPixels(
      frame,
      convertGeometryToRings(frame, feature.geometry),
      index => {
        pixelIndexes.push(index);
        predicted[index] = predicted[index] === CANOPY ? CANOPY : classId;
      },
    );
    return { ...feature, classId, pixelIndexes };
  });
  return {
    shapes,
    predicted,
    expected: tile.labels.map(classId =>
      classId === ROAD ? HARDSCAPE : classId,
    ),
  };
};
