import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import axios, { CanceledError, type AxiosAdapter } from 'axios';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NOW } from '@test/builders';
import { buildSnapshot } from '@test/sharing/recordBuilders';
import { createDeviceShareClient, createReleaseShareClient } from './deviceShareClient';

const mockTokenFile = {
  exists: true,
  delete: jest.fn(),
  textSync: jest.fn<string, []>(),
  write: jest.fn<undefined, [string]>(),
};

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => mockTokenFile) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

const RELAY_URL = 'https://relay.example';
const CODE = 'K7M2QX';
const sendRequest = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>((config) =>
  Promise.resolve({
    config,
    status: 201,
    statusText: 'Created',
    headers: {},
    data: { code: CODE, expiresAt: NOW },
  }),
);
axios.defaults.adapter = sendRequest;

const getLastRequest = () => sendRequest.mock.lastCall?.[0];

/** Both native modules report `isConnected: false` for the types `none` and `unknown`. */
function setNetworkType(type: NetInfoStateType) {
  jest
    .mocked(NetInfo.refresh)
    .mockResolvedValue({ type, isConnected: type === NetInfoStateType.wifi } as NetInfoState);
}

async function uploadSnapshot(client = createDeviceShareClient(RELAY_URL)) {
  const result = client.createShare(buildSnapshot([]));
  await jest.advanceTimersByTimeAsync(1);
  return result;
}

async function startUnansweredDownload() {
  sendRequest.mockImplementationOnce(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      }),
  );
  const [onProgress, onResult] = [jest.fn(), jest.fn()];
  void createDeviceShareClient(RELAY_URL).downloadShare(CODE, { onProgress }).then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  return { onProgress, onResult };
}

/** Emits what React Native does for a gzipped response: the text so far, without byte counts. */
function emitDownloadProgress(responseText: string, snapshotLength: number) {
  const target = { responseText, getResponseHeader: () => String(snapshotLength) };
  getLastRequest()?.onDownloadProgress?.({
    loaded: 0,
    bytes: 0,
    lengthComputable: false,
    event: { target },
  });
}

beforeEach(() => setNetworkType(NetInfoStateType.wifi));

test('an upload has no Content-Encoding, which Android would remove from a binary body', async () => {
  await uploadSnapshot();

  expect(getLastRequest()?.data).toBeInstanceOf(ArrayBuffer);
  expect(getLastRequest()?.headers.has('Content-Encoding')).toBe(false);
});

test('no request is sent when NetInfo reports no connection', async () => {
  setNetworkType(NetInfoStateType.none);

  expect(await uploadSnapshot()).toEqual({ failure: 'offline' });
  expect(sendRequest).not.toHaveBeenCalled();
});

test('the request is sent when the connection state is unknown', async () => {
  setNetworkType(NetInfoStateType.unknown);

  expect((await uploadSnapshot()).failure).toBeNull();
});

test.each(['previewShare', 'cancelShare'] as const)(
  '%s sends the token of the upload',
  async (method) => {
    const client = createDeviceShareClient(RELAY_URL);
    await uploadSnapshot(client);
    const uploadToken = getLastRequest()?.headers.get('Share-Token');

    await client[method](CODE);

    expect(uploadToken).toHaveLength(36);
    expect(getLastRequest()?.headers.get('Share-Token')).toBe(uploadToken);
  },
);

test('a phone recognizes its own code after a restart', async () => {
  await uploadSnapshot();
  mockTokenFile.textSync.mockReturnValueOnce(mockTokenFile.write.mock.lastCall?.[0] ?? '');

  expect(createDeviceShareClient(RELAY_URL).isOwnCode(CODE)).toBe(true);
});

test('deleteTokens clears the token file and the entries in memory', async () => {
  const client = createDeviceShareClient(RELAY_URL);
  await uploadSnapshot(client);

  client.deleteTokens();

  expect(mockTokenFile.delete).toHaveBeenCalledTimes(1);
  expect(client.isOwnCode(CODE)).toBe(false);
});

describe('a download', () => {
  test('has no native timeout, which on Android would cover the whole transfer', async () => {
    await startUnansweredDownload();

    expect(getLastRequest()?.timeout).toBe(0);
  });

  test('times out 10 seconds after its last progress', async () => {
    const { onResult } = await startUnansweredDownload();
    await jest.advanceTimersByTimeAsync(9000);
    emitDownloadProgress('{', 100);

    await jest.advanceTimersByTimeAsync(9999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ failure: 'timeout' });
  });

  test('reports progress without byte counts from the native module', async () => {
    const { onProgress } = await startUnansweredDownload();

    emitDownloadProgress('x'.repeat(25), 100);

    expect(onProgress).toHaveBeenLastCalledWith(0.25);
  });

  test('keeps the screen awake until it ends', async () => {
    await startUnansweredDownload();
    const tag = jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0];
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });
});

test.each([undefined, '', 'http://relay.example'])('a release has no client for %j', (baseUrl) => {
  expect(createReleaseShareClient(baseUrl)).toBeNull();
});

test('a release has a client for an HTTPS address', () => {
  expect(createReleaseShareClient(RELAY_URL)).not.toBeNull();
});
