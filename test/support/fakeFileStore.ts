/** Holds text files in maps, and rejects wherever the device's file store does. */
export function createFakeFileStore() {
  const files = new Map();
  const temporaryFiles = new Map();
  let temporaryFileCount = 0;

  function readFile(path) {
    if (!files.has(path)) throw new Error(`readFile: no file at path=${path}`);
    return Buffer.from(files.get(path));
  }

  const fileStore = {
    files,
    temporaryFiles,
    documentDirectory: 'file:///documents',
    createTemporaryFile(content) {
      const uri = `file:///cache/${++temporaryFileCount}`;
      temporaryFiles.set(uri, content);
      return uri;
    },
    async importFile(temporaryUri, path) {
      if (files.has(path)) throw new Error(`importFile: path=${path} exists`);
      if (!temporaryFiles.has(temporaryUri))
        throw new Error(`importFile: no file at ${temporaryUri}`);
      files.set(path, temporaryFiles.get(temporaryUri));
      temporaryFiles.delete(temporaryUri);
    },
    findUri: async (path) => (files.get(path) ? `${fileStore.documentDirectory}/${path}` : null),
    readBase64: async (path) => readFile(path).toString('base64'),
    readBytes: async (path) => readFile(path),
    async deletePath(path) {
      for (const filePath of files.keys()) {
        if (`${filePath}/`.startsWith(`${path}/`)) files.delete(filePath);
      }
    },
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
  return fileStore;
}
