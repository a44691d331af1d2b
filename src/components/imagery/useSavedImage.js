import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi, useIsOnline } from '../../store';
import { getViewportBounds } from '../../utils/viewport';
import { useImageryAccess } from './imageryQueries';
import { downloadImage, isImageCurrent, openSavedImage } from './savedImages';

/**
 * Returns the aerial image kept on the phone under `name`. Given a `viewport`
 * and a connection, it first replaces an image that shows anything else. A
 * failed download leaves the previous image.
 */
const useSavedImage = (name, viewport = null) => {
  const platform = usePlatform();
  const api = useApi();
  const isOnline = useIsOnline();
  const { token, isLoading: isTokenLoading } = useImageryAccess();
  const [result, setResult] = useState(null);

  const bounds = viewport && getViewportBounds(viewport);
  const url =
    bounds && token && isOnline
      ? api.getImageryImageUrl({
          ...bounds,
          width: viewport.width,
          height: viewport.height,
          token,
        })
      : null;

  const loadImage = useEffectEvent(async () => {
    const savedImage = await openSavedImage(platform, name).catch(() => null);
    return url && !isImageCurrent(savedImage, bounds)
      ? downloadImage(platform, { name, url, bounds }).catch(() => savedImage)
      : savedImage;
  });

  useEffect(() => {
    let isLatest = true;
    loadImage().then(image => isLatest && setResult({ name, url, image }));
    return () => {
      isLatest = false;
    };
  }, [name, url]);

  const hasResult = result?.name === name;
  const image = hasResult ? result.image : null;
  return {
    image,
    isCurrent: isImageCurrent(image, bounds),
    isLoading: isTokenLoading || !hasResult || result.url !== url,
  };
};

export default useSavedImage;
