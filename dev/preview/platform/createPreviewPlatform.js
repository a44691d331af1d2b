import { v4 as createUuid } from 'uuid';
import LeafletMap from '../map/LeafletMap';
import DatePicker from './DatePicker';
import { files } from './files';
import { imageCache } from './imageCache';
import { location } from './location';
import { network } from './network';
import { openStorage } from './storage';

const TOKEN_KEY = 'yardmark.token';

const keychain = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const copyText = text => navigator.clipboard.writeText(text);

const saveToDownloads = async file => {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
};

/** @returns {import('../../../src/platform/PlatformContext').Platform} */
export const createPreviewPlatform = ({ apiUrl }) => ({
  apiUrl,
  createId: () => createUuid(),
  storage: openStorage('yardmark'),
  openStorage,
  keychain,
  network,
  location,
  haptics: { playTap: () => {}, playWarning: () => {} },
  clipboard: { copyText },
  share: { shareFile: saveToDownloads, shareText: copyText },
  files,
  imageCache,
  DatePicker,
  Map: LeafletMap,
});
