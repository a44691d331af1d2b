import { getLinkedShapeIds } from '../../../backend/domain/lineItems.js';
import { dropDeletedLinks } from '../merge/mergeLines.js';
import { hasLivePricing } from '../records/recordDefaults.js';
import { DOCUMENT_TYPES, pickInput } from '../records/recordTypes.js';

/**
 * Deleting a shape makes the server unlink it from drafts. The stored drafts
 * follow at once, so that linking it again before the next sync counts as an
 * edit. If Undo is already queued, that edit is queued too.
 *
 * @param {import('../outbox/outbox').Change} change The shape's acknowledged deletion.
 */
export const unlinkDeletedShape = (
  { serverRecords, outbox, view },
  { id: shapeId, lastValue },
) => {
  const isUndone = Boolean(view.getRecord('measurements', shapeId));
  const isLinked = draft =>
    Boolean(draft) && getLinkedShapeIds(draft).includes(shapeId);
  const unlinkShape = draft => dropDeletedLinks(draft, id => id === shapeId);

  for (const type of DOCUMENT_TYPES) {
    for (const { id } of view
      .getChildren(type, lastValue.propertyId)
      .filter(hasLivePricing)) {
      const input = pickInput(type, view.getUnpricedRecord(type, id));
      const serverRecord = serverRecords.getRecord(type, id);
      if (isLinked(serverRecord)) {
        serverRecords.replaceRecord(type, unlinkShape(serverRecord));
      }
      if (isUndone && isLinked(input)) {
        outbox.addEdit(type, id, { base: unlinkShape(input), value: input });
      }
    }
  }
};
