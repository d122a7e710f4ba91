import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import type { RosterFilter } from '@/hooks/useRosterFilter';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { RadioChips } from '../forms/RadioChips';
import { SearchField } from '../forms/SearchField';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { AttendanceFilterChip } from './AttendanceFilterChip';

interface RosterFilterProps {
  filter: RosterFilter;
}

type ChipsProps = Pick<
  RosterFilter,
  'roster' | 'activities' | 'activity' | 'setActivityId' | 'patrols' | 'patrol' | 'setPatrol'
>;

/** The attendance filter and the patrol filter, on one line. */
export function RosterFilterChips({ filter }: RosterFilterProps) {
  const { roster, activities, activity, setActivityId, patrols, patrol, setPatrol } = filter;
  return <Chips {...{ roster, activities, activity, setActivityId, patrols, patrol, setPatrol }} />;
}

/** Memoized, so that a search keystroke does not render the chips. */
const Chips = memo(function Chips({ patrols, patrol, setPatrol, ...attendanceFilter }: ChipsProps) {
  const hasActivities = attendanceFilter.activities.length > 0;
  if (!hasActivities && patrols.length === 0) return null;
  const patrolOptions = [
    { value: null, label: t('common.all') },
    ...patrols.map((name) => ({ value: name, label: name })),
  ];
  return (
    <ChipGroup isScrollable>
      {hasActivities && <AttendanceFilterChip {...attendanceFilter} />}
      {patrols.length > 0 && (
        <RadioChips
          label={t('common.scoutFilter.patrol')}
          options={patrolOptions}
          value={patrol}
          onChange={setPatrol}
        />
      )}
    </ChipGroup>
  );
});

/** Returns a lower bound of the height of `RosterFilterControls`. */
export function getFilterControlsHeight({ patrols }: RosterFilter): number {
  const controlCount = patrols.length > 0 ? 2 : 1;
  return controlCount * (SIZES.touchTarget + SPACING.screen);
}

export function RosterFilterControls({ filter }: RosterFilterProps) {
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
