import { useTranslation } from 'react-i18next';
import { PanelList } from '@/components/layout/PanelList';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import type { ScoutPreview } from '@/domain/imports/previewImport';
import { getFullName, getInitials } from '@/domain/scouts/names';
import { formatScoutChanges } from './formatters';

const STATUSES = ['new', 'restored', 'matched'] as const;

export function ScoutsTab({ scouts }: { scouts: readonly ScoutPreview[] }) {
  const { t } = useTranslation();
  const sections = STATUSES.map((status) => {
    const data = scouts.filter((scout) => scout.status === status);
    const caption = t('common.scoutCount', { count: data.length });
    return { key: status, title: t(`imports.scouts.${status}`), caption, data };
  });
  return (
    <PanelList
      sections={sections}
      getRowKey={({ imported }) => String(imported.rowNumber)}
      renderRow={(scout) => (
        <ListRow
          accessible
          leading={<Tile text={getInitials(scout.profile)} />}
          title={getFullName(scout.profile)}
          detail={formatScoutChanges(scout)}
        />
      )}
    />
  );
}
