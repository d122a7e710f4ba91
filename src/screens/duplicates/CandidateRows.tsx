import UserStar from 'lucide-react-native/icons/user-star';
import { ActivityRow } from '@/components/scouts/ActivityRow';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Tile } from '@/components/ui/Tile';
import { listAttendeeIds } from '@/domain/activities/attendance';
import { excludeDeleted } from '@/domain/records/edits';
import { getActivity, getScoutRecords, type Troop } from '@/domain/records/troop';
import type { PositionTerm } from '@/domain/records/types';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import { formatTermDates } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { formatRecordName } from '@/formatting/records';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { joinDetails, joinLines } from '@/formatting/text';
import { t } from '@/i18n';

interface CandidateRowProps {
  troop: Troop;
  id: string;
  label?: string;
}

function ScoutCandidateRow({ troop, id, label }: CandidateRowProps) {
  const records = getScoutRecords(troop, id);
  const { scout, requirementCompletions, badgesEarned } = records;
  const { birthDate, memberId, archivedOn } = scout;
  const detail = joinLines(
    joinDetails(formatRankAndPatrol(records), archivedOn && t('records.fields.archivedOn')),
    joinDetails(
      t('duplicates.requirementCount', { count: excludeDeleted(requirementCompletions).length }),
      t('common.badgeCount', { count: excludeDeleted(badgesEarned).length }),
    ),
    birthDate && t('common.born', { date: formatDate(birthDate) }),
    memberId && t('common.memberId', { memberId }),
  );
  return (
    <ListRow
      leading={<Tile text={getInitials(scout)} />}
      title={getDisplayName(scout)}
      detail={detail}
      value={label}
    />
  );
}

function ActivityCandidateRow({ troop, id, label }: CandidateRowProps) {
  return (
    <ActivityRow
      activity={getActivity(troop, id)}
      attendeeCount={listAttendeeIds(troop, id).length}
      value={label}
    />
  );
}

export const CANDIDATE_ROW_BY_COLLECTION = {
  scouts: ScoutCandidateRow,
  activities: ActivityCandidateRow,
};

export function TermCandidateRow({ troop, term }: { troop: Troop; term: PositionTerm }) {
  return (
    <MenuRow
      icon={UserStar}
      title={joinDetails(
        getDisplayName(getScoutRecords(troop, term.scoutId).scout),
        formatRecordName('positionTerms', term, troop.activityById),
      )}
      detail={formatTermDates(term)}
    />
  );
}
