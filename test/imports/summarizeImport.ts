import { findRequirement } from '@/catalogue';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { importLines } from './importText';

function listItemNames(records: ScoutRecords): string[] {
  const { awards, currentRank } = getRankProgress(records);
  const isOfEarnedRank = (id: string) =>
    awards.some(({ rank }) => rank.code === findRequirement(id)?.rankCode);
  return [
    ...(currentRank ? [`${currentRank.code} rank`] : []),
    ...records.requirementCompletions
      .map(({ requirementId }) => requirementId)
      .filter((id) => !isOfEarnedRank(id)),
    ...records.badgesEarned.map(({ badgeId }) => badgeId),
    ...records.badgeStarts.map(({ badgeId }) => `${badgeId} started`),
    ...records.badgeRequirementCompletions.map(({ requirementId }) => requirementId),
  ];
}

/** Imports `lines`, and returns entries such as "Ida: art" and "row 3: absent". */
export async function summarizeImport(...lines: string[]): Promise<string[]> {
  const { troop, skippedRows } = await importLines(...lines);
  return [
    ...getFullRoster(troop).flatMap((records) =>
      listItemNames(records).map((name) => `${records.scout.firstName}: ${name}`),
    ),
    ...skippedRows.map(({ rowNumber, reason }) => `row ${rowNumber}: ${reason}`),
  ];
}
