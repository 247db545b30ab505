import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import compact from 'lodash/compact';

import type { FileStore } from '@/interfaces/storage';

const OWN_CACHE_DIRECTORY = 'Tischbeleg';

/** The cache subdirectories to which the app and Expo's modules write pictures and PDFs. */
const TEMPORARY_DIRECTORIES = [
  OWN_CACHE_DIRECTORY,
  'Camera',
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

export function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

/** Returns an empty file. One with a given name gets a directory of its own. */
export function createCacheFile(fileName: string | null): File {
  const file = new File(Paths.cache, OWN_CACHE_DIRECTORY, ...compact([randomUUID(), fileName]));
  file.create({ intermediates: true });
  return file;
}

function listPaths(path: string): string[] {
  const directory = new Directory(Paths.document, path);
  if (!directory.exists) return [];
  return directory.list().flatMap((child) => {
    const childPath = `${path}/${child.name}`;
    return child instanceof Directory ? listPaths(childPath) : [childPath];
  });
}

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  async findFile(path) {
    const file = getFile(path);
    return file.exists && file.size > 0 ? { uri: file.uri, size: file.size } : null;
  },

  listFiles: async (path) => listPaths(path),

  async deletePath(path) {
    const { isDirectory } = Paths.info(Paths.join(Paths.document, path));
    deleteIfExists(isDirectory ? new Directory(Paths.document, path) : getFile(path));
  },

  readBytes: (uri) => new File(uri).bytes(),

  async openFile(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      readBytes: async (byteCount) => handle.readBytes(byteCount),
      close: () => handle.close(),
    };
  },

  async createTemporaryFile(fileName) {
    const file = createCacheFile(fileName);
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      close() {
        handle.close();
        return file.uri;
      },
    };
  },

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORIES.forEach(deleteCacheDirectory);
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
