import { setTimeout } from 'node:timers/promises';
import { createRelayClient } from '@/services/sharing/relayClient';
import type { ShareClient } from '@/services/sharing/shareClient';
import { startTemporaryRelay } from '../../dev/relay/temporaryRelay';
import { buildScout } from '../builders';
import { FakeShareClient } from './FakeShareClient';
import { getResultValue } from './getResultValue';
import { buildActivity, buildCompleteScout, buildSnapshot } from './recordBuilders';

interface ContractTarget {
  client: ShareClient;
  advanceClock: (durationMs: number) => Promise<unknown>;
  stop?: () => Promise<void>;
}

function startFakeTarget(lifetimeMs: number): Promise<ContractTarget> {
  const client = new FakeShareClient(lifetimeMs);
  return Promise.resolve({
    client,
    advanceClock: (durationMs) => Promise.resolve((client.nowMs += durationMs)),
  });
}

async function startRelayTarget(lifetimeMs: number): Promise<ContractTarget> {
  const { url, stop } = await startTemporaryRelay({
    settings: { SHARE_TTL_SECONDS: String(lifetimeMs / 1000) },
  });
  const client = createRelayClient({ baseUrl: url, isConnected: () => Promise.resolve(true) });
  return { client, advanceClock: setTimeout, stop };
}

const LIFETIME_MS = 600_000;
const CODE_METHODS = ['previewShare', 'downloadShare', 'cancelShare'] as const;

const activity = buildActivity();
const snapshot = buildSnapshot(
  [buildCompleteScout(activity.id, { firstName: 'Zoë 🏕️' }), buildScout({ deleted: true })],
  [activity],
);

describe.each([
  ['the in-memory fake', startFakeTarget],
  ['the relay', startRelayTarget],
])('%s', (_name, startTarget) => {
  let target: ContractTarget;
  let code: string;

  function setUpTarget(lifetimeMs: number) {
    beforeAll(async () => {
      target = await startTarget(lifetimeMs);
    });
    afterAll(() => target.stop?.());
  }

  beforeEach(async () => {
    ({ code } = getResultValue(await target.client.createShare(snapshot)));
  });

  describe('before expiry', () => {
    setUpTarget(LIFETIME_MS);

    test('a code has 6 Crockford base32 characters', () => {
      expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
    });

    test('a new share reports its lifetime', async () => {
      const { expiresInMs } = getResultValue(await target.client.createShare(snapshot));

      expect(Math.abs(expiresInMs - LIFETIME_MS)).toBeLessThan(10_000);
    });

    test('the preview counts records without tombstones', async () => {
      const { counts } = getResultValue(await target.client.previewShare(code));

      expect(counts).toEqual({ scoutCount: 1, requirementCount: 1, badgeCount: 1 });
    });

    test('a download after a preview returns the whole snapshot', async () => {
      await target.client.previewShare(code);

      expect(getResultValue(await target.client.downloadShare(code))).toEqual(snapshot);
    });

    test('a code is accepted in lowercase, with o for 0 and l for 1', async () => {
      const input = code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');

      expect((await target.client.previewShare(input)).failure).toBeNull();
    });

    test('one of several simultaneous downloads succeeds', async () => {
      const results = await Promise.all(
        Array.from({ length: 5 }, () => target.client.downloadShare(code)),
      );

      expect(results.filter(({ failure }) => failure === null)).toHaveLength(1);
    });

    test.each(CODE_METHODS)('%s reports a downloaded share as received', async (method) => {
      await target.client.downloadShare(code);

      expect(await target.client[method](code)).toEqual({ failure: 'received' });
    });

    test.each(CODE_METHODS)('%s reports a cancelled share', async (method) => {
      getResultValue(await target.client.cancelShare(code));

      expect(await target.client[method](code)).toEqual({ failure: 'cancelled' });
    });

    test.each(CODE_METHODS)('%s reports an unknown code as expired', async (method) => {
      expect(await target.client[method]('ZZZZZZ')).toEqual({ failure: 'expired' });
    });
  });

  describe('after expiry', () => {
    setUpTarget(1000);

    test.each(CODE_METHODS)('%s reports the share as expired', async (method) => {
      await target.advanceClock(1100);

      expect(await target.client[method](code)).toEqual({ failure: 'expired' });
    });
  });
});
