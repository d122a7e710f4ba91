import { customType, integer, pgEnum, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const shareState = pgEnum('share_state', ['open', 'received', 'cancelled', 'expired']);

export const shareSessions = pgTable('share_sessions', {
  codeHash: bytea('code_hash').primaryKey(),
  state: shareState('state').notNull().default('open'),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  retainedUntil: timestamp('retained_until', { withTimezone: true }).notNull(),
});

/** Has a row for each open session. Closing the session deletes the row. */
export const shareSnapshots = pgTable('share_snapshots', {
  codeHash: bytea('code_hash')
    .primaryKey()
    .references(() => shareSessions.codeHash, { onDelete: 'cascade' }),
  scoutCount: integer('scout_count').notNull(),
  requirementCount: integer('requirement_count').notNull(),
  badgeCount: integer('badge_count').notNull(),
  encryptedSnapshot: bytea('encrypted_snapshot').notNull(),
});

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text('key').primaryKey(),
  hitCount: integer('hit_count').notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
