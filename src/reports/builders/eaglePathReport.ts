import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { CalendarDate } from '@/domain/dates';
import { getEighteenthBirthday, listDeadlines } from '@/domain/planning/eagleDeadlines';
import { listMilestones, type Milestone } from '@/domain/planning/eagleMilestones';
import type { ScoutRecords } from '@/domain/records/troop';
import { listFamilyEmails } from '@/domain/scouts/families';
import { getFullName } from '@/domain/scouts/names';
import { formatCurrentRank } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportRow } from '../report';
import {
  buildElectiveSection,
  buildPalmSection,
  buildSlotSection,
  buildTimedBadgeSection,
} from './eagleBadgeSections';

function buildMilestoneRow(records: ScoutRecords, { rank, isEarned, date }: Milestone): ReportRow {
  const row = { label: rank.title, rankCode: rank.code };
  if (isEarned)
    return {
      ...row,
      status: 'earned',
      detail: t('scoutDetail.ranks.earnedOn', { date: formatDate(date) }),
    };

  const deadline = listDeadlines(records).find(
    (candidate) => candidate.type === 'rank' && candidate.rank === rank,
  );
  return {
    ...row,
    // The Eagle deadline applies to the requirements before the board of review.
    label: rank.code === 'eagle' && deadline ? t('planning.eagle.eagleRequirements') : rank.title,
    status: rank === getRankProgress(records).nextRank ? 'next' : 'pending',
    detail: t('planning.eagle.earliest', { date: formatDate(date) }),
    value: deadline && t('planning.eagle.latest', { date: formatDate(deadline.date) }),
  };
}

function formatEighteenthBirthday(birthDate: CalendarDate | null, today: CalendarDate): string {
  if (birthDate === null) return t('common.ageUnknown');
  const birthday = getEighteenthBirthday(birthDate);
  return t(`planning.eagle.${birthday < today ? 'turnedEighteen' : 'turnsEighteen'}`, {
    date: formatDate(birthday),
  });
}

export function buildEaglePathReport(records: ScoutRecords, context: RuleContext): Report {
  const { today } = context;
  const { currentRank, nextRank } = getRankProgress(records);
  const name = getFullName(records.scout);
  return {
    title: name,
    subtitle: joinDetails(
      formatCurrentRank(currentRank),
      formatEighteenthBirthday(records.scout.birthDate, today),
    ),
    recipients: listFamilyEmails(records.scout),
    subject: t('planning.eagle.subject', { name, date: formatDate(today) }),
    sections: [
      {
        title: t('planning.eagle.milestones'),
        rows: listMilestones(records, today).map((milestone) =>
          buildMilestoneRow(records, milestone),
        ),
      },
      nextRank ? buildTimedBadgeSection(records, context) : buildPalmSection(records),
      buildSlotSection(records),
      buildElectiveSection(records),
    ],
  };
}
