import { expect, test } from 'vitest';
import { decryptChunk, encryptChunk } from './snapshotCipher.js';

const PLAINTEXT = Buffer.from('{"firstName":"Josephine"}');
const SECRET = 's'.repeat(32);
const CODE = 'AB12CD';
const EXPECTED_ERROR = 'unable to authenticate data';

test('decrypts what it encrypted', () => {
  const encrypted = encryptChunk(PLAINTEXT, SECRET, CODE);

  expect(decryptChunk(encrypted, SECRET, CODE)).toEqual(PLAINTEXT);
});

test('uses a new IV for each encryption', () => {
  const encrypted = encryptChunk(PLAINTEXT, SECRET, CODE);

  expect(encryptChunk(PLAINTEXT, SECRET, CODE)).not.toEqual(encrypted);
});

test.for([
  { name: 'secret', secret: 'x'.repeat(32), code: CODE },
  { name: 'code', secret: SECRET, code: 'AB12CE' },
])('rejects another $name', ({ secret, code }) => {
  const encrypted = encryptChunk(PLAINTEXT, SECRET, CODE);

  expect(() => decryptChunk(encrypted, secret, code)).toThrow(EXPECTED_ERROR);
});

test('rejects an altered ciphertext', () => {
  const encrypted = encryptChunk(PLAINTEXT, SECRET, CODE);
  encrypted.writeUInt8(encrypted.readUInt8(20) ^ 1, 20);

  expect(() => decryptChunk(encrypted, SECRET, CODE)).toThrow(EXPECTED_ERROR);
});
