import { useTranslation } from 'react-i18next';
import { PanelList } from '@/components/layout/PanelList';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import type { SkippedRow } from '@/domain/imports/types';
import { MAX_NAME_LENGTH } from '@/domain/records/fieldSchemas';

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
          title={t(`imports.skipReasons.${reason}`, { maxLength: MAX_NAME_LENGTH })}
          detail={value && t('imports.quotedValue', { value })}
          value={t('imports.rowNumber', { rowNumber })}
        />
      )}
    />
  );
}
