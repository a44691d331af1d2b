import { useState } from 'react';

/**
 * As useState, but the state follows `value` while the sheet is closed. While it
 * is open, a sync does not replace the records that the user was looking at.
 */
const useValueAtOpening = (value, isSheetOpen) => {
  const [valueAtOpening, setValueAtOpening] = useState(value);
  if (!isSheetOpen && valueAtOpening !== value) {
    setValueAtOpening(value);
  }
  return [valueAtOpening, setValueAtOpening];
};

export default useValueAtOpening;
