// Replaces @dr.pogodin/react-native-fs. Like the library on iOS, it rejects a
// copy or a move onto an existing file and the removal of a missing one.

/** Path to Buffer. */
export const fileContents = new Map();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const pickFile = jest.fn();
export const mkdir = jest.fn();
export const downloadFile = jest.fn();

const getContent = uri => {
  const content = fileContents.get(uri.replace('file://', ''));
  if (!content) {
    throw new Error(`ENOENT: ${uri}`);
  }
  return content;
};

export const exists = async path => fileContents.has(path);

const getFileStatus = async path => ({ size: getContent(path).length });
export { getFileStatus as stat };

export const readFile = async (uri, encoding) =>
  getContent(uri).toString(encoding === 'ascii' ? 'latin1' : encoding);

export const read = async (uri, length, position, encoding) =>
  getContent(uri).toString(encoding, position, position + length);

export const writeFile = async (path, content, encoding) => {
  fileContents.set(path, Buffer.from(content, encoding));
};

export const unlink = async path => {
  if (!fileContents.delete(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
};

export const copyFile = async (sourcePath, destinationPath) => {
  if (fileContents.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  fileContents.set(destinationPath, getContent(sourcePath));
};

export const moveFile = async (sourcePath, destinationPath) => {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
};

export const mockDownloadResponse = ({ statusCode = 200, body = '' }) =>
  downloadFile.mockImplementationOnce(({ toFile }) => {
    if (statusCode < 300) {
      fileContents.set(toFile, Buffer.from(body));
    }
    return {
      promise: Promise.resolve({ statusCode, bytesWritten: body.length }),
    };
  });

export const mockDownloadFailure = error =>
  downloadFile.mockImplementationOnce(({ toFile }) => {
    fileContents.set(toFile, Buffer.from('partial content'));
    return { promise: Promise.reject(error) };
  });
