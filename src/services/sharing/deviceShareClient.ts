import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createRelayClient } from './relayClient';
import type { ShareClient } from './shareClient';

export function createDeviceShareClient(baseUrl: string): ShareClient {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return createRelayClient({
    baseUrl,
    // An unknown state is null, and the request is then attempted.
    isConnected: async () => (await NetInfo.refresh()).isConnected !== false,
    // React Native on Android gzips a string body, and removes Content-Encoding from a binary one.
    hasNativeGzip: Platform.OS === 'android',
  });
}

/** Returns null unless `baseUrl` is HTTPS, so that a release never sends records in cleartext. */
export function createReleaseShareClient(baseUrl: string | undefined): ShareClient | null {
  return baseUrl?.startsWith('https://') ? createDeviceShareClient(baseUrl) : null;
}
