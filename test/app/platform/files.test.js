import { files } from '../../../src/platform/files';
import {
  downloadFile,
  fileContents,
  mockDownloadFailure,
  mockDownloadResponse,
  pickFile,
} from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-image-picker', () => ({}));

beforeEach(() => fileContents.clear());

describe('pickCsvFile', () => {
  const mockPickedDocument = content => {
    fileContents.set('bookmark://document', Buffer.from(content));
    pickFile.mockResolvedValueOnce(['bookmark://document']);
  };

  test('returns a copy in the cache directory', async () => {
    mockPickedDocument('name');

    expect(await files.pickCsvFile()).toEqual({
      uri: 'file:///caches/spreadsheet.csv',
      name: 'spreadsheet.csv',
      type: 'text/csv',
    });
  });

  test('replaces the copy of the previously picked file', async () => {
    mockPickedDocument('first');
    await files.pickCsvFile();
    mockPickedDocument('second');

    const file = await files.pickCsvFile();

    expect(Buffer.from(await files.readBytes(file)).toString()).toBe('second');
  });

  test('refuses a file above 20 MB', async () => {
    mockPickedDocument(Buffer.alloc(20 * 1024 * 1024 + 1));

    await expect(files.pickCsvFile()).rejects.toThrow(
      'That is larger than the limit of 20 MB.',
    );
  });

  test('returns null when the user cancels', async () => {
    pickFile.mockResolvedValueOnce([]);

    expect(await files.pickCsvFile()).toBeNull();
  });

  test('rejects when the picked file is unreadable', async () => {
    pickFile.mockResolvedValueOnce(['content://deleted']);

    await expect(files.pickCsvFile()).rejects.toThrow('ENOENT');
  });
});

describe('local files', () => {
  test('readAsciiPrefix returns only the first bytes', async () => {
    fileContents.set('/caches/P-0001.pdf', Buffer.from('%PDF-1.7'));

    expect(
      await files.readAsciiPrefix({ uri: 'file:///caches/P-0001.pdf' }, 4),
    ).toBe('%PDF');
  });

  test('readBytes preserves bytes that are not valid UTF-8', async () => {
    const file = await files.saveBase64({
      name: 'clients.csv',
      type: 'text/csv',
      base64: 'AOn/',
    });

    const bytes = new Uint8Array(await files.readBytes(file));

    expect([...bytes]).toEqual([0x00, 0xe9, 0xff]);
  });

  test('saveBase64 keeps path and URI delimiters out of the URI', async () => {
    const file = await files.saveBase64({
      name: 'Oak / Ridge #2.png',
      type: 'image/png',
      base64: 'AA==',
    });

    expect(file.uri).toBe('file:///caches/Oak-Ridge-2.png');
  });

  test('createFormData appends the file as the part named file', async () => {
    const appendSpy = jest.spyOn(FormData.prototype, 'append');
    const file = {
      uri: 'file:///caches/logo.png',
      name: 'logo.png',
      type: 'image/png',
    };

    await files.createFormData(file);

    expect(appendSpy).toHaveBeenCalledWith('file', file);
  });
});

describe('downloadFile', () => {
  const request = {
    url: 'https://api.invalid/invoices/1/pdf',
    headers: { Authorization: 'Bearer token' },
    name: 'INV-0001.pdf',
    type: 'application/pdf',
    timeoutMs: 15000,
  };

  test('returns the downloaded file', async () => {
    mockDownloadResponse({ body: '%PDF' });

    expect(await files.downloadFile(request)).toEqual({
      status: 200,
      file: {
        uri: 'file:///caches/INV-0001.pdf',
        name: 'INV-0001.pdf',
        type: 'application/pdf',
      },
    });
  });

  test('passes the headers and the timeout to the library', async () => {
    mockDownloadResponse({ body: '%PDF' });

    await files.downloadFile(request);

    expect(downloadFile.mock.lastCall[0]).toMatchObject({
      headers: { Authorization: 'Bearer token' },
      connectionTimeout: 15000,
      readTimeout: 15000,
    });
  });

  test('returns no file for an error status', async () => {
    mockDownloadResponse({ statusCode: 401 });

    expect(await files.downloadFile(request)).toEqual({
      status: 401,
      file: null,
    });
  });

  test('rejects on a network error', async () => {
    mockDownloadFailure(new Error('timeout'));

    await expect(files.downloadFile(request)).rejects.toThrow('timeout');
  });

  test('rejects when iOS suspends an interrupted download', async () => {
    downloadFile.mockReturnValueOnce({ promise: new Promise(() => {}) });
    const download = files.downloadFile(request);

    downloadFile.mock.lastCall[0].resumable();

    await expect(download).rejects.toThrow(
      'Download to /caches/INV-0001.pdf was interrupted',
    );
  });
});
