import type { Request, Response } from 'express';
import { countBytes, inflateChunks } from '../chunks.js';

/** The kernel accepts more only after a third of its send buffer, which can be 4 MB, has drained. */
const DOWNLOAD_IDLE_TIMEOUT_MS = 120_000;
const GZIP_SIZE_FIELD_BYTES = 4;

/** A gzip stream ends with its inflated size. */
function readInflatedSize(gzipChunks: Buffer[]): number {
  const tail = Buffer.concat(gzipChunks.map((chunk) => chunk.subarray(-GZIP_SIZE_FIELD_BYTES)));
  return tail.readUInt32LE(tail.length - GZIP_SIZE_FIELD_BYTES);
}

/** Resolves when the kernel has accepted `chunk`, or the connection has closed. */
function writeChunk(response: Response, chunk: Buffer): Promise<void> {
  const { socket } = response.req;
  return new Promise((resolve) => {
    socket.once('close', resolve);
    response.write(chunk, () => {
      socket.off('close', resolve);
      resolve();
    });
  });
}

/**
 * Ends the response only after its last write, because a shutdown treats the connection of an ended
 * response as idle and discards its unsent bytes. Avoids `response.send`, whose 304 to a conditional
 * request would lose the claimed snapshot.
 */
export async function sendSnapshot(
  request: Request,
  response: Response,
  gzipChunks: Buffer[],
): Promise<void> {
  const acceptsGzip = request.acceptsEncodings('gzip') !== false;
  response.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS);
  response.type('json').vary('Accept-Encoding');
  response.set('Snapshot-Length', String(readInflatedSize(gzipChunks)));
  if (acceptsGzip) {
    response.set({ 'Content-Encoding': 'gzip', 'Content-Length': countBytes(gzipChunks) });
  }

  for await (const chunk of acceptsGzip ? gzipChunks : inflateChunks(gzipChunks)) {
    if (request.socket.destroyed) return;
    await writeChunk(response, chunk);
  }
  response.end();
}
