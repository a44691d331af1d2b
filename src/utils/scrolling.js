/**
 * Returns the scroll offset nearest to `viewport.offset` at which a view is
 * fully visible. A view taller than the viewport is aligned by its top edge.
 */
export const calculateRevealOffset = ({ top, height, viewport, margin }) => {
  const minimumOffset = top + height + margin - viewport.height;
  const maximumOffset = top - margin;
  return Math.max(
    0,
    Math.min(maximumOffset, Math.max(minimumOffset, viewport.offset)),
  );
};
