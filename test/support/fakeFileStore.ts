/** Holds buffers in maps, and rejects wherever the device's file store does. */
export function createFakeFileStore() {
  const files = new Map();
  const temporaryFiles = new Map();
  let temporaryFileCount = 0;

  function toPath(uri) {
    return uri.replace(`${fileStore.documentDirectory}/`, '');
  }

  function getContent(uri) {
    const content = temporaryFiles.get(uri) ?? files.get(toPath(uri));
    if (!content) throw new Error(`getContent: no file at uri=${uri}`);
    return content;
  }

  function listPaths(path) {
    return [...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
  }

  function addTemporaryFile(content, fileName?) {
    const uri = `file:///cache/${++temporaryFileCount}/${fileName ?? 'file'}`;
    temporaryFiles.set(uri, Buffer.from(content));
    return uri;
  }

  const fileStore = {
    files,
    temporaryFiles,
    documentDirectory: 'file:///documents',
    freeBytes: Infinity,
    addTemporaryFile,
    getContent,
    async importFile(sourceUri, path) {
      if (files.has(path)) throw new Error(`importFile: path=${path} exists`);
      files.set(path, getContent(sourceUri));
      temporaryFiles.delete(sourceUri);
      files.delete(toPath(sourceUri));
    },
    async findFile(path) {
      const size = files.get(path)?.length;
      return size ? { uri: `${fileStore.documentDirectory}/${path}`, size } : null;
    },
    listFiles: async (path) => listPaths(path),
    deletePath: async (path) => listPaths(path).forEach((filePath) => files.delete(filePath)),
    readBytes: async (uri) => new Uint8Array(getContent(uri)),
    async openFile(uri) {
      const content = getContent(uri);
      let offset = 0;
      return {
        size: content.length,
        readBytes: async (byteCount) =>
          new Uint8Array(content.subarray(offset, (offset += byteCount))),
        close: () => undefined,
      };
    },
    async createTemporaryFile(fileName) {
      const chunks = [];
      return {
        async writeBytes(bytes) {
          await fileStore.onWrite();
          chunks.push(Buffer.from(bytes));
        },
        close: () => addTemporaryFile(Buffer.concat(chunks), fileName),
      };
    },
    /** Lets a test inject a fault into a writer. */
    onWrite: async () => undefined,
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
    getFreeBytes: async () => fileStore.freeBytes,
    truncateFile: (path) => files.set(path, files.get(path).subarray(0, -10)),
  };
  return fileStore;
}
