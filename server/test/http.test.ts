import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';
import { UNKNOWN_CODE } from './support/RelayClient.js';
import { parseErrorResponse } from './support/responses.js';

const ORIGIN = 'http://localhost:8081';

test('reports its health', async ({ relay }) => {
  expect(await relay.http.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('answers an unknown route in the error format', async ({ relay }) => {
  const response = await relay.http.get('/shares');

  expect(parseErrorResponse(response)).toMatchObject({ status: 404, code: 'route_not_found' });
});

test('forbids caching of successes and errors', async ({ relay }) => {
  const code = await relay.createShare();

  const responses = [
    await relay.previewShare(code),
    await relay.downloadShare(code),
    await relay.downloadShare(code),
  ];

  for (const response of responses) expect(response.get('Cache-Control')).toBe('no-store');
});

describe('CORS', () => {
  test.for([
    { origins: [], expectedHeader: undefined },
    { origins: ['https://example.org'], expectedHeader: undefined },
    { origins: ['https://example.org', ORIGIN], expectedHeader: ORIGIN },
    { origins: ['*'], expectedHeader: '*' },
  ])('applies CORS_ORIGINS $origins', async ({ origins, expectedHeader }, { startInstance }) => {
    const relay = await startInstance({ CORS_ORIGINS: origins });

    const response = await relay.previewShare(UNKNOWN_CODE).set('Origin', ORIGIN);

    expect(response.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
  });

  test('allows the headers of an upload', async ({ startInstance }) => {
    const relay = await startInstance({ CORS_ORIGINS: [ORIGIN] });

    const response = await relay.http.options('/shares').set('Origin', ORIGIN).expect(204);

    expect(response.get('Access-Control-Allow-Headers')).toBe(
      'Content-Type,Content-Encoding,share-token,upload-part-index,upload-part-is-last',
    );
  });
});
