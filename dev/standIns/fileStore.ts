import type { FileStore } from '@/interfaces/storage';

const objectUrlByPath = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('documents');
}

async function findBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function listFiles(path: string): Promise<string[]> {
  const paths = (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1));
  return paths.filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
}

/**
 * Keeps the files in the browser's Cache Storage, which survives a reload. A URI is an object URL
 * whose fragment makes it end in the file name, like a file URI.
 */
export const fileStore: FileStore = {
  listFiles,

  async importFile(sourceUri, path) {
    if (await findBlob(path)) throw new Error(`importFile: path=${path} exists`);
    await (await openCache()).put(`/${path}`, new Response(await fetchBlob(sourceUri)));
    objectUrlByPath.delete(path);
  },

  async findFile(path) {
    const blob = await findBlob(path);
    if (!blob?.size) return null;
    if (!objectUrlByPath.has(path)) objectUrlByPath.set(path, URL.createObjectURL(blob));
    return { uri: `${objectUrlByPath.get(path)}#${path}`, size: blob.size };
  },

  async deletePath(path) {
    const cache = await openCache();
    for (const filePath of await listFiles(path)) await cache.delete(`/${filePath}`);
  },

  readBytes: async (uri) => (await fetchBlob(uri)).bytes(),

  async openFile(uri) {
    const blob = await fetchBlob(uri);
    let offset = 0;
    return {
      size: blob.size,
      readBytes: (byteCount) => blob.slice(offset, (offset += byteCount)).bytes(),
      close: () => undefined,
    };
  },

  async createTemporaryFile(fileName) {
    const chunks: BlobPart[] = [];
    return {
      writeBytes: async (bytes) => void chunks.push(bytes.slice()),
      close: () => `${URL.createObjectURL(new Blob(chunks))}#/${fileName}`,
    };
  },

  // Temporary files are object URLs, which end with the page.
  deleteTemporaryFiles: () => Promise.resolve(),

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
