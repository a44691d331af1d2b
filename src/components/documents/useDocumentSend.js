import { useRef } from 'react';
import { formatMoney } from '../../../backend/domain/formatting';
import { ApiError } from '../../services/ApiError';
import { useActions } from '../../store';
import { formatTimeAgo } from '../../utils/relativeTime';
import { DOCUMENT_TYPES } from './documentTypes';
import useValueAtOpening from './useValueAtOpening';

const CHANGED_DOCUMENT_CODES = [
  'already_sent',
  'version_conflict',
  'total_changed',
];

const describeChange = (noun, { code, current }) =>
  code === 'already_sent'
    ? `This ${noun} was already sent to ${current.recipientEmail}, ${formatTimeAgo(current.sentAt)}. Close this, or send it again.`
    : `This ${noun} changed since you looked at it, so it wasn’t sent. The total is now ${formatMoney(current.total, current.currency)}. Close this to review it, or send it as it is now.`;

/**
 * Returns `sendValues(formValues)`, which sends the document as it was when the
 * Send sheet opened. The server refuses once if it was changed or sent since.
 */
const useDocumentSend = ({ type, document, isSheetOpen, uploadSnapshot }) => {
  const { noun, dateField } = DOCUMENT_TYPES[type];
  const { saveRecord, sendDocument } = useActions();
  const [previewed, setPreviewed] = useValueAtOpening(document, isSheetOpen);
  const uploadRef = useRef(null);

  // A retry must repeat the same body to reuse its Idempotency-Key.
  const uploadSnapshotOnce = async () => {
    if (uploadRef.current?.previewed !== previewed) {
      uploadRef.current = { previewed, url: await uploadSnapshot?.() };
    }
    return uploadRef.current.url;
  };

  return async ({ newDate, isSnapshotOmitted, ...request }) => {
    if (newDate && document.status === 'draft') {
      await saveRecord(type, { id: document.id, [dateField]: newDate });
    }
    const snapshotUrl = isSnapshotOmitted
      ? undefined
      : await uploadSnapshotOnce();
    try {
      return await sendDocument(type, previewed, { ...request, snapshotUrl });
    } catch (error) {
      if (!CHANGED_DOCUMENT_CODES.includes(error.code)) {
        throw error;
      }
      setPreviewed(error.current);
      throw new ApiError({
        kind: 'refused',
        message: describeChange(noun, error),
      });
    }
  };
};

export default useDocumentSend;
