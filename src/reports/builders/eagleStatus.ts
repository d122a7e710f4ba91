import { getRank } from '@/catalogue';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { listNextDeadlines, type ScoutDeadline } from '@/domain/planning/deadlineRisk';
import { getEagleSchedule, type Deadline } from '@/domain/planning/eagleSchedule';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Roster } from '@/domain/scouts/roster';
import { formatDate } from '@/formatting/dates';
import { formatFirstNames } from '@/formatting/scouts';
import { t } from '@/i18n';

export function formatDeadline(deadline: Deadline): string {
  const date = formatDate(deadline.date);
  switch (deadline.type) {
    case 'rank':
      return deadline.rank.code === 'eagle'
        ? t('planning.eagle.deadline.eagleRequirements', { date })
        : t('planning.eagle.deadline.rank', { rank: deadline.rank.title, date });
    case 'undatedRank':
      return t('planning.eagle.deadline.undatedRank', { rank: deadline.rank.title, date });
    case 'positionStart':
      return t(`planning.eagle.deadline.${deadline.isRecorded ? 'positionStart' : 'noPosition'}`, {
        date,
      });
    case 'badgeStart':
      return t('planning.eagle.deadline.badgeStart', { badge: deadline.badge.name, date });
    case 'eagleBoard':
      return t('planning.eagle.deadline.rank', { rank: getRank('eagle').title, date });
  }
}

/** Names the most urgent deadline that a scout can still meet, or else the scouts at risk. */
export function formatAtRiskSummary(
  atRiskDeadlines: readonly ScoutDeadline[],
  roster: Roster,
  today: CalendarDate,
): string {
  const next = atRiskDeadlines.find(
    ({ deadline, isMissed }) => !isMissed && deadline.date >= today,
  );
  if (next)
    return t('planning.notices.atRiskDetail', {
      name: formatFirstNames([next.records], roster),
      deadline: formatDeadline(next.deadline),
    });
  const names = formatFirstNames(
    atRiskDeadlines.map(({ records }) => records),
    roster,
  );
  return atRiskDeadlines.every(({ isMissed }) => isMissed)
    ? t('planning.notices.missedDetail', { names })
    : names;
}

interface EagleStatus {
  title: string;
  message: string;
  isAtRisk: boolean;
}

function getFixedStatus(name: 'eagle' | 'noBirthDate'): EagleStatus {
  return {
    title: t(`planning.eagle.status.${name}Title`),
    message: t(`planning.eagle.status.${name}Message`),
    isAtRisk: false,
  };
}

function getRuleKey(deadline: Deadline) {
  if (deadline.type === 'eagleBoard') return 'boardRule';
  if (deadline.type === 'undatedRank') return 'undatedRankRule';
  return deadline.type === 'positionStart' && !deadline.isRecorded ? 'noPositionRule' : 'ageRule';
}

/** Summarizes one scout's path to Eagle in a title and a message. */
export function getEagleStatus(records: ScoutRecords, today: CalendarDate): EagleStatus {
  if (getRankProgress(records).nextRank === null) return getFixedStatus('eagle');
  const [nextDeadline] = listNextDeadlines([records], today);
  if (!nextDeadline) return getFixedStatus('noBirthDate');
  const { deadline, isAtRisk } = nextDeadline;
  const { missReason, milestones } = getEagleSchedule(records, today);
  if (missReason) {
    const date = formatDate(milestones.at(-1)?.earliestDate ?? today);
    const message = t(`planning.eagle.status.${missReason}`, { date });
    return { title: t('planning.eagle.status.missedTitle'), message, isAtRisk };
  }

  const dayCount = countDaysBetween(today, deadline.date);
  const dayText = t(`planning.eagle.status.${dayCount < 0 ? 'daysAgo' : 'daysAway'}`, {
    count: Math.abs(dayCount),
  });
  const ruleText = t(`planning.eagle.status.${getRuleKey(deadline)}`);
  return { title: formatDeadline(deadline), message: `${dayText} ${ruleText}`, isAtRisk };
}
