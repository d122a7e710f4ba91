import { getAttemptProgress, type BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import {
  listRemainingRequirements,
  listUnmetRequirements,
  type EditionProgress,
  type RequirementProgress,
} from '@/domain/badgeRequirements/requirementProgress';
import { formatAttemptDetail, formatAttemptStatus, formatEditionName } from '@/formatting/badges';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { ReportRow } from '../report';

/** With more left than this, a report gives the outline instead of every entry. */
const MAX_FULL_ROW_COUNT = 15;

function formatRemainingCount({
  requirement,
  children,
  metCount,
  requiredCount,
}: RequirementProgress) {
  if (children.length === 0) return undefined;
  const count = requiredCount - metCount;
  return requirement.choiceCount === null
    ? t('badges.requirements.remainingParts', { count })
    : t('badges.requirements.remainingChoices', { count, optionCount: children.length - metCount });
}

function buildRemainingRows(progress: EditionProgress): ReportRow[] {
  const unmetNodes = listUnmetRequirements(progress);
  const nodes =
    unmetNodes.length > MAX_FULL_ROW_COUNT ? listRemainingRequirements(progress) : unmetNodes;
  return nodes.map((node) => ({
    marker: node.requirement.number,
    label: node.requirement.label,
    detail: formatRemainingCount(node),
    status: 'pending',
  }));
}

/** Returns the badge's row, followed by what is left once any requirement is completed. */
export function buildPartialRows(partial: BadgeAttempt): ReportRow[] {
  const { badge, editionYear } = partial;
  const progress = getAttemptProgress(partial);
  const badgeRow: ReportRow = {
    label: badge.name,
    detail: formatAttemptDetail(partial),
    badgeId: badge.id,
    status: badge.required ? 'required' : 'pending',
  };
  if (!progress) return [badgeRow];
  if (progress.fraction === 0 || progress.isMet)
    return [{ ...badgeRow, value: formatAttemptStatus(partial) }];
  const detail = joinDetails(formatEditionName(editionYear), badgeRow.detail);
  const value = t('reports.individual.incompleteCount', {
    count: progress.requiredCount - progress.metCount,
  });
  return [{ ...badgeRow, detail, value }, ...buildRemainingRows(progress)];
}
