import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { CalendarDate } from '@/domain/dates';
import { getEighteenthBirthday } from '@/domain/eligibility/ageLimit';
import { getEagleSchedule, type EagleSchedule } from '@/domain/planning/eagleSchedule';
import type { PositionTask } from '@/domain/planning/timedTasks';
import type { ScoutRecords } from '@/domain/records/troop';
import { listFamilyEmails } from '@/domain/scouts/families';
import { getFullName } from '@/domain/scouts/names';
import { formatCurrentRank, formatEarnedOn } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatUnmetPositionTime } from '@/formatting/eligibility';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportRow, ReportSection } from '../report';
import {
  buildElectiveSection,
  buildPalmSection,
  buildSlotSection,
  buildTimedBadgeSection,
} from './eagleBadgeSections';

function buildMilestoneSection(
  records: ScoutRecords,
  { milestones, deadlines }: EagleSchedule,
): ReportSection {
  const rows = milestones.map(({ rank, award, earliestDate }): ReportRow => {
    const row = { label: rank.title, rankCode: rank.code };
    if (award) return { ...row, status: 'earned', detail: formatEarnedOn(award) };

    const deadline = deadlines.find(
      (candidate) => candidate.type === 'rank' && candidate.rank === rank,
    );
    return {
      ...row,
      // The Eagle deadline applies to the requirements before the board of review.
      label: rank.code === 'eagle' && deadline ? t('planning.eagle.eagleRequirements') : rank.title,
      status: rank === getRankProgress(records).nextRank ? 'next' : 'pending',
      detail: earliestDate
        ? t('planning.eagle.earliest', { date: formatDate(earliestDate) })
        : undefined,
      value: deadline && t('planning.eagle.latest', { date: formatDate(deadline.date) }),
    };
  });
  return { title: t('planning.eagle.milestones'), rows };
}

function buildPositionSection({
  rank,
  positionTime,
  isRecorded,
  latestStartDate,
}: PositionTask): ReportSection {
  const row = {
    label:
      positionTime?.position.title ??
      t(`planning.eagle.${isRecorded ? 'noPositionInRank' : 'noPosition'}`),
    detail: positionTime ? formatUnmetPositionTime(positionTime) : undefined,
    value: latestStartDate
      ? t('planning.eagle.startBy', { date: formatDate(latestStartDate) })
      : undefined,
  };
  return { title: t('planning.eagle.position', { rank: rank.title }), rows: [row] };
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
  const schedule = getEagleSchedule(records, today);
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
      buildMilestoneSection(records, schedule),
      ...(schedule.positionTask ? [buildPositionSection(schedule.positionTask)] : []),
      nextRank ? buildTimedBadgeSection(records, context) : buildPalmSection(records),
      buildSlotSection(records),
      buildElectiveSection(records),
    ],
  };
}
