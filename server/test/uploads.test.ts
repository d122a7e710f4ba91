import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { createdShareSchema } from '../src/api/schemas.js';
import { test } from './support/fixtures.js';
import { parseErrorResponse } from './support/responses.js';
import { buildRecord, buildSnapshot } from './support/snapshots.js';

const MAX_BYTES = 32 * 1024 * 1024;
const JSON_BODY = JSON.stringify(buildSnapshot());

test('accepts a gzipped body', async ({ relay }) => {
  const response = await relay.uploadBody(gzipSync(JSON_BODY), 'gzip');

  const { code } = createdShareSchema.parse(response.body);
  expect((await relay.downloadShare(code)).text).toBe(JSON_BODY);
});

test('accepts formatVersion 2 with fields and collections that it does not know', async ({
  relay,
}) => {
  const scouts = [buildRecord({ fieldVersions: { firstName: [1, 'a'] } })];
  const code = await relay.createShare(buildSnapshot({ formatVersion: 2, scouts, devices: ['a'] }));

  expect((await relay.previewShare(code)).body).toMatchObject({ scoutCount: 1 });
});

describe('a malformed upload', () => {
  const expectedError = { status: 400, code: 'invalid_request' };

  test.for([
    { name: 'an empty body', body: '' },
    { name: 'truncated JSON', body: JSON_BODY.slice(0, -1) },
    { name: 'JSON that is not an object', body: 'null' },
    { name: 'invalid UTF-8', body: Buffer.from(JSON_BODY.replace('Jose', 'José'), 'latin1') },
    { name: 'plain JSON declared as gzip', body: JSON_BODY, encoding: 'gzip' },
    { name: 'truncated gzip', body: gzipSync(JSON_BODY).subarray(0, -4), encoding: 'gzip' },
  ])('answers 400 for $name', async ({ body, encoding }, { relay }) => {
    const response = await relay.uploadBody(body, encoding);

    expect(parseErrorResponse(response)).toMatchObject(expectedError);
  });

  test.for([
    { path: 'formatVersion', fields: { formatVersion: '1' } },
    { path: 'requirementCompletions', fields: { requirementCompletions: undefined } },
    { path: 'scouts.0.id', fields: { scouts: [buildRecord({ id: undefined })] } },
    { path: 'scouts.0.updatedAt', fields: { scouts: [buildRecord({ updatedAt: 'today' })] } },
    { path: 'badgesEarned.0.deleted', fields: { badgesEarned: [buildRecord({ deleted: 0 })] } },
  ])('names the invalid field $path', async ({ path, fields }, { relay }) => {
    const error = parseErrorResponse(await relay.uploadSnapshot(buildSnapshot(fields)));

    expect(error).toMatchObject(expectedError);
    expect(error.message).toContain(`snapshot.${path}:`);
  });

  test.for([
    { header: 'Content-Type', value: 'text/plain' },
    { header: 'Content-Encoding', value: 'br' },
  ])('answers 415 for $header $value', async ({ header, value }, { relay }) => {
    const response = await relay.uploadBody(JSON_BODY).set(header, value);

    expect(parseErrorResponse(response).status).toBe(415);
  });
});

describe('the size limit', () => {
  const expectedError = { status: 413, code: 'snapshot_too_large' };

  test('admits a body that inflates to exactly 32 MB', async ({ relay }) => {
    const response = await relay.uploadBody(gzipSync(JSON_BODY.padEnd(MAX_BYTES)), 'gzip');

    expect(response.status).toBe(201);
  });

  test('rejects a body that inflates to one byte more', async ({ relay }) => {
    const response = await relay.uploadBody(gzipSync(JSON_BODY.padEnd(MAX_BYTES + 1)), 'gzip');

    expect(parseErrorResponse(response)).toMatchObject(expectedError);
  });

  test('rejects an uncompressed body over MAX_SNAPSHOT_BYTES', async ({ startInstance }) => {
    const relay = await startInstance({ MAX_SNAPSHOT_BYTES: 1000 });

    const response = await relay.uploadBody(JSON_BODY.padEnd(1001));

    expect(parseErrorResponse(response)).toMatchObject(expectedError);
  });

  test.for([
    { name: 'a declared length', headers: { 'Content-Length': '1001' }, sentByteCount: 1 },
    { name: 'a chunked body', headers: {}, sentByteCount: 1001 },
  ])(
    'rejects $name before the body ends',
    async ({ headers, sentByteCount }, { startInstance }) => {
      const relay = await startInstance({ MAX_SNAPSHOT_BYTES: 1000 });
      const upload = request(`${relay.url}/shares`, { method: 'POST', headers });

      upload.setHeader('Content-Type', 'application/json').write(' '.repeat(sentByteCount));
      const [response] = (await once(upload, 'response')) as [IncomingMessage];
      upload.destroy();

      expect(response.statusCode).toBe(413);
    },
  );

  test.for([
    { name: 'a record with 100,000 keys', value: `[{${'"a":0,'.repeat(100_000)}"b":0}]` },
    { name: 'arrays nested 100,000 deep', value: '['.repeat(100_000) + ']'.repeat(100_000) },
    { name: 'a string of 9 MB', value: `"${'x'.repeat(9_000_000)}"` },
    { name: 'a collection of 2 million numbers', value: `[${'0,'.repeat(2_000_000)}0]` },
  ])('rejects $name', async ({ value }, { relay }) => {
    const json = `{"extra":${value},${JSON_BODY.slice(1)}`;

    const response = await relay.uploadBody(gzipSync(json), 'gzip');

    expect(parseErrorResponse(response)).toMatchObject(expectedError);
  });

  test('rejects a body with millions of tiny JSON values', async ({ relay }) => {
    const response = await relay.uploadBody(gzipSync(`[${'{},'.repeat(2_000_000)}{}]`), 'gzip');

    expect(parseErrorResponse(response)).toMatchObject(expectedError);
  });
});
