import { randomUUID } from 'expo-crypto';
import { createRelayClient } from '@/services/sharing/relayClient';
import type { ShareClient } from '@/services/sharing/shareClient';

const TOKEN_STORAGE_KEY = 'share-tokens';

export function createBrowserShareClient(baseUrl: string): ShareClient {
  return createRelayClient({
    baseUrl,
    // NetInfo reports an offline Chromium as an unknown state.
    isOffline: () => Promise.resolve(!navigator.onLine),
    createToken: randomUUID,
    tokenStorage: {
      readText: () => localStorage.getItem(TOKEN_STORAGE_KEY) ?? '',
      writeText: (text) => localStorage.setItem(TOKEN_STORAGE_KEY, text),
      deleteText: () => localStorage.removeItem(TOKEN_STORAGE_KEY),
    },
  });
}
