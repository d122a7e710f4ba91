import { getRankRequirements, type Rank, type Requirement } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import { getLaterDate, type CalendarDate } from '../dates';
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
}

const isReview = ({ kind }: Requirement) => kind === 'conference' || kind === 'board_of_review';

function getPendingReview(
  incompleteRequirements: readonly Requirement[],
): ReviewCandidate['pendingReview'] {
  if (incompleteRequirements.length > 1) return 'conferenceAndBoard';
  return incompleteRequirements[0]?.kind === 'conference' ? 'conference' : 'board';
}

function findReviewCandidate(records: ScoutRecords): ReviewCandidate | null {
  const {
    nextRank: rank,
    incompleteRequirements,
    completionByRequirementId,
  } = getRankProgress(records);
  if (!rank || !incompleteRequirements.every(isReview)) return null;
  const completionDates = getRankRequirements(rank.code)
    .filter((requirement) => !isReview(requirement))
    .map(({ id }) => completionByRequirementId.get(id)?.completedOn);
  const readyOn = [
    ...completionDates,
    findPreviousRankDate(records, rank.code),
    findTenureDate(records, rank.code),
  ]
    .filter((date) => typeof date === 'string')
    .reduce(getLaterDate);
  return { records, rank, pendingReview: getPendingReview(incompleteRequirements), readyOn };
}

/** Returns the scouts who lack only a conference or a board of review, ascending by `readyOn`. */
export function listReviewCandidates(roster: Roster): ReviewCandidate[] {
  return roster
    .flatMap((records) => findReviewCandidate(records) ?? [])
    .sort((first, second) => compareStrings(first.readyOn, second.readyOn));
}

export function groupReviewCandidates(roster: Roster, today: CalendarDate) {
  const candidates = listReviewCandidates(roster);
  const readyCandidates = candidates.filter(({ readyOn }) => readyOn <= today);
  return {
    boardCandidates: readyCandidates.filter(({ pendingReview }) => pendingReview !== 'conference'),
    conferenceCandidates: readyCandidates.filter(
      ({ pendingReview }) => pendingReview === 'conference',
    ),
    laterCandidates: candidates.filter(({ readyOn }) => readyOn > today),
  };
}
