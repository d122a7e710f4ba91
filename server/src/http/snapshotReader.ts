import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Request } from 'express';
import pLimit from 'p-limit';
import getRawBody from 'raw-body';
import { ApiError } from '../api/ApiError.js';
import type { SnapshotUpload } from '../shares/ShareService.js';
import { validateEnvelope } from '../shares/snapshotEnvelope.js';
import { estimateJsonValueCount } from './jsonValueCount.js';

/** Bounds memory: a small gzip body can inflate to the full size limit. */
const MAX_CONCURRENT_INFLATIONS = 2;
/** Real snapshots have about 30 bytes per JSON value. */
const MIN_BYTES_PER_JSON_VALUE = 16;
const INFLATE_CHUNK_BYTES = 256 * 1024;

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

function createTooLargeError(maxBytes: number): ApiError {
  return new ApiError('snapshot_too_large', `The snapshot exceeds ${maxBytes} bytes.`);
}

function getContentEncoding(request: Request): 'gzip' | 'identity' {
  const encoding = request.get('Content-Encoding')?.toLowerCase() ?? 'identity';
  if (encoding === 'gzip' || encoding === 'identity') return encoding;
  throw new ApiError('unsupported_media_type', 'Content-Encoding must be gzip or identity.');
}

async function readBody(request: Request, maxBytes: number): Promise<Buffer> {
  try {
    return await getRawBody(request, { length: request.get('Content-Length'), limit: maxBytes });
  } catch (error) {
    // Discards the remainder, so that a client that is still sending can read the response.
    request.resume();
    const isTooLarge = error instanceof Error && 'status' in error && error.status === 413;
    if (isTooLarge) throw createTooLargeError(maxBytes);
    throw new ApiError('invalid_request', 'The body is incomplete.');
  }
}

async function inflateBody(body: Buffer, maxBytes: number): Promise<Buffer> {
  try {
    return await gunzip(body, { maxOutputLength: maxBytes, chunkSize: INFLATE_CHUNK_BYTES });
  } catch (error) {
    if (error instanceof RangeError) throw createTooLargeError(maxBytes);
    throw new ApiError('invalid_request', 'The body is not a valid gzip stream.');
  }
}

/** Parsing costs memory per value: 32 MB of `[{},{},…]` would take over a gigabyte. */
function assertValueCountWithinLimit(json: Buffer, maxBytes: number): void {
  const maxValueCount = Math.floor(maxBytes / MIN_BYTES_PER_JSON_VALUE);
  if (estimateJsonValueCount(json) > maxValueCount) {
    throw new ApiError('snapshot_too_large', `The snapshot exceeds ${maxValueCount} JSON values.`);
  }
}

/** Returns a function that reads and validates an upload, and keeps its JSON byte for byte. */
export function createSnapshotReader(maxBytes: number) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_INFLATIONS);

  return async function readSnapshot(request: Request): Promise<SnapshotUpload> {
    if (request.is('application/json') === false) {
      throw new ApiError('unsupported_media_type', 'Content-Type must be application/json.');
    }
    const isGzipped = getContentEncoding(request) === 'gzip';
    const body = await readBody(request, maxBytes);

    return limitConcurrency(async () => {
      const json = isGzipped ? await inflateBody(body, maxBytes) : body;
      assertValueCountWithinLimit(json, maxBytes);
      const counts = validateEnvelope(json);
      return { counts, gzippedJson: isGzipped ? body : await gzip(body) };
    });
  };
}
