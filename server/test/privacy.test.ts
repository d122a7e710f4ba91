import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { dumpDatabase } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import { LOOKUP_METHODS } from './support/RelayClient.js';
import { buildSnapshot } from './support/snapshots.js';

describe('the database', () => {
  test('contains neither the code nor its unkeyed hash', async ({ relay, sqlClient }) => {
    const code = await relay.createShare();

    const dump = await dumpDatabase(sqlClient);

    expect(dump).toContain('"open"');
    expect(dump).not.toContain(code);
    expect(dump).not.toContain(createHash('sha256').update(code).digest().toString('latin1'));
  });

  test('contains no record', async ({ relay, sqlClient }) => {
    const uncompressedGzip = gzipSync(JSON.stringify(buildSnapshot()), { level: 0 });
    expect(uncompressedGzip.toString()).toContain('Josephine');

    await relay.uploadBody(uncompressedGzip, 'gzip').expect(201);

    expect(await dumpDatabase(sqlClient)).not.toContain('Josephine');
  });

  test('contains no record of an unfinished upload', async ({ relay, sqlClient }) => {
    await relay.createTokenClient().uploadPart(0, Buffer.alloc(5000, 'Josephine')).expect(202);

    expect(await dumpDatabase(sqlClient)).not.toContain('Josephine');
  });

  test('contains no token', async ({ relay, sqlClient }) => {
    const [sender, receiver] = [relay.createTokenClient(), relay.createTokenClient()];
    await receiver.downloadShare(await sender.createShare()).expect(200);

    const dump = await dumpDatabase(sqlClient);

    expect(dump).not.toContain(sender.token);
    expect(dump).not.toContain(receiver.token);
  });

  test('contains no client address', async ({ relay, sqlClient }) => {
    await relay.createShare();

    expect(await dumpDatabase(sqlClient)).not.toContain('127.0.0.1');
  });

  test('does not serve a share without the same secret', async ({ relay, startInstance }) => {
    const code = await relay.createShare();
    const otherRelay = await startInstance({ SHARE_SECRET: 'x'.repeat(32) });

    expect((await otherRelay.downloadShare(code)).status).toBe(404);
  });
});

describe('the log', () => {
  test('has the route template of a request', async ({ relay, logLines }) => {
    await relay.previewShare(await relay.createShare());

    await expect
      .poll(() => logLines.at(-1))
      .toContain('"method":"GET","route":"/shares/:code/preview","status":200');
  });

  test('has no code, record or address', async ({ relay, logLines }) => {
    const code = await relay.createShare();

    for (const method of LOOKUP_METHODS) await relay[method](code);
    await relay.http.get(`/shares/${code}/unknown`).expect(404);
    await relay.http.get(`/shares/${code}%E0`).expect(400);
    await relay.uploadBody('{"firstName": Josephine}').expect(400);

    await expect.poll(() => logLines).toHaveLength(7);
    expect(logLines.join('')).not.toMatch(new RegExp(`${code}|Josephine|127\\.0\\.0\\.1`));
  });

  test('has no parameters or row values of a failed query', async ({
    relay,
    logLines,
    sqlClient,
  }) => {
    await sqlClient.query('ALTER TABLE share_snapshots ADD CONSTRAINT reject_all CHECK (false)');
    await relay.uploadSnapshot();
    await sqlClient.query('ALTER TABLE share_snapshots DROP CONSTRAINT reject_all');

    expect(logLines.join('')).toContain('reject_all');
    expect(logLines.join('')).not.toMatch(/params|Failing row/);
  });
});
