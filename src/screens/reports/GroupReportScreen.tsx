import { useState } from 'react';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { NoBadges } from '@/components/badges/NoBadges';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { NoScouts } from '@/components/scouts/NoScouts';
import { ListRow } from '@/components/ui/ListRow';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useToday } from '@/context/contexts';
import {
  getFilterKey,
  GROUP_DIMENSIONS,
  listNonEmptyGroups,
  type GroupDimension,
  type ScoutGroup,
} from '@/domain/scouts/scoutGroups';
import { formatFirstNames } from '@/formatting/scouts';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { buildGroupReport, formatFilter } from '@/reports/builders/groupReport';

export function GroupReportScreen() {
  const createLink = useCreateLink();
  const roster = useActiveRoster();
  const today = useToday();
  const [dimension, setDimension] = useState<GroupDimension>('rank');

  function renderGroupRow({ filter, scouts }: ScoutGroup) {
    return (
      <ListRow
        title={formatFilter(filter)}
        detail={formatFirstNames(scouts, roster)}
        value={t('common.scoutCount', { count: scouts.length })}
        leading={filter.dimension === 'badge' && <BadgeMedallion badgeId={filter.value} />}
        onPress={createLink('FilteredScoutList', { filter })}
      />
    );
  }

  return (
    <Screen
      title={t('reports.group.title')}
      actions={<ReportActions buildReport={() => buildGroupReport(roster, dimension, today)} />}
    >
      <UnderlineTabs
        tabs={GROUP_DIMENSIONS.map((value) => ({
          value,
          label: t(`troop.filters.dimensions.${value}`),
        }))}
        value={dimension}
        onChange={setDimension}
      />
      <PanelList
        key={dimension}
        sections={[{ key: dimension, data: listNonEmptyGroups(roster, dimension, today) }]}
        getRowKey={({ filter }) => getFilterKey(filter)}
        renderRow={renderGroupRow}
        emptyState={roster.length > 0 ? <NoBadges /> : <NoScouts />}
      />
    </Screen>
  );
}
