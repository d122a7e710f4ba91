import Tent from 'lucide-react-native/icons/tent';
import { PanelList } from '@/components/layout/PanelList';
import { ActivityRow, getMinActivityRowHeight } from '@/components/scouts/ActivityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { filterByAttendance, listActivities } from '@/domain/activities/attendance';
import { groupBy } from '@/domain/arrays';
import { getFullRoster } from '@/domain/scouts/roster';
import { useCreateLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';

const MIN_TABS_AND_FOOTER_HEIGHT = 120;

/** The troop's activities by year, latest first. */
export function ActivityList({ includesMeetings }: { includesMeetings: boolean }) {
  const createLink = useCreateLink();
  const troop = useTroop();
  const roster = getFullRoster(troop);
  const activities = listActivities(troop.activityById)
    .filter(({ isMeeting }) => includesMeetings || !isMeeting)
    .reverse();
  const activitiesByYear = groupBy(activities, ({ occurredOn }) => occurredOn.slice(0, 4));
  return (
    <PanelList
      sections={[...activitiesByYear].map(([year, data]) => ({ key: year, title: year, data }))}
      getRowKey={({ id }) => id}
      minHeaderHeight={MIN_TABS_AND_FOOTER_HEIGHT}
      minRowHeight={getMinActivityRowHeight}
      renderRow={(activity) => (
        <ActivityRow
          activity={activity}
          attendeeCount={filterByAttendance(roster, activity.id).length}
          onPress={createLink('ActivityForm', { activityId: activity.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={Tent}
          title={includesMeetings ? t('activities.emptyTitle') : t('activities.noOutingsTitle')}
          message={t('activities.emptyMessage')}
        />
      }
    />
  );
}
