import { Router } from 'express';
import type { Health } from '../api/schemas.js';
import type { Database } from '../database/database.js';
import { shareSessions } from '../database/schema.js';

export function createHealthRouter(database: Database): Router {
  return Router().get('/health', async (_request, response) => {
    // Reads a table, so that the check also fails on a database that was never migrated.
    await database.runTransaction((transaction) =>
      transaction.select().from(shareSessions).limit(1),
    );
    response.json({ status: 'ok' } satisfies Health);
  });
}
