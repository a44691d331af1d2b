import { propertySchema } from '../../domain/clientSchemas.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { refreshClientSearchText } from '../../models/clientSearch.js';
import { countRecords, deleteRecords } from '../../models/records.js';
import { runGeometryTask } from '../geometry/geometryPool.js';
import { CLIENT_PARENT, getParent } from './editRecords.js';
import { assertPropertyUnused } from './recordConflicts.js';

export const deletePropertyWithShapes = async (write, propertyId) => {
  await deleteRecords(write, 'measurements', { propertyId });
  await deleteRecords(write, 'properties', { id: propertyId });
};

/** @type {import('./editRecords.js').Resource} */
export const propertyResource = {
  recordType: 'properties',

  buildFields: async (write, input, current) => {
    const client = await getParent(write, CLIENT_PARENT, input, current);
    const { address, lat, lng, placeId, boundary, boundarySource } =
      validateInput(propertySchema, input);
    if ((lat === null) !== (lng === null)) {
      throw new ValidationError(
        lat === null ? 'lat' : 'lng',
        'Give both latitude and longitude, or neither.',
      );
    }
    return {
      clientId: client.id,
      address,
      lat,
      lng,
      placeId,
      boundary: boundary
        ? await runGeometryTask('validateGeometry', boundary, 'boundary')
        : null,
      boundarySource: boundary ? (boundarySource ?? 'user') : null,
    };
  },

  updateDependents: (write, property) =>
    refreshClientSearchText(write, property.clientId),

  deleteWithDependents: async (write, { id: propertyId, clientId }) => {
    const documentCount =
      (await countRecords(write, 'proposals', { propertyId })) +
      (await countRecords(write, 'invoices', { propertyId }));
    assertPropertyUnused(documentCount);
    await deletePropertyWithShapes(write, propertyId);
    await refreshClientSearchText(write, clientId);
  },
};
