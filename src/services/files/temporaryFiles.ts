import type { ChunkWriter, FileStore } from '@/interfaces/storage';

export type WriteBytes = ChunkWriter['writeBytes'];

/** Resolves to the URI of a temporary file with what `writeContent` wrote. */
export async function writeTemporaryFile(
  fileStore: FileStore,
  fileName: string | null,
  writeContent: (writeBytes: WriteBytes) => Promise<unknown>,
): Promise<string> {
  const writer = await fileStore.createTemporaryFile(fileName);
  try {
    await writeContent(writer.writeBytes);
  } catch (error) {
    writer.close();
    throw error;
  }
  return writer.close();
}

/** Like `writeTemporaryFile`, for content that is in memory as a whole. */
export function writeTemporaryBytes(
  fileStore: FileStore,
  fileName: string | null,
  bytes: Uint8Array,
): Promise<string> {
  return writeTemporaryFile(fileStore, fileName, (writeBytes) => writeBytes(bytes));
}

/** Other apps get a copy, because a stored file can be moved or deleted while they read it. */
export async function copyToTemporaryFile(
  fileStore: FileStore,
  uri: string,
  fileName: string,
): Promise<string> {
  return writeTemporaryBytes(fileStore, fileName, await fileStore.readBytes(uri));
}

export async function getFileSize(fileStore: FileStore, uri: string): Promise<number> {
  const reader = await fileStore.openFile(uri);
  reader.close();
  return reader.size;
}
