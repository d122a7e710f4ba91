import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';
import { LOOKUP_METHODS, UNKNOWN_CODE, type RelayClient } from './support/RelayClient.js';
import { parseErrorResponse, sendConcurrentRequests } from './support/responses.js';

const BEHIND_PROXY = { TRUSTED_PROXIES: ['loopback'] };

function sendLookup(relay: RelayClient, forwardedFor: string, code = UNKNOWN_CODE) {
  return relay.previewShare(code).set('X-Forwarded-For', forwardedFor);
}

function sendFailedLookups(relay: RelayClient, lookupCount: number) {
  return sendConcurrentRequests(lookupCount, () => relay.previewShare(UNKNOWN_CODE));
}

describe('the limit per address', () => {
  test('admits exactly 10 of 50 concurrent failed lookups on two instances', async ({
    relay,
    startInstance,
  }) => {
    const otherRelay = await startInstance();

    const statusCounts = await sendConcurrentRequests(50, (index) =>
      (index % 2 ? relay : otherRelay).previewShare(UNKNOWN_CODE),
    );

    expect(statusCounts).toEqual({ 404: 10, 429: 40 });
  });

  test('counts failures on all code routes together', async ({ startInstance }) => {
    const relay = await startInstance({ FAILED_LOOKUP_ADDRESS_LIMIT: 4 });

    for (const method of LOOKUP_METHODS) await relay[method](UNKNOWN_CODE).expect(404);
    await relay.http.head(`/shares/${UNKNOWN_CODE}`).expect(404);

    expect((await relay.previewShare(UNKNOWN_CODE)).status).toBe(429);
  });

  test.for(LOOKUP_METHODS)('refuses %s of a valid code too', async (method, { relay }) => {
    const code = await relay.createShare();
    await sendFailedLookups(relay, 10);

    const response = await relay[method](code);

    expect(parseErrorResponse(response)).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  test('reports the remaining seconds in Retry-After', async ({ relay, clock }) => {
    await sendFailedLookups(relay, 10);
    clock.advanceMinutes(9);

    expect((await relay.previewShare(UNKNOWN_CODE)).get('Retry-After')).toBe('60');
  });

  test('starts a new window after 10 minutes', async ({ relay, clock }) => {
    await sendFailedLookups(relay, 10);
    clock.advanceMinutes(10);

    expect(await sendFailedLookups(relay, 11)).toEqual({ 404: 10, 429: 1 });
  });

  test('does not count polling of an open share', async ({ relay }) => {
    const code = await relay.createShare();
    await sendFailedLookups(relay, 9);

    expect(await sendConcurrentRequests(70, () => relay.previewShare(code))).toEqual({ 200: 70 });
  });

  test('does not count a 410', async ({ relay }) => {
    const code = await relay.createShare();
    await relay.downloadShare(code);

    expect(await sendConcurrentRequests(70, () => relay.previewShare(code))).toEqual({ 410: 70 });
  });
});

describe('the overall limit', () => {
  test('admits exactly 60 of 80 concurrent failed lookups', async ({ startInstance }) => {
    const relay = await startInstance(BEHIND_PROXY);

    const statusCounts = await sendConcurrentRequests(80, (index) =>
      sendLookup(relay, `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({ 404: 60, 429: 20 });
  });

  test('refuses a valid code from any address for a minute', async ({ startInstance, clock }) => {
    const relay = await startInstance({ ...BEHIND_PROXY, FAILED_LOOKUP_OVERALL_LIMIT: 1 });
    const code = await relay.createShare();

    await sendLookup(relay, '192.0.2.1');
    expect((await sendLookup(relay, '192.0.2.2', code)).status).toBe(429);

    clock.advanceMinutes(1);
    expect((await sendLookup(relay, '192.0.2.2', code)).status).toBe(200);
  });

  test('does not count requests refused for their address', async ({ startInstance }) => {
    const relay = await startInstance(BEHIND_PROXY);

    await sendConcurrentRequests(70, () => sendLookup(relay, '192.0.2.1'));

    expect((await sendLookup(relay, '192.0.2.2')).status).toBe(404);
  });
});

describe('the client address', () => {
  test('ignores X-Forwarded-For by default', async ({ relay }) => {
    const statusCounts = await sendConcurrentRequests(11, (index) =>
      sendLookup(relay, `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({ 404: 10, 429: 1 });
  });

  test('ignores entries that the client put before those of the proxy', async ({
    startInstance,
  }) => {
    const relay = await startInstance({ TRUSTED_PROXIES: 1 });

    const statusCounts = await sendConcurrentRequests(11, (index) =>
      sendLookup(relay, `198.51.100.${index}, 192.0.2.1`),
    );

    expect(statusCounts).toEqual({ 404: 10, 429: 1 });
  });
});
