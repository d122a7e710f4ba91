import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { RosterFilter } from '@/hooks/useRosterFilter';
import { RadioChips } from '../forms/RadioChips';
import { SearchField } from '../forms/SearchField';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { AttendanceFilterChip } from './AttendanceFilterChip';

interface RosterFilterProps {
  filter: RosterFilter;
}

/** The attendance filter and the patrol filter, on one line. */
export function RosterFilterChips({ filter }: RosterFilterProps) {
  const { t } = useTranslation();
  const hasActivities = filter.activities.length > 0;
  const hasPatrols = filter.patrols.length > 0;
  if (!hasActivities && !hasPatrols) return null;
  const options = [
    { value: null, label: t('common.all') },
    ...filter.patrols.map((patrol) => ({ value: patrol, label: patrol })),
  ];
  return (
    <ChipGroup isScrollable>
      {hasActivities && <AttendanceFilterChip filter={filter} />}
      {hasPatrols && (
        <RadioChips
          label={t('common.scoutFilter.patrol')}
          options={options}
          value={filter.patrol}
          onChange={filter.setPatrol}
        />
      )}
    </ChipGroup>
  );
}

export function RosterFilterControls({ filter }: RosterFilterProps) {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('common.scoutFilter.search', { count: filter.totalCount })}
        query={filter.query}
        onChange={filter.setQuery}
      />
      <RosterFilterChips filter={filter} />
    </>
  );
}

export function NoMatchingScouts({ filter }: RosterFilterProps) {
  const { t } = useTranslation();
  if (filter.archivedMatches.length > 0) return null;
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.scoutFilter.noMatchTitle')}
      message={t('common.scoutFilter.noMatchMessage')}
    >
      <Button label={t('common.scoutFilter.clear')} onPress={filter.clearFilter} />
    </EmptyState>
  );
}
