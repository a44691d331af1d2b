import { getAddressKey, getPositionKey } from './comparisonKeys.js';

/**
 * Pairs the properties of one address by position. A stored property that is
 * left over had its pin set or moved, so it pairs with any imported one.
 */
const findNewProperties = ({ storedPositionKeys, importedByPositionKey }) => {
  const storedKeys = new Set(storedPositionKeys);
  const unpairedProperties = [...importedByPositionKey.values()].filter(
    property => !storedKeys.has(getPositionKey(property)),
  );
  const pairedCount = importedByPositionKey.size - unpairedProperties.length;
  return unpairedProperties.slice(storedPositionKeys.length - pairedCount);
};

/** Finds which of a file's properties one client does not have yet. */
export const createPropertyPlan = storedProperties => {
  const groupsByAddressKey = new Map();

  const findOrAddGroup = addressKey => {
    if (!groupsByAddressKey.has(addressKey)) {
      groupsByAddressKey.set(addressKey, {
        storedPositionKeys: [],
        importedByPositionKey: new Map(),
      });
    }
    return groupsByAddressKey.get(addressKey);
  };

  for (const property of storedProperties) {
    const group = findOrAddGroup(getAddressKey(property.address));
    group.storedPositionKeys.push(getPositionKey(property));
  }

  return {
    hasAddress: addressKey => groupsByAddressKey.has(addressKey),
    /** Returns false if an earlier row has this property. */
    addProperty: (addressKey, property) => {
      const { importedByPositionKey } = findOrAddGroup(addressKey);
      const positionKey = getPositionKey(property);
      if (importedByPositionKey.has(positionKey)) {
        return false;
      }
      importedByPositionKey.set(positionKey, property);
      return true;
    },
    getNewProperties: () =>
      [...groupsByAddressKey.values()].flatMap(findNewProperties),
  };
};
