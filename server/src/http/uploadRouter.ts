import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { Router, type Request } from 'express';
import pLimit from 'p-limit';
import { MAX_CHUNK_BYTES, splitIntoChunks } from '../chunks.js';
import type { Dependencies } from '../dependencies.js';
import { AddressLimiter } from '../rateLimits/AddressLimiter.js';
import type { MemoryBudget, ReserveBytes } from '../rateLimits/MemoryBudget.js';
import { ShareService } from '../shares/ShareService.js';
import { MultipartUploadService } from '../uploads/MultipartUploadService.js';
import { validateEnvelope } from '../uploads/snapshotEnvelope.js';
import { readBody } from './readBody.js';
import { parseUploadHeaders, type UploadHeaders } from './uploadHeaders.js';

/** Validation is CPU-bound, so running more at once would only add their memory. */
const MAX_CONCURRENT_VALIDATIONS = 1;

const gzip = promisify(zlib.gzip);

export function createUploadRouter(dependencies: Dependencies, memoryBudget: MemoryBudget): Router {
  const { settings } = dependencies;
  const shares = new ShareService(dependencies);
  const multipartUploads = new MultipartUploadService(dependencies);
  const countLimiter = new AddressLimiter(dependencies, 'upload', settings.UPLOAD_ADDRESS_LIMIT);
  const byteLimiter = new AddressLimiter(
    dependencies,
    'upload-bytes',
    settings.UPLOAD_ADDRESS_BYTES,
  );
  const limitConcurrency = pLimit(MAX_CONCURRENT_VALIDATIONS);

  async function receiveBody(
    request: Request,
    headers: UploadHeaders,
    reserveBytes: ReserveBytes,
  ): Promise<Buffer> {
    const address = request.ip;
    const isPart = headers.bodyType === 'part';
    if (!isPart || headers.index === 0) await countLimiter.consumeQuota(address, 1);
    const body = await readBody(request, {
      maxBytes: isPart ? MAX_CHUNK_BYTES : settings.MAX_SNAPSHOT_BYTES,
      idleTimeoutSeconds: settings.UPLOAD_IDLE_TIMEOUT_SECONDS,
      reserveBytes,
    });
    await byteLimiter.consumeQuota(address, body.length);
    return body;
  }

  async function getGzipChunks(
    headers: UploadHeaders,
    bytes: Buffer,
    reserveBytes: ReserveBytes,
  ): Promise<Buffer[]> {
    if (headers.bodyType === 'part') {
      return multipartUploads.completeUpload({ ...headers, bytes }, reserveBytes);
    }
    return splitIntoChunks(headers.bodyType === 'gzip' ? bytes : await gzip(bytes));
  }

  return Router().post('/shares', (request, response) =>
    memoryBudget.runTransfer(request.ip, async (reserveBytes) => {
      const headers = parseUploadHeaders(request);
      const bytes = await receiveBody(request, headers, reserveBytes);
      if (headers.bodyType === 'part' && !headers.isLast) {
        await multipartUploads.storePart({ ...headers, bytes });
        response.status(202).end();
        return;
      }

      const gzipChunks = await getGzipChunks(headers, bytes, reserveBytes);
      const counts = await limitConcurrency(() =>
        validateEnvelope(gzipChunks, settings.MAX_SNAPSHOT_BYTES),
      );
      // A sender that has disconnected would never learn the code, and could not cancel it.
      if (request.socket.destroyed) return;
      const share = await shares.createShare({ gzipChunks, counts, token: headers.token });
      response.status(201).json(share);
    }),
  );
}
