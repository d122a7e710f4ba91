import type { Position, Requirement } from '@/catalogue';
import { listHeldPositions, type HeldPosition } from '../activities/positionTerms';
import { addDays, addMonths, countDaysBetween, getLaterDate, type CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import { findPreviousRankDate } from './tenure';

export type PositionTime = { position: Position } & (
  | /** The months are served on `eligibleOn`, which is in the future for an ongoing term. */
    { status: 'sufficient'; eligibleOn: CalendarDate }
  | { status: 'interrupted'; firstUnservedDate: CalendarDate; missingDayCount: number }
  | { status: 'notQualifying' }
);

/**
 * The eligible date is the first counted day plus `monthCount`, moved later by the days of any gaps.
 * Overlaps count once, and a term includes its end date. `heldPositions` ascends by start date.
 */
function measureTerms(
  [first, ...others]: [HeldPosition, ...HeldPosition[]],
  rankDate: CalendarDate,
  monthCount: number,
): PositionTime {
  let firstUnservedDate = getLaterDate(first.term.startedOn, rankDate);
  let eligibleOn = addMonths(firstUnservedDate, monthCount);

  for (const { term, position } of [first, ...others]) {
    const gapDayCount = Math.max(0, countDaysBetween(firstUnservedDate, term.startedOn));
    eligibleOn = addDays(eligibleOn, gapDayCount);
    const dayAfterTerm = term.endedOn === null ? eligibleOn : addDays(term.endedOn, 1);
    if (dayAfterTerm >= eligibleOn) return { status: 'sufficient', position, eligibleOn };
    firstUnservedDate = getLaterDate(firstUnservedDate, dayAfterTerm);
  }
  const { position } = others.at(-1) ?? first;
  return {
    status: 'interrupted',
    position,
    firstUnservedDate,
    missingDayCount: countDaysBetween(firstUnservedDate, eligibleOn),
  };
}

/** Returns null when none of `heldPositions` lasts until `rankDate`. */
export function measurePositionTime(
  heldPositions: readonly HeldPosition[],
  { rankCode, targets }: Requirement,
  rankDate: CalendarDate,
): PositionTime | null {
  const positionsInRank = heldPositions.filter(
    ({ term }) => term.endedOn === null || term.endedOn >= rankDate,
  );
  const [first, ...others] = positionsInRank.filter(({ position }) =>
    position.qualifyingRankCodes.includes(rankCode),
  );
  if (first) return measureTerms([first, ...others], rankDate, targets.monthCount);

  const latest = positionsInRank.at(-1);
  return latest ? { status: 'notQualifying', position: latest.position } : null;
}

/**
 * Returns null when no position is recorded for the time since the previous rank. Terms that start
 * after `cutoffDate` are ignored.
 */
export function findPositionTime(
  records: ScoutRecords,
  requirement: Requirement,
  cutoffDate?: CalendarDate,
): PositionTime | null {
  const rankDate = findPreviousRankDate(records, requirement.rankCode);
  if (rankDate === null) return null;
  const heldPositions = listHeldPositions(records).filter(
    ({ term }) => cutoffDate === undefined || term.startedOn <= cutoffDate,
  );
  return measurePositionTime(heldPositions, requirement, rankDate);
}
