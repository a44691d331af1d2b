import { addTimelineEntry } from '../timeline.js';
import { getDocumentType } from './documentTypes.js';

/** @param {{ event: string, text: string }} entry */
export const addDocumentEntry = (write, document, entry) =>
  addTimelineEntry(write, {
    ...entry,
    clientId: document.clientId,
    [getDocumentType(document).idField]: document.id,
  });
