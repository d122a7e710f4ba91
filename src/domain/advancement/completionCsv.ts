import { unparse } from 'papaparse';
import { findBadge, findRequirement } from '@/catalogue';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import { getFullRoster } from '../scouts/roster';
import { compareStrings } from '../text';
import { getRankProgress } from './rankProgress';

const COMPLETION_CSV_COLUMNS = [
  'scout_id',
  'first_name',
  'last_name',
  'item_type',
  'item_id',
  'item_name',
  'date',
] as const;

/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell that matches this pattern, unless an apostrophe precedes it. */
export const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

function listCsvRows(records: ScoutRecords): string[][] {
  const { scout, badgesEarned } = records;
  const requirements = [...getRankProgress(records).completionByRequirementId.values()].map(
    ({ requirementId: id, completedOn: date, provenance }) => ({
      type: 'requirement',
      id,
      name: findRequirement(id)?.label,
      // An implied date is only an upper bound.
      date: provenance === 'implied' ? '' : date,
    }),
  );
  const badges = excludeDeleted(badgesEarned).map(({ badgeId: id, earnedOn: date }) => ({
    type: 'badge',
    id,
    name: findBadge(id)?.name,
    date,
  }));
  return [...requirements, ...badges]
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) || compareStrings(first.id, second.id),
    )
    .map(({ type, id, name, date }) => [
      scout.id,
      scout.firstName,
      scout.lastName ?? '',
      type,
      id,
      name ?? id,
      date,
    ]);
}

/** One row per completion, including hidden completions and those of archived scouts. */
export function createCompletionCsv(troop: Troop): string {
  const rows = [[...COMPLETION_CSV_COLUMNS], ...getFullRoster(troop).flatMap(listCsvRows)];
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PREFIX_PATTERN });
}
