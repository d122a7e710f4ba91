import { flattenTree, getBadgeEdition } from '@/catalogue';
import { findPartial, getAttemptByBadgeId } from '../badgeRequirements/attempts';
import {
  createRequirementCompletion,
  preserveEditions,
} from '../badgeRequirements/requirementChanges';
import {
  computeEditionProgress,
  listUnmetRequirements,
} from '../badgeRequirements/requirementProgress';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import type { BadgeChartSubject, Chart, ChartRow } from './types';

/** The columns are the requirements without children. Each scout with a partial has a row. */
export function createBadgeChart(subject: BadgeChartSubject): Chart {
  const { badgeId, editionYear } = subject;
  const columns = flattenTree(getBadgeEdition(badgeId, editionYear).requirements).filter(
    ({ children }) => children.length === 0,
  );

  function buildRow(records: ScoutRecords): ChartRow {
    const attempt = getAttemptByBadgeId(records).get(badgeId);
    const scoutYear = attempt?.editionYear ?? editionYear;
    const completedIds = new Set(attempt?.completionByRequirementId.keys());
    const progress = computeEditionProgress(getBadgeEdition(badgeId, scoutYear), completedIds);
    const openIds = new Set(listUnmetRequirements(progress).map((node) => node.requirement.id));
    return {
      statuses: columns.map(({ id }) => {
        if (completedIds.has(id)) return 'completed';
        return openIds.has(id) ? 'open' : 'unneeded';
      }),
      completedCount: progress.metCount,
      totalCount: progress.requiredCount,
      isHidden: false,
      otherEditionYear: scoutYear === editionYear ? null : scoutYear,
    };
  }

  return {
    subject,
    columns,
    listScouts: (roster) => roster.filter((records) => findPartial(records, badgeId)),
    getRow: memoizeByReference(buildRow),
    listWarnings: () => [],
    planCompletions(selections, completedOn, now) {
      const fields = { badgeId, completedOn, source: 'group' } as const;
      const badgeRequirementCompletions = selections.flatMap((selection) =>
        selection.columns.map(({ id }) =>
          createRequirementCompletion(selection.records, { ...fields, requirementId: id }, now),
        ),
      );
      const scouts = selections.map(({ records }) => records);
      const badgeStarts = preserveEditions(scouts, badgeRequirementCompletions, now);
      return { changes: { badgeRequirementCompletions, badgeStarts } };
    },
  };
}
