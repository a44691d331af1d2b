import { getAngle, movePoint } from '../rings.js';

/**
 * @typedef {object} Scene What the renderer paints.
 * @property {{ ring: object, material: object, opacity?: number }[]} surfaces
 *   Flat ground, in painting order.
 * @property {{ ring: object, material: object, height: number }[]} boxes
 * @property {{ ring: object, color: number[], eaveHeight: number, isGabled?: boolean }[]} roofs
 * @property {{ center: object, radius: number, height: number, color: number[] }[]} plants
 */

/** @returns {Scene} */
export const createScene = () => ({
  surfaces: [],
  boxes: [],
  roofs: [],
  plants: [],
});

/**
 * Returns the conversion from local meters to the scene's. Local y runs from
 * `origin` toward `target`, and `direction` -1 mirrors local x.
 */
export const createFrame = (origin, target, direction = 1) => {
  const angle = getAngle(origin, target);
  return ([x, y]) =>
    movePoint(movePoint(origin, angle, y), angle - Math.PI / 2, x * direction);
};

/**
 * Adds objects to `scene` in the local coordinates of `convertPoint`. `areas`
 * collects what a landscaper would measure; a later area covers an earlier one.
 */
export const createSite = (scene, convertPoint) => {
  const areas = [];
  const convertRing = ring => ring.map(convertPoint);
  const addSurface = (ring, material, opacity) =>
    scene.surfaces.push({ ring: convertRing(ring), material, opacity });

  return {
    areas,
    convertRing,
    addSurface,
    addArea: (name, ring, material) => {
      addSurface(ring, material);
      areas.push({ label: material.landCover, name, ring: convertRing(ring) });
    },
    addRoof: (name, ring, roof) => {
      scene.roofs.push({ ...roof, ring: convertRing(ring) });
      areas.push({ label: 'building', name, ring: convertRing(ring) });
    },
    addBox: (ring, material, height) =>
      scene.boxes.push({ ring: convertRing(ring), material, height }),
    addPlant: (center, plant) =>
      scene.plants.push({ ...plant, center: convertPoint(center) }),
  };
};
