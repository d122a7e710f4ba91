import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;
