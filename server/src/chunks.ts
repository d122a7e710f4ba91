import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

/** The largest value that one query writes or reads. */
export const MAX_CHUNK_BYTES = 256 * 1024;
const INFLATED_CHUNK_BYTES = 64 * 1024;

/** The chunks share the memory of `bytes`. */
export function splitIntoChunks(bytes: Buffer): Buffer[] {
  return Array.from({ length: Math.ceil(bytes.length / MAX_CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES),
  );
}

export function countBytes(chunks: Buffer[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

/** Inflates no faster than the result is consumed. */
export function inflateChunks(gzipChunks: Buffer[]): AsyncIterable<Buffer> {
  return Readable.from(gzipChunks).pipe(createGunzip({ chunkSize: INFLATED_CHUNK_BYTES }));
}
