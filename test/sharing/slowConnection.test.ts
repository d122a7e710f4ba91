import { randomBytes } from 'node:crypto';
import type { ShareClient } from '@/services/sharing/shareClient';
import { createMemoryTokenStorage, createNodeShareClient } from '../../dev/relay/nodeShareClient';
import { startTemporaryRelay, type TemporaryRelay } from '../../dev/relay/temporaryRelay';
import { startThrottledProxy, type ThrottledProxy } from '../../dev/relay/throttledProxy';
import { getResultValue } from './getResultValue';
import { buildSnapshot } from './recordBuilders';

const BITS_PER_SECOND = 150_000;
const IDLE_TIMEOUT_MS = 10_000;
/** Takes about 12 seconds in each direction. */
const snapshot = { ...buildSnapshot([]), troopName: randomBytes(200_000).toString('base64') };

let relay: TemporaryRelay;
let proxy: ThrottledProxy;

beforeAll(async () => {
  relay = await startTemporaryRelay();
});
afterAll(() => relay.stop());
beforeEach(async () => {
  proxy = await startThrottledProxy(relay.url, BITS_PER_SECOND);
});
afterEach(() => proxy.stop());

async function createShare() {
  const sender = createNodeShareClient(relay.url);
  return { sender, code: getResultValue(await sender.createShare(snapshot)).code };
}

function interruptDownload(receiver: ShareClient, code: string) {
  return receiver.downloadShare(code, { onProgress: proxy.dropConnections });
}

test('an upload and a download at 150 kbit/s outlast the timeout and report progress', async () => {
  const { code } = await createShare();
  const client = createNodeShareClient(proxy.url);
  const [uploadFractions, downloadFractions]: [number[], number[]] = [[], []];
  const startMs = performance.now();

  const transfers = [
    client.createShare(snapshot, { onProgress: (fraction) => uploadFractions.push(fraction) }),
    client.downloadShare(code, { onProgress: (fraction) => downloadFractions.push(fraction) }),
  ];

  await Promise.race(transfers);
  expect(performance.now() - startMs).toBeGreaterThan(IDLE_TIMEOUT_MS);
  expect(await Promise.all(transfers)).toMatchObject([{ failure: null }, { value: snapshot }]);
  for (const fractions of [uploadFractions, downloadFractions]) {
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions.at(-1)).toBe(1);
  }
});

test('an aborted upload sends no further part', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = await createNodeShareClient(proxy.url).createShare(snapshot, {
    signal: controller.signal,
    onProgress,
  });

  expect(result).toEqual({ failure: 'aborted' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

describe('after a download is cut off', () => {
  test('the sender still sees an open share', async () => {
    const { sender, code } = await createShare();

    const result = await interruptDownload(createNodeShareClient(proxy.url), code);

    expect(result).toEqual({ failure: 'unreachable' });
    expect((await sender.previewShare(code)).failure).toBeNull();
  });

  test('the same phone downloads again, even after a restart', async () => {
    const { sender, code } = await createShare();
    const tokenStorage = createMemoryTokenStorage();
    await interruptDownload(createNodeShareClient(proxy.url, { tokenStorage }), code);

    const result = await createNodeShareClient(relay.url, { tokenStorage }).downloadShare(code);

    expect(getResultValue(result)).toEqual(snapshot);
    expect(await sender.previewShare(code)).toEqual({ failure: 'received' });
  });

  test('another phone is refused', async () => {
    const { code } = await createShare();
    await interruptDownload(createNodeShareClient(proxy.url), code);

    const result = await createNodeShareClient(relay.url).downloadShare(code);

    expect(result).toEqual({ failure: 'received' });
  });
});
