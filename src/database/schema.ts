import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HistoryEntry, Reversal } from '@/domain/history/types';
import { PROVENANCES } from '@/domain/records/fieldSchemas';
import {
  THEME_PREFERENCES,
  type FamilyEmailProgress,
  type LoggedDate,
  type VersionedRecord,
  type WriteSummary,
} from '@/domain/records/types';

const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();
const createJsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>();

const versionColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: createBooleanColumn(),
  fieldVersions: createJsonColumn<VersionedRecord['fieldVersions']>(),
  originals: createJsonColumn<VersionedRecord['originals']>(),
};
const scoutOwnedColumns = { ...versionColumns, scoutId: text().notNull() };
const datedColumns = {
  ...scoutOwnedColumns,
  provenance: text({ enum: PROVENANCES }).notNull(),
  dateLog: createJsonColumn<LoggedDate[]>(),
};
const completionColumns = { ...datedColumns, enteredBy: text() };

export const scouts = sqliteTable('scouts', {
  ...versionColumns,
  firstName: text().notNull(),
  lastName: text(),
  nickname: text(),
  birthDate: text(),
  joinDate: text(),
  patrol: text(),
  notes: text(),
  memberId: text(),
  familyEmails: text(),
  archivedOn: text(),
  archivedPeriods: text(),
  mergedIntoId: text(),
  createdAt: text().notNull(),
});

export const activities = sqliteTable('activities', {
  ...versionColumns,
  name: text().notNull(),
  occurredOn: text().notNull(),
  isMeeting: createBooleanColumn(),
  isTroopWide: createBooleanColumn(),
  patrol: text(),
  isOutdoor: createBooleanColumn(),
  nightCount: integer().notNull(),
  serviceHours: real().notNull(),
  isConservation: createBooleanColumn(),
  mergedIntoId: text(),
});

export const requirementCompletions = sqliteTable('requirement_completions', {
  ...completionColumns,
  requirementId: text().notNull(),
  completedOn: text().notNull(),
  source: text({ enum: ['individual', 'group'] }).notNull(),
});

export const badgesEarned = sqliteTable('badges_earned', {
  ...completionColumns,
  badgeId: text().notNull(),
  earnedOn: text().notNull(),
  source: text({ enum: ['individual', 'bulk'] }).notNull(),
});

export const badgeRequirementCompletions = sqliteTable('badge_requirement_completions', {
  ...completionColumns,
  badgeId: text().notNull(),
  requirementId: text().notNull(),
  completedOn: text().notNull(),
  source: text({ enum: ['individual', 'group'] }).notNull(),
});

export const badgeStarts = sqliteTable('badge_starts', {
  ...scoutOwnedColumns,
  badgeId: text().notNull(),
  startedOn: text(),
  editionYear: integer(),
  counselorName: text(),
  notes: text(),
});

export const awardSteps = sqliteTable('award_steps', {
  ...datedColumns,
  awardType: text({ enum: ['rank', 'badge', 'palm'] }).notNull(),
  awardId: text().notNull(),
  step: text({ enum: ['report', 'purchase', 'presentation'] }).notNull(),
  completedOn: text().notNull(),
});

export const attendances = sqliteTable('attendances', {
  ...scoutOwnedColumns,
  activityId: text().notNull(),
  isAbsent: createBooleanColumn(),
  nightCount: integer(),
  serviceHours: real(),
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
  userName: text().notNull().default(''),
  themePreference: text({ enum: THEME_PREFERENCES }).notNull(),
  lastExportAt: text(),
  lastBackupAt: text(),
  lastReceivedAt: text(),
  familyEmailProgress: createJsonColumn<FamilyEmailProgress>(),
});

export const decisionKeys = sqliteTable('decision_keys', { key: text().primaryKey() });

export const history = sqliteTable('history', {
  id: integer().primaryKey(),
  createdAt: text().notNull(),
  summary: createJsonColumn<WriteSummary>().notNull(),
  scoutIds: createJsonColumn<HistoryEntry['scoutIds']>().notNull(),
  isExported: createBooleanColumn(),
  status: text().$type<HistoryEntry['status']>().notNull(),
  reversal: createJsonColumn<Reversal>().notNull(),
});
