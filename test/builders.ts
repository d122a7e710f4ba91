import { randomUUID } from 'node:crypto';
import { getRank, getRankRequirements, RANKS, type RankCode } from '@/catalogue';
import { listIncompleteItems } from '@/domain/advancement/bulkCompletions';
import { planCompletion } from '@/domain/advancement/completions';
import { planRankBackfill } from '@/domain/advancement/rankBackfill';
import type { CalendarDate } from '@/domain/dates';
import {
  applyChanges,
  createScoutRecords,
  EMPTY_TROOP,
  flattenRecords,
  type ScoutRecords,
  type Troop,
} from '@/domain/records/troop';
import type { Activity, Scout, WritePlan } from '@/domain/records/types';
import { createScout } from '@/domain/scouts/scoutChanges';

/** 19:30 local time on `TODAY`, when the UTC date is already the next day. */
export const NOW = '2027-01-10T03:30:00.000Z';
export const TODAY = '2027-01-09';

export interface ScoutOptions extends Partial<Scout> {
  /** Enters every requirement of each rank, and of any unlisted rank below it, on the date. */
  ranks?: Partial<Record<RankCode, CalendarDate>>;
  /** Like `ranks`, with the inexact dates of "Rank already earned". No rank is marked presented. */
  backfilledRanks?: Partial<Record<RankCode, CalendarDate>>;
  requirements?: Record<string, CalendarDate>;
  badges?: Record<string, CalendarDate>;
}

/** Enters each incomplete requirement through `rankCode`, as the completion sheet does. */
function planRankCompletions(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
): WritePlan {
  const items = RANKS.slice(0, getRank(rankCode).order)
    .flatMap(({ code }) => getRankRequirements(code))
    .map(({ id }) => ({ type: 'requirement' as const, id }));
  const requirementCompletions = listIncompleteItems(records, items).flatMap(
    (item) => planCompletion(records, item, date, NOW).changes.requirementCompletions ?? [],
  );
  return { changes: { requirementCompletions } };
}

export function buildScout({
  ranks = {},
  backfilledRanks = {},
  requirements = {},
  badges = {},
  ...fields
}: ScoutOptions = {}): ScoutRecords {
  let records = createScoutRecords(
    createScout({ id: randomUUID(), firstName: 'Maya', ...fields }, NOW),
  );
  for (const { code } of RANKS) {
    const date = ranks[code];
    if (date) records = applyPlan(records, planRankCompletions(records, code, date));
    const backfillDate = backfilledRanks[code];
    if (backfillDate)
      records = applyPlan(records, planRankBackfill(records, code, backfillDate, NOW));
  }
  for (const [id, date] of Object.entries(requirements)) {
    records = applyPlan(records, planCompletion(records, { type: 'requirement', id }, date, NOW));
  }
  for (const [id, date] of Object.entries(badges)) {
    records = applyPlan(records, planCompletion(records, { type: 'badge', id }, date, NOW));
  }
  return { ...records, awardSteps: [] };
}

export function applyPlan(records: ScoutRecords, { changes }: WritePlan): ScoutRecords {
  return (
    applyChanges(buildTroop([records]), changes).recordsByScoutId.get(records.scout.id) ?? records
  );
}

export function buildTroop(
  scouts: readonly ScoutRecords[],
  activities: readonly Activity[] = [],
): Troop {
  return applyChanges(EMPTY_TROOP, flattenRecords(scouts, activities));
}

/** Maps each of `ids` to `date`, for `ScoutOptions.requirements` and `ScoutOptions.badges`. */
export function mapIdsToDate(
  ids: readonly string[],
  date: CalendarDate,
): Record<string, CalendarDate> {
  return Object.fromEntries(ids.map((id) => [id, date]));
}
