import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { computeKeyedHash } from '../keyedHash.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/**
 * Returns the IV, ciphertext and authentication tag. The key derives from `secret` and `credential`,
 * which is a share's code or an upload's token.
 */
export function encryptChunk(plaintext: Buffer, secret: string, credential: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(
    ALGORITHM,
    computeKeyedHash(secret, 'snapshot-key', credential),
    iv,
  );
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Throws when `encrypted` was altered, or was encrypted with another secret or credential. */
export function decryptChunk(encrypted: Buffer, secret: string, credential: string): Buffer {
  const iv = encrypted.subarray(0, IV_BYTES);
  const ciphertext = encrypted.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  const decipher = createDecipheriv(
    ALGORITHM,
    computeKeyedHash(secret, 'snapshot-key', credential),
    iv,
  );
  decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

/** Decrypts each chunk as it arrives, so that the ciphertext is never in memory as a whole. */
export async function decryptChunks(
  encryptedChunks: AsyncIterable<Buffer>,
  secret: string,
  credential: string,
): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  for await (const chunk of encryptedChunks) chunks.push(decryptChunk(chunk, secret, credential));
  return chunks;
}
