import { launchImageLibrary } from 'react-native-image-picker';

const MAX_SIDE_PIXELS = 1024;

// A quality below 1 makes iOS re-encode HEIC, which the server cannot decode,
// as JPEG. A PNG stays a PNG and keeps its transparency.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.9,
};

export const pickImage = async () => {
  const { assets, didCancel, errorCode, errorMessage } =
    await launchImageLibrary(PICKER_OPTIONS);
  if (errorCode) {
    const error = new Error(
      `Image picker failed: ${errorMessage ?? errorCode}`,
    );
    error.code = errorCode;
    throw error;
  }
  if (didCancel) {
    return null;
  }
  const [{ uri, fileName, type }] = assets;
  // iOS reports JPEG under the unregistered type image/jpg.
  return {
    uri,
    name: fileName,
    type: type === 'image/jpg' ? 'image/jpeg' : type,
  };
};
