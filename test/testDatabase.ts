import initSqlJs from 'sql.js';
import type { SqlConnection } from '@/database/connection';

const sqlJsModule = initSqlJs();

export interface TestConnection extends SqlConnection {
  /** Makes every statement that matches `pattern` reject. Null restores normal operation. */
  failStatements: (pattern: RegExp | null) => void;
  exportFile: () => Uint8Array;
}

/** Opens real SQLite in memory. `close` keeps the data, so a test can restart the app on it. */
export async function openTestConnection(file?: Uint8Array): Promise<TestConnection> {
  const { Database } = await sqlJsModule;
  const database = new Database(file);
  let failurePattern: RegExp | null = null;
  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => {
        if (failurePattern?.test(sql)) throw new Error(`Injected failure for statement: ${sql}`);
        const statement = database.prepare(sql, parameters);
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        statement.free();
        resolve(rows);
      }),
    close: () => Promise.resolve(),
    failStatements(pattern) {
      failurePattern = pattern;
    },
    exportFile: () => database.export(),
  };
}
