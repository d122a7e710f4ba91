import { readMigrationFiles } from 'drizzle-orm/migrator';
import { NOW } from '@test/builders';
import { openTestConnection } from '@test/testDatabase';
import { initializeDatabase, NewerDatabaseError } from './initializeDatabase';
import bundledStatements from './migrations/statements.json';

const TABLE_QUERY = "SELECT name FROM sqlite_master WHERE type = 'table'";

test('the bundled statements equal the migration files', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });

  expect(bundledStatements).toEqual(migrations.map(({ sql }) => sql));
});

test('a database from a newer version is refused untouched', async () => {
  const connection = await openTestConnection();
  await connection.execute('PRAGMA user_version = 99', []);
  const expectedFile = connection.exportFile();

  await expect(initializeDatabase(connection, NOW)).rejects.toThrow(NewerDatabaseError);

  expect(connection.exportFile()).toEqual(expectedFile);
});

test('a failed migration leaves no table', async () => {
  const connection = await openTestConnection();
  connection.failStatements(/CREATE TABLE `scouts`/);

  await expect(initializeDatabase(connection, NOW)).rejects.toThrow();

  expect(await connection.execute(TABLE_QUERY, [])).toEqual([]);
});
