/** An in-memory FileService. `contents` maps each path to its text. */
export function createFakeFileService() {
  const contents = new Map();
  const listPaths = (directory) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    contents,
    readText: jest.fn(async (path) => contents.get(path) ?? null),
    writeText: jest.fn(async (path, text) => void contents.set(path, text)),
    downloadFile: jest.fn(async (url, path) => void contents.set(path, url)),
    getUri: jest.fn(async (path) => (contents.has(path) ? `file:///${path}` : null)),
    listFiles: jest.fn(async (directory) =>
      listPaths(directory).map((path) => ({
        path,
        size: contents.get(path).length,
        modifiedAt: Date.now(),
      })),
    ),
    deleteFile: jest.fn(async (path) => void contents.delete(path)),
    deleteDirectory: jest.fn(async (directory) =>
      listPaths(directory).forEach((path) => contents.delete(path)),
    ),
  };
}
