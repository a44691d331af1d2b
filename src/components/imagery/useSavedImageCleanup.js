import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../../store';
import { deleteSavedImages } from './savedImages';

/** Deletes the saved aerial images when the user is removed from the company. */
const useSavedImageCleanup = () => {
  const platform = usePlatform();
  const { signOutReason } = useSession();

  useEffect(() => {
    if (signOutReason === 'membership_ended') {
      deleteSavedImages(platform);
    }
  }, [platform, signOutReason]);
};

export default useSavedImageCleanup;
