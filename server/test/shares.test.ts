import { describe, expect, vi } from 'vitest';
import { createdShareSchema } from '../src/api/schemas.js';
import { countRows } from './support/databaseContents.js';
import { test } from './support/fixtures.js';
import { LOOKUP_METHODS, UNKNOWN_CODE } from './support/RelayClient.js';
import { parseErrorResponse } from './support/responses.js';
import { buildRecord, buildSnapshot } from './support/snapshots.js';

describe('creating a share', () => {
  test('returns a code that expires in 10 minutes', async ({ relay }) => {
    const response = await relay.uploadSnapshot().expect(201);

    const { code, expiresAt } = createdShareSchema.parse(response.body);
    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
    expect(expiresAt).toBe('2026-03-14T12:10:00.000Z');
  });

  test('generates another code after a collision', async ({ startInstance }) => {
    const generateShareCode = vi.fn(() => 'BBBBBB');
    generateShareCode.mockReturnValueOnce('AAAAAA').mockReturnValueOnce('AAAAAA');
    const relay = await startInstance({}, { generateShareCode });
    const [firstSnapshot, secondSnapshot] = [buildSnapshot(), buildSnapshot()];

    await relay.createShare(firstSnapshot);
    await relay.createShare(secondSnapshot);

    expect((await relay.downloadShare('AAAAAA')).body).toEqual(firstSnapshot);
    expect((await relay.downloadShare('BBBBBB')).body).toEqual(secondSnapshot);
  });

  test('answers 500 when every generated code collides', async ({ startInstance }) => {
    const relay = await startInstance({}, { generateShareCode: () => 'AAAAAA' });
    await relay.createShare();

    const response = await relay.uploadSnapshot();

    expect(parseErrorResponse(response)).toMatchObject({ status: 500, code: 'internal_error' });
  });
});

describe('previewing a share', () => {
  test('counts the records that are not deleted', async ({ relay }) => {
    const tombstone = buildRecord({ deleted: true });
    const code = await relay.createShare(
      buildSnapshot({
        scouts: [buildRecord(), tombstone],
        requirementCompletions: [buildRecord(), buildRecord(), tombstone],
        badgesEarned: [tombstone],
      }),
    );

    expect((await relay.previewShare(code)).body).toEqual({
      scoutCount: 1,
      requirementCount: 2,
      badgeCount: 0,
      expiresAt: '2026-03-14T12:10:00.000Z',
    });
  });

  test('accepts a share without scouts', async ({ relay }) => {
    const code = await relay.createShare(buildSnapshot({ scouts: [] }));

    expect((await relay.previewShare(code)).body).toMatchObject({ scoutCount: 0 });
  });

  test('does not consume it', async ({ relay }) => {
    const code = await relay.createShare();

    await relay.previewShare(code).expect(200);

    expect((await relay.downloadShare(code)).status).toBe(200);
  });
});

describe('cancelling a share', () => {
  test('deletes its snapshot', async ({ relay, sqlClient }) => {
    await relay.cancelShare(await relay.createShare()).expect(204);

    expect(await countRows(sqlClient, 'share_snapshots')).toBe(0);
  });

  test('leaves other shares open', async ({ relay }) => {
    const otherCode = await relay.createShare();

    await relay.cancelShare(await relay.createShare()).expect(204);

    expect((await relay.downloadShare(otherCode)).status).toBe(200);
  });
});

describe.for(LOOKUP_METHODS)('%s', (method) => {
  test('accepts lowercase, and O, I and L for 0 and 1', async ({ startInstance }) => {
    const relay = await startInstance({}, { generateShareCode: () => 'AB0011' });
    await relay.createShare();

    expect((await relay[method]('aboOIl')).ok).toBe(true);
  });

  test('answers 404 for an unknown code', async ({ relay }) => {
    const response = await relay[method](UNKNOWN_CODE);

    expect(parseErrorResponse(response)).toMatchObject({ status: 404, code: 'share_not_found' });
  });

  test('answers 410 for a received share', async ({ relay }) => {
    const code = await relay.createShare();
    await relay.downloadShare(code);

    const response = await relay[method](code);

    expect(parseErrorResponse(response)).toMatchObject({ status: 410, state: 'received' });
  });

  test('answers 410 for a cancelled share', async ({ relay }) => {
    const code = await relay.createShare();
    await relay.cancelShare(code);

    const response = await relay[method](code);

    expect(parseErrorResponse(response)).toMatchObject({ status: 410, state: 'cancelled' });
  });

  test('answers 410 from the instant of expiry', async ({ relay, clock }) => {
    const code = await relay.createShare();
    clock.advanceMinutes(10);

    const response = await relay[method](code);

    expect(parseErrorResponse(response)).toMatchObject({ status: 410, state: 'expired' });
  });
});
