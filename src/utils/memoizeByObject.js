/** Caches `computeValue` for each immutable object, for as long as it exists. */
export const memoizeByObject = computeValue => {
  const valueByObject = new WeakMap();
  return object => {
    if (!valueByObject.has(object)) {
      valueByObject.set(object, computeValue(object));
    }
    return valueByObject.get(object);
  };
};
