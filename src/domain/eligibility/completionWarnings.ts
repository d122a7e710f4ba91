import {
  getRank,
  getRankRequirements,
  getRequirement,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { ENTERED, getCompletionDate, type AdvancementItem } from '../advancement/completions';
import { planRankBackfill } from '../advancement/rankBackfill';
import { findRankDate, getRankProgress } from '../advancement/rankProgress';
import { groupBy, indexById } from '../arrays';
import { getLaterDate, type CalendarDate } from '../dates';
import { createRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import { listDatedRanks } from './recordChecks/rankChecks';
import { listCompletionIssues, mergeJoinDateIssues } from './recordChecks/recordIssues';
import type { IssueSubject, RecordIssue } from './recordChecks/types';

export type CompletionWarning =
  | RecordIssue
  | { type: 'rankDate'; rank: Rank; previousDate: CalendarDate; resultingDate: CalendarDate };

const getSubjectKey = ({ type, id }: IssueSubject) => `${type}:${id}`;
const getIssueKey = ({ type, subject }: RecordIssue) => `${type}:${getSubjectKey(subject)}`;

/** Returns the issues of `resultingRecords` that `records` lacks, or that are about `subjects`. */
function listResultingIssues(
  records: ScoutRecords,
  resultingRecords: ScoutRecords,
  subjects: readonly IssueSubject[],
): RecordIssue[] {
  const previousKeys = new Set(listCompletionIssues(records).map(getIssueKey));
  const subjectKeys = new Set(subjects.map(getSubjectKey));
  return mergeJoinDateIssues(
    listCompletionIssues(resultingRecords).filter(
      (issue) =>
        !previousKeys.has(getIssueKey(issue)) || subjectKeys.has(getSubjectKey(issue.subject)),
    ),
  );
}

/** Appends a row for each of `items`, which overrides a stored row on read. The rows are never stored. */
function addDraftCompletions(
  records: ScoutRecords,
  items: readonly AdvancementItem[],
  date: CalendarDate,
): ScoutRecords {
  const draft = createRecord(
    '',
    { ...ENTERED, scoutId: records.scout.id, source: 'individual', dateLog: null } as const,
    '',
  );
  const listIds = (type: AdvancementItem['type']) =>
    items
      .filter((item) => item.type === type && getCompletionDate(records, item) !== date)
      .map(({ id }) => id);
  return {
    ...records,
    requirementCompletions: records.requirementCompletions.concat(
      listIds('requirement').map((requirementId) => ({
        ...draft,
        requirementId,
        completedOn: date,
      })),
    ),
    badgesEarned: records.badgesEarned.concat(
      listIds('badge').map((badgeId) => ({ ...draft, badgeId, earnedOn: date })),
    ),
  };
}

function listRankDateWarnings(
  records: ScoutRecords,
  rank: Rank,
  requirements: readonly Requirement[],
  date: CalendarDate,
): CompletionWarning[] {
  const progress = getRankProgress(records);
  const getSavedDate = ({ id }: Requirement) =>
    progress.completionByRequirementId.get(id)?.completedOn;
  const rankRequirements = getRankRequirements(rank.code);
  const dates = rankRequirements.map((requirement) =>
    requirements.includes(requirement) ? date : getSavedDate(requirement),
  );
  // A rank whose final review is recorded has that date, even while another requirement is missing.
  const previousDate = listDatedRanks(records).find((datedRank) => datedRank.rank === rank)?.date;
  if (!previousDate || !dates.every((value) => value !== undefined)) return [];

  const resultingDate = dates.reduce(getLaterDate);
  return resultingDate === previousDate
    ? []
    : [{ type: 'rankDate', rank, previousDate, resultingDate }];
}

/** Returns the consequences of completing `items` on `date` that the user should check. None blocks. */
export function listCompletionWarnings(
  records: ScoutRecords,
  items: readonly AdvancementItem[],
  date: CalendarDate,
): CompletionWarning[] {
  const requirementsByRank = groupBy(
    items.filter(({ type }) => type === 'requirement').map(({ id }) => getRequirement(id)),
    ({ rankCode }) => getRank(rankCode),
  );
  return [
    ...listResultingIssues(records, addDraftCompletions(records, items, date), items),
    ...[...requirementsByRank].flatMap(([rank, requirements]) =>
      listRankDateWarnings(records, rank, requirements, date),
    ),
  ];
}

/** Returns the date that `rankCode` has after a backfill on `date`, and the record checks that it fails. */
export function previewBackfill(records: ScoutRecords, rankCode: RankCode, date: CalendarDate) {
  // The plan is never stored, so any valid instant serves as its time.
  const plan = planRankBackfill(records, rankCode, date, records.scout.createdAt);
  const rowById = indexById([
    ...records.requirementCompletions,
    ...(plan.changes.requirementCompletions ?? []),
  ]);
  const resultingRecords = { ...records, requirementCompletions: [...rowById.values()] };
  const subjects = listDatedRanks(resultingRecords)
    .filter(({ rank }) => rank.code === rankCode)
    .map(({ subject }) => subject);
  return {
    rankDate: findRankDate(getRankProgress(resultingRecords), rankCode),
    issues: listResultingIssues(records, resultingRecords, subjects),
  };
}
