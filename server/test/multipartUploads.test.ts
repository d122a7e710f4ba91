import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { createdShareSchema } from '../src/api/schemas.js';
import { deleteExpiredData } from '../src/cleanup.js';
import { countRows } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import { RelayClient } from './support/RelayClient.js';
import { parseErrorResponse, sendConcurrentRequests } from './support/responses.js';
import { buildLargeSnapshot } from './support/snapshots.js';

const snapshot = buildLargeSnapshot(12);
const gzippedJson = gzipSync(JSON.stringify(snapshot));
const firstPart = gzippedJson.subarray(0, 5000);
const secondPart = gzippedJson.subarray(5000, -2);
const lastPart = gzippedJson.subarray(-2);

/** Sends the parts after the first, and returns the code. */
async function finishUpload(sender: RelayClient): Promise<string> {
  await sender.uploadPart(1, secondPart).expect(202);
  const response = await sender.uploadPart(2, lastPart, { isLast: true }).expect(201);
  return createdShareSchema.parse(response.body).code;
}

test('joins parts that reach different instances', async ({ relay, startInstance }) => {
  const sender = relay.createTokenClient();
  const otherRelay = await startInstance();
  await sender.uploadPart(0, firstPart).expect(202);

  const code = await finishUpload(new RelayClient(otherRelay.url, sender.token));

  expect((await relay.downloadShare(code)).body).toEqual(snapshot);
});

test('ignores a repeated part', async ({ relay }) => {
  const sender = relay.createTokenClient();

  await sendConcurrentRequests(5, () => sender.uploadPart(0, firstPart).expect(202));

  expect((await relay.downloadShare(await finishUpload(sender))).body).toEqual(snapshot);
});

test('counts all parts as one upload', async ({ startInstance }) => {
  const sender = (await startInstance({ UPLOAD_ADDRESS_LIMIT: 1 })).createTokenClient();
  await sender.uploadPart(0, firstPart);
  await finishUpload(sender);

  expect((await sender.uploadPart(0, firstPart)).status).toBe(429);
});

test.for([false, true])(
  'answers 409 after a gap, with Upload-Part-Is-Last %s',
  async (isLast, { relay }) => {
    const sender = relay.createTokenClient();
    await sender.uploadPart(0, firstPart);

    const response = await sender.uploadPart(2, secondPart, { isLast });

    expect(parseErrorResponse(response)).toMatchObject({
      status: 409,
      code: 'upload_part_missing',
    });
  },
);

test.for([
  { byteCount: 4095, expectedStatus: 400 },
  { byteCount: 256 * 1024 + 1, expectedStatus: 413 },
])('rejects a part of $byteCount bytes', async ({ byteCount, expectedStatus }, { relay }) => {
  const response = await relay.createTokenClient().uploadPart(0, Buffer.alloc(byteCount));

  expect(response.status).toBe(expectedStatus);
});

test('rejects a part without a token', async ({ relay }) => {
  expect((await relay.uploadPart(0, firstPart)).status).toBe(400);
});

test.for([
  { setting: 'MAX_SNAPSHOT_BYTES', expectedCode: 'snapshot_too_large' },
  { setting: 'MAX_STORED_BYTES', expectedCode: 'storage_full' },
])(
  'applies $setting to the parts together',
  async ({ setting, expectedCode }, { startInstance }) => {
    const sender = (await startInstance({ [setting]: 10_000 })).createTokenClient();
    await sender.uploadPart(0, firstPart).expect(202);

    const response = await sender.uploadPart(1, secondPart);

    expect(parseErrorResponse(response).code).toBe(expectedCode);
  },
);

test('deletes the parts of a finished upload', async ({ relay, sqlClient }) => {
  const sender = relay.createTokenClient();
  await sender.uploadPart(0, firstPart);

  await finishUpload(sender);

  expect(await countRows(sqlClient, 'upload_parts')).toBe(0);
});

test('deletes an abandoned upload 2 minutes after its latest part', async ({
  relay,
  clock,
  dependencies,
  sqlClient,
}) => {
  const sender = relay.createTokenClient();
  await sender.uploadPart(0, firstPart);
  clock.advanceMinutes(1);
  await sender.uploadPart(1, secondPart);

  clock.advanceMinutes(1.5);
  await deleteExpiredData(dependencies);
  expect(await countRows(sqlClient, 'upload_parts')).toBe(2);

  clock.advanceMinutes(0.5);
  await deleteExpiredData(dependencies);
  expect(await countRows(sqlClient, 'upload_parts')).toBe(0);
});
