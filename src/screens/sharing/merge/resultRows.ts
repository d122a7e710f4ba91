import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import type { ProfileFieldName } from '@/domain/scouts/profileFields';
import type { MergeSummary, ScoutDifference } from '@/domain/sharing/mergeSummary';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

export interface ResultRow {
  key: string;
  title: string;
  /** Called only for the rows that the list renders. */
  formatDetail: () => string;
}

export function createResultRows({
  removedScouts,
  changedScouts,
  changedActivityCount,
}: MergeSummary): ResultRow[] {
  const activityRow = {
    key: 'activities',
    title: t('sharing.removals.activities'),
    formatDetail: () => t('sharing.result.updateCount', { count: changedActivityCount }),
  };
  return [
    ...removedScouts.map(({ scout, isDuplicate }) => ({
      key: scout.id,
      title: getFullName(scout),
      formatDetail: () =>
        isDuplicate ? t('sharing.result.combined') : t('sharing.result.removed'),
    })),
    ...changedScouts.map((difference) => ({
      key: difference.scout.id,
      title: getFullName(difference.scout),
      formatDetail: () => formatDifference(difference),
    })),
    ...(changedActivityCount > 0 ? [activityRow] : []),
  ];
}

function formatFieldChange(scout: Scout, fieldName: ProfileFieldName): string {
  if (fieldName !== 'archivedOn')
    return t('sharing.result.fieldChanged', { label: t(`scouts.form.${fieldName}`) });
  return scout.archivedOn ? t('sharing.result.archived') : t('sharing.result.unarchived');
}

function formatDifference({
  scout,
  changedFields,
  isAdded,
  otherChangeCount,
  ...counts
}: ScoutDifference): string {
  return joinDetails(
    isAdded && t('sharing.result.added'),
    ...changedFields.map((name) => formatFieldChange(scout, name)),
    ...(
      [
        'addedRequirementCount',
        'addedBadgeCount',
        'removedRecordCount',
        'changedDateCount',
      ] as const
    ).map((name) => counts[name] > 0 && t(`sharing.result.${name}`, { count: counts[name] })),
    !isAdded &&
      otherChangeCount > 0 &&
      t('sharing.result.updateCount', { count: otherChangeCount }),
  );
}
