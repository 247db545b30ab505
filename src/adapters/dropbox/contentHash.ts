import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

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
  const hash = await computeSha256(Uint8Array.from(blockDigests));
  return hash.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}
