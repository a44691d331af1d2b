import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../../store';
import { deleteSavedImages } from './savedImages';

/** Deletes the saved aerial images on sign-out, unless the session only expired. */
const useSavedImageCleanup = () => {
  const platform = usePlatform();
  const { status, signOutReason } = useSession();

  useEffect(() => {
    if (status === 'signedOut' && signOutReason !== 'expired') {
      deleteSavedImages(platform);
    }
  }, [platform, status, signOutReason]);
};

export default useSavedImageCleanup;
