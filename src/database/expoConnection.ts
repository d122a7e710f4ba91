import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from './connection';

const MAX_IDLE_STATEMENT_COUNT = 24;

export async function openExpoConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  // UUID keys scatter a bulk write over the whole index. Larger pages need fewer file operations
  // for it, and a 32 MB cache holds it until the commit. Truncating the journal costs less than
  // deleting it and creating it again for each write.
  await database.execAsync(
    'PRAGMA page_size = 32768; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY; PRAGMA journal_mode = TRUNCATE',
  );

  // A statement that stays prepared costs one native call instead of three. It has a single cursor,
  // so it leaves this map while it runs. The least recently used statement is first.
  const idleStatementBySql = new Map<string, SQLiteStatement>();

  function takeIdleStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatementBySql.get(sql);
    idleStatementBySql.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    const duplicate = takeIdleStatement(sql);
    idleStatementBySql.set(sql, statement);
    await duplicate?.finalizeAsync();
    const [oldestSql] = idleStatementBySql.keys();
    if (oldestSql && idleStatementBySql.size > MAX_IDLE_STATEMENT_COUNT)
      await takeIdleStatement(oldestSql)?.finalizeAsync();
  }

  return {
    async execute(sql, parameters) {
      const statement = takeIdleStatement(sql) ?? (await database.prepareAsync(sql));
      const rows = await statement
        .executeForRawResultAsync<Record<string, unknown>>(parameters)
        .then((result) => result.getAllAsync())
        .catch(async (error: unknown) => {
          await statement.finalizeAsync();
          throw error;
        });
      await releaseStatement(sql, statement);
      return rows;
    },
    // closeAsync finalizes the idle statements.
    close: () => database.closeAsync(),
  };
}
