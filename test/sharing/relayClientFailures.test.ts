import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { RelayClientOptions } from '@/services/sharing/relayClient';
import { createNodeShareClient } from '../../dev/relay/nodeShareClient';
import { buildSnapshot } from './recordBuilders';

const CODE = 'K7M2QX';
const CREATED_SHARE_JSON = JSON.stringify({ code: CODE, expiresAt: '2001-01-01T00:10:00.000Z' });
const snapshot = buildSnapshot([]);
const snapshotJson = JSON.stringify(snapshot);
const handleRequest = jest.fn<unknown, Parameters<RequestListener>>();
const server = createServer(handleRequest);

beforeEach(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => {
  handleRequest.mockReset();
  server.close().closeAllConnections();
});

function createClient(options?: Partial<RelayClientOptions>) {
  const { port } = server.address() as AddressInfo;
  return createNodeShareClient(`http://127.0.0.1:${port}`, options);
}

function setResponse(status: number, body: string, headers: Record<string, string> = {}) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
}

const getRequestMethods = () => handleRequest.mock.calls.map(([request]) => request.method);

test('no request is sent while offline', async () => {
  const client = createClient({ isOffline: () => Promise.resolve(true) });

  expect(await client.createShare(snapshot)).toEqual({ failure: 'offline' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('an unanswered request times out', async () => {
  expect(await createClient({ idleTimeoutMs: 50 }).previewShare(CODE)).toEqual({
    failure: 'timeout',
  });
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
  setResponse(201, CREATED_SHARE_JSON, { Date: 'Mon, 01 Jan 2001 00:00:00 GMT' });

  expect(await createClient().createShare(snapshot)).toEqual({
    failure: null,
    value: { code: CODE, expiresInMs: 600_000 },
  });
});

test('a phone that cannot store its token still shares', async () => {
  setResponse(201, CREATED_SHARE_JSON);
  const throwError = () => {
    throw new Error('ENOSPC');
  };
  const client = createClient({
    tokenStorage: { readText: throwError, writeText: throwError, deleteText: throwError },
  });

  await client.createShare(snapshot);

  expect(client.isOwnCode(CODE)).toBe(true);
});

test('an abort during the last part cancels the share that it creates', async () => {
  const controller = new AbortController();
  setResponse(204, '');
  handleRequest.mockImplementationOnce((_request, response) => {
    controller.abort();
    response.writeHead(201).end(CREATED_SHARE_JSON);
  });

  const result = await createClient().createShare(snapshot, { signal: controller.signal });

  expect(result).toEqual({ failure: 'aborted' });
  expect(getRequestMethods()).toEqual(['POST', 'DELETE']);
});

describe('a busy relay', () => {
  test('is retried after Retry-After', async () => {
    setResponse(201, CREATED_SHARE_JSON);
    handleRequest.mockImplementationOnce((_request, response) =>
      response.writeHead(503, { 'Retry-After': '0' }).end(),
    );

    expect((await createClient().createShare(snapshot)).failure).toBeNull();
  });

  test.each([
    ['0', 4],
    ['60', 1],
  ])('with Retry-After %s fails after %i requests', async (retryAfter, expectedCount) => {
    setResponse(503, '{}', { 'Retry-After': retryAfter });

    expect(await createClient().createShare(snapshot)).toEqual({ failure: 'serverError' });
    expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a download', () => {
  test('outlasts the idle timeout while it makes progress', async () => {
    setResponse(204, '');
    handleRequest.mockImplementationOnce(async (_request, response) => {
      for (let index = 0; index < 25; index += 1) {
        response.write(' ');
        await setTimeout(100);
      }
      response.end(snapshotJson);
    });

    const result = await createClient({ idleTimeoutMs: 1500 }).downloadShare(CODE);

    expect(result).toEqual({ failure: null, value: snapshot });
  });

  test('times out when it stalls', async () => {
    handleRequest.mockImplementation((_request, response) => response.write('{'));

    const result = await createClient({ idleTimeoutMs: 200 }).downloadShare(CODE);

    expect(result).toEqual({ failure: 'timeout' });
  });

  test.each([
    ['truncated', snapshotJson.slice(0, -1)],
    ['a captive portal’s page', '<html>Sign in to the camp network</html>'],
  ])('is not confirmed when its body is %s', async (_name, body) => {
    setResponse(200, body);

    expect(await createClient().downloadShare(CODE)).toEqual({ failure: 'serverError' });
    expect(getRequestMethods()).toEqual(['GET']);
  });
});

describe('a complete download', () => {
  beforeEach(() => {
    handleRequest.mockImplementationOnce((_request, response) => response.end(snapshotJson));
  });

  test('succeeds when its confirmation fails, and confirms later', async () => {
    setResponse(204, '');
    handleRequest.mockImplementationOnce((_request, response) => response.writeHead(502).end());

    const result = await createClient().downloadShare(CODE);
    await once(server, 'request');
    // Lets the client read the response before the server closes.
    await createClient().previewShare(CODE);

    expect(result).toEqual({ failure: null, value: snapshot });
    expect(getRequestMethods().slice(0, 3)).toEqual(['GET', 'DELETE', 'DELETE']);
  });

  test('is aborted when it is cancelled during a confirmation that fails', async () => {
    const controller = new AbortController();
    handleRequest.mockImplementation((request) => {
      controller.abort();
      request.socket.destroy();
    });

    const result = await createClient().downloadShare(CODE, { signal: controller.signal });

    expect(result).toEqual({ failure: 'aborted' });
  });

  test.each([
    ['expired', null],
    ['cancelled', 'cancelled'],
  ])('of a share that was %s meanwhile has the failure %s', async (state, expectedFailure) => {
    setResponse(410, JSON.stringify({ error: { state } }));

    expect((await createClient().downloadShare(CODE)).failure).toBe(expectedFailure);
  });
});
