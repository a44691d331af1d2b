const createLocalFile = (blob, { name, type }) => ({
  uri: URL.createObjectURL(blob),
  name,
  type,
});

const readBlob = async uri => (await fetch(uri)).blob();

const pickFile = accept =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve(file ? createLocalFile(file, file) : null);
    });
    input.click();
  });

/** @type {import('../../../src/platform/PlatformContext').Files} */
export const files = {
  pickImage: () => pickFile('image/*'),
  pickCsvFile: () => pickFile('.csv,text/csv,text/plain'),
  readBytes: async file => (await readBlob(file.uri)).arrayBuffer(),
  readAsciiPrefix: async (file, byteCount) =>
    (await readBlob(file.uri)).slice(0, byteCount).text(),

  async createFormData(file) {
    const formData = new FormData();
    formData.append('file', await readBlob(file.uri), file.name);
    return formData;
  },

  async saveBase64({ name, type, base64 }) {
    const blob = await readBlob(`data:${type};base64,${base64}`);
    return createLocalFile(blob, { name, type });
  },

  async downloadFile({ url, headers, name, type, timeoutMs }) {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const file = response.ok
      ? createLocalFile(await response.blob(), { name, type })
      : null;
    return { status: response.status, file };
  },
};
