import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** Avoids `response.send`, whose 304 to a conditional request would lose the claimed snapshot. */
export async function sendSnapshot(
  request: Request,
  response: Response,
  gzippedJson: Buffer,
): Promise<void> {
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').end(gzippedJson);
  } else {
    await pipeline(Readable.from(gzippedJson), createGunzip(), response);
  }
}
