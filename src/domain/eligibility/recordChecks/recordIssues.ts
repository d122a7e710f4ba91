import { CATALOGUE_DATE, findRequirement, getRequirement, type Rank } from '@/catalogue';
import { getBadgeProgress } from '../../advancement/badgeProgress';
import { getRankProgress, isRankHidden } from '../../advancement/rankProgress';
import { getAge, type CalendarDate } from '../../dates';
import { memoizeByReference } from '../../memoize';
import { excludeDeleted } from '../../records/edits';
import { isExactProvenance } from '../../records/fieldSchemas';
import type { ScoutRecords } from '../../records/troop';
import type { Scout } from '../../records/types';
import type { Roster } from '../../scouts/roster';
import { getEighteenthBirthday, listLateEagleRequirements } from '../ageLimit';
import { getCompletionSubject, listDatedRanks, listRankIssues } from './rankChecks';
import type { IssueSubject, RecordIssue } from './types';

const MIN_AGE = 10;
const MAX_AGE = 21;

const getBadgeSubject = (id: string): IssueSubject => ({ type: 'badge', id });

function checkAgeLimit(records: ScoutRecords): RecordIssue[] {
  const { birthDate } = records.scout;
  if (birthDate === null) return [];
  return listLateEagleRequirements(records).map(({ id }) => ({
    type: 'afterAgeLimit',
    subject: { type: 'requirement', id },
    birthday: getEighteenthBirthday(birthDate),
  }));
}

function checkJoinDate(records: ScoutRecords): RecordIssue[] {
  const { joinDate } = records.scout;
  if (joinDate === null) return [];
  const requirements = [...getRankProgress(records).completionByRequirementId.values()]
    .filter((row) => row.completedOn < joinDate && isExactProvenance(row.provenance))
    .filter((row) => findRequirement(row.requirementId))
    .map((row) => ({ subject: getCompletionSubject(row), date: row.completedOn }));
  const ranks = listDatedRanks(records).filter(
    ({ subject, date }) => date < joinDate && subject.type === 'rank',
  );
  const badges = getBadgeProgress(records)
    .awards.filter(({ earnedOn }) => earnedOn < joinDate)
    .map(({ badge, earnedOn }) => ({ subject: getBadgeSubject(badge.id), date: earnedOn }));
  return [...ranks, ...requirements, ...badges].map(({ subject, date }) => ({
    type: 'beforeJoinDate',
    subject,
    date,
    joinDate,
  }));
}

function checkBadgeStarts(records: ScoutRecords): RecordIssue[] {
  return excludeDeleted(records.badgeStarts).flatMap(({ badgeId, startedOn }): RecordIssue[] => {
    const date = getBadgeProgress(records).awardByBadgeId.get(badgeId)?.earnedOn;
    if (date === undefined || startedOn === null || date >= startedOn) return [];
    return [{ type: 'beforeBadgeStart', subject: getBadgeSubject(badgeId), date, startedOn }];
  });
}

/** The catalogue has no discontinuation dates; each is at the latest `CATALOGUE_DATE`. */
function checkDiscontinuedBadges(records: ScoutRecords): RecordIssue[] {
  return getBadgeProgress(records)
    .awards.filter(({ badge, earnedOn }) => !badge.active && earnedOn >= CATALOGUE_DATE)
    .map(({ badge, earnedOn }) => ({
      type: 'discontinuedBadge',
      subject: getBadgeSubject(badge.id),
      date: earnedOn,
    }));
}

function checkAge({ birthDate, archivedOn }: Scout, today: CalendarDate): RecordIssue[] {
  const age = archivedOn === null ? getAge(birthDate, today) : null;
  if (age === null || (age >= MIN_AGE && age <= MAX_AGE)) return [];
  return [{ type: 'age', subject: { type: 'profile', id: 'birthDate' }, age }];
}

/** One issue for each contradictory completion, hidden completions included. */
export const listCompletionIssues = memoizeByReference(
  (records: ScoutRecords): readonly RecordIssue[] => [
    ...listRankIssues(records),
    ...checkAgeLimit(records),
    ...checkJoinDate(records),
    ...checkBadgeStarts(records),
    ...checkDiscontinuedBadges(records),
  ],
);

/** Replaces several `beforeJoinDate` issues with one issue about the join date, their likely cause. */
export function mergeJoinDateIssues(issues: readonly RecordIssue[]): RecordIssue[] {
  const joinDateIssues = issues.filter((issue) => issue.type === 'beforeJoinDate');
  const joinDate = joinDateIssues[1]?.joinDate;
  if (joinDate === undefined) return [...issues];
  return [
    ...issues.filter(({ type }) => type !== 'beforeJoinDate'),
    {
      type: 'manyBeforeJoinDate',
      subject: { type: 'profile', id: 'joinDate' },
      completionCount: joinDateIssues.length,
      joinDate,
    },
  ];
}

export function isRankDateIssue(issue: RecordIssue, rank: Rank | null): boolean {
  return (issue.type === 'rankOrder' || issue.type === 'rankTooSoon') && issue.rank === rank;
}

export function findSubjectRankCode(subject: IssueSubject) {
  if (subject.type === 'rank') return subject.id;
  return subject.type === 'requirement' ? getRequirement(subject.id).rankCode : null;
}

/** Returns the scout's failed record checks, except those about hidden completions. */
export function listRecordIssues(records: ScoutRecords, today: CalendarDate): RecordIssue[] {
  const visibleIssues = listCompletionIssues(records).filter(({ subject }) => {
    const rankCode = findSubjectRankCode(subject);
    return rankCode === null || !isRankHidden(getRankProgress(records), rankCode);
  });
  return [...checkAge(records.scout, today), ...mergeJoinDateIssues(visibleIssues)];
}

/** Returns the scouts of `roster` that fail a record check, each with the issues. */
export function listScoutsWithIssues(roster: Roster, today: CalendarDate) {
  return roster
    .map((records) => ({ records, issues: listRecordIssues(records, today) }))
    .filter(({ issues }) => issues.length > 0);
}
