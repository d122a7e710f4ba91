import { GzipReader } from './GzipReader';
import { readCreatedShare } from './relayResponses';
import type { SendRequest } from './relayTransport';
import type { CreatedShare, TransferOptions } from './shareClient';

const MIN_PART_BYTES = 8 * 1024;
/** Takes 7 seconds if the connection suddenly slows to 150 kbit/s. */
const MAX_PART_BYTES = 128 * 1024;
const TARGET_PART_DURATION_MS = 2000;

function getNextPartBytes(partBytes: number, durationMs: number): number {
  const scaledBytes = Math.round((partBytes * TARGET_PART_DURATION_MS) / durationMs);
  return Math.max(MIN_PART_BYTES, Math.min(scaledBytes, 2 * partBytes, MAX_PART_BYTES));
}

/**
 * Uploads gzipped `json` in parts, so that progress is what the relay has acknowledged. The progress
 * events of a single request count bytes written to the socket's buffer, which on a slow connection
 * takes longer than the idle timeout to drain.
 */
export async function uploadInParts(
  sendRequest: SendRequest,
  json: string,
  token: string,
  { signal, onProgress }: TransferOptions,
): Promise<CreatedShare> {
  const reader = new GzipReader(json);
  let partBytes = MIN_PART_BYTES;

  for (let partIndex = 0; ; partIndex += 1) {
    const data = await reader.readBytes(partBytes);
    const isLast = reader.isDone;
    const startMs = performance.now();
    const response = await sendRequest({
      method: 'post',
      url: '/shares',
      token,
      data,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Upload-Part-Index': String(partIndex),
        'Upload-Part-Is-Last': String(isLast),
      },
      // Once sent, the last part is not aborted: cancelling its share takes the code in its response.
      signal: isLast && !signal?.aborted ? undefined : signal,
    });
    onProgress?.(reader.readFraction);
    if (isLast) return readCreatedShare(response);
    partBytes = getNextPartBytes(partBytes, performance.now() - startMs);
  }
}
