import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

const MAX_BUSY_RETRY_COUNT = 3;
const MAX_RETRY_AFTER_SECONDS = 5;

interface RelayRequest extends Pick<
  AxiosRequestConfig<ArrayBuffer>,
  'method' | 'url' | 'data' | 'onDownloadProgress'
> {
  token: string | undefined;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export type SendRequest = (request: RelayRequest) => Promise<AxiosResponse<unknown>>;

export class IdleTimeoutError extends Error {}

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns undefined unless the relay asked for a retry within a few seconds. */
function getRetryDelayMs(error: unknown): number | undefined {
  if (!isAxiosError(error) || error.response?.status !== 503) return undefined;
  const retryAfterSeconds = Number(error.response.headers['retry-after']);
  return retryAfterSeconds <= MAX_RETRY_AFTER_SECONDS ? retryAfterSeconds * 1000 : undefined;
}

/** A request rejects with an `IdleTimeoutError` after `idleTimeoutMs` without progress. */
export function createRelayTransport(baseUrl: string, idleTimeoutMs: number): SendRequest {
  const http = axios.create({ baseURL: baseUrl });

  // The `timeout` option of axios would cover the whole transfer on Android.
  const sendOnce: SendRequest = async ({
    token,
    headers,
    signal,
    onDownloadProgress,
    ...config
  }) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, idleTimeoutMs);
    };
    // Axios throttles progress events, and can deliver the last one after the request has settled.
    let isSettled = false;
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    try {
      return await http.request({
        ...config,
        headers: { ...headers, 'Share-Token': token },
        signal: controller.signal,
        onUploadProgress() {
          if (!isSettled) restartIdleTimer();
        },
        onDownloadProgress(event) {
          if (isSettled) return;
          restartIdleTimer();
          onDownloadProgress?.(event);
        },
      });
    } catch (error) {
      if (!controller.signal.aborted || signal?.aborted) throw error;
      throw new IdleTimeoutError(`The request made no progress for ${idleTimeoutMs} ms`);
    } finally {
      isSettled = true;
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };

  return async function sendRequest(request) {
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await sendOnce(request);
      } catch (error) {
        const delayMs = getRetryDelayMs(error);
        if (delayMs === undefined || retryCount === MAX_BUSY_RETRY_COUNT) throw error;
        await waitForDuration(delayMs);
      }
    }
  };
}
