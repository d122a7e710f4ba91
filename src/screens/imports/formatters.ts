import { getBadge, getRank, rankCodeSchema } from '@/catalogue';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { ImportTotals } from '@/domain/imports/importTotals';
import type { ScoutPreview } from '@/domain/imports/previewImport';
import { countDrafts, IMPORTED_COLLECTION_NAMES } from '@/domain/imports/resolveRecords';
import type { ImportedItem } from '@/domain/imports/types';
import { formatItemName } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatList, formatNumber, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

/** Returns a row that shows `count`, or no row when `count` is 0. */
export function listCountRow(count: number, row: ListRowProps): ListRowProps[] {
  if (count === 0) return [];
  const value = formatNumber(count);
  const role = row.onPress ? 'button' : 'group';
  return [{ ...row, value, role, accessible: true, 'aria-label': `${row.title}: ${value}` }];
}

export function listAdditionRows(totals: ImportTotals): ListRowProps[] {
  return [
    ...listCountRow(totals.newScoutCount, { title: t('imports.additions.newScouts') }),
    ...listCountRow(totals.restoredScoutCount, { title: t('imports.additions.restoredScouts') }),
    ...listCountRow(totals.filledScoutCount, { title: t('imports.additions.filledScouts') }),
    ...IMPORTED_COLLECTION_NAMES.flatMap((name) =>
      listCountRow(totals.addedCountByCollection[name], { title: t(`imports.additions.${name}`) }),
    ),
  ];
}

export function formatImportedItem({ type, ids }: ImportedItem): string {
  const names = ids.map((id) => {
    if (type === 'rank')
      return t('imports.unapproved.rank', { name: getRank(rankCodeSchema.parse(id)).title });
    if (type === 'badgeRequirement')
      return t('imports.unapproved.badgeRequirement', { name: getBadge(id).name });
    return formatItemName({ type, id });
  });
  return formatList(names);
}

export function formatScoutChanges({
  status,
  profile,
  additions,
  filledFields,
}: ScoutPreview): string {
  const count = countDrafts(additions);
  const addedRecords = count > 0 && t('imports.scouts.addedRecords', { count });
  if (status !== 'matched') {
    const { birthDate, patrol } = profile;
    return joinDetails(
      addedRecords,
      birthDate && t('imports.scouts.birthDate', { date: formatDate(birthDate) }),
      patrol,
    );
  }
  const fields = formatList(filledFields.map((field) => t(`imports.fields.${field}`)));
  return (
    joinDetails(addedRecords, fields && t('imports.scouts.filledFields', { fields })) ||
    t('imports.scouts.noChanges')
  );
}
