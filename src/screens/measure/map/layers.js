/** Falls back from one kind of imagery to the other, and then to the map view. */
export const resolveLayer = (preferredLayer, availability) => {
  const layer = [preferredLayer, 'aerial', 'satellite'].find(
    name => availability[name],
  );
  return { layer: layer ?? 'map', isImageryUnavailable: !layer };
};
