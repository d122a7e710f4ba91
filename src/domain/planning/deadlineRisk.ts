import { addDays, type CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import type { Roster } from '../scouts/roster';
import { compareStrings } from '../text';
import { getEagleSchedule, type Deadline } from './eagleSchedule';

const AT_RISK_DAY_COUNT = 90;

export interface ScoutDeadline {
  records: ScoutRecords;
  deadline: Deadline;
  isAtRisk: boolean;
  /** True when Eagle can no longer be finished before the 18th birthday. It implies `isAtRisk`. */
  isMissed: boolean;
}

/** Returns each scout's earliest deadline, ascending by date. Scouts without one are omitted. */
export function listNextDeadlines(roster: Roster, today: CalendarDate): ScoutDeadline[] {
  const atRiskCutoffDate = addDays(today, AT_RISK_DAY_COUNT);
  return roster
    .flatMap((records) => {
      const { deadlines, missReason } = getEagleSchedule(records, today);
      const [deadline] = deadlines;
      if (!deadline) return [];
      const isMissed = missReason !== null;
      return {
        records,
        deadline,
        isMissed,
        isAtRisk: isMissed || deadline.date <= atRiskCutoffDate,
      };
    })
    .sort((first, second) => compareStrings(first.deadline.date, second.deadline.date));
}

export function listAtRiskDeadlines(roster: Roster, today: CalendarDate): ScoutDeadline[] {
  return listNextDeadlines(roster, today).filter(({ isAtRisk }) => isAtRisk);
}
