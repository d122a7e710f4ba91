import type { PickedFile } from '@/services/files';

/** Returns a readable file whose methods are mocks. */
export function buildPickedFile(name: string, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return {
    name,
    byteCount: bytes.length,
    readBytes: jest.fn(() => Promise.resolve(new Uint8Array(bytes))),
    readText: jest.fn(() => Promise.resolve(bytes.toString())),
    deleteCopy: jest.fn(),
  } satisfies PickedFile;
}
