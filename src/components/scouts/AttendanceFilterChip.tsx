import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { filterByAttendance } from '@/domain/activities/attendance';
import { formatMonthAndDay } from '@/formatting/dates';
import type { RosterFilter } from '@/hooks/useRosterFilter';
import { t } from '@/i18n';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { ActivityRow } from './ActivityRow';

const INITIAL_ROW_COUNT = 5;

type AttendanceFilter = Pick<RosterFilter, 'roster' | 'activities' | 'activity' | 'setActivityId'>;

/** Restricts a list to the attendees of one meeting or outing, or removes that restriction. */
export function AttendanceFilterChip(filter: AttendanceFilter) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { activity } = filter;
  return (
    <>
      {activity ? (
        <Chip
          label={t('activities.filter.active', { date: formatMonthAndDay(activity.occurredOn) })}
          aria-label={t('activities.filter.remove', { name: activity.name })}
          trailingIcon={X}
          isSelected
          onPress={() => filter.setActivityId(null)}
        />
      ) : (
        <Chip
          label={t('activities.filter.label')}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <ActivitySheet filter={filter} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ActivitySheet({ filter, onClose }: { filter: AttendanceFilter; onClose: () => void }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function selectActivity(activityId: string) {
    filter.setActivityId(activityId);
    onClose();
  }

  return (
    <Sheet title={t('activities.filter.title')} onClose={onClose}>
      <Panel>
        {filter.activities
          .slice(-rowCount)
          .reverse()
          .map((activity) => (
            <ActivityRow
              key={activity.id}
              activity={activity}
              attendeeCount={filterByAttendance(filter.roster, activity.id).length}
              onPress={() => selectActivity(activity.id)}
            />
          ))}
      </Panel>
      {filter.activities.length > rowCount && (
        <Button
          label={t('activities.filter.showEarlier')}
          onPress={() => setRowCount(rowCount * 2)}
        />
      )}
    </Sheet>
  );
}
