import { MeetingCountsRow } from '@/components/scouts/MeetingCountsRow';
import { Panel } from '@/components/ui/Panel';
import { getMeetingAttendance, listMeetings } from '@/domain/activities/meetingAttendance';
import type { ScoutRecords } from '@/domain/records/troop';
import { useRuleContext } from '@/hooks/useRuleContext';
import { t } from '@/i18n';

export function MeetingAttendancePanel({ records }: { records: ScoutRecords }) {
  const ruleContext = useRuleContext();
  if (listMeetings(ruleContext.activityById).length === 0) return null;
  const { recent, sinceRank } = getMeetingAttendance(records, ruleContext);
  return (
    <Panel>
      <MeetingCountsRow title={t('activities.meetings.recent')} counts={recent} />
      {sinceRank && (
        <MeetingCountsRow
          title={t('activities.meetings.sinceRank', { rank: sinceRank.rank.title })}
          counts={sinceRank}
        />
      )}
    </Panel>
  );
}
