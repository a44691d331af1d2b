import { useRef } from 'react';
import useToast from '../../../hooks/useToast';
import { useActions, useChildRecords } from '../../../store';
import { getErrorMessage } from '../../../utils/errors';
import { addShapeLinks, getLinkedLineIds, isDraft } from '../editor/lineLinks';

/**
 * Returns `saveChange(change)`, which writes an editor Change to the store.
 * Draft lines keep measuring the same ground: they are linked to the new
 * pieces of a split shape, and again to a shape that an undo restores.
 */
const useChangeSaver = propertyId => {
  const { saveRecord, deleteRecord } = useActions();
  const showToast = useToast();
  const drafts = useChildRecords('proposals', { propertyId }).filter(isDraft);
  const lineIdsByDeletedShape = useRef(new Map()).current;

  const saveShape = ({ before, after }) => {
    if (after) {
      return saveRecord('measurements', { ...after, propertyId });
    }
    lineIdsByDeletedShape.set(before.id, getLinkedLineIds(drafts, before.id));
    return deleteRecord('measurements', before.id);
  };

  const saveLinks = createdShapes => {
    const links = createdShapes.map(({ after, sourceId }) => ({
      shapeId: after.id,
      lineIds:
        lineIdsByDeletedShape.get(after.id) ??
        getLinkedLineIds(drafts, sourceId),
    }));
    return drafts.flatMap(draft => {
      const items = addShapeLinks(draft.items, links);
      const hasNewLink = items.some(
        (line, index) => line !== draft.items[index],
      );
      return hasNewLink
        ? [saveRecord('proposals', { id: draft.id, items })]
        : [];
    });
  };

  return ({ shapes, lot }) =>
    Promise.all([
      lot && saveRecord('properties', { id: propertyId, ...lot.after }),
      ...shapes.map(saveShape),
      ...saveLinks(shapes.filter(({ before }) => before === null)),
    ]).catch(error => showToast(getErrorMessage(error), { variant: 'error' }));
};

export default useChangeSaver;
