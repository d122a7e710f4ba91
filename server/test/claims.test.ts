import { expect } from 'vitest';
import { deleteExpiredData } from '../src/cleanup.js';
import { countRows } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import type { RelayClient } from './support/RelayClient.js';
import { parseErrorResponse, sendConcurrentRequests } from './support/responses.js';
import { buildSnapshot } from './support/snapshots.js';

const snapshot = buildSnapshot();

async function claimShare(relay: RelayClient) {
  const [sender, receiver] = [relay.createTokenClient(), relay.createTokenClient()];
  const code = await sender.createShare(snapshot);
  await receiver.downloadShare(code).expect(200);
  return { sender, receiver, code };
}

test('serves the claiming token again', async ({ relay }) => {
  const { receiver, code } = await claimShare(relay);

  expect((await receiver.downloadShare(code)).body).toEqual(snapshot);
});

test('refuses a download with another token or none', async ({ relay }) => {
  const { code } = await claimShare(relay);

  expect((await relay.createTokenClient().downloadShare(code)).status).toBe(410);
  expect((await relay.downloadShare(code)).status).toBe(410);
});

test('grants one of 30 concurrent claims on two instances', async ({ relay, startInstance }) => {
  const otherRelay = await startInstance();
  const code = await relay.createShare();

  const statusCounts = await sendConcurrentRequests(30, (index) =>
    (index % 2 ? relay : otherRelay).createTokenClient().downloadShare(code),
  );

  expect(statusCounts).toEqual({ 200: 1, 410: 29 });
});

test('reports a claimed share as open, also to a sender without a token', async ({ relay }) => {
  const { sender, code } = await claimShare(relay);

  expect((await sender.previewShare(code)).status).toBe(200);
  expect((await relay.previewShare(code)).status).toBe(200);
});

test('reports the receipt and deletes the snapshot on confirmation', async ({
  relay,
  sqlClient,
}) => {
  const { sender, receiver, code } = await claimShare(relay);

  await receiver.confirmShare(code).expect(204);

  expect(parseErrorResponse(await sender.previewShare(code)).state).toBe('received');
  expect(await countRows(sqlClient, 'snapshot_chunks')).toBe(0);
});

test('ends a claim when the code expires', async ({ relay, clock }) => {
  const { receiver, code } = await claimShare(relay);

  clock.advanceMinutes(10);

  expect(parseErrorResponse(await receiver.downloadShare(code)).state).toBe('expired');
});

test('accepts a confirmation after the expiry', async ({ relay, clock, dependencies }) => {
  const { sender, receiver, code } = await claimShare(relay);
  clock.advanceMinutes(11);
  await deleteExpiredData(dependencies);

  await receiver.confirmShare(code).expect(204);

  expect(parseErrorResponse(await sender.previewShare(code)).state).toBe('received');
});

test('refuses a confirmation after a cancellation', async ({ relay }) => {
  const { sender, receiver, code } = await claimShare(relay);

  await sender.cancelShare(code).expect(204);

  expect(parseErrorResponse(await receiver.confirmShare(code)).state).toBe('cancelled');
});

test('ends a claim when the sender cancels', async ({ relay }) => {
  const { sender, receiver, code } = await claimShare(relay);

  await sender.cancelShare(code).expect(204);

  expect(parseErrorResponse(await receiver.downloadShare(code)).state).toBe('cancelled');
});

test('refuses a download by the sender, and leaves the share unclaimed', async ({ relay }) => {
  const sender = relay.createTokenClient();
  const code = await sender.createShare();

  const response = await sender.downloadShare(code);

  expect(parseErrorResponse(response)).toMatchObject({ status: 409, code: 'own_share' });
  expect((await relay.downloadShare(code)).status).toBe(200);
});

test('rejects a token that is short enough to guess', async ({ relay }) => {
  const response = await relay.downloadShare(await relay.createShare()).set('Share-Token', '1234');

  expect(parseErrorResponse(response).message).toContain('headers.share-token');
});
