import { findRequirement } from '@/catalogue';
import { getRankProgress, isRankHidden } from '../advancement/rankProgress';
import type { TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import type { ScoutRecords } from '../records/troop';
import type { HistoryEntry } from './types';

/** True when `row` completes a requirement above the next rank of `subject`. */
export function isHiddenCompletion(row: TroopRecord, subject: ScoutRecords | undefined): boolean {
  const requirement = findRequirement(String(getFieldValue(row, 'requirementId')));
  return (
    requirement !== undefined &&
    subject !== undefined &&
    isRankHidden(getRankProgress(subject), requirement.rankCode)
  );
}

export function hasHiddenCompletions(
  { summary }: HistoryEntry,
  subject: ScoutRecords | undefined,
): boolean {
  return summary.type === 'records' && summary.rows.some((row) => isHiddenCompletion(row, subject));
}
