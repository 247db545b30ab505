import { createTarDecoder, type ParsedTarEntry } from 'modern-tar';

import type { ChunkReader } from '@/interfaces/storage';
import type { WriteBytes } from '@/services/files/temporaryFiles';
import { createYielder } from '@/utils/createYielder';

import { BackupError } from './BackupError';
import { BLOCK_SIZE, type TarContext } from './writeTar';

export interface TarMember {
  path: string;
  size: number;
  /** Passes on the content in blocks. Resolves to their MD5 sums. */
  readContent(writeBytes?: WriteBytes): Promise<string[]>;
}

const CHUNK_SIZE = 1024 * 1024;

/** Hermes cannot iterate a stream with `for await`. A decoding error becomes a `BackupError`. */
async function forEachValue<Value>(
  stream: ReadableStream<Value>,
  visitValue: (value: Value) => Promise<void>,
): Promise<void> {
  const reader = stream.getReader();
  for (;;) {
    const result = await reader.read().catch(() => Promise.reject(new BackupError('damaged')));
    if (result.done) return;
    await visitValue(result.value);
  }
}

/** Regroups the decoder's chunks into the blocks in which the member was hashed. */
function forEachBlock({ header, body }: ParsedTarEntry, visitBlock: WriteBytes): Promise<void> {
  let remainingSize = header.size;
  let block = new Uint8Array(Math.min(BLOCK_SIZE, remainingSize));
  let filledSize = 0;

  return forEachValue(body, async (bytes) => {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + block.length - filledSize);
      block.set(part, filledSize);
      offset += part.length;
      filledSize += part.length;
      if (filledSize < block.length) return;

      await visitBlock(block);
      remainingSize -= block.length;
      block = new Uint8Array(Math.min(BLOCK_SIZE, remainingSize));
      filledSize = 0;
    }
  });
}

function toStream(reader: ChunkReader): ReadableStream<Uint8Array> {
  const yieldToUi = createYielder();
  return new ReadableStream({
    async pull(controller) {
      await yieldToUi();
      const bytes = await reader.readBytes(CHUNK_SIZE);
      if (bytes.length > 0) controller.enqueue(bytes);
      else controller.close();
    },
  });
}

/** Visits the members in order. `visitMember` must read the content of each, or reject. */
export async function readTar(
  { fileStore, system }: TarContext,
  uri: string,
  visitMember: (member: TarMember) => Promise<void>,
): Promise<void> {
  async function readContent(tarEntry: ParsedTarEntry, writeBytes?: WriteBytes): Promise<string[]> {
    const blockSums: string[] = [];
    await forEachBlock(tarEntry, async (block) => {
      blockSums.push(await system.computeMd5(block));
      await writeBytes?.(block);
    });
    return blockSums;
  }

  const reader = await fileStore.openFile(uri);
  try {
    // Only the strict mode detects a truncated archive and a changed header.
    const tarEntries = toStream(reader).pipeThrough(createTarDecoder({ strict: true }));
    await forEachValue(tarEntries, (tarEntry) =>
      visitMember({
        path: tarEntry.header.name,
        size: tarEntry.header.size,
        readContent: (writeBytes) => readContent(tarEntry, writeBytes),
      }),
    );
  } finally {
    reader.close();
  }
}
