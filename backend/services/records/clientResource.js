import { pick } from 'es-toolkit';
import { clientSchema } from '../../domain/clientSchemas.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { INPUT_FIELDS } from '../../domain/inputFields.js';
import { refreshClientSearchText } from '../../models/clientSearch.js';
import {
  countRecords,
  deleteRecords,
  findRecords,
  updateRecord,
} from '../../models/records.js';
import { createNotFoundError } from '../../utils/HttpError.js';
import { updateDraftTaxRates } from './draftPricing.js';
import { deletePropertyWithShapes } from './propertyResource.js';

/** @type {import('./editRecords.js').Resource} */
export const clientResource = {
  recordType: 'clients',

  assertEditable: client => {
    if (client.deletedAt) {
      throw createNotFoundError('client');
    }
  },

  buildFields: (write, input) => ({
    ...validateInput(clientSchema, pick(input, INPUT_FIELDS.clients)),
    deletedAt: null,
  }),

  updateDependents: async (write, client, previous) => {
    await refreshClientSearchText(write, client.id);
    if (previous && previous.isTaxExempt !== client.isTaxExempt) {
      await updateDraftTaxRates(write, { clientId: client.id });
    }
  },

  deleteWithDependents: async (write, { id: clientId }) => {
    if ((await countRecords(write, 'invoices', { clientId })) > 0) {
      await updateRecord(write, 'clients', clientId, { deletedAt: write.now });
      return;
    }
    await deleteRecords(write, 'activities', { clientId });
    await deleteRecords(write, 'proposals', { clientId });
    for (const property of await findRecords(write, 'properties', {
      clientId,
    })) {
      await deletePropertyWithShapes(write, property.id);
    }
    await deleteRecords(write, 'clients', { id: clientId });
  },
};
