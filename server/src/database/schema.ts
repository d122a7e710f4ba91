import {
  bigint,
  customType,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const shareState = pgEnum('share_state', ['open', 'received', 'cancelled', 'expired']);

export const shareSessions = pgTable('share_sessions', {
  codeHash: bytea('code_hash').primaryKey(),
  state: shareState('state').notNull().default('open'),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  retainedUntil: timestamp('retained_until', { withTimezone: true }).notNull(),
  /** Null when the upload had no token. */
  senderTokenHash: bytea('sender_token_hash'),
  /** Null until a download with a token claims the share. */
  receiverTokenHash: bytea('receiver_token_hash'),
});

/** Has a row for each open session. Closing the session deletes the row. */
export const shareSnapshots = pgTable('share_snapshots', {
  codeHash: bytea('code_hash')
    .primaryKey()
    .references(() => shareSessions.codeHash, { onDelete: 'cascade' }),
  scoutCount: integer('scout_count').notNull(),
  requirementCount: integer('requirement_count').notNull(),
  badgeCount: integer('badge_count').notNull(),
  byteCount: integer('byte_count').notNull(),
});

/** The gzipped snapshot. It is split because pg needs several times a value's size in memory. */
export const snapshotChunks = pgTable(
  'snapshot_chunks',
  {
    codeHash: bytea('code_hash')
      .notNull()
      .references(() => shareSnapshots.codeHash, { onDelete: 'cascade' }),
    chunkIndex: integer('chunk_index').notNull(),
    encryptedBytes: bytea('encrypted_bytes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.codeHash, table.chunkIndex] })],
);

/** A multipart upload whose last part has not arrived. */
export const uploads = pgTable('uploads', {
  tokenHash: bytea('token_hash').primaryKey(),
  partCount: integer('part_count').notNull(),
  byteCount: integer('byte_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const uploadParts = pgTable(
  'upload_parts',
  {
    tokenHash: bytea('token_hash')
      .notNull()
      .references(() => uploads.tokenHash, { onDelete: 'cascade' }),
    partIndex: integer('part_index').notNull(),
    encryptedBytes: bytea('encrypted_bytes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.tokenHash, table.partIndex] })],
);

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text('key').primaryKey(),
  hitCount: bigint('hit_count', { mode: 'number' }).notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
