import { createHash, randomFillSync } from 'node:crypto';

/** The parts of expo-crypto that PKCE and the hashes use, on Node's crypto module. */
export const expoCrypto = {
  CryptoDigestAlgorithm: { MD5: 'md5', SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  getRandomValues: randomFillSync,
};
