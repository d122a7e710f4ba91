import { expect } from 'vitest';
import { test } from './support/fixtures.js';
import { UNKNOWN_CODE } from './support/RelayClient.js';
import { sendConcurrentRequests } from './support/responses.js';

test('admits exactly UPLOAD_ADDRESS_LIMIT concurrent uploads from one address', async ({
  startInstance,
}) => {
  const relay = await startInstance({ UPLOAD_ADDRESS_LIMIT: 30 });

  const statusCounts = await sendConcurrentRequests(35, () => relay.uploadSnapshot());

  expect(statusCounts).toEqual({ 201: 30, 429: 5 });
});

test('does not limit the count of uploads from all addresses together', async ({
  startInstance,
}) => {
  const relay = await startInstance({ TRUSTED_PROXIES: 1 });

  const statusCounts = await sendConcurrentRequests(130, (index) =>
    relay.uploadSnapshot().set('X-Forwarded-For', `192.0.2.${index}`),
  );

  expect(statusCounts).toEqual({ 201: 130 });
});

test('limits the bytes that one address uploads', async ({ startInstance }) => {
  const relay = await startInstance({ TRUSTED_PROXIES: 1, UPLOAD_ADDRESS_BYTES: 100 });
  await relay.createShare();

  expect((await relay.uploadSnapshot()).status).toBe(429);
  expect((await relay.uploadSnapshot().set('X-Forwarded-For', '192.0.2.1')).status).toBe(201);
});

test('serves 30 phones behind one address that share both ways with 20 typos', async ({
  relay,
}) => {
  await sendConcurrentRequests(20, () => relay.previewShare(UNKNOWN_CODE).expect(404));

  const statusCounts = await sendConcurrentRequests(60, async () => {
    const [sender, receiver] = [relay.createTokenClient(), relay.createTokenClient()];
    const code = await sender.createShare();
    await receiver.previewShare(code).expect(200);
    await receiver.downloadShare(code).expect(200);
    return receiver.confirmShare(code);
  });

  expect(statusCounts).toEqual({ 204: 60 });
});

test('counts a malformed upload', async ({ startInstance }) => {
  const relay = await startInstance({ UPLOAD_ADDRESS_LIMIT: 1 });

  await relay.uploadBody('{').expect(400);

  expect((await relay.uploadSnapshot()).status).toBe(429);
});

test('still serves lookups to an address at its upload limit', async ({ startInstance }) => {
  const relay = await startInstance({ UPLOAD_ADDRESS_LIMIT: 1 });
  const code = await relay.createShare();

  await relay.uploadSnapshot().expect(429);

  expect((await relay.previewShare(code)).status).toBe(200);
});
