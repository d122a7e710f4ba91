import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createRelayClient, type RelayClientOptions } from '@/services/sharing/relayClient';
import { buildSnapshot } from './recordBuilders';

const CODE = 'K7M2QX';
const snapshot = buildSnapshot([]);
const handleRequest = jest.fn<unknown, Parameters<RequestListener>>();
const server = createServer(handleRequest);

beforeEach(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => {
  handleRequest.mockReset();
  server.close().closeAllConnections();
});

function createClient(options?: Partial<RelayClientOptions>) {
  const { port } = server.address() as AddressInfo;
  return createRelayClient({
    baseUrl: `http://127.0.0.1:${port}`,
    isConnected: () => Promise.resolve(true),
    ...options,
  });
}

function setResponse(status: number, body: string, headers: Record<string, string> = {}) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
}

test('no request is sent while offline', async () => {
  const client = createClient({ isConnected: () => Promise.resolve(false) });

  expect(await client.createShare(snapshot)).toEqual({ failure: 'offline' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('an unanswered request times out', async () => {
  expect(await createClient({ timeoutMs: 50 }).previewShare(CODE)).toEqual({ failure: 'timeout' });
});

test('a dropped connection is reported as unreachable', async () => {
  handleRequest.mockImplementation((request) => request.socket.destroy());

  expect(await createClient().previewShare(CODE)).toEqual({ failure: 'unreachable' });
});

test.each([
  [404, 'serverError'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [500, 'serverError'],
  [503, 'serverError'],
])('status %i fails an upload with %s', async (status, expectedFailure) => {
  setResponse(status, '{}');

  expect(await createClient().createShare(snapshot)).toEqual({ failure: expectedFailure });
});

test('a 200 response that is not from the relay is a server error', async () => {
  setResponse(200, '<html>Sign in to the camp network</html>');

  expect(await createClient().previewShare(CODE)).toEqual({ failure: 'serverError' });
});

test('the lifetime of a share is measured on the clock of the relay', async () => {
  setResponse(201, JSON.stringify({ code: CODE, expiresAt: '2001-01-01T00:10:00.000Z' }), {
    Date: 'Mon, 01 Jan 2001 00:00:00 GMT',
  });

  expect(await createClient().createShare(snapshot)).toEqual({
    failure: null,
    value: { code: CODE, expiresInMs: 600_000 },
  });
});
