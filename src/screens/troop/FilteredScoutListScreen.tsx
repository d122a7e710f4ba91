import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useStore } from 'zustand';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useToday } from '@/context/contexts';
import type { ScoutRecords } from '@/domain/records/troop';
import { applyFilters, getFilterKey } from '@/domain/scouts/scoutGroups';
import { formatAge, formatScoutRank } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useCreateScoutLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildFilteredScoutsReport, formatFilter } from '@/reports/builders/groupReport';
import { createFilterStore } from '@/store/filterStore';
import { FilterSheet } from './FilterSheet';

export function FilteredScoutListScreen({ route }: RouteProps<'FilteredScoutList'>) {
  const today = useToday();
  const createScoutLink = useCreateScoutLink();
  const [filterStore] = useState(() => createFilterStore(route.params.filter));
  const { filters, addFilter, removeFilter, clearFilters } = useStore(filterStore);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scouts = applyFilters(useActiveRoster(), filters, today);

  function renderScoutRow(records: ScoutRecords) {
    const detail = joinDetails(formatScoutRank(records), formatAge(records.scout.birthDate, today));
    return <ScoutRow records={records} detail={detail} createLink={createScoutLink} />;
  }

  return (
    <Screen
      title={t('troop.filters.title')}
      actions={
        <ReportActions buildReport={() => buildFilteredScoutsReport(scouts, filters, today)} />
      }
    >
      <PanelList
        minHeaderHeight={60}
        header={
          <ChipGroup>
            {filters.map((filter) => (
              <Chip
                key={getFilterKey(filter)}
                label={formatFilter(filter)}
                aria-label={t('troop.filters.remove', { label: formatFilter(filter) })}
                trailingIcon={X}
                isSelected
                onPress={() => removeFilter(filter)}
              />
            ))}
            {scouts.length > 1 && (
              <Chip
                label={t('troop.filters.add')}
                trailingIcon={Plus}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </ChipGroup>
        }
        sections={[
          {
            key: 'scouts',
            title: filters.length > 0 ? t('troop.filters.matches') : t('troop.filters.allScouts'),
            caption: t('common.scoutCount', { count: scouts.length }),
            data: scouts,
          },
        ]}
        getRowKey={({ scout }) => scout.id}
        renderRow={renderScoutRow}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('common.scoutFilter.noMatchTitle')}
            message={t('troop.filters.noMatchMessage')}
          >
            <Button label={t('troop.filters.clear')} onPress={clearFilters} />
          </EmptyState>
        }
      />
      {isSheetOpen && (
        <FilterSheet scouts={scouts} onSelect={addFilter} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
