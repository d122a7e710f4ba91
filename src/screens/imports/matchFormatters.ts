import type { CalendarDate } from '@/domain/dates';
import { countEntries } from '@/domain/imports/matching/groupScouts';
import { NEW_SCOUT, type ScoutMatch } from '@/domain/imports/matching/matchScouts';
import type { ImportedScout, ScoutProfile } from '@/domain/imports/types';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { formatAge } from '@/formatting/scouts';
import { formatList, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { formatImportedItem } from './formatters';

const MAX_LISTED_ITEM_COUNT = 3;

export function formatCandidateDetail(scout: Scout, today: CalendarDate): string {
  return joinDetails(
    scout.patrol,
    formatAge(scout.birthDate, today),
    scout.deleted ? t('imports.scouts.deleted') : scout.archivedOn && t('scouts.archive.label'),
  );
}

export function formatProfileDetail({ patrol, birthDate }: ScoutProfile): string {
  return joinDetails(patrol, birthDate && t('common.born', { date: formatDate(birthDate) }));
}

export function formatMatchBasis(
  { imported, target, basis }: ScoutMatch,
  isChecked: boolean,
): string {
  if (target && target !== NEW_SCOUT) {
    return target.deleted
      ? t(isChecked ? 'imports.scouts.restored' : 'imports.scouts.restoreHint')
      : t(`imports.scouts.bases.${basis}`, { name: getFullName(target) });
  }
  return joinDetails(
    imported.exclusionReason && t(`imports.scouts.exclusions.${imported.exclusionReason}`),
    formatProfileDetail(imported.profile),
  );
}

export function formatEntryCounts(scout: ImportedScout): string {
  const count = countEntries(scout);
  const badgeCount = scout.completions.filter(({ item }) => item.type === 'badge').length;
  if (count === 0) return '';
  return t(count === badgeCount ? 'common.badgeCount' : 'review.recordCount', { count });
}

/** Returns text such as "Kayaking and part of Archery". */
export function formatEntryNames({ completions, badgeStarts, attendances }: ImportedScout): string {
  const formatPartial = (id: string) =>
    t('imports.scouts.partial', { name: formatImportedItem({ type: 'badge', id }) });
  const items = completions.map(({ item }) => item);
  const earnedIds = new Set(items.filter(({ type }) => type === 'badge').map(({ id }) => id));
  const startedIds = new Set([
    ...items.filter(({ type }) => type === 'badgeRequirement').map(({ id }) => id),
    ...badgeStarts.map(({ badgeId }) => badgeId),
  ]);
  const names = [
    ...items.filter(({ type }) => type !== 'badgeRequirement').map(formatImportedItem),
    ...[...startedIds].filter((id) => !earnedIds.has(id)).map(formatPartial),
    ...attendances.map(({ name }) => name),
  ];
  return formatList([...new Set(names)], MAX_LISTED_ITEM_COUNT);
}
