import { formatDate } from '../../../backend/domain/formatting';

/** `Imagery: NAIP · 2020`; `capturedOn` is `YYYY`, `YYYY-MM-DD` or null. */
export const formatImageryCredit = ({ source, capturedOn }) => {
  const date = capturedOn?.includes('-') ? formatDate(capturedOn) : capturedOn;
  const credit = /imagery/i.test(source) ? source : `Imagery: ${source}`;
  return date ? `${credit} · ${date}` : credit;
};
