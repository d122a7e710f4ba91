import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { applyMigrations } from '../src/database/applyMigrations.js';
import { test } from './support/fixtures.js';
import { parseErrorResponse } from './support/responses.js';
import { buildRecord, buildSnapshot } from './support/snapshots.js';

const RESET_DATABASE = `
  DROP SCHEMA public, drizzle CASCADE;
  CREATE SCHEMA public;
  CREATE SCHEMA drizzle;
  CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text, created_at bigint)`;
const RELEASED_SCRIPTS = ['../migrations/0000_create_shares.sql', './fixtures/1.0.0/rows.sql'];
const expectedSnapshot = buildSnapshot({
  scouts: [buildRecord({ id: '1', firstName: 'Josephine' })],
});

test.beforeEach(async ({ sqlClient, temporaryDatabase }) => {
  await sqlClient.query(RESET_DATABASE);
  for (const path of RELEASED_SCRIPTS) {
    await sqlClient.query(await readFile(new URL(path, import.meta.url), 'utf8'));
  }
  // Two instances may be upgraded at the same time.
  await Promise.all([
    applyMigrations(temporaryDatabase.url),
    applyMigrations(temporaryDatabase.url),
  ]);
});

test('previews an open share of 1.0.0', async ({ relay }) => {
  expect((await relay.previewShare('AAAAAA')).body).toEqual({
    scoutCount: 1,
    requirementCount: 0,
    badgeCount: 0,
    expiresAt: '2026-03-14T12:10:00.000Z',
  });
});

test('serves an open share of 1.0.0 without a token', async ({ relay }) => {
  expect((await relay.downloadShare('AAAAAA')).body).toEqual(expectedSnapshot);
});

test('lets a token claim an open share of 1.0.0', async ({ relay }) => {
  const receiver = relay.createTokenClient();
  await receiver.downloadShare('AAAAAA');

  expect((await receiver.downloadShare('AAAAAA')).body).toEqual(expectedSnapshot);
});

test('reports a received share of 1.0.0', async ({ relay }) => {
  expect(parseErrorResponse(await relay.previewShare('BBBBBB')).state).toBe('received');
});
