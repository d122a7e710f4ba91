import type { ComponentProps } from 'react';
import type { CheckboxRow } from '@/components/forms/Checkbox';
import { getImportTotals } from '@/domain/imports/importTotals';
import { t } from '@/i18n';
import type { PreviewProps } from './previewProps';

export type OptionRow = ComponentProps<typeof CheckboxRow>;

export function getUnapprovedOptionRow({
  preview,
  options,
  onChangeOptions,
}: PreviewProps): OptionRow {
  const isChecked = options.includesUnapprovedRows;
  return {
    title: t('imports.unapproved.include', { count: getImportTotals(preview).unapprovedRowCount }),
    detail: t('imports.unapproved.detail'),
    isChecked,
    onPress: () => onChangeOptions({ ...options, includesUnapprovedRows: !isChecked }),
  };
}

export function listRestoreOptionRows({
  preview,
  options,
  onChangeOptions,
}: PreviewProps): OptionRow[] {
  return preview.deletedScouts.map(({ id, name }) => {
    const isChecked = options.restoredScoutIds.includes(id);
    const otherIds = options.restoredScoutIds.filter((otherId) => otherId !== id);
    return {
      title: t('imports.deleted.restore', { name }),
      detail: t('imports.deleted.detail'),
      isChecked,
      onPress: () =>
        onChangeOptions({ ...options, restoredScoutIds: isChecked ? otherIds : [...otherIds, id] }),
    };
  });
}
