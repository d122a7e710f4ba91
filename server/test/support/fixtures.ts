import { Client } from 'pg';
import { test as baseTest } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/relay/postgres.js';
import { LOOPBACK_SETTINGS } from '../../../dev/relay/settings.js';
import { applyMigrations } from '../../src/database/applyMigrations.js';
import { openDatabase } from '../../src/database/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startHttpServer } from '../../src/http/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { parseEnvironment, settingsSchema, type Settings } from '../../src/settings.js';
import { generateShareCode } from '../../src/shares/shareCode.js';
import { FakeClock } from './FakeClock.js';
import { RelayClient } from './RelayClient.js';

/** Each file has its own database. Each test starts with empty tables and its own clock and log. */
export const test = baseTest
  .extend('logLines', (): string[] => [])
  .extend('clock', () => new FakeClock())
  .extend('temporaryDatabase', { scope: 'file' }, async ({}, { onCleanup }) => {
    const { name, url, drop } = await createTemporaryDatabase();
    onCleanup(drop);
    await applyMigrations(url);
    return { name, url, environment: { ...LOOPBACK_SETTINGS, DATABASE_URL: url } };
  })
  .extend('sqlClient', { auto: true }, async ({ temporaryDatabase }, { onCleanup }) => {
    const client = new Client(temporaryDatabase.url);
    await client.connect();
    onCleanup(() => client.end());
    await client.query(
      'DELETE FROM share_sessions; DELETE FROM uploads; DELETE FROM rate_limit_counters',
    );
    return client;
  })
  .extend('dependencies', ({ temporaryDatabase, clock, logLines }, { onCleanup }): Dependencies => {
    const settings = parseEnvironment(settingsSchema, temporaryDatabase.environment);
    const logger = createLogger({ write: (line) => logLines.push(line) });
    const database = openDatabase(settings.DATABASE_URL, logger);
    onCleanup(() => database.close());
    return { settings, database, logger, clock, generateShareCode };
  })
  .extend('startInstance', ({ dependencies, onTestFinished }) => {
    return async (settingOverrides?: Partial<Settings>, overrides?: Partial<Dependencies>) => {
      const settings = { ...dependencies.settings, ...settingOverrides };
      const database = openDatabase(settings.DATABASE_URL, dependencies.logger);
      const server = await startHttpServer({ ...dependencies, settings, database, ...overrides });
      onTestFinished(async () => {
        await server.close();
        await database.close();
      });
      return new RelayClient(`http://127.0.0.1:${server.port}`);
    };
  })
  .extend('relay', ({ startInstance }) => startInstance());
