import { EDITION_YEARS, hasBadgeRequirements, RANKS } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import { getDefaultEditionYear, getPartialsByBadge } from '../badgeRequirements/attempts';
import type { CalendarDate } from '../dates';
import type { Roster } from '../scouts/roster';
import { createBadgeChart } from './badgeChart';
import { createRankChart } from './rankChart';
import type { BadgeChartSubject, Chart, ChartSubject } from './types';

interface ChartOption<Subject = ChartSubject> {
  subject: Subject;
  /** The scouts who are working on the subject. */
  scoutCount: number;
}

export function createChart(subject: ChartSubject): Chart {
  return subject.type === 'rank' ? createRankChart(subject.rankCode) : createBadgeChart(subject);
}

export function getSubjectKey(subject: ChartSubject): string {
  return subject.type === 'rank' ? subject.rankCode : `${subject.badgeId}:${subject.editionYear}`;
}

export function isBadgeSubject(subject: ChartSubject, badgeId: string | undefined): boolean {
  return subject.type === 'badge' && subject.badgeId === badgeId;
}

function listRankOptions(roster: Roster): ChartOption[] {
  const scoutsByNextRank = groupBy(roster, (records) => getRankProgress(records).nextRank);
  return RANKS.map((rank) => ({
    subject: { type: 'rank', rankCode: rank.code },
    scoutCount: scoutsByNextRank.get(rank)?.length ?? 0,
  }));
}

/** Returns one option for each edition of a badge in which a scout has a partial. */
export function listBadgeOptions(roster: Roster): ChartOption<BadgeChartSubject>[] {
  return [...getPartialsByBadge(roster)]
    .filter(([badge]) => hasBadgeRequirements(badge.id))
    .flatMap(([badge, partials]) =>
      EDITION_YEARS.map((editionYear): ChartOption<BadgeChartSubject> => ({
        subject: { type: 'badge', badgeId: badge.id, editionYear },
        scoutCount: partials.filter((partial) => partial.editionYear === editionYear).length,
      })).reverse(),
    )
    .filter(({ scoutCount }) => scoutCount > 0);
}

function findMostCommonSubject(options: ChartOption[]): ChartSubject | undefined {
  return options.sort((first, second) => second.scoutCount - first.scoutCount)[0]?.subject;
}

/** Returns the rank that most of `roster` is working on. */
export function getDefaultRankSubject(roster: Roster): ChartSubject {
  return findMostCommonSubject(listRankOptions(roster)) ?? { type: 'rank', rankCode: 'scout' };
}

/** Returns the edition that most of `roster` is working on, or else the one in effect `today`. */
export function getDefaultBadgeSubject(
  roster: Roster,
  badgeId: string,
  today: CalendarDate,
): ChartSubject {
  const options = listBadgeOptions(roster).filter(({ subject }) =>
    isBadgeSubject(subject, badgeId),
  );
  const editionYear = getDefaultEditionYear(today);
  return findMostCommonSubject(options) ?? { type: 'badge', badgeId, editionYear };
}
