// The facts that the Eagle Scout rank application (form 512-728, 2026) asks for.
import { getAlternativeBadges, getBadge, getRequirement, type MeritBadge } from '@/catalogue';
import { listHeldPositions, type HeldPosition } from '../activities/positionTerms';
import { getBadgeProgress, type BadgeAward } from '../advancement/badgeProgress';
import { findRankAward, getRankProgress, isRankHidden } from '../advancement/rankProgress';
import { getLaterDate, type CalendarDate } from '../dates';
import { EAGLE_ELECTIVE_COUNT, splitEagleAwards } from '../eligibility/badgeCounts';
import type { ScoutRecords } from '../records/troop';

/** One badge of each Eagle slot, in the form's order. */
const SLOT_BADGE_IDS = [
  'camping',
  'citizenship_in_the_community',
  'citizenship_in_the_nation',
  'citizenship_in_the_world',
  'communication',
  'cooking',
  'emergency_preparedness',
  'environmental_science',
  'first_aid',
  'swimming',
  'personal_management',
  'personal_fitness',
  'family_life',
];

const BOARD_REQUIREMENT_IDS = {
  firstClassBoard: 'first_class.13',
  starBoard: 'star.8',
  lifeBoard: 'life.8',
};

export type ApplicationDate =
  | { status: 'known' | 'estimated'; date: CalendarDate }
  | { status: 'unknown' | 'missing'; date: null };

export interface BadgeLine {
  /** The badges that can fill this line. Empty for an elective. */
  requiredBadges: readonly MeritBadge[];
  award: BadgeAward | undefined;
}

export interface ApplicationPosition extends HeldPosition {
  /** The later of the term's start and the Life board of review. */
  countsFrom: CalendarDate;
}

function getProfileDate(date: CalendarDate | null): ApplicationDate {
  return date === null ? { status: 'missing', date } : { status: 'known', date };
}

function getRequirementDate(records: ScoutRecords, requirementId: string): ApplicationDate {
  const progress = getRankProgress(records);
  const row = progress.completionByRequirementId.get(requirementId);
  if (!row || isRankHidden(progress, getRequirement(requirementId).rankCode))
    return { status: 'missing', date: null };
  if (row.provenance === 'implied') return { status: 'unknown', date: null };
  return { status: row.provenance === 'estimated' ? 'estimated' : 'known', date: row.completedOn };
}

/** The earliest electives are assigned, which leaves the later badges for Palms. */
function assignBadges(records: ScoutRecords): BadgeLine[] {
  const { slotAwards, electiveAwards } = splitEagleAwards(getBadgeProgress(records).awards);
  return [
    ...SLOT_BADGE_IDS.map(getBadge).map((slotBadge) => {
      const requiredBadges = [slotBadge, ...getAlternativeBadges(slotBadge)];
      return {
        requiredBadges,
        award: slotAwards.find(({ badge }) => requiredBadges.includes(badge)),
      };
    }),
    ...Array.from({ length: EAGLE_ELECTIVE_COUNT }, (_, index) => ({
      requiredBadges: [],
      award: electiveAwards[index],
    })),
  ];
}

/** With a null `lifeDate`, no qualifying term can be ruled out. */
function listPositionsSinceLife(
  records: ScoutRecords,
  lifeDate: CalendarDate | null,
): ApplicationPosition[] {
  if (!findRankAward(getRankProgress(records), 'life')) return [];
  return listHeldPositions(records)
    .filter(({ position }) => position.qualifyingRankCodes.includes('eagle'))
    .filter(({ term }) => term.endedOn === null || lifeDate === null || term.endedOn > lifeDate)
    .map(({ term, position }) => ({
      term,
      position,
      countsFrom: getLaterDate(term.startedOn, lifeDate ?? term.startedOn),
    }));
}

/** Returns the ranks on the form that have a requirement dated after their board of review. */
function listRanksCompletedAfterBoard(records: ScoutRecords) {
  return Object.values(BOARD_REQUIREMENT_IDS).flatMap((requirementId) => {
    const boardDate = getRequirementDate(records, requirementId).date;
    const award = findRankAward(getRankProgress(records), getRequirement(requirementId).rankCode);
    return award && boardDate && award.awardedOn > boardDate ? [award] : [];
  });
}

export function getEagleApplication(records: ScoutRecords) {
  const dates = {
    joinDate: getProfileDate(records.scout.joinDate),
    firstClassBoard: getRequirementDate(records, BOARD_REQUIREMENT_IDS.firstClassBoard),
    starBoard: getRequirementDate(records, BOARD_REQUIREMENT_IDS.starBoard),
    birthDate: getProfileDate(records.scout.birthDate),
    lifeBoard: getRequirementDate(records, BOARD_REQUIREMENT_IDS.lifeBoard),
    project: getRequirementDate(records, 'eagle.5'),
    conference: getRequirementDate(records, 'eagle.6'),
  };
  return {
    dates,
    badgeLines: assignBadges(records),
    positions: listPositionsSinceLife(records, dates.lifeBoard.date),
    ranksCompletedAfterBoard: listRanksCompletedAfterBoard(records),
  };
}

export type EagleApplication = ReturnType<typeof getEagleApplication>;
