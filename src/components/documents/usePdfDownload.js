import { usePlatform } from '../../platform/PlatformContext';
import { useActions } from '../../store';

/**
 * Returns a function that downloads the document's PDF and opens the share sheet.
 * A draft has no stored snapshot, so `uploadSnapshot` supplies its URL.
 */
const usePdfDownload = (type, id, { uploadSnapshot } = {}) => {
  const { downloadPdf } = useActions();
  const { share } = usePlatform();
  return async () => {
    const snapshotUrl = await uploadSnapshot?.();
    await share.shareFile(await downloadPdf(type, id, { snapshotUrl }));
  };
};

export default usePdfDownload;
