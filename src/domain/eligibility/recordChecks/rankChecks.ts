import {
  findRankRequirement,
  RANKS,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { getBadgeProgress } from '../../advancement/badgeProgress';
import {
  findFinalCompletion,
  findRankAward,
  getRankProgress,
  isRankHidden,
} from '../../advancement/rankProgress';
import { addMonths, type CalendarDate } from '../../dates';
import { isExactProvenance } from '../../records/fieldSchemas';
import type { ScoutRecords } from '../../records/troop';
import type { RequirementCompletion } from '../../records/types';
import { getBadgeCounters } from '../badgeCounts';
import { areCountersMet } from '../counters';
import { findPositionTime } from '../positionTime';
import { findTenureDate, getTenureMonthCount } from '../tenure';
import type { IssueSubject, RecordIssue } from './types';

/** A rank whose last requirement has a date that somebody gave. */
export interface DatedRank {
  rank: Rank;
  date: CalendarDate;
  subject: IssueSubject;
}

export function getCompletionSubject({ requirementId }: RequirementCompletion): IssueSubject {
  return { type: 'requirement', id: requirementId };
}

/** Lowest rank first. */
export function listDatedRanks(records: ScoutRecords): DatedRank[] {
  const progress = getRankProgress(records);
  return RANKS.flatMap((rank): DatedRank[] => {
    const row = findFinalCompletion(progress, rank.code);
    if (!row || row.provenance === 'implied') return [];
    const date = findRankAward(progress, rank.code)?.awardedOn ?? row.completedOn;
    const subject: IssueSubject =
      row.provenance === 'estimated' ? { type: 'rank', id: rank.code } : getCompletionSubject(row);
    return [{ rank, date, subject }];
  });
}

function checkRankDate({ rank, date, subject }: DatedRank, lower: DatedRank): RecordIssue[] {
  if (date < lower.date)
    return [
      { type: 'rankOrder', subject, rank, date, lowerRank: lower.rank, lowerDate: lower.date },
    ];
  // The ranks between the two have no date, but their months still had to pass.
  const eligibleOn = RANKS.slice(lower.rank.order, rank.order)
    .map(({ code }) => getTenureMonthCount(code))
    .filter((monthCount) => monthCount > 0)
    .reduce(addMonths, lower.date);
  return date < eligibleOn ? [{ type: 'rankTooSoon', subject, rank, date, eligibleOn }] : [];
}

function findCompletionOfKind(
  records: ScoutRecords,
  rankCode: RankCode,
  kind: Requirement['kind'],
) {
  const requirement = findRankRequirement(rankCode, kind);
  const row = requirement && getRankProgress(records).completionByRequirementId.get(requirement.id);
  return row && { requirement, row, isExact: isExactProvenance(row.provenance) };
}

/** Returns undefined when the records do not measure the months, and null when they fall short. */
function findServedDate(
  records: ScoutRecords,
  requirement: Requirement,
  completedOn: CalendarDate,
): CalendarDate | null | undefined {
  if (isRankHidden(getRankProgress(records), requirement.rankCode)) return null;
  // Many troops record only current positions, so a later term is no evidence about `completedOn`.
  const positionTime =
    requirement.kind === 'position' ? findPositionTime(records, requirement, completedOn) : null;
  if (!positionTime) return findTenureDate(records, requirement.rankCode) ?? undefined;
  return positionTime.status === 'sufficient' ? positionTime.eligibleOn : null;
}

function checkMonthsServed(
  records: ScoutRecords,
  rankCode: RankCode,
  type: 'tenure' | 'position',
): RecordIssue[] {
  const completion = findCompletionOfKind(records, rankCode, type);
  if (!completion?.isExact) return [];
  const date = completion.row.completedOn;
  const eligibleOn = findServedDate(records, completion.requirement, date);
  if (eligibleOn === undefined || (eligibleOn !== null && eligibleOn <= date)) return [];
  return [{ type, subject: getCompletionSubject(completion.row), date, eligibleOn }];
}

/** Counts the badges on the date of the badge requirement, then on that of the board of review. */
function checkBadgeCount(records: ScoutRecords, rankCode: RankCode): RecordIssue[] {
  const requirement = findRankRequirement(rankCode, 'badges');
  const completions = [
    findCompletionOfKind(records, rankCode, 'badges'),
    findCompletionOfKind(records, rankCode, 'board_of_review'),
  ].filter((completion) => completion !== undefined);
  // A backfill asserts the rank alone, so its badges may simply not be recorded.
  if (!requirement || completions[0]?.isExact !== true) return [];
  for (const { row } of completions) {
    const date = row.completedOn;
    const awards = getBadgeProgress(records).awards.filter(({ earnedOn }) => earnedOn <= date);
    const counters = getBadgeCounters(awards, requirement);
    if (!areCountersMet(counters))
      return [{ type: 'badgeCount', subject: getCompletionSubject(row), date, counters }];
  }
  return [];
}

export function listRankIssues(records: ScoutRecords): RecordIssue[] {
  const datedRanks = listDatedRanks(records);
  return [
    ...datedRanks.flatMap((datedRank, index) => {
      const lower = datedRanks[index - 1];
      return lower ? checkRankDate(datedRank, lower) : [];
    }),
    ...RANKS.filter(({ code }) => getTenureMonthCount(code) > 0).flatMap(({ code }) => [
      ...checkMonthsServed(records, code, 'tenure'),
      ...checkBadgeCount(records, code),
      ...checkMonthsServed(records, code, 'position'),
    ]),
  ];
}
