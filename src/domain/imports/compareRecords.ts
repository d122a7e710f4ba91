import { getProvenance } from '../records/fields';
import type { ScoutRecords } from '../records/troop';
import type { VersionedRecord } from '../records/types';
import type { RecordDrafts } from './resolveRecords';

export interface RecordComparison {
  additions: RecordDrafts;
  /** Drafts whose item is already stored, whatever its date. */
  existingCount: number;
  /** Drafts whose item has a tombstone, which an import never replaces. */
  resetCount: number;
}

/** Selects the drafts for which `stored` has neither a record nor a tombstone. */
export function compareRecords(
  drafts: RecordDrafts,
  stored: ScoutRecords | undefined,
): RecordComparison {
  const counts = { existingCount: 0, resetCount: 0 };
  if (!stored) return { additions: drafts, ...counts };

  function selectNewDrafts<Draft>(
    candidates: readonly Draft[],
    storedRows: readonly (NoInfer<Draft> & VersionedRecord)[],
    getItemKey: (draft: Draft) => string,
  ): Draft[] {
    const blockingRows = storedRows.filter(
      (row) => !row.deleted || getProvenance(row) === 'entered',
    );
    const storedRowByKey = new Map(blockingRows.map((row) => [getItemKey(row), row]));
    return candidates.filter((draft) => {
      const storedRow = storedRowByKey.get(getItemKey(draft));
      if (storedRow) counts[storedRow.deleted ? 'resetCount' : 'existingCount'] += 1;
      return !storedRow;
    });
  }

  const storedBadgeById = new Map(stored.badgesEarned.map((row) => [row.badgeId, row]));
  const isEarned = (badgeId: string) => storedBadgeById.get(badgeId)?.deleted === false;
  const isReset = (badgeId: string) => storedBadgeById.get(badgeId)?.deleted === true;

  const additions = {
    requirementCompletions: selectNewDrafts(
      drafts.requirementCompletions,
      stored.requirementCompletions,
      (row) => row.requirementId,
    ),
    badgesEarned: selectNewDrafts(drafts.badgesEarned, stored.badgesEarned, (row) => row.badgeId),
    badgeStarts: selectNewDrafts(
      drafts.badgeStarts.filter((row) => !isEarned(row.badgeId)),
      stored.badgeStarts,
      (row) => row.badgeId,
    ),
    awardSteps: selectNewDrafts(
      drafts.awardSteps.filter((row) => row.awardType === 'rank' || !isReset(row.awardId)),
      stored.awardSteps,
      (row) => `${row.awardType}:${row.awardId}`,
    ),
  };
  return { additions, ...counts };
}
