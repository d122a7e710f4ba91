import { isAxiosError } from 'axios';
import { ZodError } from 'zod';
import { serializeSnapshot } from '@/domain/sharing/serializeSnapshot';
import {
  getDownloadFraction,
  getShareFailure,
  readSharePreview,
  readSnapshot,
} from './relayResponses';
import { createRelayTransport, IdleTimeoutError, waitForDuration } from './relayTransport';
import {
  isClosedShareState,
  type ShareClient,
  type ShareFailure,
  type ShareResult,
} from './shareClient';
import { ShareTokenStore, type TokenStorage } from './ShareTokenStore';
import { uploadInParts } from './uploadInParts';

const IDLE_TIMEOUT_MS = 10_000;
/** Together they span a code's lifetime. */
const CONFIRMATION_RETRY_DELAYS_MS = [1, 2, 4, 8, 15, 30, 60, 120, 120, 120, 120].map(
  (seconds) => seconds * 1000,
);

export interface RelayClientOptions {
  baseUrl: string;
  isOffline: () => Promise<boolean>;
  /** Returns a random UUID. */
  createToken: () => string;
  tokenStorage: TokenStorage;
  idleTimeoutMs?: number;
}

const getSharePath = (code: string) => `/shares/${encodeURIComponent(code)}`;
const isRetryable = (failure: ShareFailure | null) =>
  failure !== null && !isClosedShareState(failure);

export function createRelayClient({
  baseUrl,
  isOffline,
  createToken,
  tokenStorage,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
}: RelayClientOptions): ShareClient {
  const sendRequest = createRelayTransport(baseUrl, idleTimeoutMs);
  const tokens = new ShareTokenStore(tokenStorage);

  async function runOperation<Value>(operation: () => Promise<Value>): Promise<ShareResult<Value>> {
    if (await isOffline()) return { failure: 'offline' };
    try {
      return { failure: null, value: await operation() };
    } catch (error) {
      if (error instanceof IdleTimeoutError) return { failure: 'timeout' };
      if (isAxiosError(error)) return { failure: getShareFailure(error) };
      if (error instanceof ZodError) return { failure: 'serverError' };
      throw error;
    }
  }

  /** Cancels the share with the sender's token, and confirms its receipt with the receiver's. */
  const closeShare = (code: string, token: string | undefined) =>
    runOperation(async () => {
      await sendRequest({ method: 'delete', url: getSharePath(code), token });
      return null;
    });

  async function retryConfirmation(code: string, token: string): Promise<void> {
    for (const delayMs of CONFIRMATION_RETRY_DELAYS_MS) {
      await waitForDuration(delayMs);
      if (!isRetryable((await closeShare(code, token)).failure)) return;
    }
  }

  return {
    async createShare(snapshot, options = {}) {
      const token = createToken();
      const result = await runOperation(async () => {
        const share = await uploadInParts(sendRequest, serializeSnapshot(snapshot), token, options);
        tokens.addEntry({ code: share.code, token, role: 'sender' });
        return share;
      });
      if (!options.signal?.aborted) return result;
      if (!result.failure) await closeShare(result.value.code, token);
      return { failure: 'aborted' };
    },

    previewShare: (code) =>
      runOperation(async () => {
        const token = tokens.findEntry(code)?.token;
        return readSharePreview(await sendRequest({ url: `${getSharePath(code)}/preview`, token }));
      }),

    async downloadShare(code, { signal, onProgress } = {}) {
      const { token } =
        tokens.findEntry(code) ?? tokens.addEntry({ code, token: createToken(), role: 'receiver' });
      const result = await runOperation(async () => {
        const response = await sendRequest({
          url: getSharePath(code),
          token,
          signal,
          onDownloadProgress: (event) => onProgress?.(getDownloadFraction(event)),
        });
        return readSnapshot(response);
      });
      if (signal?.aborted) return { failure: 'aborted' };
      if (result.failure) return result;

      onProgress?.(1);
      const { failure } = await closeShare(code, token);
      // The sender has been told that the cancellation succeeded, so the snapshot is discarded.
      if (failure === 'cancelled') return { failure };
      if (!isRetryable(failure)) return result;
      // After an abort the snapshot is discarded, so a retry would confirm a false receipt.
      if (signal?.aborted) return { failure: 'aborted' };
      void retryConfirmation(code, token);
      return result;
    },

    cancelShare: (code) => closeShare(code, tokens.findEntry(code)?.token),
    isOwnCode: (code) => tokens.findEntry(code)?.role === 'sender',
    deleteTokens: () => tokens.deleteEntries(),
  };
}
