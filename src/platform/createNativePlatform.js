import { API_URL } from '@env';
import { resolveApiUrl } from './apiUrl';
import { clipboard } from './clipboard';
import { createId } from './createId';
import DatePicker from './datePicker/DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { keychain } from './keychain';
import { location } from './location';
import NativeMap from './map/NativeMap';
import { network } from './network';
import { share } from './share';
import { openStorage } from './storage';

/** @returns {import('./PlatformContext').Platform} */
export const createNativePlatform = () => ({
  apiUrl: resolveApiUrl(API_URL),
  createId,
  storage: openStorage('yardmark'),
  openStorage,
  keychain,
  network,
  location,
  haptics,
  clipboard,
  share,
  files,
  imageCache,
  DatePicker,
  Map: NativeMap,
});
