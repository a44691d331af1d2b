/** Class names in the order of the model's output channels. */
export const CLASS_NAMES = [
  'turf',
  'bed',
  'hardscape',
  'building',
  'canopy',
  'water',
  'soil',
  'road',
];

export const CLASS_COUNT = CLASS_NAMES.length;

export const [TURF, BED, HARDSCAPE, BUILDING, CANOPY, WATER, SOIL, ROAD] =
  CLASS_NAMES.keys();

/** Class id of a pixel that has no label or no imagery. */
export const UNKNOWN = 255;

/** Ground resolution at which the model is trained and run. */
export const MODEL_METERS_PER_PIXEL = 0.3;

/** The model's input width and height are multiples of this value. */
export const MODEL_STRIDE = 16;
