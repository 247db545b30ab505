import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { formatHex } from '@/utils/text';

const BLOCK_SIZE = 4 * 1024 * 1024;

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<number[]> {
  return [...new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))];
}

/** Dropbox's `content_hash`: the SHA-256 of the concatenated SHA-256 digests of each block. */
export async function computeContentHash(bytes: Uint8Array): Promise<string> {
  const blockDigests: number[] = [];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_SIZE) {
    blockDigests.push(...(await computeSha256(bytes.slice(offset, offset + BLOCK_SIZE))));
  }
  return formatHex(await computeSha256(Uint8Array.from(blockDigests)));
}
