// A backfill records a rank that was earned elsewhere, where only the date of the rank is known.
// Its dates are inexact, so they never replace exact dates on another phone.
import { getRank, getRankRequirements, RANKS, type RankCode } from '@/catalogue';
import type { CalendarDate } from '../dates';
import { createTombstones, reviseRecord, upsertItemRecord } from '../records/edits';
import { isExactProvenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { AwardStep, RequirementCompletion, WritePlan } from '../records/types';
import {
  findFinalCompletion,
  findRankAward,
  getRankProgress,
  listRankCompletions,
} from './rankProgress';

interface BackfillOptions {
  /** Marks the rank as presented, so that it is not listed among the pending awards. */
  isPresented: boolean;
}

const DEFAULT_OPTIONS: BackfillOptions = { isPresented: true };

function isBackfilled({ provenance }: RequirementCompletion | AwardStep): boolean {
  return !isExactProvenance(provenance);
}

function listBackfilledCompletions(
  records: ScoutRecords,
  rankCode: RankCode,
): RequirementCompletion[] {
  return listRankCompletions(getRankProgress(records), rankCode).filter(isBackfilled);
}

/** Unlike `listBackfilledCompletions`, returns the rows as stored, without capped dates. */
export function listStoredBackfill(
  records: ScoutRecords,
  rankCode: RankCode,
): RequirementCompletion[] {
  const ids = new Set(listBackfilledCompletions(records, rankCode).map(({ id }) => id));
  return records.requirementCompletions.filter(({ id }) => ids.has(id));
}

export function hasBackfill(records: ScoutRecords, rankCode: RankCode): boolean {
  return listBackfilledCompletions(records, rankCode).length > 0;
}

/** Returns the date that somebody gave for the backfill of `rankCode`, or null for none. */
export function findBackfillDate(records: ScoutRecords, rankCode: RankCode): CalendarDate | null {
  const rows = [
    findFinalCompletion(getRankProgress(records), rankCode),
    ...listBackfilledCompletions(records, rankCode),
  ];
  return rows.find((row) => row && row.provenance !== 'implied')?.completedOn ?? null;
}

export function findRankPresentation(
  records: ScoutRecords,
  rankCode: RankCode,
): AwardStep | undefined {
  return records.awardSteps.find(
    ({ awardType, awardId, step, deleted }) =>
      awardType === 'rank' && awardId === rankCode && step === 'presentation' && !deleted,
  );
}

/** Returns the initial `isPresented` for `rankCode`, or null when an exact presentation settles it. */
export function getPresentationDefault(records: ScoutRecords, rankCode: RankCode): boolean | null {
  const presentation = findRankPresentation(records, rankCode);
  if (presentation) return isBackfilled(presentation) ? true : null;
  return !listBackfilledCompletions(records, rankCode).some(
    (row) => row.provenance === 'estimated',
  );
}

/** A presentation with an exact date is never changed. */
function listPresentationChanges(
  records: ScoutRecords,
  rankCode: RankCode,
  presentedOn: CalendarDate | null,
  now: string,
): AwardStep[] {
  const presentation = findRankPresentation(records, rankCode);
  if (presentation && !isBackfilled(presentation)) return [];
  if (presentedOn === null)
    return presentation ? createTombstones('awardSteps', [presentation], now) : [];
  const fields = { awardType: 'rank', awardId: rankCode, step: 'presentation' } as const;
  return [
    upsertItemRecord(
      'awardSteps',
      records,
      { ...fields, completedOn: presentedOn, provenance: 'estimated' },
      now,
    ),
  ];
}

function createMissingCompletions(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): RequirementCompletion[] {
  const { completionByRequirementId } = getRankProgress(records);
  return RANKS.slice(0, getRank(rankCode).order)
    .flatMap(({ code }) => getRankRequirements(code))
    .filter(({ id }) => !completionByRequirementId.has(id))
    .map((requirement) =>
      upsertItemRecord(
        'requirementCompletions',
        records,
        {
          requirementId: requirement.id,
          completedOn: date,
          source: 'individual',
          provenance: requirement.rankCode === rankCode ? 'estimated' : 'implied',
          enteredBy: null,
        },
        now,
      ),
    );
}

/**
 * Dates the backfill of `rankCode`, and completes every incomplete requirement through that rank.
 * No completion of another rank changes.
 */
export function planRankBackfill(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
  { isPresented } = DEFAULT_OPTIONS,
): WritePlan {
  const progress = getRankProgress(records);
  const backfill = listStoredBackfill(records, rankCode);
  const finalRow = findFinalCompletion(progress, rankCode);
  // An exact last requirement sets the rank's date. As an entered date, it outranks the file that gave it.
  const isFinalRowMoved =
    finalRow && backfill.length > 0 && !isBackfilled(finalRow) && finalRow.completedOn !== date;
  const movedRows = [...backfill, ...(isFinalRowMoved ? [finalRow] : [])].map((row) =>
    reviseRecord(
      'requirementCompletions',
      row,
      { completedOn: date, provenance: isBackfilled(row) ? 'estimated' : 'entered' },
      now,
    ),
  );
  return {
    changes: {
      requirementCompletions: [
        ...createMissingCompletions(records, rankCode, date, now),
        ...movedRows,
      ],
      awardSteps: listPresentationChanges(records, rankCode, isPresented ? date : null, now),
    },
    summary: {
      type: 'rank',
      operation: findRankAward(progress, rankCode) ? 'change' : 'add',
      rankCode,
    },
  };
}

/** A file's backfill has the source `group`, and holds the rank's date in an exact last requirement. */
function listRemovableCompletions(
  records: ScoutRecords,
  rankCode: RankCode,
): RequirementCompletion[] {
  const backfill = listStoredBackfill(records, rankCode);
  const finalRow = findFinalCompletion(getRankProgress(records), rankCode);
  if (!finalRow || isBackfilled(finalRow)) return backfill;
  const isFromFile = backfill.some(
    (row) =>
      row.source === 'group' &&
      row.provenance === 'estimated' &&
      row.completedOn === finalRow.completedOn,
  );
  return isFromFile ? [...backfill, finalRow] : backfill;
}

/** Deletes the backfills of `rankCode` and every higher rank, with their presentations. */
export function planBackfillRemoval(
  records: ScoutRecords,
  rankCode: RankCode,
  now: string,
): WritePlan {
  const ranks = RANKS.slice(getRank(rankCode).order - 1);
  const completions = ranks.flatMap(({ code }) => listRemovableCompletions(records, code));
  return {
    changes: {
      requirementCompletions: createTombstones('requirementCompletions', completions, now),
      awardSteps: ranks.flatMap(({ code }) => listPresentationChanges(records, code, null, now)),
    },
    summary: { type: 'rank', operation: 'remove', rankCode },
  };
}
