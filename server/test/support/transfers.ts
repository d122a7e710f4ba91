import { once } from 'node:events';
import { get, request, type ClientRequest, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';
import type { RelayClient } from './RelayClient.js';

export async function waitForResponse(clientRequest: ClientRequest): Promise<IncomingMessage> {
  const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
  return response;
}

/** Sends the headers of an upload and no body. It is chunked unless `declaredLength` is given. */
export function startUpload(relay: RelayClient, declaredLength?: number): ClientRequest {
  const upload = request(`${relay.url}/shares`, { method: 'POST' });
  upload.setHeader('Content-Type', 'application/json');
  if (declaredLength) upload.setHeader('Content-Length', declaredLength);
  // Destroying an unanswered request emits an error.
  upload.on('error', () => undefined).flushHeaders();
  onTestFinished(() => void upload.destroy());
  return upload;
}

/** Resolves to a gzipped response whose body has not been read. */
export function startDownload(relay: RelayClient, code: string): Promise<IncomingMessage> {
  const download = get(`${relay.url}/shares/${code}`, { headers: { 'Accept-Encoding': 'gzip' } });
  onTestFinished(() => void download.destroy());
  return waitForResponse(download);
}
