import { ApiError, createTooLargeError } from '../api/ApiError.js';
import { inflateChunks } from '../chunks.js';

/** Yields the text in pieces. Throws a 413 `ApiError` past `maxBytes`, and a 400 for invalid bytes. */
export async function* inflateText(gzipChunks: Buffer[], maxBytes: number): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  let byteCount = 0;
  try {
    for await (const bytes of inflateChunks(gzipChunks)) {
      byteCount += bytes.length;
      if (byteCount > maxBytes) throw createTooLargeError(maxBytes);
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'The gzip stream or its UTF-8 text is malformed.');
  }
}
