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

/** Other apps get a copy, because a stored file can be moved or deleted while they read it. */
export function copyToTemporaryFile(
  fileStore: FileStore,
  uri: string,
  fileName: string,
): Promise<string> {
  return writeTemporaryFile(fileStore, fileName, async (writeBytes) =>
    writeBytes(await fileStore.readBytes(uri)),
  );
}

export async function getFileSize(fileStore: FileStore, uri: string): Promise<number> {
  const reader = await fileStore.openFile(uri);
  reader.close();
  return reader.size;
}
