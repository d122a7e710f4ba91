import { expect } from 'vitest';
import { deleteExpiredData } from '../src/cleanup.js';
import { countRows, dumpDatabase } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import { UNKNOWN_CODE } from './support/RelayClient.js';
import { parseErrorResponse } from './support/responses.js';

test('keeps a share open until it expires', async ({ relay, clock, dependencies }) => {
  const code = await relay.createShare();

  clock.advanceMinutes(9.99);
  await deleteExpiredData(dependencies);

  expect((await relay.downloadShare(code)).status).toBe(200);
});

test('deletes the snapshot on expiry', async ({ relay, clock, dependencies, sqlClient }) => {
  await relay.createShare();

  clock.advanceMinutes(10);
  await deleteExpiredData(dependencies);

  expect(await countRows(sqlClient, 'share_snapshots')).toBe(0);
});

test('reports an expired share for an hour', async ({ relay, clock, dependencies }) => {
  const code = await relay.createShare();

  clock.advanceMinutes(10 + 59);
  await deleteExpiredData(dependencies);
  expect(parseErrorResponse(await relay.previewShare(code)).state).toBe('expired');

  clock.advanceMinutes(1);
  expect((await relay.previewShare(code)).status).toBe(404);
});

test('reports a received share for an hour', async ({ relay, clock, dependencies }) => {
  const code = await relay.createShare();
  await relay.downloadShare(code);

  clock.advanceMinutes(59);
  await deleteExpiredData(dependencies);
  expect(parseErrorResponse(await relay.previewShare(code)).state).toBe('received');

  clock.advanceMinutes(1);
  expect((await relay.previewShare(code)).status).toBe(404);
});

test('keeps the rate limit counters of a current window', async ({
  startInstance,
  dependencies,
}) => {
  const relay = await startInstance({ FAILED_LOOKUP_ADDRESS_LIMIT: 1 });
  await relay.previewShare(UNKNOWN_CODE);

  await deleteExpiredData(dependencies);

  expect((await relay.previewShare(UNKNOWN_CODE)).status).toBe(429);
});

test('leaves no row after the retention period', async ({
  relay,
  clock,
  dependencies,
  sqlClient,
}) => {
  await relay.createShare();
  await relay.previewShare(UNKNOWN_CODE);

  clock.advanceMinutes(10 + 60);
  await deleteExpiredData(dependencies);

  expect(await dumpDatabase(sqlClient)).toBe('');
});
