import { getRank } from '@/catalogue';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { listNextDeadlines } from '@/domain/planning/deadlineRisk';
import { type Deadline } from '@/domain/planning/eagleDeadlines';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';

export function formatDeadline(deadline: Deadline): string {
  const date = formatDate(deadline.date);
  if (deadline.type === 'badgeStart')
    return t('planning.eagle.deadline.badgeStart', { badge: deadline.badge.name, date });
  if (deadline.type === 'eagleBoard')
    return t('planning.eagle.deadline.rank', { rank: getRank('eagle').title, date });
  if (deadline.rank.code === 'eagle')
    return t('planning.eagle.deadline.eagleRequirements', { date });
  return t('planning.eagle.deadline.rank', { rank: deadline.rank.title, date });
}

interface EagleStatus {
  title: string;
  message: string;
  isAtRisk: boolean;
}

function getFixedStatus(name: 'eagle' | 'noBirthDate' | 'missed'): EagleStatus {
  return {
    title: t(`planning.eagle.status.${name}Title`),
    message: t(`planning.eagle.status.${name}Message`),
    isAtRisk: name === 'missed',
  };
}

/** Summarizes one scout's path to Eagle in a title and a message. */
export function getEagleStatus(records: ScoutRecords, today: CalendarDate): EagleStatus {
  if (getRankProgress(records).nextRank === null) return getFixedStatus('eagle');
  const [nextDeadline] = listNextDeadlines([records], today);
  if (!nextDeadline) return getFixedStatus('noBirthDate');
  const { deadline, isAtRisk, isMissed } = nextDeadline;
  if (isMissed) return getFixedStatus('missed');

  const dayCount = countDaysBetween(today, deadline.date);
  const dayText = t(`planning.eagle.status.${dayCount < 0 ? 'daysAgo' : 'daysAway'}`, {
    count: Math.abs(dayCount),
  });
  const ruleText = t(
    `planning.eagle.status.${deadline.type === 'eagleBoard' ? 'boardRule' : 'ageRule'}`,
  );
  return { title: formatDeadline(deadline), message: `${dayText} ${ruleText}`, isAtRisk };
}
