import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import { useTranslation } from 'react-i18next';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { ActivityRow } from '@/components/scouts/ActivityRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { countAttendeesByActivityId, listActivities } from '@/domain/activities/attendance';
import { groupBy } from '@/domain/arrays';
import { getFullRoster } from '@/domain/scouts/roster';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useTroop } from '@/hooks/useTroop';

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const troop = useTroop();
  const attendeeCounts = countAttendeesByActivityId(getFullRoster(troop));
  const activitiesByYear = groupBy(
    [...listActivities(troop.activityById)].reverse(),
    ({ occurredOn }) => occurredOn.slice(0, 4),
  );
  const openActivityForm = () => navigation.navigate('ActivityForm');
  return (
    <Screen
      title={t('activities.logTitle')}
      actions={
        <IconButton label={t('activities.add')} icon={Plus} isTinted onPress={openActivityForm} />
      }
    >
      <PanelList
        sections={[...activitiesByYear].map(([year, data]) => ({ key: year, title: year, data }))}
        getRowKey={({ id }) => id}
        renderRow={(activity) => (
          <ActivityRow
            activity={activity}
            attendeeCount={attendeeCounts.get(activity.id) ?? 0}
            onPress={() => navigation.navigate('ActivityForm', { activityId: activity.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Tent}
            title={t('activities.emptyTitle')}
            message={t('activities.emptyMessage')}
          >
            <Button
              variant="primary"
              icon={Plus}
              label={t('activities.add')}
              onPress={openActivityForm}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
