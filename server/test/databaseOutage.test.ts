import type { Client } from 'pg';
import { expect } from 'vitest';
import { runMaintenanceStatement } from '../../dev/relay/postgres.js';
import { test } from './support/fixtures.js';
import { LOOKUP_METHODS } from './support/RelayClient.js';
import { parseErrorResponse } from './support/responses.js';

const EXPECTED_ERROR = { status: 503, code: 'database_unavailable' };

async function terminateOtherConnections(client: Client): Promise<void> {
  await client.query(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
}

async function countBlockedQueries(client: Client): Promise<number> {
  const { rows } = await client.query(
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rows.length;
}

test('answers 503 on every route', async ({
  relay,
  sqlClient,
  temporaryDatabase,
  onTestFinished,
}) => {
  const code = await relay.createShare();
  const statement = `ALTER DATABASE ${temporaryDatabase.name} ALLOW_CONNECTIONS`;
  await runMaintenanceStatement(`${statement} false`);
  onTestFinished(() => runMaintenanceStatement(`${statement} true`));
  await terminateOtherConnections(sqlClient);

  const responses = await Promise.all([
    relay.http.get('/health'),
    relay.uploadSnapshot(),
    ...LOOKUP_METHODS.map((method) => relay[method](code)),
  ]);

  expect(responses.map(parseErrorResponse)).toMatchObject(responses.map(() => EXPECTED_ERROR));
});

test('reconnects after losing its idle connections', async ({ relay, sqlClient }) => {
  const code = await relay.createShare();

  await terminateOtherConnections(sqlClient);

  expect((await relay.downloadShare(code)).status).toBe(200);
});

test('keeps a share open when the connection fails in mid-claim', async ({ relay, sqlClient }) => {
  const code = await relay.createShare();
  await sqlClient.query('BEGIN; SELECT FROM share_snapshots FOR UPDATE');
  const downloadError = relay.downloadShare(code).then(parseErrorResponse);
  await expect.poll(() => countBlockedQueries(sqlClient)).toBe(1);

  await terminateOtherConnections(sqlClient);
  await sqlClient.query('ROLLBACK');

  expect(await downloadError).toMatchObject(EXPECTED_ERROR);
  expect((await relay.downloadShare(code)).status).toBe(200);
});

test('answers 503 when a query times out', async ({ relay, sqlClient }) => {
  await sqlClient.query('BEGIN; LOCK TABLE share_sessions');

  const response = await relay.http.get('/health');

  expect(parseErrorResponse(response)).toMatchObject(EXPECTED_ERROR);
});
