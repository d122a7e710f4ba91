import { findRequirement, getRankRequirements } from '@/catalogue';
import { getRankProgress } from '../../advancement/rankProgress';
import { compareProvenances, hasExactDate } from '../../reconciliation/fieldOrder';
import { excludeDeleted } from '../../records/edits';
import type { ScoutRecords } from '../../records/troop';
import type { RequirementCompletion } from '../../records/types';

function indexStoredRows(stored: ScoutRecords | undefined) {
  return new Map(
    excludeDeleted(stored?.requirementCompletions ?? []).map((row) => [row.requirementId, row]),
  );
}

/**
 * An inexact date is only an upper bound. It is no difference from a stronger date that satisfies it,
 * or from an equally inexact date, which is capped on read.
 */
export function alignInexactDates(
  rows: RequirementCompletion[],
  stored: ScoutRecords,
): RequirementCompletion[] {
  const storedById = indexStoredRows(stored);
  return rows.map((row) => {
    const storedRow = hasExactDate(row) ? undefined : storedById.get(row.requirementId);
    if (!storedRow) return row;
    const order = compareProvenances(storedRow, row);
    return order === 0 || (order > 0 && storedRow.completedOn <= row.completedOn) ? storedRow : row;
  });
}

/**
 * The app's own export does not say which dates are estimates. A date that this phone shows is the
 * stored row, and another that equals its rank's date is an estimate.
 */
export function restoreEstimates(
  rows: RequirementCompletion[],
  stored: ScoutRecords | undefined,
): RequirementCompletion[] {
  const storedById = indexStoredRows(stored);
  const shownById = stored && getRankProgress(stored).completionByRequirementId;
  const dateById = new Map(rows.map((row) => [row.requirementId, row.completedOn]));
  return rows.map((row) => {
    const { requirementId: id, completedOn } = row;
    if (!hasExactDate(row)) return row;
    if (shownById?.get(id)?.completedOn === completedOn) return storedById.get(id) ?? row;
    const rankCode = findRequirement(id)?.rankCode;
    const lastId = (rankCode && getRankRequirements(rankCode).at(-1)?.id) ?? id;
    const isEstimate = id !== lastId && completedOn === dateById.get(lastId);
    return isEstimate ? { ...row, provenance: 'estimated' } : row;
  });
}
