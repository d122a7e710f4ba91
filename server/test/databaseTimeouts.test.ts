import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from './support/fixtures.js';

// PgBouncer rejects these as startup parameters, which would show here as the reset value.
test.for(['statement_timeout', 'idle_in_transaction_session_timeout'])(
  'sets %s per transaction, not at startup',
  async (name, { dependencies }) => {
    const { rows } = await dependencies.database.runTransaction((transaction) =>
      transaction.execute(sql`select setting, reset_val from pg_settings where name = ${name}`),
    );

    expect(rows).toEqual([{ setting: '4500', reset_val: '0' }]);
  },
);
