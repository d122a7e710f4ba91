import { getRankRequirements, type Rank, type Requirement } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import { getLaterDate, type CalendarDate } from '../dates';
import { findPositionTime } from '../eligibility/positionTime';
import {
  findSubjectRankCode,
  isRankDateIssue,
  listRecordIssues,
} from '../eligibility/recordChecks/recordIssues';
import type { RecordIssue } from '../eligibility/recordChecks/types';
import { findPreviousRankDate, findTenureDate } from '../eligibility/tenure';
import type { ScoutRecords } from '../records/troop';
import type { Roster } from '../scouts/roster';
import { compareStrings } from '../text';

export interface ReviewCandidate {
  records: ScoutRecords;
  rank: Rank;
  pendingReview: 'conference' | 'board' | 'conferenceAndBoard';
  /** The date from which everything else is met. It is in the future while time in rank is not. */
  readyOn: CalendarDate;
  /** The incomplete requirements whose months are served by `readyOn`. */
  timedRequirements: Requirement[];
  /** All the scout's failed record checks. */
  issues: RecordIssue[];
}

const isReview = ({ kind }: Requirement) => kind === 'conference' || kind === 'board_of_review';
const isTimed = ({ kind }: Requirement) => kind === 'tenure' || kind === 'position';

function getPendingReview(reviews: readonly Requirement[]): ReviewCandidate['pendingReview'] {
  if (reviews.length > 1) return 'conferenceAndBoard';
  return reviews[0]?.kind === 'conference' ? 'conference' : 'board';
}

/** Returns null for a position that is served neither by `today` nor with the time in rank. */
function findEligibleDate(
  records: ScoutRecords,
  requirement: Requirement,
  today: CalendarDate,
): CalendarDate | null {
  const tenureDate = findTenureDate(records, requirement.rankCode);
  if (requirement.kind === 'tenure' || tenureDate === null) return tenureDate;
  const positionTime = findPositionTime(records, requirement);
  if (positionTime?.status !== 'sufficient') return null;
  return positionTime.eligibleOn <= getLaterDate(today, tenureDate)
    ? positionTime.eligibleOn
    : null;
}

function findReviewCandidate(records: ScoutRecords, today: CalendarDate): ReviewCandidate | null {
  const {
    nextRank: rank,
    incompleteRequirements,
    completionByRequirementId,
  } = getRankProgress(records);
  const reviews = incompleteRequirements.filter(isReview);
  const timedRequirements = incompleteRequirements.filter(isTimed);
  if (!rank || reviews.length === 0) return null;
  if (reviews.length + timedRequirements.length < incompleteRequirements.length) return null;
  const servedDates = timedRequirements.map((requirement) =>
    findEligibleDate(records, requirement, today),
  );
  if (servedDates.includes(null)) return null;

  const completionDates = getRankRequirements(rank.code)
    .filter((requirement) => !isReview(requirement))
    .map(({ id }) => completionByRequirementId.get(id)?.completedOn);
  const readyOn = [
    ...completionDates,
    ...servedDates,
    findPreviousRankDate(records, rank.code),
    findTenureDate(records, rank.code),
  ]
    .filter((date) => typeof date === 'string')
    .reduce(getLaterDate);
  const issues = listRecordIssues(records, today);
  return {
    records,
    rank,
    pendingReview: getPendingReview(reviews),
    readyOn,
    timedRequirements,
    issues,
  };
}

/** Returns the scouts who lack only a conference, a board of review or time, ascending by `readyOn`. */
export function listReviewCandidates(roster: Roster, today: CalendarDate): ReviewCandidate[] {
  return roster
    .flatMap((records) => findReviewCandidate(records, today) ?? [])
    .sort((first, second) => compareStrings(first.readyOn, second.readyOn));
}

/** True when a failed record check contradicts the candidate's readiness for `rank`. */
function hasEligibilityIssue({ records, rank, issues }: ReviewCandidate): boolean {
  const { currentRank } = getRankProgress(records);
  return issues.some(
    (issue) =>
      isRankDateIssue(issue, currentRank) ||
      (issue.type !== 'beforeJoinDate' && findSubjectRankCode(issue.subject) === rank.code),
  );
}

export function groupReviewCandidates(roster: Roster, today: CalendarDate) {
  const groups = groupBy(listReviewCandidates(roster, today), (candidate) => {
    if (candidate.readyOn > today) return 'later';
    if (hasEligibilityIssue(candidate)) return 'flagged';
    return candidate.pendingReview === 'conference' ? 'conference' : 'board';
  });
  return {
    boardCandidates: groups.get('board') ?? [],
    conferenceCandidates: groups.get('conference') ?? [],
    flaggedCandidates: groups.get('flagged') ?? [],
    laterCandidates: groups.get('later') ?? [],
  };
}
