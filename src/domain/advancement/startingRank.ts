// The starting rank is the backfill that the Scout Form edits.
import { getRank, RANKS, type Rank, type RankCode } from '@/catalogue';
import type { CalendarDate } from '../dates';
import { reviseRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { Changes, RequirementCompletion, WritePlan } from '../records/types';
import {
  getPresentationDefault,
  hasBackfill,
  listStoredBackfill,
  planBackfillRemoval,
  planRankBackfill,
} from './rankBackfill';

/** Returns the highest backfilled rank, also when a reset keeps the scout from holding it. */
export function findStartingRank(records: ScoutRecords): Rank | undefined {
  return RANKS.filter(({ code }) => hasBackfill(records, code)).at(-1);
}

/** A starting rank that is corrected upward, to a date no later than its own, never had that date. */
function clearMistakenRankDate(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): RequirementCompletion[] {
  const startingRank = findStartingRank(records);
  if (!startingRank || startingRank.order >= getRank(rankCode).order) return [];
  return listStoredBackfill(records, startingRank.code)
    .filter(({ completedOn }) => completedOn >= date)
    .map((row) => reviseRecord('requirementCompletions', row, { provenance: 'implied' }, now));
}

/** Backfills `rankCode` in place of the starting rank, and removes the backfills of higher ranks. */
export function planStartingRank(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): WritePlan {
  const isPresented = getPresentationDefault(records, rankCode) ?? true;
  const backfill = planRankBackfill(records, rankCode, date, now, { isPresented });
  const higherRank = RANKS[getRank(rankCode).order];
  const changeSets: Changes[] = [
    backfill.changes,
    { requirementCompletions: clearMistakenRankDate(records, rankCode, date, now) },
    higherRank ? planBackfillRemoval(records, higherRank.code, now).changes : {},
  ];
  return {
    ...backfill,
    changes: {
      requirementCompletions: changeSets.flatMap((changes) => changes.requirementCompletions ?? []),
      awardSteps: changeSets.flatMap((changes) => changes.awardSteps ?? []),
    },
  };
}
