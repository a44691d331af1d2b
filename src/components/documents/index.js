export { default as DateRow } from './DateRow';
export { default as DeliveryNotice } from './DeliveryNotice';
export { default as DocumentItems } from './DocumentItems';
export { default as MissingDocumentScreen } from './MissingDocumentScreen';
export { default as NotesCard } from './NotesCard';
export { default as SendSheet } from './SendSheet';
export { default as useValueAtOpening } from './useValueAtOpening';
export { default as usePdfDownload } from './usePdfDownload';
export { default as DraftEditor } from './editor/DraftEditor';
export { default as DraftTotal } from './editor/DraftTotal';
export {
  default as useDraftEditor,
  formatDraftSubtitle,
} from './editor/useDraftEditor';
export { default as DocumentCard } from './list/DocumentCard';
export { default as DocumentListScreen } from './list/DocumentListScreen';
export { default as SummaryCards } from './list/SummaryCards';
