import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios, { type AxiosAdapter } from 'axios';
import { Platform } from 'react-native';
import { NOW } from '@test/builders';
import { buildSnapshot } from '@test/sharing/recordBuilders';
import { createDeviceShareClient, createReleaseShareClient } from './deviceShareClient';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

const RELAY_URL = 'https://relay.example';
const snapshot = buildSnapshot([]);
const sendRequest = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>((config) =>
  Promise.resolve({
    config,
    status: 201,
    statusText: 'Created',
    headers: {},
    data: { code: 'K7M2QX', expiresAt: NOW },
  }),
);
axios.defaults.adapter = sendRequest;

function uploadSnapshot(isConnected: boolean | null) {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected } as NetInfoState);
  return createDeviceShareClient(RELAY_URL).createShare(snapshot);
}

test('an upload is text for Android to compress, and compressed bytes on iOS', async () => {
  const anyBytes: unknown = expect.any(ArrayBuffer);
  const expectedBody = Platform.OS === 'android' ? JSON.stringify(snapshot) : anyBytes;

  await uploadSnapshot(true);

  expect(sendRequest.mock.lastCall?.[0]).toMatchObject({
    data: expectedBody,
    headers: { 'Content-Encoding': 'gzip' },
    timeout: 10_000,
  });
});

test('no request is sent when NetInfo reports no connection', async () => {
  expect(await uploadSnapshot(false)).toEqual({ failure: 'offline' });
  expect(sendRequest).not.toHaveBeenCalled();
});

test('the request is sent when the connection state is unknown', async () => {
  expect((await uploadSnapshot(null)).failure).toBeNull();
});

test.each([undefined, '', 'http://relay.example'])('a release has no client for %j', (baseUrl) => {
  expect(createReleaseShareClient(baseUrl)).toBeNull();
});

test('a release has a client for an HTTPS address', () => {
  expect(createReleaseShareClient(RELAY_URL)).not.toBeNull();
});
