import type { MeritBadge, Rank } from '@/catalogue';
import { listHeldPositions } from '@/domain/activities/positionTerms';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Activity, PositionTerm } from '@/domain/records/types';
import { compareStrings } from '@/domain/text';
import { t } from '@/i18n';

type TimelineRow = { key: string; date: CalendarDate } & (
  | { type: 'activity'; activity: Activity }
  | { type: 'badge'; badge: MeritBadge }
  | { type: 'rank'; rank: Rank }
);

export type ActivityPanelRow =
  | TimelineRow
  | { type: 'position'; key: string; term: PositionTerm; title: string }
  | { type: 'addPosition' | 'addActivity'; key: string };

export type ActivityTabRow =
  ActivityPanelRow | { type: 'sectionHeader'; key: string; title: string };

/** Activities, dated ranks and badges together, latest first. */
function listTimelineRows(records: ScoutRecords, activities: readonly Activity[]): TimelineRow[] {
  return [
    ...activities.map((activity): TimelineRow => ({
      type: 'activity',
      key: activity.id,
      date: activity.occurredOn,
      activity,
    })),
    ...getBadgeProgress(records).awards.map(({ badge, earnedOn }): TimelineRow => ({
      type: 'badge',
      key: badge.id,
      date: earnedOn,
      badge,
    })),
    ...getRankProgress(records)
      .awards.filter(({ dateStatus }) => dateStatus !== 'unknown')
      .map(({ rank, awardedOn }): TimelineRow => ({
        type: 'rank',
        key: rank.code,
        date: awardedOn,
        rank,
      })),
  ]
    .sort((first, second) => compareStrings(first.date, second.date))
    .reverse();
}

/** Returns the rows of the Activity tab. `activities` are those that the scout attended. */
export function listActivityTabRows(
  records: ScoutRecords,
  activities: readonly Activity[],
): ActivityTabRow[] {
  const positionRows = listHeldPositions(records).map(({ term, position }): ActivityTabRow => ({
    type: 'position',
    key: term.id,
    term,
    title: position.title,
  }));
  const rows: ActivityTabRow[] = [
    { type: 'sectionHeader', key: 'positions', title: t('activities.position.sectionTitle') },
    ...positionRows.reverse(),
    { type: 'addPosition', key: 'addPosition' },
    { type: 'sectionHeader', key: 'timeline', title: t('activities.timeline') },
    { type: 'addActivity', key: 'addActivity' },
    ...listTimelineRows(records, activities),
  ];
  return rows.map((row) =>
    row.type === 'sectionHeader' ? row : { ...row, panelPosition: 'following' },
  );
}
