import { finished } from 'node:stream';
import type { Request } from 'express';
import { ApiError, createTooLargeError } from '../api/ApiError.js';
import type { ReserveBytes } from '../rateLimits/MemoryBudget.js';

interface BodyLimits {
  maxBytes: number;
  idleTimeoutSeconds: number;
  reserveBytes: ReserveBytes;
}

/** Reserves a declared length before it reads anything, and a chunked body as it arrives. */
export async function readBody(
  request: Request,
  { maxBytes, idleTimeoutSeconds, reserveBytes }: BodyLimits,
): Promise<Buffer> {
  function admitBytes(totalByteCount: number): void {
    if (totalByteCount > maxBytes) throw createTooLargeError(maxBytes);
    reserveBytes(totalByteCount);
  }

  const declaredLength = request.get('Content-Length');
  admitBytes(Number(declaredLength ?? 0));
  // Pages take memory only once written. A list of tiny chunks would take many times their bytes.
  const body = Buffer.allocUnsafe(Number(declaredLength ?? maxBytes));
  let byteCount = 0;

  return new Promise((resolve, reject) => {
    const idleTimer = setTimeout(() => {
      stopReading(
        new ApiError('upload_timeout', `No data arrived for ${idleTimeoutSeconds} seconds.`),
      );
    }, idleTimeoutSeconds * 1000);

    /** The stream discards any remainder, so a client that is still sending can read the response. */
    function stopReading(error?: Error): void {
      clearTimeout(idleTimer);
      request.off('data', appendChunk);
      removeEndListeners();
      if (error) reject(error);
      else resolve(body.subarray(0, byteCount));
    }

    function appendChunk(chunk: Buffer): void {
      idleTimer.refresh();
      try {
        admitBytes(byteCount + chunk.length);
        byteCount += chunk.copy(body, byteCount);
      } catch (error) {
        stopReading(error as ApiError);
      }
    }

    const removeEndListeners = finished(request.on('data', appendChunk), (error) => {
      stopReading(error ? new ApiError('invalid_request', 'The body is incomplete.') : undefined);
    });
  });
}
