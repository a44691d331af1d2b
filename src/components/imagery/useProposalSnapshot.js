import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi } from '../../store';
import { captureSvg } from './captureSvg';
import { useImageryCoverage } from './imageryQueries';
import { getPropertyPosition } from './propertyPosition';
import {
  getPixelViewport,
  getSnapshotViewport,
  SNAPSHOT_PIXEL_SIZE,
} from './snapshotLayout';
import useSavedAerial from './useSavedAerial';
import useSavedImage from './useSavedImage';
import useWaitUntil from './useWaitUntil';

// Android sends no load event for an image that is already in its memory cache.
const DECODE_TIMEOUT_MS = 1500;

const useSnapshotImage = (property, viewport) => {
  const coverage = useImageryCoverage(getPropertyPosition(property));
  const { imageryMetadata } = coverage;
  const framed = useSavedImage(
    `snapshot/${property?.id}`,
    imageryMetadata && getPixelViewport(viewport),
  );
  const aerial = useSavedAerial(property);
  return {
    image:
      imageryMetadata &&
      (framed.isCurrent ? framed.image : (aerial.image ?? framed.image)),
    imageryMetadata,
    isLoading: coverage.isLoading || framed.isLoading || aerial.isLoading,
  };
};

/**
 * Prepares the picture of `shapes` for `<ProposalSnapshot>`. While that is
 * mounted, `uploadSnapshot()` resolves to the picture's URL on the server, or
 * to undefined when there is no picture.
 */
const useProposalSnapshot = ({ property, shapes }) => {
  const { files } = usePlatform();
  const api = useApi();
  const svgRef = useRef(null);
  const [decodedUri, setDecodedUri] = useState(null);
  const viewport = getSnapshotViewport(shapes, getPropertyPosition(property));
  const { image, imageryMetadata, isLoading } = useSnapshotImage(
    property,
    viewport,
  );
  const imageUri = image?.uri ?? null;
  const waitUntilDrawn = useWaitUntil(
    !isLoading && (!imageUri || imageUri === decodedUri),
  );

  useEffect(() => {
    const timer = setTimeout(() => setDecodedUri(imageUri), DECODE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [imageUri]);

  const uploadSnapshot = async () => {
    await waitUntilDrawn();
    if (!svgRef.current) {
      return undefined;
    }
    const base64 = await captureSvg(svgRef.current, SNAPSHOT_PIXEL_SIZE);
    const file = await files.saveBase64({
      name: 'snapshot.png',
      type: 'image/png',
      base64,
    });
    const { url } = await api.uploadMedia(file);
    return url;
  };

  return {
    hasContent: shapes.length > 0 || Boolean(image),
    viewport,
    shapes,
    image,
    imageryMetadata,
    svgRef,
    onImageLoad: () => setDecodedUri(imageUri),
    uploadSnapshot,
  };
};

export default useProposalSnapshot;
