import { expect } from 'vitest';
import { countRows } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import { sendConcurrentRequests } from './support/responses.js';
import { buildRecord, buildSnapshot } from './support/snapshots.js';

test('returns the upload byte for byte, unknown fields included', async ({ startInstance }) => {
  const relay = await startInstance({}, { generateShareCode: () => 'AAAAAA' });
  const snapshot = buildSnapshot({
    formatVersion: 7,
    troopName: 'Troop 42 🏕',
    scouts: [buildRecord({ firstName: 'Zoë', notes: '\u0000' })],
    activities: [{ name: 'Campout' }],
  });
  const json = JSON.stringify(snapshot, null, 1);
  await relay.uploadBody(json).expect(201);

  const response = await relay.downloadShare('AAAAAA');

  expect(response).toMatchObject({ type: 'application/json', text: json });
});

test('deletes the snapshot', async ({ relay, sqlClient }) => {
  await relay.downloadShare(await relay.createShare()).expect(200);

  expect(await countRows(sqlClient, 'share_snapshots')).toBe(0);
});

test('serves exactly one of 50 concurrent downloads on two instances', async ({
  relay,
  startInstance,
}) => {
  const otherRelay = await startInstance();
  const code = await relay.createShare();

  const statusCounts = await sendConcurrentRequests(50, (index) =>
    (index % 2 ? relay : otherRelay).downloadShare(code),
  );

  expect(statusCounts).toEqual({ 200: 1, 410: 49 });
});

test('lets only one of a concurrent download and cancellation succeed', async ({ relay }) => {
  const code = await relay.createShare();

  const responses = await Promise.all([relay.downloadShare(code), relay.cancelShare(code)]);

  expect(responses.map((response) => response.status)).toBeOneOf([
    [200, 410],
    [410, 204],
  ]);
});

test('does not consume the share on HEAD', async ({ relay }) => {
  const code = await relay.createShare();

  await relay.http.head(`/shares/${code}`).expect(200);

  expect((await relay.downloadShare(code)).status).toBe(200);
});

test('sends the snapshot in response to a conditional request', async ({ relay }) => {
  const snapshot = buildSnapshot();
  const code = await relay.createShare(snapshot);

  const response = await relay.downloadShare(code).set('If-None-Match', '*');

  expect(response.body).toEqual(snapshot);
});

test.for([
  { acceptEncoding: 'gzip, br', expectedEncoding: 'gzip' },
  { acceptEncoding: 'identity', expectedEncoding: undefined },
])(
  'honors Accept-Encoding $acceptEncoding',
  async ({ acceptEncoding, expectedEncoding }, { relay }) => {
    const snapshot = buildSnapshot();
    const code = await relay.createShare(snapshot);

    const response = await relay.downloadShare(code).set('Accept-Encoding', acceptEncoding);

    expect(response.get('Content-Encoding')).toBe(expectedEncoding);
    expect(response.body).toEqual(snapshot);
  },
);

test('announces the inflated size in Snapshot-Length', async ({ relay }) => {
  const response = await relay.downloadShare(await relay.createShare());

  expect(response.get('Snapshot-Length')).toBe(String(response.text.length));
});
