// A backfill records a rank that was earned elsewhere, where only the date of the rank is known.
// Its dates are inexact, so they never replace exact dates on another phone.
import { getRank, getRankRequirements, RANKS, type RankCode } from '@/catalogue';
import { getLaterDate, type CalendarDate } from '../dates';
import { createTombstones, reviseRecord, upsertItemRecord } from '../records/edits';
import { isExactProvenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { AwardStep, RequirementCompletion, WritePlan } from '../records/types';
import { findRankAward, getRankProgress } from './rankProgress';

function isBackfilled({ provenance }: RequirementCompletion | AwardStep): boolean {
  return !isExactProvenance(provenance);
}

function listRankCodesThrough(rankCode: RankCode): RankCode[] {
  return RANKS.slice(0, getRank(rankCode).order).map((rank) => rank.code);
}

function listRankCompletions(records: ScoutRecords, rankCode: RankCode): RequirementCompletion[] {
  const { completionByRequirementId } = getRankProgress(records);
  return getRankRequirements(rankCode).flatMap(({ id }) => completionByRequirementId.get(id) ?? []);
}

/** Completes every incomplete requirement through `rankCode` on `date`, and marks those ranks presented. */
export function planRankBackfill(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): WritePlan {
  const progress = getRankProgress(records);
  const unearnedRankCodes = listRankCodesThrough(rankCode).filter(
    (code) => !findRankAward(progress, code),
  );
  const getProvenance = (code: RankCode) => (code === rankCode ? 'estimated' : 'implied');
  const requirementCompletions = unearnedRankCodes
    .flatMap(getRankRequirements)
    .filter(({ id }) => !progress.completionByRequirementId.has(id))
    .map((requirement) =>
      upsertItemRecord(
        'requirementCompletions',
        records,
        {
          requirementId: requirement.id,
          completedOn: date,
          source: 'individual',
          provenance: getProvenance(requirement.rankCode),
          enteredBy: null,
        },
        now,
      ),
    );
  const awardSteps = unearnedRankCodes.map((awardId) =>
    upsertItemRecord(
      'awardSteps',
      records,
      {
        awardType: 'rank',
        awardId,
        step: 'presentation',
        completedOn: date,
        provenance: getProvenance(awardId),
      },
      now,
    ),
  );
  return {
    changes: { requirementCompletions, awardSteps },
    summary: { type: 'rank', operation: 'add', rankCode },
  };
}

/** Returns the latest date among the backfilled completions of `rankCode`, or null for none. */
export function findBackfillDate(records: ScoutRecords, rankCode: RankCode): CalendarDate | null {
  const dates = listRankCompletions(records, rankCode)
    .filter(isBackfilled)
    .map((row) => row.completedOn);
  return dates.length > 0 ? dates.reduce(getLaterDate) : null;
}

/**
 * Moves the backfilled completions of `rankCode` to `date`. Backfilled completions of lower ranks
 * move too when they share the previous date or would otherwise be later than `date`.
 */
export function planBackfillDateChange(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): WritePlan {
  const previousDate = findBackfillDate(records, rankCode);
  const requirementCompletions = listRankCodesThrough(rankCode).flatMap((code) =>
    listRankCompletions(records, code)
      .filter((row) => isBackfilled(row) && row.completedOn !== date)
      .filter(
        ({ completedOn }) =>
          code === rankCode || completedOn === previousDate || completedOn > date,
      )
      .map((row) => reviseRecord('requirementCompletions', row, { completedOn: date }, now)),
  );
  return {
    changes: { requirementCompletions },
    summary: { type: 'rank', operation: 'change', rankCode },
  };
}

/** Deletes the backfilled completions of `rankCode` and every higher rank, with their presentations. */
export function planBackfillRemoval(
  records: ScoutRecords,
  rankCode: RankCode,
  now: string,
): WritePlan {
  const ranks = RANKS.slice(getRank(rankCode).order - 1);
  const completions = ranks
    .flatMap(({ code }) => listRankCompletions(records, code))
    .filter(isBackfilled);
  const awardSteps = records.awardSteps.filter(
    (row) => isBackfilled(row) && ranks.some(({ code }) => code === row.awardId),
  );
  return {
    changes: {
      requirementCompletions: createTombstones('requirementCompletions', completions, now),
      awardSteps: createTombstones('awardSteps', awardSteps, now),
    },
    summary: { type: 'rank', operation: 'remove', rankCode },
  };
}

/** Returns the rank date after a backfill on `date`: an individual completion may be later. */
export function getRankDateAfterBackfill(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
): CalendarDate {
  return listRankCompletions(records, rankCode)
    .filter((row) => !isBackfilled(row))
    .map((row) => row.completedOn)
    .reduce(getLaterDate, date);
}
