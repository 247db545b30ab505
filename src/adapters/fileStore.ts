import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/interfaces/storage';

/** The cache subdirectories to which Expo's modules write photos and PDFs. */
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'];

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

export const fileStore: FileStore = {
  async importFile(temporaryUri, path) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination);
  },

  async findUri(path) {
    const file = getFile(path);
    return file.exists && file.size > 0 ? file.uri : null;
  },

  readBase64: (path) => getFile(path).base64(),

  readBytes: (path) => getFile(path).bytes(),

  async deletePath(path) {
    const { isDirectory } = Paths.info(Paths.join(Paths.document, path));
    deleteIfExists(isDirectory ? new Directory(Paths.document, path) : getFile(path));
  },

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORIES.forEach(deleteCacheDirectory);
  },
};
