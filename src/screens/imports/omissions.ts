import { listUnreadColumns } from '@/domain/imports/columns/layout';
import { hasUncertainSplit, type ScoutMatch } from '@/domain/imports/matching/matchScouts';
import {
  listUnansweredMatches,
  type ImportOptions,
  type ImportPreview,
} from '@/domain/imports/previewImport';
import { getFullName } from '@/domain/scouts/names';
import { formatList } from '@/formatting/text';
import { t } from '@/i18n';
import { formatColumnName, formatImportedItem } from './formatters';
import type { TabName } from './previewTabs';

/** A part of a file that Import would not bring in or may misread, and the tab that explains it. */
export interface Omission {
  title: string;
  detail: string;
  tabName: TabName;
}

const MAX_LISTED_COUNT = 3;
const MAX_LISTED_COLUMN_COUNT = 8;

const getImportedName = ({ imported }: ScoutMatch) => getFullName(imported.profile);

export function listOmissions(preview: ImportPreview, options: ImportOptions): Omission[] {
  const unapprovedRows = options.includesUnapprovedRows ? [] : preview.unapprovedRows;
  const groups = [
    {
      key: 'unanswered',
      tabName: 'scouts',
      names: listUnansweredMatches(preview).map(getImportedName),
    },
    {
      key: 'splits',
      tabName: 'scouts',
      names: preview.matches.filter(hasUncertainSplit).map(getImportedName),
    },
    {
      key: 'columns',
      tabName: 'columns',
      names: listUnreadColumns(preview.file.layout).map(formatColumnName),
    },
    {
      key: 'scouts',
      tabName: 'scouts',
      names: preview.matches.filter(({ isIncluded }) => !isIncluded).map(getImportedName),
    },
    {
      key: 'unapproved',
      tabName: 'skipped',
      names: unapprovedRows.map(({ entry }) => formatImportedItem(entry.item)),
    },
  ] as const;
  const omissions: Omission[] = groups
    .filter(({ names }) => names.length > 0)
    .map(({ key, tabName, names }) => ({
      title: t(`imports.omissions.${key}`, { count: names.length }),
      detail: formatList(names, key === 'columns' ? MAX_LISTED_COLUMN_COUNT : MAX_LISTED_COUNT),
      tabName,
    }));

  const rowNumbers = [...new Set(preview.skippedRows.map(({ rowNumber }) => String(rowNumber)))];
  if (rowNumbers.length > 0) {
    const count = rowNumbers.length;
    omissions.push({
      title: t('imports.omissions.skipped', { count }),
      detail: t('imports.omissions.rowNumbers', {
        count,
        numbers: formatList(rowNumbers, MAX_LISTED_COUNT),
      }),
      tabName: 'skipped',
    });
  }
  return omissions;
}
