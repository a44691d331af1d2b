import { useState } from 'react';

/**
 * As useState, for a value that follows `document` while the sheet is closed.
 * While it is open, a sync does not replace what the user was looking at.
 */
const useDocumentAtOpening = (document, isSheetOpen) => {
  const [documentAtOpening, setDocumentAtOpening] = useState(document);
  if (!isSheetOpen && documentAtOpening !== document) {
    setDocumentAtOpening(document);
  }
  return [documentAtOpening, setDocumentAtOpening];
};

export default useDocumentAtOpening;
