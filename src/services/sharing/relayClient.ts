import axios, { isAxiosError } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { ZodError } from 'zod';
import { getShareFailure, readCreatedShare, readSharePreview } from './relayResponses';
import type { ShareClient, ShareResult } from './shareClient';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_HEADERS = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

export interface RelayClientOptions {
  baseUrl: string;
  isConnected: () => Promise<boolean>;
  /** True when the HTTP stack itself gzips a string body that has `Content-Encoding: gzip`. */
  hasNativeGzip?: boolean;
  timeoutMs?: number;
}

export function createRelayClient({
  baseUrl,
  isConnected,
  hasNativeGzip = false,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: RelayClientOptions): ShareClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    // The default transform would parse a JSON string again, only to check it.
    transformRequest: [],
    transitional: { clarifyTimeoutError: true },
  });
  const getSharePath = (code: string) => `/shares/${encodeURIComponent(code)}`;

  async function runRequest<Value>(sendRequest: () => Promise<Value>): Promise<ShareResult<Value>> {
    if (!(await isConnected())) return { failure: 'offline' };
    const startMs = performance.now();
    try {
      return { failure: null, value: await sendRequest() };
    } catch (error) {
      if (isAxiosError(error)) {
        // React Native on Android reports an exceeded timeout as a network error.
        const isTimedOut = !error.response && performance.now() - startMs >= timeoutMs;
        return { failure: isTimedOut ? 'timeout' : getShareFailure(error) };
      }
      if (error instanceof ZodError) return { failure: 'serverError' };
      throw error;
    }
  }

  return {
    createShare: (snapshot) =>
      runRequest(async () => {
        const json = JSON.stringify(snapshot);
        const body = hasNativeGzip ? json : gzipText(json);
        return readCreatedShare(await http.post('/shares', body, { headers: UPLOAD_HEADERS }));
      }),
    previewShare: (code) =>
      runRequest(async () => readSharePreview(await http.get(`${getSharePath(code)}/preview`))),
    downloadShare: (code) =>
      runRequest(async () => (await http.get<unknown>(getSharePath(code))).data),
    cancelShare: (code) =>
      runRequest(async () => {
        await http.delete(getSharePath(code));
        return null;
      }),
  };
}

/** Uses the fastest level, because compression blocks the JavaScript thread. */
function gzipText(text: string): ArrayBuffer {
  // `slice` copies the bytes into a buffer of their exact length.
  return gzipSync(strToU8(text), { level: 1 }).slice().buffer;
}
