import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './connection';

export async function openExpoConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  // UUID keys scatter a bulk write over the whole index. Larger pages need fewer file operations
  // for it, and a 32 MB cache holds it until the commit.
  await database.execAsync(
    'PRAGMA page_size = 32768; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY',
  );
  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
