import { POSITIONS, type Position } from '@/catalogue';
import { groupBy } from '../arrays';
import { getLaterDate, toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { createRecord, reviseRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { PositionTerm, WriteContext, WritePlan } from '../records/types';
import { getPatrolKey } from '../scouts/profileFields';
import { filterByPatrol, listPatrols, type Roster } from '../scouts/roster';
import { compareStrings } from '../text';
import { listHeldPositions, type HeldPosition } from './positionTerms';

/** The positions that each patrol fills. */
const PATROL_POSITION_IDS = new Set(['patrol_leader', 'assistant_patrol_leader']);
const SENIOR_POSITION_IDS = new Set(['senior_patrol_leader', 'assistant_senior_patrol_leader']);

const ORDERED_POSITIONS = [
  ...POSITIONS.filter(({ id }) => SENIOR_POSITION_IDS.has(id)),
  ...POSITIONS.filter(({ id }) => !SENIOR_POSITION_IDS.has(id)),
];

export interface PositionHolder {
  records: ScoutRecords;
  term: PositionTerm;
}

/** One open term, or one vacancy. */
export interface PositionSlot {
  key: string;
  position: Position;
  /** Set only for a position that each patrol fills. */
  patrol: string | null;
  holder: PositionHolder | null;
}

/** The result of an election for one slot. A null `successor` leaves the slot vacant. */
export interface SlotAssignment {
  slot: PositionSlot;
  successor: ScoutRecords | null;
}

export function createVacantSlot(position: Position, patrol: string | null = null): PositionSlot {
  return { key: `${position.id}:${patrol ?? ''}`, position, patrol, holder: null };
}

function listSlotsForPosition(
  position: Position,
  holders: PositionHolder[],
  roster: Roster,
): PositionSlot[] {
  const isPerPatrol = PATROL_POSITION_IDS.has(position.id);
  const getSlotPatrolKey = ({ patrol }: PositionSlot) => getPatrolKey(patrol ?? '');
  const filledSlots = holders.map((holder) => ({
    key: holder.term.id,
    position,
    patrol: isPerPatrol ? holder.records.scout.patrol : null,
    holder,
  }));
  const filledPatrolKeys = new Set(filledSlots.map(getSlotPatrolKey));
  const vacantSlots = (isPerPatrol ? listPatrols(roster) : [])
    .filter((patrol) => !filledPatrolKeys.has(getPatrolKey(patrol)))
    .map((patrol) => createVacantSlot(position, patrol));
  const slots = [...filledSlots, ...vacantSlots].sort((first, second) =>
    compareStrings(getSlotPatrolKey(first), getSlotPatrolKey(second)),
  );
  return slots.length > 0 ? slots : [createVacantSlot(position)];
}

function listOpenTerms(records: ScoutRecords): HeldPosition[] {
  return listHeldPositions(records).filter(({ term }) => term.endedOn === null);
}

/** Every open term in `roster`, and a vacancy for each position or patrol that has none. */
export const listPositionSlots = memoizeByReference((roster: Roster): readonly PositionSlot[] => {
  const holders = roster.flatMap((records) =>
    listOpenTerms(records).map(({ term }) => ({ records, term })),
  );
  const holdersByPositionId = groupBy(holders, ({ term }) => term.positionId);
  return ORDERED_POSITIONS.flatMap((position) =>
    listSlotsForPosition(position, holdersByPositionId.get(position.id) ?? [], roster),
  );
});

export function listCurrentPositions(records: ScoutRecords): Position[] {
  return listOpenTerms(records).map(({ position }) => position);
}

/** Ends each patrol position of `movedScouts` that a member of `patrol`, their new one, holds. */
export function endDisplacedTerms(
  roster: Roster,
  movedScouts: Roster,
  patrol: string,
  now: string,
): PositionTerm[] {
  const members = new Set(filterByPatrol(roster, patrol));
  const filledPositions = new Set([...members].flatMap(listCurrentPositions));
  const today = toCalendarDate(new Date(now));
  return movedScouts
    .filter((records) => !members.has(records))
    .flatMap(listOpenTerms)
    .filter(({ position }) => PATROL_POSITION_IDS.has(position.id) && filledPositions.has(position))
    .map(({ term }) =>
      reviseRecord('positionTerms', term, { endedOn: getLaterDate(term.startedOn, today) }, now),
    );
}

/** A holder who is elected to any slot of the same position keeps one unbroken term. */
export function listReplacedHolders(assignments: readonly SlotAssignment[]): PositionHolder[] {
  return assignments
    .flatMap(({ slot }) => slot.holder ?? [])
    .filter(
      ({ term }) =>
        !assignments.some(
          ({ slot, successor }) =>
            slot.position.id === term.positionId && successor?.scout.id === term.scoutId,
        ),
    );
}

/** Omits a successor who already holds the position, and repeated ones. */
export function listNewTerms(assignments: readonly SlotAssignment[]) {
  const terms = assignments.flatMap(({ slot: { position }, successor }) =>
    successor && !listCurrentPositions(successor).includes(position)
      ? { scoutId: successor.scout.id, positionId: position.id }
      : [],
  );
  return [...new Map(terms.map((term) => [`${term.scoutId}:${term.positionId}`, term])).values()];
}

/** A term that is replaced on its own start date was a mistake, so it is deleted instead of ended. */
export function planElection(
  assignments: readonly SlotAssignment[],
  date: CalendarDate,
  { now, createId }: WriteContext,
): WritePlan {
  const newTerms = listNewTerms(assignments).map((term) =>
    createRecord(createId(), { ...term, startedOn: date, endedOn: null }, now),
  );
  const endedTerms = listReplacedHolders(assignments).map(({ term }) =>
    reviseRecord(
      'positionTerms',
      term,
      term.startedOn === date ? { deleted: true } : { endedOn: date },
      now,
    ),
  );
  return { changes: { positionTerms: [...newTerms, ...endedTerms] } };
}
