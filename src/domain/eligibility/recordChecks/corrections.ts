import { getRank, getRequirement, type RankCode } from '@/catalogue';
import { listHeldPositions, type HeldPosition } from '../../activities/positionTerms';
import { getRankProgress, listRankCompletions } from '../../advancement/rankProgress';
import { validateEntryDate, type CalendarDate } from '../../dates';
import type { FieldErrorCode } from '../../formFields';
import type { ScoutRecords } from '../../records/troop';
import { getStartingRankValues, isMovedPastCompletion } from '../../scouts/scoutForm';
import { findPreviousRankDate } from '../tenure';
import { getCompletionSubject, listDatedRanks } from './rankChecks';
import type { IssueSubject, ProfileDateField, RecordIssue } from './types';

/** A record that may be wrong, or one that may be missing. */
export type CorrectionTarget =
  | IssueSubject
  | { type: 'badgeStart'; id: string }
  | ({ type: 'positionTerm' } & HeldPosition)
  | { type: 'missingPosition' | 'missingBadge' };

/** Returns the record that dates the nearest dated rank below `rankCode`, if any. */
function listLowerRankTargets(records: ScoutRecords, rankCode: RankCode): CorrectionTarget[] {
  const lower = listDatedRanks(records)
    .filter(({ rank }) => rank.order < getRank(rankCode).order)
    .at(-1);
  if (!lower) return [];
  const rows = listRankCompletions(getRankProgress(records), lower.rank.code);
  const latestRow = rows.filter(({ completedOn }) => completedOn === lower.date).at(-1);
  return [latestRow && latestRow !== rows.at(-1) ? getCompletionSubject(latestRow) : lower.subject];
}

function listPositionTargets(records: ScoutRecords, rankCode: RankCode): CorrectionTarget[] {
  const rankDate = findPreviousRankDate(records, rankCode) ?? '';
  return listHeldPositions(records)
    .filter(({ term }) => term.endedOn === null || term.endedOn >= rankDate)
    .map((heldPosition): CorrectionTarget => ({ type: 'positionTerm', ...heldPosition }))
    .concat({ type: 'missingPosition' });
}

function listContradictedTargets(records: ScoutRecords, issue: RecordIssue): CorrectionTarget[] {
  switch (issue.type) {
    case 'rankOrder':
    case 'rankTooSoon':
      return listLowerRankTargets(records, issue.rank.code);
    case 'tenure':
      return listLowerRankTargets(records, getRequirement(issue.subject.id).rankCode);
    case 'position': {
      const { rankCode } = getRequirement(issue.subject.id);
      return [
        ...listPositionTargets(records, rankCode),
        ...listLowerRankTargets(records, rankCode),
      ];
    }
    case 'badgeCount':
      return [{ type: 'missingBadge' }];
    case 'afterAgeLimit':
      return [{ type: 'profile', id: 'birthDate' }];
    case 'beforeJoinDate':
      return [{ type: 'profile', id: 'joinDate' }];
    case 'beforeBadgeStart':
      return [{ type: 'badgeStart', id: issue.subject.id }];
    default:
      return [];
  }
}

/** Either side of a contradiction can be the wrong one. The subject of `issue` is first. */
export function listCorrectionTargets(
  records: ScoutRecords,
  issue: RecordIssue,
): CorrectionTarget[] {
  return [issue.subject, ...listContradictedTargets(records, issue)];
}

/** Applies the Scout Form's rules to one date, with the scout's other fields as stored. */
export function validateProfileDate(
  records: ScoutRecords,
  fieldName: ProfileDateField,
  date: CalendarDate | null,
  today: CalendarDate,
): FieldErrorCode | null {
  if (date === null) return null;
  const { birthDate, joinDate } = records.scout;
  if (fieldName === 'joinDate') return validateEntryDate(date, today, birthDate);
  const { earnedRankDate } = getStartingRankValues(records);
  if (date > today) return 'futureDate';
  if (isMovedPastCompletion(date, records) || (earnedRankDate && date > earnedRankDate))
    return 'afterCompletionDate';
  return joinDate && date > joinDate ? 'afterJoinDate' : null;
}
