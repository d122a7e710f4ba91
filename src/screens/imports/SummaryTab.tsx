import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/forms/Checkbox';
import { PanelList } from '@/components/layout/PanelList';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatGrid } from '@/components/ui/StatGrid';
import { getImportTotals } from '@/domain/imports/importTotals';
import { formatNumber } from '@/formatting/text';
import { listAdditionRows, listCountRow } from './formatters';
import { MissingBirthDatesNotice } from './MissingBirthDatesNotice';
import { getUnapprovedOptionRow, listRestoreOptionRows, type OptionRow } from './optionRows';
import type { PreviewProps } from './previewProps';

interface SummaryTabProps extends PreviewProps {
  onShowSkippedRows: () => void;
}

export function SummaryTab({ onShowSkippedRows, ...previewProps }: SummaryTabProps) {
  const { t } = useTranslation();
  const { fileName, format, preview } = previewProps;
  const totals = getImportTotals(preview);
  const isRoster = format === 'rosterReport' || format === 'typedRoster';
  const unapprovedRows =
    totals.unapprovedRowCount > 0 ? [getUnapprovedOptionRow(previewProps)] : [];
  const exclusionRows = [
    ...listCountRow(totals.existingRecordCount, {
      title: t('imports.summary.existingRecords'),
      detail: t('imports.summary.existingDetail'),
    }),
    ...listCountRow(totals.resetRecordCount, {
      title: t('imports.summary.resetRecords'),
      detail: t('imports.summary.resetDetail'),
    }),
    ...listCountRow(preview.skippedRows.length, {
      title: t('imports.summary.skippedRows'),
      detail: t('imports.summary.skippedDetail'),
      onPress: onShowSkippedRows,
    }),
  ];

  return (
    <PanelList<ListRowProps | OptionRow>
      header={
        <>
          <Callout title={t(`imports.formats.${format}`)} message={fileName} />
          <StatGrid
            stats={[
              { label: t('imports.summary.newScouts'), value: formatNumber(totals.newScoutCount) },
              {
                label: t('imports.summary.matchedScouts'),
                value: formatNumber(totals.matchedScoutCount),
              },
              {
                label: t('imports.summary.addedRecords'),
                value: formatNumber(totals.addedRecordCount),
              },
            ]}
          />
          {!totals.hasChanges && (
            <Callout
              title={t('imports.noChanges.title')}
              message={t('imports.noChanges.message')}
            />
          )}
          <MissingBirthDatesNotice format={format} scoutCount={totals.missingBirthDateCount} />
        </>
      }
      sections={[
        {
          key: 'deleted',
          title: t('imports.deleted.title'),
          data: listRestoreOptionRows(previewProps),
        },
        { key: 'unapproved', title: t('imports.unapproved.title'), data: unapprovedRows },
        {
          key: 'additions',
          title: t('imports.summary.additionsTitle'),
          data: listAdditionRows(totals),
        },
        { key: 'exclusions', title: t('imports.summary.exclusionsTitle'), data: exclusionRows },
      ]}
      getRowKey={(row, index) => `${index}:${row.title}`}
      renderRow={(row) => ('isChecked' in row ? <CheckboxRow {...row} /> : <ListRow {...row} />)}
      footer={
        <AppText variant="caption" tone="secondary">
          {isRoster ? t('imports.summary.rosterNote') : t('imports.summary.note')}
        </AppText>
      }
    />
  );
}
