import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { URL } from 'node:url';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { describeSetupError } from './describeSetupError';
import { getEnvironmentVariable } from './settings';

/** Linux packages use the first directory; Homebrew and Postgres.app use the second. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Prefers the Unix socket, where PostgreSQL accepts the current user without a password. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const url = new URL(`postgresql://localhost/${databaseName}`);
  url.username = userInfo().username;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of a database on the server of `DATABASE_URL`, or else on the local server. */
function getDatabaseUrl(databaseName: string): string {
  const configuredUrl = getEnvironmentVariable('DATABASE_URL');
  return configuredUrl
    ? replaceDatabaseName(configuredUrl, databaseName)
    : getLocalDatabaseUrl(databaseName);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database, from which other databases can be altered. */
export function runMaintenanceStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) throw error;
    const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
    await runStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates an empty database with a random name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `trailmark_test_${randomBytes(8).toString('hex')}`;
  try {
    await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  } catch (cause) {
    throw new Error(describeSetupError(cause), { cause });
  }
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`DROP DATABASE IF EXISTS ${name}`),
  };
}
