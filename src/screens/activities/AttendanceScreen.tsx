import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useToday } from '@/context/contexts';
import { findMeetingOn } from '@/domain/activities/meetingAttendance';
import { useCreateLink } from '@/hooks/useLinks';
import { useActivityById } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { ActivityList } from './ActivityList';
import { ScoutAttendanceList } from './ScoutAttendanceList';

const TAB_NAMES = ['all', 'outings', 'scouts'] as const;

export function AttendanceScreen() {
  const createLink = useCreateLink();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('all');
  const meeting = findMeetingOn(useActivityById(), useToday());
  const meetingParams = meeting ? { activityId: meeting.id } : { isMeeting: true };
  return (
    <Screen
      title={t('activities.title')}
      footer={
        <ButtonRow isProportional>
          <Button label={t('activities.add')} onPress={createLink('ActivityForm')} />
          <Button
            variant="primary"
            label={t('activities.meetings.today')}
            onPress={createLink('ActivityForm', meetingParams)}
          />
        </ButtonRow>
      }
    >
      <UnderlineTabs
        tabs={TAB_NAMES.map((value) => ({ value, label: t(`activities.tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'scouts' ? (
        <ScoutAttendanceList />
      ) : (
        <ActivityList key={tabName} includesMeetings={tabName === 'all'} />
      )}
    </Screen>
  );
}
