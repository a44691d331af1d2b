import { View } from 'react-native';
import NativeMap from '../../src/platform/map/NativeMap';
import { createHeadlessPlatform } from './createHeadlessPlatform';
import { createMemoryStorage } from './createMemoryStorage';

/** Returns a LocalFile whose URI contains `content`, a string or a Buffer. */
export const createFakeFile = ({ name, type, content = '' }) => ({
  uri: `data:${type};base64,${Buffer.from(content).toString('base64')}`,
  name,
  type,
});

const readFakeFile = file =>
  Uint8Array.from(Buffer.from(file.uri.split(',')[1], 'base64'));

const createFakeFiles = () => ({
  pickImage: jest.fn(async () => null),
  pickCsvFile: jest.fn(async () => null),
  readBytes: async file => readFakeFile(file).buffer,
  readAsciiPrefix: async (file, byteCount) =>
    Buffer.from(readFakeFile(file)).toString('ascii', 0, byteCount),
  createFormData: async file => {
    const formData = new FormData();
    const blob = new Blob([readFakeFile(file)], { type: file.type });
    formData.append('file', blob, file.name);
    return formData;
  },
  saveBase64: jest.fn(async ({ name, type, base64 }) =>
    createFakeFile({ name, type, content: Buffer.from(base64, 'base64') }),
  ),
  downloadFile: jest.fn(async ({ name, type }) => ({
    status: 200,
    file: createFakeFile({ name, type }),
  })),
});

const createFakeNetwork = () => {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
};

const createFakeImageCache = () => {
  const storage = createMemoryStorage();
  return {
    saveImage: jest.fn(async key => {
      await storage.setItem(key, `file:///images/${key}.jpg`);
      return { byteCount: 1000 };
    }),
    getImageUri: jest.fn(storage.getItem),
    deleteImage: jest.fn(storage.removeItem),
  };
};

const FakeDatePicker = props => <View testID="date-picker" {...props} />;

/**
 * Returns an in-memory Platform. `overrides` replaces whole capabilities.
 *
 * @example
 * platform.network.setConnected(false);
 * platform.files.pickCsvFile.mockResolvedValue(createFakeFile({ name, type, content }));
 * fireEvent(screen.getByTestId('date-picker'), 'select', '2027-03-15');
 */
export const createFakePlatform = (overrides = {}) => ({
  ...createHeadlessPlatform(),
  apiUrl: 'http://api.invalid',
  network: createFakeNetwork(),
  location: {
    getCurrentPosition: jest.fn(async () => ({ status: 'unavailable' })),
  },
  haptics: { playTap: jest.fn(), playWarning: jest.fn() },
  clipboard: { copyText: jest.fn(async () => {}) },
  share: {
    shareFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  },
  files: createFakeFiles(),
  imageCache: createFakeImageCache(),
  DatePicker: FakeDatePicker,
  Map: NativeMap,
  ...overrides,
});
