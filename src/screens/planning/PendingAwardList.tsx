import { useTranslation } from 'react-i18next';
import { SelectableRow, SelectionSummary } from '@/components/forms/SelectionRows';
import { PanelList } from '@/components/layout/PanelList';
import { getAwardKey, listPendingAwards } from '@/domain/planning/pendingAwards';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatDate } from '@/formatting/dates';
import type { SelectionStore } from '@/store/selectionStore';

export function PendingAwardList({
  roster,
  selection,
}: {
  roster: Roster;
  selection: SelectionStore;
}) {
  const { t } = useTranslation();
  return (
    <PanelList
      header={
        <SelectionSummary
          listedIds={roster.flatMap(listPendingAwards).map(getAwardKey)}
          selection={selection}
        />
      }
      sections={roster.map((records) => ({
        key: records.scout.id,
        title: getFullName(records.scout),
        caption: records.scout.patrol ?? undefined,
        data: listPendingAwards(records),
      }))}
      getRowKey={getAwardKey}
      renderRow={(award) => (
        <SelectableRow
          rowId={getAwardKey(award)}
          selection={selection}
          title={award.name}
          detail={t(`planning.court.awardType.${award.awardType}`)}
          value={formatDate(award.earnedOn)}
        />
      )}
    />
  );
}
