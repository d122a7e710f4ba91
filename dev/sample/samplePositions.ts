import type { RankCode } from '@/catalogue';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { CalendarDate } from '@/domain/dates';
import { createRecord } from '@/domain/records/edits';
import type { Changes, PositionTerm } from '@/domain/records/types';
import type { Random } from './random';
import { getPastInstant, getPastWeekday, WEEKDAYS } from './sampleDates';
import { isActiveOn, type SampleMember } from './sampleMembers';
import { PATROLS } from './sampleProfile';

const WEEKS_SINCE_LAST_ELECTION = 17;
const WEEKS_PER_TERM = 26;

interface Office {
  positionId: string;
  minRankCode: RankCode;
  patrol?: string;
}

/** Each has one holder. They are filled in this order, by the highest ranks first. */
const OFFICES: Office[] = [
  { positionId: 'senior_patrol_leader', minRankCode: 'star' },
  { positionId: 'assistant_senior_patrol_leader', minRankCode: 'first_class' },
  ...PATROLS.map((patrol): Office => ({
    positionId: 'patrol_leader',
    minRankCode: 'second_class',
    patrol,
  })),
  ...['quartermaster', 'scribe', 'troop_guide', 'historian', 'librarian', 'webmaster'].map(
    (positionId): Office => ({ positionId, minRankCode: 'first_class' }),
  ),
  ...PATROLS.map((patrol): Office => ({
    positionId: 'assistant_patrol_leader',
    minRankCode: 'tenderfoot',
    patrol,
  })),
];

/** Returns the position that each scout takes at the election on `date`. */
function electOfficers(members: readonly SampleMember[], date: CalendarDate, random: Random) {
  const candidates = members
    .filter((member) => isActiveOn(member, date))
    .map((member) => ({
      scout: member.scout,
      rankCodes: getRankProgress(member)
        .awards.filter(({ awardedOn }) => awardedOn <= date)
        .map(({ rank }) => rank.code),
      voteCount: random.getInteger(0, 100),
    }))
    .sort(
      (first, second) =>
        second.rankCodes.length - first.rankCodes.length || second.voteCount - first.voteCount,
    );
  const vacancies = new Set(OFFICES);
  const positionIdByScoutId = new Map<string, string>();
  for (const { scout, rankCodes, voteCount } of candidates) {
    // From First Class on, a scout needs a position that counts toward the next rank.
    const needsPosition = rankCodes.includes('first_class');
    const office = [...vacancies].find(
      ({ positionId, minRankCode, patrol = scout.patrol }) =>
        rankCodes.includes(minRankCode) &&
        patrol === scout.patrol &&
        !(needsPosition && positionId === 'assistant_patrol_leader'),
    );
    if (rankCodes.includes('eagle')) {
      positionIdByScoutId.set(scout.id, 'junior_assistant_scoutmaster');
    } else if (office) {
      vacancies.delete(office);
      positionIdByScoutId.set(scout.id, office.positionId);
    } else if (needsPosition) {
      positionIdByScoutId.set(scout.id, voteCount % 2 === 0 ? 'instructor' : 'den_chief');
    }
  }
  return positionIdByScoutId;
}

/** Returns the terms of the `electionCount` latest elections. A re-elected scout keeps one term. */
export function createSamplePositions(
  members: readonly SampleMember[],
  electionCount: number,
  today: CalendarDate,
  random: Random,
): Changes {
  const positionTerms: PositionTerm[] = [];
  for (let index = electionCount - 1; index >= 0; index -= 1) {
    const weekCount = WEEKS_SINCE_LAST_ELECTION + index * WEEKS_PER_TERM;
    const startedOn = getPastWeekday(today, WEEKDAYS.tuesday, weekCount);
    const positionIdByScoutId = electOfficers(members, startedOn, random);
    for (const term of positionTerms.filter(({ endedOn }) => endedOn === null)) {
      const isReelected = positionIdByScoutId.get(term.scoutId) === term.positionId;
      if (isReelected) positionIdByScoutId.delete(term.scoutId);
      else term.endedOn = startedOn;
    }
    for (const [scoutId, positionId] of positionIdByScoutId) {
      const fields = { scoutId, positionId, startedOn, endedOn: null };
      positionTerms.push(createRecord(random.createId(), fields, getPastInstant(today)));
    }
  }
  return { positionTerms };
}
