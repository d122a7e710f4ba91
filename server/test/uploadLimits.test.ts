import { expect } from 'vitest';
import { test } from './support/fixtures.js';
import { sendConcurrentRequests } from './support/responses.js';

test('admits exactly 30 of 35 concurrent uploads from one address', async ({ relay }) => {
  const statusCounts = await sendConcurrentRequests(35, () => relay.uploadSnapshot());

  expect(statusCounts).toEqual({ 201: 30, 429: 5 });
});

test('limits uploads from all addresses together', async ({ startInstance }) => {
  const relay = await startInstance({ TRUSTED_PROXIES: 1, UPLOAD_OVERALL_LIMIT: 3 });

  const statusCounts = await sendConcurrentRequests(5, (index) =>
    relay.uploadSnapshot().set('X-Forwarded-For', `192.0.2.${index}`),
  );

  expect(statusCounts).toEqual({ 201: 3, 429: 2 });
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
