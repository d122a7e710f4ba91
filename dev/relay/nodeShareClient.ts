import { randomUUID } from 'node:crypto';
import { createRelayClient, type RelayClientOptions } from '@/services/sharing/relayClient';
import type { ShareClient } from '@/services/sharing/shareClient';
import type { TokenStorage } from '@/services/sharing/ShareTokenStore';

export function createMemoryTokenStorage(): TokenStorage {
  let storedText = '';
  return {
    readText: () => storedText,
    writeText(text) {
      storedText = text;
    },
    deleteText() {
      storedText = '';
    },
  };
}

/** Returns the app's client as one phone would have it, for use in Node. */
export function createNodeShareClient(
  baseUrl: string,
  options?: Partial<RelayClientOptions>,
): ShareClient {
  return createRelayClient({
    baseUrl,
    isOffline: () => Promise.resolve(false),
    createToken: randomUUID,
    tokenStorage: createMemoryTokenStorage(),
    ...options,
  });
}
