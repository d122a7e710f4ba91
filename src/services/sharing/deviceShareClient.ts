import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deleteIfPresent } from '../fileCache';
import { createRelayClient } from './relayClient';
import type { ShareClient } from './shareClient';

const getTokenFile = () => new File(Paths.cache, 'share-tokens.json');

/** A slow transfer outlasts the screen's auto-lock, which would suspend the app. */
async function runWithScreenAwake<Result>(transfer: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // Both calls reject on Android while there is no Activity, which must not fail the transfer.
  await activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await transfer();
  } finally {
    void deactivateKeepAwake(tag).catch(() => undefined);
  }
}

export function createDeviceShareClient(baseUrl: string): ShareClient {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const client = createRelayClient({
    baseUrl,
    // `isConnected` is false for an unknown state too.
    isOffline: async () => (await NetInfo.refresh()).type === NetInfoStateType.none,
    createToken: randomUUID,
    tokenStorage: {
      readText: () => getTokenFile().textSync(),
      writeText: (text) => getTokenFile().write(text),
      deleteText: () => deleteIfPresent(getTokenFile()),
    },
  });
  return {
    ...client,
    createShare: (snapshot, options) =>
      runWithScreenAwake(() => client.createShare(snapshot, options)),
    downloadShare: (code, options) => runWithScreenAwake(() => client.downloadShare(code, options)),
  };
}

/** Returns null unless `baseUrl` is HTTPS, so that a release never sends records in cleartext. */
export function createReleaseShareClient(baseUrl: string | undefined): ShareClient | null {
  return baseUrl?.startsWith('https://') ? createDeviceShareClient(baseUrl) : null;
}
