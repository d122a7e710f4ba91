import axios, { isAxiosError } from 'axios';
import { ZodError } from 'zod';
import { getShareFailure, readCreatedShare, readSharePreview } from './relayResponses';
import type { ShareClient, ShareResult } from './shareClient';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_HEADERS = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

export interface RelayClientOptions {
  baseUrl: string;
  isConnected: () => Promise<boolean>;
  /** Returns the request body that the platform's HTTP stack transmits as gzipped `json`. */
  encodeUpload: (json: string) => Promise<string | ArrayBuffer>;
  timeoutMs?: number;
}

export function createRelayClient({
  baseUrl,
  isConnected,
  encodeUpload,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: RelayClientOptions): ShareClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });
  const getSharePath = (code: string) => `/shares/${encodeURIComponent(code)}`;

  async function runRequest<Value>(sendRequest: () => Promise<Value>): Promise<ShareResult<Value>> {
    if (!(await isConnected())) return { failure: 'offline' };
    try {
      return { failure: null, value: await sendRequest() };
    } catch (error) {
      if (isAxiosError(error)) return { failure: getShareFailure(error) };
      if (error instanceof ZodError) return { failure: 'serverError' };
      throw error;
    }
  }

  return {
    createShare: (snapshot) =>
      runRequest(async () => {
        const body = await encodeUpload(JSON.stringify(snapshot));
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
