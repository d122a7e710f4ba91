import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/forms/Checkbox';
import { PanelList } from '@/components/layout/PanelList';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { getFullName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { formatImportedItem } from './formatters';
import { getUnapprovedOptionRow } from './optionRows';
import type { PreviewProps } from './previewProps';

export function UnapprovedRowsTab(props: PreviewProps) {
  const { t } = useTranslation();
  const data = props.preview.scouts.flatMap(({ profile, unapprovedRows }) =>
    unapprovedRows.map((row) => ({ profile, row })),
  );
  return (
    <PanelList
      header={
        <Panel>
          <CheckboxRow {...getUnapprovedOptionRow(props)} />
        </Panel>
      }
      sections={[{ key: 'rows', data }]}
      getRowKey={({ row }) => String(row.rowNumber)}
      renderRow={({ profile, row }) => (
        <ListRow
          accessible
          title={formatImportedItem(row.item)}
          detail={joinDetails(getFullName(profile), formatDate(row.date))}
          value={t('imports.rowNumber', { rowNumber: row.rowNumber })}
        />
      )}
    />
  );
}
