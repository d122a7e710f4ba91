import {
  getAttemptProgress,
  listPartials,
  type BadgeAttempt,
} from '@/domain/badgeRequirements/attempts';
import {
  listRemainingRequirements,
  listUnmetRequirements,
  type EditionProgress,
  type RequirementProgress,
} from '@/domain/badgeRequirements/requirementProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import {
  formatAttemptDetail,
  formatAttemptStatus,
  formatEditionName,
  formatMetCount,
} from '@/formatting/badges';
import { t } from '@/i18n';
import type { ReportRow, ReportSection } from '../report';

/** With more left than this, a report gives the outline instead of every entry. */
const MAX_FULL_ROW_COUNT = 15;

const isPartlyMet = ({ fraction, isMet }: EditionProgress) => fraction > 0 && !isMet;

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

function buildBadgeRow(partial: BadgeAttempt): ReportRow {
  const { badge } = partial;
  const progress = getAttemptProgress(partial);
  return {
    label: badge.name,
    detail: formatAttemptDetail(partial),
    value:
      progress && isPartlyMet(progress) ? formatMetCount(progress) : formatAttemptStatus(partial),
    badgeId: badge.id,
    status: badge.required ? 'required' : 'pending',
  };
}

function buildRemainingSections(partial: BadgeAttempt): ReportSection[] {
  const progress = getAttemptProgress(partial);
  if (!progress || !isPartlyMet(progress)) return [];
  const title = t('badges.requirements.remainingTitle', { badge: partial.badge.name });
  const caption = formatEditionName(partial.editionYear);
  return [{ title, caption, rows: buildRemainingRows(progress) }];
}

/** Returns the list of partials, then what is left of each that has some requirements completed. */
export function buildPartialSections(records: ScoutRecords): ReportSection[] {
  const partials = listPartials(records);
  return [
    { title: t('activities.badgeStart.sectionTitle'), rows: partials.map(buildBadgeRow) },
    ...partials.flatMap(buildRemainingSections),
  ];
}
