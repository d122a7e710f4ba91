import type { Column, ColumnRole } from '@/domain/imports/columns/roles';
import type { ImportFileError } from '@/domain/imports/errors';
import { MAX_FILE_MEGABYTES, MAX_WORKBOOK_MEGABYTES } from '@/domain/imports/fileChecks';
import type { ImportedItem } from '@/domain/imports/types';
import { formatAwardName, formatBadgeName } from '@/formatting/records';
import { t } from '@/i18n';

export function formatFileError({ code, value }: ImportFileError) {
  const maxMegabytes = code === 'workbookTooLarge' ? MAX_WORKBOOK_MEGABYTES : MAX_FILE_MEGABYTES;
  return {
    title: t(`imports.errors.${code}.title`),
    message: t(`imports.errors.${code}.message`, { value, maxMegabytes }),
  };
}

const getRankTitle = (awardId: string) => formatAwardName({ awardType: 'rank', awardId });

/** An item from a newer catalogue is shown by its id. */
export function formatImportedItem({ type, id, number }: ImportedItem): string {
  switch (type) {
    case 'rank':
      return t('imports.rankName', { name: getRankTitle(id) });
    case 'requirement':
      return id.replace(/^(\w+)\./, (_match, rankCode: string) => `${getRankTitle(rankCode)} `);
    case 'palm':
      return formatAwardName({ awardType: type, awardId: id });
    default:
      return [formatBadgeName(id), number].filter(Boolean).join(' ');
  }
}

export function formatColumnName({ heading, index }: Column): string {
  return heading || t('imports.columns.unnamed', { number: index + 1 });
}

export function formatRole(role: ColumnRole | null): string {
  if (role === null) return t('imports.columns.notRead');
  if (typeof role === 'string') return t(`imports.columns.roles.${role}`);
  return t('imports.columns.itemDate', {
    name: role.type === 'rank' ? getRankTitle(role.id) : formatImportedItem(role),
  });
}
