import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** A timed-out query and its rollback both end within the app's 10-second request timeout. */
const DATABASE_TIMEOUT_MS = 4500;

/**
 * Set per transaction, because pg sends pool options as startup parameters, which PgBouncer rejects.
 * The idle timeout releases the locks of an instance that stops responding inside a transaction.
 */
const SET_TIMEOUTS = sql`select
  set_config('statement_timeout', ${DATABASE_TIMEOUT_MS}, true),
  set_config('idle_in_transaction_session_timeout', ${DATABASE_TIMEOUT_MS}, true)`;

export type Transaction = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  /** Rejects with a `TransactionError` when the connection or a query fails. */
  runTransaction<T>(runQueries: (transaction: Transaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export class TransactionError extends Error {
  override readonly name = 'TransactionError';
}

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    // A failing checked-out client rejects its query too. Unhandled, the event ends the process.
    client.on('error', () => undefined);
  });

  return {
    async runTransaction(runQueries) {
      let client: PoolClient | undefined;
      try {
        client = await pool.connect();
        const result = await drizzle(client).transaction(async (transaction) => {
          await transaction.execute(SET_TIMEOUTS);
          return runQueries(transaction);
        });
        client.release();
        return result;
      } catch (cause) {
        // Destroys the connection, because after a timeout its transaction may still be open.
        client?.release(true);
        throw new TransactionError('Database transaction failed', { cause });
      }
    },
    close: () => pool.end(),
  };
}
