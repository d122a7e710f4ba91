import Check from 'lucide-react-native/icons/check';
import { CheckboxRow } from '@/components/forms/Checkbox';
import { PanelList } from '@/components/layout/PanelList';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import type { ImportPreview } from '@/domain/imports/previewImport';
import type { SkippedRow } from '@/domain/imports/types';
import { getFullName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { formatColumnName, formatImportedItem } from './formatters';
import type { TableImportState } from './useTableImport';

type UnapprovedRow = ImportPreview['unapprovedRows'][number];

export function SkippedTab({
  state: { preview, options, updateOptions },
}: {
  state: TableImportState;
}) {
  const { file, skippedRows, unapprovedRows } = preview;
  const { includesUnapprovedRows } = options;

  function renderSkippedRow({ rowNumber, scoutName, reason, value, columnIndex }: SkippedRow) {
    const column = file.layout.columns.find(({ index }) => index === columnIndex);
    return (
      <ListRow
        accessible
        title={t(`imports.skipReasons.${reason}`)}
        detail={joinDetails(
          scoutName,
          column && formatColumnName(column),
          value && t('imports.quotedValue', { value }),
        )}
        value={t('imports.rowNumber', { rowNumber })}
      />
    );
  }

  const renderUnapprovedRow = ({ profile, entry }: UnapprovedRow) => (
    <ListRow
      accessible
      title={formatImportedItem(entry.item)}
      detail={joinDetails(getFullName(profile), formatDate(entry.date))}
      value={t('imports.rowNumber', { rowNumber: entry.rowNumber })}
    />
  );

  return (
    <PanelList<SkippedRow | UnapprovedRow>
      header={
        skippedRows.length + unapprovedRows.length > 0 && (
          <>
            {skippedRows.length > 0 && (
              <Callout tone="warning" message={t('imports.skipped.note')} />
            )}
            {unapprovedRows.length > 0 && (
              <Panel>
                <CheckboxRow
                  title={t('imports.unapproved.include', { count: unapprovedRows.length })}
                  detail={t('imports.unapproved.detail')}
                  isChecked={includesUnapprovedRows}
                  onPress={() => updateOptions({ includesUnapprovedRows: !includesUnapprovedRows })}
                />
              </Panel>
            )}
          </>
        )
      }
      sections={[
        {
          key: 'rows',
          title: t('imports.skipped.rows'),
          data: skippedRows.filter((row) => row.columnIndex === undefined),
        },
        {
          key: 'cells',
          title: t('imports.skipped.cells'),
          caption: t('imports.skipped.cellsCaption'),
          data: skippedRows.filter((row) => row.columnIndex !== undefined),
        },
        { key: 'unapproved', title: t('imports.unapproved.title'), data: unapprovedRows },
      ]}
      getRowKey={(_row, index) => String(index)}
      renderRow={(row) => ('entry' in row ? renderUnapprovedRow(row) : renderSkippedRow(row))}
      emptyState={
        <EmptyState
          icon={Check}
          title={t('imports.skipped.empty.title')}
          message={t('imports.skipped.empty.message')}
        />
      }
      footer={
        file.untrackedRowCount > 0 && (
          <AppText variant="caption" tone="secondary">
            {t('imports.skipped.untracked', { count: file.untrackedRowCount })}
          </AppText>
        )
      }
    />
  );
}
