import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished } from 'vitest';
import { startRelayProcess } from '../../dev/relay/relayProcess.js';
import { spawnServerScript } from '../../dev/relay/serverScripts.js';
import type { RelaySettings } from '../../dev/relay/settings.js';
import { countRows } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import { RelayClient } from './support/RelayClient.js';
import { buildLargeSnapshot, buildSnapshot } from './support/snapshots.js';
import { startDownload } from './support/transfers.js';

async function startProcess(settings: RelaySettings) {
  const { url, stop } = await startRelayProcess(settings);
  onTestFinished(async () => {
    await stop();
  });
  return { relay: new RelayClient(url), stop };
}

function isAcceptingConnections(relay: RelayClient): Promise<boolean> {
  return relay.http.get('/health').then(
    () => true,
    () => false,
  );
}

test('refuses to start without SHARE_SECRET', async ({ temporaryDatabase }) => {
  const settings = { ...temporaryDatabase.environment, SHARE_SECRET: '' };

  const { child, exitCode } = spawnServerScript('main', settings);

  expect(await text(child.stdout)).toContain('SHARE_SECRET');
  expect(await exitCode).toBe(1);
});

test('completes a request in progress after SIGTERM', async ({ temporaryDatabase }) => {
  const { relay, stop } = await startProcess(temporaryDatabase.environment);
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const upload = request(`${relay.url}/shares`, { method: 'POST', headers });
  await once(upload, 'continue');

  const exitCode = stop('SIGTERM');
  await expect.poll(() => isAcceptingConnections(relay)).toBe(false);
  upload.end(JSON.stringify(buildSnapshot()));

  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('completes a large download after SIGTERM', async ({ temporaryDatabase }) => {
  const { relay, stop } = await startProcess(temporaryDatabase.environment);
  const snapshot = buildLargeSnapshot(8000);
  const response = await startDownload(relay, await relay.createShare(snapshot));

  const exitCode = stop('SIGTERM');
  await expect.poll(() => isAcceptingConnections(relay)).toBe(false);

  expect(gunzipSync(await buffer(response))).toHaveLength(JSON.stringify(snapshot).length);
  expect(await exitCode).toBe(0);
});

test('serves an open share after a restart', async ({ temporaryDatabase }) => {
  const snapshot = buildSnapshot();
  const firstProcess = await startProcess(temporaryDatabase.environment);
  const code = await firstProcess.relay.createShare(snapshot);

  await firstProcess.stop('SIGKILL');
  const { relay } = await startProcess(temporaryDatabase.environment);

  expect((await relay.downloadShare(code)).body).toEqual(snapshot);
});

test('deletes an expired snapshot without a request', async ({ temporaryDatabase, sqlClient }) => {
  const { relay } = await startProcess({
    ...temporaryDatabase.environment,
    SHARE_TTL_SECONDS: '1',
    CLEANUP_INTERVAL_SECONDS: '1',
  });

  await relay.createShare();

  await expect.poll(() => countRows(sqlClient, 'share_snapshots')).toBe(0);
});
