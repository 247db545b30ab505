import type { FileStore } from '@/interfaces/storage';

const objectUrlByPath = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('documents');
}

async function findBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

async function getBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`getBlob: no file at path=${path}`);
  return blob;
}

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export const fileStore: FileStore = {
  async importFile(temporaryUri, path) {
    if (await findBlob(path)) throw new Error(`importFile: path=${path} exists`);
    const blob = await (await fetch(temporaryUri)).blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    objectUrlByPath.delete(path);
  },

  async findUri(path) {
    const blob = await findBlob(path);
    if (!blob?.size) return null;
    if (!objectUrlByPath.has(path)) objectUrlByPath.set(path, URL.createObjectURL(blob));
    // The fragment makes the URI end in the file name, like a file URI.
    return `${objectUrlByPath.get(path)}#${path}`;
  },

  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await getBlob(path));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return String(reader.result).replace(/^[^,]*,/, '');
  },

  readBytes: async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer()),

  async deletePath(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (`${new URL(request.url).pathname}/`.startsWith(`/${path}/`)) await cache.delete(request);
    }
  },

  // Temporary files are object URLs, which end with the page.
  deleteTemporaryFiles: () => Promise.resolve(),
};
