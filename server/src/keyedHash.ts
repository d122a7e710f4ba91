import { createHmac } from 'node:crypto';

/** Separates the uses of the secret, so that a stored hash is never an encryption key. */
type HashPurpose =
  'share-code' | 'share-token' | 'upload-token' | 'snapshot-key' | 'client-address';

/** Returns the 32-byte HMAC-SHA256 of `value`. */
export function computeKeyedHash(secret: string, purpose: HashPurpose, value: string): Buffer {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
}
