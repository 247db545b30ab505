import { createTarPacker, type TarPackController } from 'modern-tar';

import type { Adapters } from '@/interfaces/adapters';
import { writeTemporaryFile } from '@/services/files/temporaryFiles';
import { createYielder } from '@/utils/createYielder';

export type TarContext = Pick<Adapters, 'fileStore' | 'system'>;

/** The MD5 sum of each block of each member, by the member's path. */
export type Checksums = Record<string, string[]>;

export interface TarWriter {
  /** The sums of the members so far. */
  checksums: Checksums;
  addFile(path: string, uri: string): Promise<void>;
}

/** Files are read and hashed in blocks, so that memory use does not depend on their size. */
export const BLOCK_SIZE = 4 * 1024 * 1024;

async function addMember(
  { fileStore, system }: TarContext,
  packer: TarPackController,
  path: string,
  uri: string,
): Promise<string[]> {
  const reader = await fileStore.openFile(uri);
  try {
    const body = packer.add({ name: path, size: reader.size, type: 'file' }).getWriter();
    const blockSums: string[] = [];
    for (let offset = 0; offset < reader.size; offset += BLOCK_SIZE) {
      const block = await reader.readBytes(Math.min(BLOCK_SIZE, reader.size - offset));
      blockSums.push(await system.computeMd5(block));
      await body.write(block);
    }
    await body.close();
    return blockSums;
  } finally {
    reader.close();
  }
}

/** Resolves to the URI of a temporary tar file with the members that `addMembers` added. */
export function writeTar(
  context: TarContext,
  fileName: string,
  addMembers: (writer: TarWriter) => Promise<void>,
): Promise<string> {
  return writeTemporaryFile(context.fileStore, fileName, (writeBytes) => {
    const { readable, controller: packer } = createTarPacker();
    const checksums: Checksums = {};
    const yieldToUi = createYielder();

    async function addFile(path: string, uri: string): Promise<void> {
      checksums[path] = await addMember(context, packer, path, uri);
      await yieldToUi();
    }

    // An error that is passed to the packer rejects pipeTo.
    addMembers({ checksums, addFile }).then(packer.finalize).catch(packer.error);
    return readable.pipeTo(new WritableStream({ write: writeBytes }));
  });
}
