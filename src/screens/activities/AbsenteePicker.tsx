import { useMemo } from 'react';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import type { NonAttendee } from '@/domain/activities/patrolAbsences';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { formatScoutRank } from '@/formatting/scouts';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';

/** The state of the step in which the user confirms who missed a patrol's meeting. */
export interface AbsenceReview {
  patrol: string;
  /** The members who did not come. */
  nonAttendees: readonly NonAttendee[];
  selection: SelectionStore;
}

const getSortOrder = ({ isUncertain, isAbsent }: NonAttendee) =>
  isUncertain ? 0 : 2 - Number(isAbsent);

/** Lists the scouts who have moved first, and then the patrol's other absentees. */
export function AbsenteePicker({ patrol, nonAttendees, selection }: AbsenceReview) {
  const { roster, formatDetail } = useMemo(() => {
    const moveByRecords = new Map(
      nonAttendees.map(({ records, laterMoves }) => [records, laterMoves[0]]),
    );
    return {
      roster: [...nonAttendees]
        .sort((first, second) => getSortOrder(first) - getSortOrder(second))
        .map(({ records }) => records),
      formatDetail: (records: ScoutRecords) => {
        const move = moveByRecords.get(records);
        if (!move) return formatScoutRank(records);
        const date = formatDate(move.movedOn);
        return move.formerPatrol === null
          ? t('activities.absences.assigned', { date })
          : t('activities.absences.moved', { patrol: move.formerPatrol, date });
      },
    };
  }, [nonAttendees]);
  return (
    <ScoutPicker
      roster={roster}
      selection={selection}
      prompt={t('activities.absences.prompt', { patrol })}
      formatDetail={formatDetail}
      formatSummary={(count) => t('activities.absences.count', { count })}
    />
  );
}
