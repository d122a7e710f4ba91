import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { ListRow } from '@/components/ListRow';
import { PanelList } from '@/components/PanelList';
import type { SkippedRow } from '@/domain/imports/types';

export function SkippedRowsTab({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  return (
    <PanelList
      header={<Callout tone="warning" message={t('imports.skippedNote')} />}
      sections={[{ key: 'rows', data: rows }]}
      getRowKey={({ rowNumber }) => String(rowNumber)}
      renderRow={({ rowNumber, reason, value }) => (
        <ListRow
          accessible
          title={t(`imports.skipReasons.${reason}`)}
          detail={value && t('imports.quotedValue', { value })}
          value={t('imports.rowNumber', { rowNumber })}
        />
      )}
    />
  );
}
