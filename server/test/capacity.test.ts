import { setTimeout } from 'node:timers/promises';
import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';
import type { RelayClient } from './support/RelayClient.js';
import { parseErrorResponse } from './support/responses.js';
import { buildLargeSnapshot, buildSnapshot } from './support/snapshots.js';
import { startDownload, startUpload, waitForResponse } from './support/transfers.js';

const getUploadStatus = async (relay: RelayClient) => (await relay.uploadSnapshot()).status;

describe('bytes in flight', () => {
  const MAX_IN_FLIGHT_BYTES = 100_000;

  /** Starts two uploads that cannot both be admitted, and resolves when one has been refused. */
  async function fillMemoryBudget(relay: RelayClient) {
    const uploads = [1, 2].map(() => startUpload(relay, MAX_IN_FLIGHT_BYTES));
    return { uploads, refusal: await Promise.race(uploads.map(waitForResponse)) };
  }

  test('answers 503 with Retry-After before it reads a body', async ({ startInstance }) => {
    const { refusal } = await fillMemoryBudget(await startInstance({ MAX_IN_FLIGHT_BYTES }));

    expect(refusal.statusCode).toBe(503);
    expect(refusal.headers['retry-after']).toBe('3');
  });

  test('counts a chunked body as it arrives', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_IN_FLIGHT_BYTES });
    await fillMemoryBudget(relay);
    const upload = startUpload(relay);

    upload.write('{');

    expect((await waitForResponse(upload)).statusCode).toBe(503);
  });

  test('refuses a download without consuming the share', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_IN_FLIGHT_BYTES });
    const code = await relay.createShare();
    await fillMemoryBudget(relay);

    expect(parseErrorResponse(await relay.downloadShare(code)).code).toBe('relay_busy');
    expect((await relay.previewShare(code)).status).toBe(200);
  });

  test('releases the bytes of an upload that disconnects', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_IN_FLIGHT_BYTES });
    const { uploads } = await fillMemoryBudget(relay);

    for (const upload of uploads) upload.destroy();

    await expect.poll(() => getUploadStatus(relay)).toBe(201);
  });

  test('counts a download until it disconnects', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_IN_FLIGHT_BYTES });
    const download = await startDownload(relay, await relay.createShare(buildLargeSnapshot(8000)));
    expect(await getUploadStatus(relay)).toBe(503);

    download.destroy();

    await expect.poll(() => getUploadStatus(relay)).toBe(201);
  });
});

describe('bytes stored', () => {
  const MAX_STORED_BYTES = 15_000;
  const snapshot = buildLargeSnapshot(10);

  test('answers 503 with Retry-After at the limit', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_STORED_BYTES });
    await relay.createShare(snapshot);

    const response = await relay.uploadSnapshot(snapshot);

    expect(parseErrorResponse(response)).toMatchObject({ status: 503, code: 'storage_full' });
    expect(response.get('Retry-After')).toBe('60');
  });

  test('does not count a closed share', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_STORED_BYTES });
    await relay.cancelShare(await relay.createShare(snapshot));

    expect((await relay.uploadSnapshot(snapshot)).status).toBe(201);
  });
});

describe('the idle timeout', () => {
  test('drops a stalled upload', async ({ startInstance }) => {
    const upload = startUpload(await startInstance({ UPLOAD_IDLE_TIMEOUT_SECONDS: 1 }), 1000);
    upload.write('{');

    const response = await waitForResponse(upload);

    expect(response.statusCode).toBe(408);
    expect(response.headers.connection).toBe('close');
  });

  test('does not drop a slow upload', async ({ startInstance }) => {
    const upload = startUpload(await startInstance({ UPLOAD_IDLE_TIMEOUT_SECONDS: 1 }));
    const response = waitForResponse(upload);

    for (let index = 0; index < 15; index += 1) {
      upload.write(' ');
      await setTimeout(100);
    }
    upload.end(JSON.stringify(buildSnapshot()));

    expect((await response).statusCode).toBe(201);
  });
});
