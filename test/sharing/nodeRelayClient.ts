import { gzipSync } from 'node:zlib';
import { createRelayClient, type RelayClientOptions } from '@/services/sharing/relayClient';
import type { ShareClient } from '@/services/sharing/shareClient';

/** The app's client, with zlib in place of React Native's request compression. */
export function createNodeRelayClient(
  options: Partial<RelayClientOptions> & { baseUrl: string },
): ShareClient {
  return createRelayClient({
    isConnected: () => Promise.resolve(true),
    encodeUpload: (json) => Promise.resolve(new Uint8Array(gzipSync(json)).buffer),
    ...options,
  });
}
