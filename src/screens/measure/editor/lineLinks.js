import { getLinkedShapeIds } from '../../../../backend/domain/lineItems';

const getLines = proposals => proposals.flatMap(proposal => proposal.items);

export const isDraft = proposal => proposal.status === 'draft';

export const collectLinkedShapeIds = proposals =>
  new Set(proposals.flatMap(getLinkedShapeIds));

export const getLinkedLineIds = (proposals, shapeId) =>
  getLines(proposals)
    .filter(line => line.measurementIds.includes(shapeId))
    .map(line => line.id);

/**
 * Returns `lines` with the shapes linked. A line without a new link keeps its identity.
 * @param {{ shapeId: string, lineIds: string[] }[]} links
 */
export const addShapeLinks = (lines, links) =>
  lines.map(line => {
    const shapeIds = links
      .filter(({ lineIds }) => lineIds.includes(line.id))
      .map(({ shapeId }) => shapeId);
    return shapeIds.length === 0
      ? line
      : {
          ...line,
          measurementIds: [...new Set([...line.measurementIds, ...shapeIds])],
          hasDeletedShapes: false,
        };
  });
