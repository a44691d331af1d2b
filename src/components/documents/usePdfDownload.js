import { usePlatform } from '../../platform/PlatformContext';
import { useActions } from '../../store';

/** Returns a function that downloads the document's PDF and opens the share sheet. */
const usePdfDownload = (type, id) => {
  const { downloadPdf } = useActions();
  const { share } = usePlatform();
  return async () => share.shareFile(await downloadPdf(type, id));
};

export default usePdfDownload;
