import { setTimeout } from 'node:timers/promises';
import { validateSnapshot } from '@/domain/sharing/validateSnapshot';
import type { ShareClient } from '@/services/sharing/shareClient';
import { createNodeShareClient } from '../../dev/relay/nodeShareClient';
import { startTemporaryRelay } from '../../dev/relay/temporaryRelay';
import { buildScout } from '../builders';
import { FakeShareClient } from './FakeShareClient';
import { getResultValue } from './getResultValue';
import { buildCampout, buildCompleteScout, buildSnapshot } from './recordBuilders';

interface ContractTarget {
  sender: ShareClient;
  receiver: ShareClient;
  advanceClock: (durationMs: number) => Promise<unknown>;
  stop?: () => Promise<void>;
}

function startFakeTarget(lifetimeMs: number): Promise<ContractTarget> {
  const client = new FakeShareClient(lifetimeMs);
  return Promise.resolve({
    sender: client,
    receiver: client,
    advanceClock: (durationMs) => Promise.resolve((client.nowMs += durationMs)),
  });
}

async function startRelayTarget(lifetimeMs: number): Promise<ContractTarget> {
  const { url, stop } = await startTemporaryRelay({
    settings: { SHARE_TTL_SECONDS: String(lifetimeMs / 1000) },
  });
  const [sender, receiver] = [createNodeShareClient(url), createNodeShareClient(url)];
  return { sender, receiver, advanceClock: setTimeout, stop };
}

const LIFETIME_MS = 600_000;
const CODE_METHODS = ['previewShare', 'downloadShare', 'cancelShare'] as const;

const activity = buildCampout();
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
    ({ code } = getResultValue(await target.sender.createShare(snapshot)));
  });

  describe('before expiry', () => {
    setUpTarget(LIFETIME_MS);

    test('a code has 6 Crockford base32 characters', () => {
      expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
    });

    test('a new share reports its lifetime', async () => {
      const { expiresInMs } = getResultValue(await target.sender.createShare(snapshot));

      expect(Math.abs(expiresInMs - LIFETIME_MS)).toBeLessThan(10_000);
    });

    test('the preview counts records without tombstones', async () => {
      const { counts } = getResultValue(await target.receiver.previewShare(code));

      expect(counts).toEqual({ scoutCount: 1, requirementCount: 1, badgeCount: 1 });
    });

    test('a download after a preview returns the whole snapshot', async () => {
      await target.receiver.previewShare(code);

      const download = getResultValue(await target.receiver.downloadShare(code));

      expect(validateSnapshot(download)).toEqual(snapshot);
    });

    test('a code is accepted in lowercase, with o for 0 and l for 1', async () => {
      const input = code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');

      expect((await target.receiver.previewShare(input)).failure).toBeNull();
    });

    test('the sender recognizes its own code', async () => {
      const ownShare = getResultValue(await target.sender.createShare(snapshot, {}));

      expect(target.sender.isOwnCode(ownShare.code.toLowerCase())).toBe(true);
    });

    test('a downloaded code is not the receiver’s own', async () => {
      await target.receiver.downloadShare(code);

      expect(target.receiver.isOwnCode(code)).toBe(false);
    });

    test('an aborted download leaves the share open', async () => {
      const result = await target.receiver.downloadShare(code, { signal: AbortSignal.abort() });

      expect(result).toEqual({ failure: 'aborted' });
      expect((await target.sender.previewShare(code)).failure).toBeNull();
    });

    test.each(CODE_METHODS)('%s reports a downloaded share as received', async (method) => {
      await target.receiver.downloadShare(code);

      expect(await target.receiver[method](code)).toEqual({ failure: 'received' });
    });

    test.each(CODE_METHODS)('%s reports a cancelled share', async (method) => {
      getResultValue(await target.sender.cancelShare(code));

      expect(await target.receiver[method](code)).toEqual({ failure: 'cancelled' });
    });

    test.each(CODE_METHODS)('%s reports an unknown code as expired', async (method) => {
      expect(await target.receiver[method]('ZZZZZZ')).toEqual({ failure: 'expired' });
    });
  });

  describe('after expiry', () => {
    setUpTarget(1000);

    test.each(CODE_METHODS)('%s reports the share as expired', async (method) => {
      await target.advanceClock(1100);

      expect(await target.receiver[method](code)).toEqual({ failure: 'expired' });
    });
  });
});
