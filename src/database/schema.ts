import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { THEME_PREFERENCES } from '@/domain/records/types';

const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

const versionColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: createBooleanColumn(),
};
const scoutOwnedColumns = { ...versionColumns, scoutId: text().notNull() };

export const scouts = sqliteTable('scouts', {
  ...versionColumns,
  firstName: text().notNull(),
  lastName: text(),
  birthDate: text(),
  joinDate: text(),
  patrol: text(),
  notes: text(),
  memberId: text(),
  archivedOn: text(),
  mergedIntoId: text(),
  createdAt: text().notNull(),
});

export const activities = sqliteTable('activities', {
  ...versionColumns,
  name: text().notNull(),
  occurredOn: text().notNull(),
  isOutdoor: createBooleanColumn(),
  nightCount: integer().notNull(),
  serviceHours: real().notNull(),
  isConservation: createBooleanColumn(),
});

export const requirementCompletions = sqliteTable('requirement_completions', {
  ...scoutOwnedColumns,
  requirementId: text().notNull(),
  completedOn: text().notNull(),
  source: text({ enum: ['individual', 'group'] }).notNull(),
  isBackfilled: createBooleanColumn(),
});

export const badgesEarned = sqliteTable('badges_earned', {
  ...scoutOwnedColumns,
  badgeId: text().notNull(),
  earnedOn: text().notNull(),
  source: text({ enum: ['individual', 'bulk'] }).notNull(),
});

export const badgeStarts = sqliteTable('badge_starts', {
  ...scoutOwnedColumns,
  badgeId: text().notNull(),
  startedOn: text().notNull(),
  counselorName: text(),
  notes: text(),
});

export const presentations = sqliteTable('presentations', {
  ...scoutOwnedColumns,
  awardType: text({ enum: ['rank', 'badge'] }).notNull(),
  awardId: text().notNull(),
  presentedOn: text().notNull(),
});

export const attendances = sqliteTable('attendances', {
  ...scoutOwnedColumns,
  activityId: text().notNull(),
});

export const positionTerms = sqliteTable('position_terms', {
  ...scoutOwnedColumns,
  positionId: text().notNull(),
  startedOn: text().notNull(),
  endedOn: text(),
});

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  troopName: text().notNull(),
  themePreference: text({ enum: THEME_PREFERENCES }).notNull(),
  lastExportAt: text(),
  lastBackupAt: text(),
});
