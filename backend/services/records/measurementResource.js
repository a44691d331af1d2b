import { isEqual, pick } from 'es-toolkit';
import { measurementSchema } from '../../domain/clientSchemas.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { formatNumber } from '../../domain/formatting.js';
import { getGeometryKind, measureGeometry } from '../../domain/geometry.js';
import { INPUT_FIELDS } from '../../domain/inputFields.js';
import { LIMITS } from '../../domain/limits.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { countRecords, deleteRecords } from '../../models/records.js';
import { runGeometryTask } from '../geometry/geometryPool.js';
import { updateLinkedDrafts } from './draftPricing.js';
import { getParent, PROPERTY_PARENT } from './editRecords.js';

const PRICED_FIELDS = ['label', 'geometry'];

const assertBelowShapeLimit = async (write, propertyId) => {
  const shapeCount = await countRecords(write, 'measurements', { propertyId });
  if (shapeCount >= LIMITS.shapesPerProperty) {
    throw new ValidationError(
      'propertyId',
      `A property can have up to ${formatNumber(LIMITS.shapesPerProperty)} shapes.`,
    );
  }
};

/** @type {import('./editRecords.js').Resource} */
export const measurementResource = {
  recordType: 'measurements',

  buildFields: async (write, input, current) => {
    const property = await getParent(write, PROPERTY_PARENT, input, current);
    if (!current) {
      await assertBelowShapeLimit(write, property.id);
    }
    const geometry = await runGeometryTask(
      'validateGeometry',
      input.geometry,
      'geometry',
    );
    const kind = getGeometryKind(geometry);
    if (input.kind && input.kind !== kind) {
      throw new ValidationError('kind', `A ${geometry.type} measures ${kind}.`);
    }
    return {
      ...validateInput(
        measurementSchema,
        pick(input, INPUT_FIELDS.measurements),
      ),
      propertyId: property.id,
      geometry,
      kind,
      value: measureGeometry(geometry),
    };
  },

  updateDependents: async (write, measurement, previous) => {
    if (
      previous &&
      !isEqual(pick(previous, PRICED_FIELDS), pick(measurement, PRICED_FIELDS))
    ) {
      await updateLinkedDrafts(write, measurement);
    }
  },

  deleteWithDependents: async (write, measurement) => {
    await deleteRecords(write, 'measurements', { id: measurement.id });
    await updateLinkedDrafts(write, measurement);
  },
};
