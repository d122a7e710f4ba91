import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MeetingCountsRow } from '@/components/scouts/MeetingCountsRow';
import { RosterList } from '@/components/scouts/RosterList';
import { EmptyState } from '@/components/ui/EmptyState';
import {
  getMeetingAttendance,
  listMeetings,
  type MeetingCounts,
} from '@/domain/activities/meetingAttendance';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import { formatMeetingCounts } from '@/formatting/activities';
import { useCreateScoutLink } from '@/hooks/useLinks';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useActiveRoster, useActivityById } from '@/hooks/useTroop';
import { t } from '@/i18n';

const renderRow = (records: ScoutRecords) => <ScoutAttendanceRow records={records} />;

export function ScoutAttendanceList() {
  const roster = useActiveRoster();
  const hasMeetings = listMeetings(useActivityById()).length > 0;
  if (hasMeetings) return <RosterList roster={roster} renderRow={renderRow} />;
  return (
    <ScrollBody>
      <EmptyState
        icon={Users}
        title={t('activities.meetings.emptyTitle')}
        message={t('activities.meetings.emptyMessage')}
      />
    </ScrollBody>
  );
}

const ScoutAttendanceRow = memo(function ScoutAttendanceRow({
  records,
}: {
  records: ScoutRecords;
}) {
  const createScoutLink = useCreateScoutLink();
  const { recent, sinceRank } = getMeetingAttendance(records, useRuleContext());
  const formatLine = (period: string, counts: MeetingCounts) =>
    `${period}: ${formatMeetingCounts(counts)}`;
  const lines = [formatLine(t('activities.meetings.recent'), recent)];
  if (sinceRank) {
    const period = t('activities.meetings.sinceRank', { rank: sinceRank.rank.title });
    lines.push(formatLine(period, sinceRank));
  }
  return (
    <MeetingCountsRow
      title={getDisplayName(records.scout)}
      detail={lines.join('\n')}
      counts={recent}
      onPress={createScoutLink(records.scout.id)}
    />
  );
});
