import { EAGLE_SLOTS, MERIT_BADGES, type MeritBadge } from '@/catalogue';
import {
  getBadgeProgress,
  getBadgeStatus,
  type BadgeStatus,
} from '@/domain/advancement/badgeProgress';
import { splitIntoChunks } from '@/domain/arrays';
import { findPartial, getAttemptProgress, listPartials } from '@/domain/badgeRequirements/attempts';
import type { CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatMetCount } from '@/formatting/badges';
import { t } from '@/i18n';

const ALTERNATIVE_SLOTS = EAGLE_SLOTS.filter((slot) => slot.badges.length > 1);
const MANDATORY_BADGES = EAGLE_SLOTS.flatMap(({ badges }) => (badges.length === 1 ? badges : []));

export interface BadgeCellDescriptor {
  badge: MeritBadge;
  status: BadgeStatus;
  earnedOn: CalendarDate | undefined;
  isStarted: boolean;
  /** The extent of the progress ring, and its spoken equivalent. */
  fraction: number | undefined;
  progressText: string | undefined;
}

export type BadgesTabRow =
  | { type: 'sectionHeader'; key: string; title: string; caption: string }
  | { type: 'groupTitle'; key: string; title: string }
  | { type: 'cells'; key: string; cells: readonly BadgeCellDescriptor[] };

/** Returns the rows of the Badges tab, a grid that is `columnCount` badges wide. */
export function listBadgesTabRows(records: ScoutRecords, columnCount: number): BadgesTabRow[] {
  const progress = getBadgeProgress(records);
  const isStarted = (badge: MeritBadge) => findPartial(records, badge.id) !== undefined;
  const earnedElectives = progress.awards
    .map(({ badge }) => badge)
    .filter((badge) => !badge.required);
  const unearnedElectives = MERIT_BADGES.filter(
    (badge) => getBadgeStatus(progress, badge) === 'elective',
  );

  function describeCell(badge: MeritBadge): BadgeCellDescriptor {
    const partial = findPartial(records, badge.id);
    const partialProgress = partial && getAttemptProgress(partial);
    return {
      badge,
      status: getBadgeStatus(progress, badge),
      earnedOn: progress.awardByBadgeId.get(badge.id)?.earnedOn,
      isStarted: partial !== undefined,
      fraction: partialProgress?.fraction,
      progressText: partialProgress?.metCount ? formatMetCount(partialProgress) : undefined,
    };
  }

  function listGroupRows(
    key: string,
    title: string,
    badges: readonly MeritBadge[],
  ): BadgesTabRow[] {
    if (badges.length === 0) return [];
    return [
      { type: 'groupTitle', key, title },
      ...splitIntoChunks(badges.map(describeCell), columnCount).map(
        (cells, rowIndex): BadgesTabRow => ({ type: 'cells', key: `${key}.${rowIndex}`, cells }),
      ),
    ];
  }

  return [
    {
      type: 'sectionHeader',
      key: 'required',
      title: t('scoutDetail.badges.required'),
      caption: t('common.progressCount', {
        completedCount: progress.filledSlotCount,
        totalCount: EAGLE_SLOTS.length,
      }),
    },
    ...ALTERNATIVE_SLOTS.flatMap((slot) =>
      listGroupRows(slot.id, t('scoutDetail.badges.earnOne'), slot.badges),
    ),
    ...listGroupRows('mandatory', t('scoutDetail.badges.earnAll'), MANDATORY_BADGES),
    {
      type: 'sectionHeader',
      key: 'electives',
      title: t('scoutDetail.badges.electives'),
      caption: t('scoutDetail.badges.earnedCount', { count: earnedElectives.length }),
    },
    ...listGroupRows('earned', t('scoutDetail.badges.earned'), earnedElectives),
    ...listGroupRows(
      'started',
      t('activities.badgeStart.groupTitle'),
      unearnedElectives.filter(isStarted),
    ),
    ...listGroupRows(
      'unearned',
      t('scoutDetail.badges.notEarned'),
      unearnedElectives.filter((badge) => badge.active && !isStarted(badge)),
    ),
  ];
}

/** Returns an elective that was earned or started since `previous`, and so has moved up the grid. */
export function findAddedElective(
  previous: ScoutRecords,
  records: ScoutRecords,
): MeritBadge | undefined {
  const startedPartials = listPartials(records).filter(
    ({ badge }) => !findPartial(previous, badge.id),
  );
  return [...getBadgeProgress(records).awards, ...startedPartials]
    .map(({ badge }) => badge)
    .find(({ id, required }) => !required && !getBadgeProgress(previous).awardByBadgeId.has(id));
}
