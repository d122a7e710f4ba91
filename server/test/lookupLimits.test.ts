import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';
import { LOOKUP_METHODS, UNKNOWN_CODE, type RelayClient } from './support/RelayClient.js';
import { parseErrorResponse, sendConcurrentRequests } from './support/responses.js';

const ADDRESS_LIMIT = 40;
const BEHIND_PROXY = { TRUSTED_PROXIES: ['loopback'] };

function sendLookup(relay: RelayClient, forwardedFor: string, code = UNKNOWN_CODE) {
  return relay.previewShare(code).set('X-Forwarded-For', forwardedFor);
}

function sendFailedLookups(relay: RelayClient, lookupCount: number) {
  return sendConcurrentRequests(lookupCount, () => relay.previewShare(UNKNOWN_CODE));
}

describe('the limit per address', () => {
  test('admits exactly 40 of 50 concurrent failed lookups on two instances', async ({
    relay,
    startInstance,
  }) => {
    const otherRelay = await startInstance();

    const statusCounts = await sendConcurrentRequests(50, (index) =>
      (index % 2 ? relay : otherRelay).previewShare(UNKNOWN_CODE),
    );

    expect(statusCounts).toEqual({ 404: 40, 429: 10 });
  });

  test('counts failures on all code routes together', async ({ startInstance }) => {
    const relay = await startInstance({ FAILED_LOOKUP_ADDRESS_LIMIT: 4 });

    for (const method of LOOKUP_METHODS) await relay[method](UNKNOWN_CODE).expect(404);
    await relay.http.head(`/shares/${UNKNOWN_CODE}`).expect(404);

    expect((await relay.previewShare(UNKNOWN_CODE)).status).toBe(429);
  });

  test.for(LOOKUP_METHODS)('refuses %s of a valid code too', async (method, { relay }) => {
    const code = await relay.createShare();
    await sendFailedLookups(relay, ADDRESS_LIMIT);

    const response = await relay[method](code);

    expect(parseErrorResponse(response)).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  test('reports the remaining seconds in Retry-After', async ({ relay, clock }) => {
    await sendFailedLookups(relay, ADDRESS_LIMIT);
    clock.advanceMinutes(9);

    expect((await relay.previewShare(UNKNOWN_CODE)).get('Retry-After')).toBe('60');
  });

  test('starts a new window after 10 minutes', async ({ relay, clock }) => {
    await sendFailedLookups(relay, ADDRESS_LIMIT);
    clock.advanceMinutes(10);

    expect(await sendFailedLookups(relay, ADDRESS_LIMIT + 1)).toEqual({
      404: ADDRESS_LIMIT,
      429: 1,
    });
  });

  test('does not count polling of an open share', async ({ relay }) => {
    const code = await relay.createShare();
    await sendFailedLookups(relay, ADDRESS_LIMIT - 1);

    expect(await sendConcurrentRequests(70, () => relay.previewShare(code))).toEqual({ 200: 70 });
  });

  test('does not count a 410', async ({ relay }) => {
    const code = await relay.createShare();
    await relay.downloadShare(code);

    expect(await sendConcurrentRequests(70, () => relay.previewShare(code))).toEqual({ 410: 70 });
  });
});

describe('the overall limit', () => {
  test('admits exactly 60 failed lookups from addresses that have already failed', async ({
    startInstance,
  }) => {
    const relay = await startInstance(BEHIND_PROXY);
    const sendFromFourAddresses = (index: number) => sendLookup(relay, `192.0.2.${index % 4}`);
    await sendConcurrentRequests(4, sendFromFourAddresses);

    const statusCounts = await sendConcurrentRequests(76, sendFromFourAddresses);

    expect(statusCounts).toEqual({ 404: 60 - 4, 429: 20 });
  });

  test('refuses an address with a recent failure for a minute', async ({
    startInstance,
    clock,
  }) => {
    const relay = await startInstance({ ...BEHIND_PROXY, FAILED_LOOKUP_OVERALL_LIMIT: 1 });
    const code = await relay.createShare();

    await sendLookup(relay, '192.0.2.1');
    expect((await sendLookup(relay, '192.0.2.1', code)).status).toBe(429);

    clock.advanceMinutes(1);
    expect((await sendLookup(relay, '192.0.2.1', code)).status).toBe(200);
  });

  test('admits an address with no recent failure', async ({ startInstance }) => {
    const relay = await startInstance({ ...BEHIND_PROXY, FAILED_LOOKUP_OVERALL_LIMIT: 1 });
    const code = await relay.createShare();

    await sendLookup(relay, '192.0.2.1');

    expect((await sendLookup(relay, '192.0.2.2', code)).status).toBe(200);
  });

  test('refuses every address at the ceiling', async ({ startInstance }) => {
    const relay = await startInstance({ ...BEHIND_PROXY, FAILED_LOOKUP_OVERALL_CEILING: 70 });

    const statusCounts = await sendConcurrentRequests(80, (index) =>
      sendLookup(relay, `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({ 404: 70, 429: 10 });
  });

  test('does not count requests refused for their address', async ({ startInstance }) => {
    const relay = await startInstance(BEHIND_PROXY);

    await sendConcurrentRequests(70, () => sendLookup(relay, '192.0.2.1'));

    expect((await sendLookup(relay, '192.0.2.2')).status).toBe(404);
  });
});

describe('at every failed-lookup limit', () => {
  const LOWEST_LIMITS = {
    FAILED_LOOKUP_ADDRESS_LIMIT: 1,
    FAILED_LOOKUP_OVERALL_LIMIT: 1,
    FAILED_LOOKUP_OVERALL_CEILING: 1,
  };

  test('a sender polls and cancels its own share', async ({ startInstance }) => {
    const sender = (await startInstance(LOWEST_LIMITS)).createTokenClient();
    const code = await sender.createShare();
    await sendFailedLookups(sender, 1);

    expect((await sender.previewShare(code)).status).toBe(200);
    expect((await sender.cancelShare(code)).status).toBe(204);
    expect((await sender.previewShare(code)).status).toBe(410);
  });

  test('a receiver repeats and confirms its download', async ({ startInstance }) => {
    const relay = await startInstance(LOWEST_LIMITS);
    const [code, receiver] = [await relay.createShare(), relay.createTokenClient()];
    await receiver.downloadShare(code);
    await sendFailedLookups(relay, 1);

    expect((await receiver.downloadShare(code)).status).toBe(200);
    expect((await receiver.confirmShare(code)).status).toBe(204);
  });

  test('the token of one share does not admit a lookup of another', async ({ startInstance }) => {
    const relay = await startInstance(LOWEST_LIMITS);
    const [otherCode, sender] = [await relay.createShare(), relay.createTokenClient()];
    await sender.createShare();
    await sendFailedLookups(sender, 1);

    expect((await sender.previewShare(otherCode)).status).toBe(429);
  });
});

describe('the client address', () => {
  test.for([
    ['192.0.2.1:50001', '192.0.2.1:50002', '192.0.2.2:50001'],
    ['[2001:db8:1::1]:50001', '2001:db8:1::1', '[2001:db8:2::1]:50001'],
    ['192.0.2.1:1, 127.0.0.1:443', '192.0.2.1', '192.0.2.2:1, 127.0.0.1:443'],
  ] as const)(
    'of %s equals that of %s, not of %s',
    async ([address, sameAddress, otherAddress], { startInstance }) => {
      const relay = await startInstance({ ...BEHIND_PROXY, FAILED_LOOKUP_ADDRESS_LIMIT: 1 });

      await sendLookup(relay, address);

      expect((await sendLookup(relay, sameAddress)).status).toBe(429);
      expect((await sendLookup(relay, otherAddress)).status).toBe(404);
    },
  );

  test('ignores X-Forwarded-For by default', async ({ relay }) => {
    const statusCounts = await sendConcurrentRequests(ADDRESS_LIMIT + 1, (index) =>
      sendLookup(relay, `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({ 404: ADDRESS_LIMIT, 429: 1 });
  });

  test('ignores entries that the client put before those of the proxy', async ({
    startInstance,
  }) => {
    const relay = await startInstance({ TRUSTED_PROXIES: 1 });

    const statusCounts = await sendConcurrentRequests(ADDRESS_LIMIT + 1, (index) =>
      sendLookup(relay, `198.51.100.${index}, 192.0.2.1`),
    );

    expect(statusCounts).toEqual({ 404: ADDRESS_LIMIT, 429: 1 });
  });
});
