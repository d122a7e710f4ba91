import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { RosterFilter } from '@/hooks/useRosterFilter';
import { RadioChips } from '../forms/RadioChips';
import { SearchField } from '../forms/SearchField';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface RosterFilterProps {
  filter: RosterFilter;
}

export function PatrolChips({ filter }: RosterFilterProps) {
  const { t } = useTranslation();
  if (filter.patrols.length === 0) return null;
  const options = [
    { value: null, label: t('common.all') },
    ...filter.patrols.map((patrol) => ({ value: patrol, label: patrol })),
  ];
  return (
    <RadioChips
      label={t('common.scoutFilter.patrol')}
      options={options}
      value={filter.patrol}
      onChange={filter.setPatrol}
      isScrollable
    />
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
      <PatrolChips filter={filter} />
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
