import { useEffect, useRef } from 'react';
import { formatMoney } from '../../../backend/domain/formatting';
import { ApiError } from '../../services/ApiError';
import { useActions } from '../../store';
import { DOCUMENT_TYPES } from './documentTypes';

const CHANGED_DOCUMENT_CODES = ['version_conflict', 'total_changed'];

const createChangedError = (type, { total, currency }) =>
  new ApiError({
    kind: 'refused',
    message: `This ${DOCUMENT_TYPES[type].noun} changed since you looked at it, so it wasn’t sent. The total is now ${formatMoney(total, currency)}. Close this to review it, or send it as it is now.`,
  });

/**
 * Returns `sendValues(formValues)`, which sends the document as it was when the
 * Send sheet opened. The server refuses it once if it has changed since.
 */
const useDocumentSend = ({ type, document, isSheetOpen, uploadSnapshot }) => {
  const { saveRecord, sendDocument } = useActions();
  const attemptRef = useRef({ document });

  useEffect(() => {
    if (!isSheetOpen && attemptRef.current.document !== document) {
      attemptRef.current = { document };
    }
  }, [isSheetOpen, document]);

  return async ({ newDate, isSnapshotOmitted, ...request }) => {
    const attempt = attemptRef.current;
    if (newDate) {
      await saveRecord(type, {
        id: document.id,
        [DOCUMENT_TYPES[type].dateField]: newDate,
      });
    }
    if (!isSnapshotOmitted) {
      // A retry must repeat the same body, or its Idempotency-Key is refused.
      attempt.snapshotUrl ??= await uploadSnapshot?.();
    }
    try {
      return await sendDocument(type, attempt.document, {
        ...request,
        snapshotUrl: attempt.snapshotUrl,
      });
    } catch (error) {
      if (!CHANGED_DOCUMENT_CODES.includes(error.code)) {
        throw error;
      }
      attemptRef.current = { document: error.current };
      throw createChangedError(type, error.current);
    }
  };
};

export default useDocumentSend;
