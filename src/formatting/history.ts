import dayjs from 'dayjs';
import { getRank } from '@/catalogue';
import { addDays, type CalendarDate } from '@/domain/dates';
import { isHiddenCompletion } from '@/domain/history/hiddenCompletions';
import type { HistoryEntry } from '@/domain/history/types';
import type { WrittenRow } from '@/domain/history/writtenRows';
import { getCollection } from '@/domain/records/collections';
import { getFieldValue } from '@/domain/records/fields';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import type { WriteSummary } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { t } from '@/i18n';
import { formatOperationCounts } from './differences';
import {
  formatAwardName,
  formatBadgeName,
  formatFieldName,
  formatRecordName,
  formatRecordNames,
  MAX_LISTED_NAME_COUNT,
} from './records';
import { formatList, joinDetails } from './text';

type RecordsSummary = Extract<WriteSummary, { type: 'records' }>;

const MAX_SKIPPED_NAME_COUNT = 6;

export function formatHistoryDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return t('history.today');
  return date === addDays(today, -1) ? t('history.yesterday') : dayjs(date).format('dddd, MMM D');
}

/** Gives only the count of the completions that are hidden for `subject`. */
function formatRowNames(
  { collectionName, rows }: Pick<RecordsSummary, 'collectionName' | 'rows'>,
  troop: Troop,
  subject: ScoutRecords | undefined,
): string {
  const visibleRows = rows.filter((row) => !isHiddenCompletion(row, subject));
  const hiddenCount = rows.length - visibleRows.length;
  return joinDetails(
    formatRecordNames(
      visibleRows.map((row) => ({ collectionName, row })),
      troop.activityById,
    ),
    hiddenCount > 0 && t('common.hiddenCount', { count: hiddenCount }),
  );
}

/** `summary` does not say whose each award is, so several scouts' awards are not named. */
function formatAwardStepsTitle({ operation, rows }: RecordsSummary, scoutCount: number): string {
  const stepRows = rows.filter((row) => 'step' in row);
  const step = stepRows[0]?.step ?? 'presentation';
  const name =
    scoutCount > 1 && stepRows.length > 1
      ? t('awards.title')
      : formatList(stepRows.map(formatAwardName), MAX_LISTED_NAME_COUNT);
  return operation === 'remove'
    ? t('awards.reversalTitle', { name, step: t(`awards.${step}.tab`) })
    : t(`records.names.awardStep.${step}`, { name });
}

function isElection({ collectionName, rows }: RecordsSummary): boolean {
  return collectionName === 'positionTerms' && rows.length > 1;
}

function formatRecordsTitle(
  summary: RecordsSummary,
  troop: Troop,
  subject: ScoutRecords | undefined,
): string {
  const { collectionName, operation, rows, changedFields } = summary;
  if (collectionName === 'attendances') {
    const activities = rows.flatMap(
      (row) => troop.activityById.get(String(getFieldValue(row, 'activityId'))) ?? [],
    );
    return t('history.titles.attendances', {
      name: formatList(activities.map(({ name }) => name)),
    });
  }
  if (collectionName === 'badgeStarts') {
    const names = rows.map((row) => formatBadgeName(String(getFieldValue(row, 'badgeId'))));
    return t(`history.titles.badgeStarts.${operation}`, { name: formatList(names) });
  }
  const name = formatRowNames(summary, troop, subject);
  if (collectionName === 'badgesEarned' && operation === 'add')
    return t('history.titles.badgeEarned', { name });
  if (isElection(summary)) return t('history.titles.election', { name });
  if (changedFields.includes('archivedOn')) {
    const isArchived = rows.some((row) => getFieldValue(row, 'archivedOn') !== null);
    return t(isArchived ? 'history.titles.archived' : 'history.titles.unarchived', { name });
  }
  return t(
    `history.titles.${getCollection(collectionName).dateField ? 'completions' : 'records'}.${operation}`,
    { name },
  );
}

/** `subject` is the one scout that the entry is shown for, if there is one. */
export function formatEntryTitle(
  { summary, scoutIds }: HistoryEntry,
  troop: Troop,
  subject: ScoutRecords | undefined,
): string {
  switch (summary.type) {
    case 'records':
      return summary.collectionName === 'awardSteps'
        ? formatAwardStepsTitle(summary, scoutIds.length)
        : formatRecordsTitle(summary, troop, subject);
    case 'rank':
      return t(`history.titles.rank.${summary.operation}`, {
        name: getRank(summary.rankCode).title,
      });
    case 'dismissal':
      return t('history.titles.dismissal', { name: formatRowNames(summary, troop, subject) });
    case 'reconciliation':
      return t(`history.titles.sources.${summary.sourceType}`, {
        name: summary.sourceName || t('history.titles.unnamedSender'),
      });
  }
}

function formatEntryScope({ summary, scoutIds }: HistoryEntry, troop: Troop): string {
  if (summary.type === 'reconciliation') return formatOperationCounts(summary.counts);
  const fieldNames =
    summary.type === 'records' && !isElection(summary)
      ? formatList(
          summary.changedFields.flatMap((name) =>
            name.startsWith('archived') ? [] : (formatFieldName(name) ?? []),
          ),
        )
      : '';
  if (scoutIds.length === 0 || (summary.type === 'records' && summary.collectionName === 'scouts'))
    return fieldNames;
  const onlyScout =
    scoutIds.length === 1 ? troop.recordsByScoutId.get(scoutIds[0] ?? '') : undefined;
  return joinDetails(
    fieldNames,
    onlyScout ? getFullName(onlyScout.scout) : t('common.scoutCount', { count: scoutIds.length }),
  );
}

export function formatEntryDetail(entry: HistoryEntry, troop: Troop): string {
  return joinDetails(
    formatEntryScope(entry, troop),
    dayjs(entry.createdAt).format('h:mm\u00A0A'),
    entry.status === 'partlyUndone' && t('history.statuses.partlyUndone'),
  );
}

/** A skipped scout stands for all of that scout's skipped records. */
export function formatSkippedRows(rows: readonly WrittenRow[], troop: Troop): string {
  const skippedIds = new Set(rows.map(({ current }) => current.id));
  const names = rows.flatMap(({ collectionName, current }) => {
    const owner = troop.recordsByScoutId.get(String(getFieldValue(current, 'scoutId')));
    if (!owner) return formatRecordName(collectionName, current, troop.activityById);
    if (skippedIds.has(owner.scout.id)) return [];
    return `${formatRowNames({ collectionName, rows: [current] }, troop, owner)} (${getFullName(owner.scout)})`;
  });
  return formatList(names, MAX_SKIPPED_NAME_COUNT);
}
