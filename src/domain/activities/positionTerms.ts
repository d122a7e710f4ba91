import { z } from 'zod';
import { findPosition, type Position } from '@/catalogue';
import { getLaterDate, type CalendarDate } from '../dates';
import { createEntryDateSchema } from '../formFields';
import { createRecord, createTombstones, excludeDeleted, reviseRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { PositionTerm, Scout, WriteContext, WritePlan } from '../records/types';
import { compareStrings } from '../text';

export interface HeldPosition {
  term: PositionTerm;
  position: Position;
}

/** The end is derived on read, so that it follows `archivedOn` through Undo, merges and upgrades. */
export function endTermAtArchiving(term: PositionTerm, { archivedOn }: Scout): PositionTerm {
  return archivedOn !== null && term.endedOn === null
    ? { ...term, endedOn: getLaterDate(term.startedOn, archivedOn) }
    : term;
}

/** Returns the terms whose position this catalogue knows, ascending by start date. */
export function listHeldPositions(records: ScoutRecords): HeldPosition[] {
  return excludeDeleted(records.positionTerms)
    .sort((first, second) => compareStrings(first.startedOn, second.startedOn))
    .flatMap((term) => {
      const position = findPosition(term.positionId);
      return position ? [{ term: endTermAtArchiving(term, records.scout), position }] : [];
    });
}

export function createPositionFormSchema(today: CalendarDate, birthDate: CalendarDate | null) {
  const dateSchema = createEntryDateSchema(today, birthDate);
  return z
    .object({
      positionId: z.string().min(1, 'selectionRequired'),
      startedOn: dateSchema,
      endedOn: dateSchema.nullable(),
    })
    .refine(({ startedOn, endedOn }) => endedOn === null || endedOn >= startedOn, {
      path: ['endedOn'],
      error: 'endBeforeStart',
    });
}

export type PositionFormValues = z.output<ReturnType<typeof createPositionFormSchema>>;

/** An undefined `termId` adds a term. */
export function planPositionSave(
  records: ScoutRecords,
  termId: string | undefined,
  values: PositionFormValues,
  { now, createId }: WriteContext,
): WritePlan {
  const previous = records.positionTerms.find(({ id }) => id === termId);
  const term = previous
    ? reviseRecord('positionTerms', previous, { ...values, deleted: false }, now)
    : createRecord(termId ?? createId(), { ...values, scoutId: records.scout.id }, now);
  return { changes: { positionTerms: [term] } };
}

export function planPositionDeletion(
  records: ScoutRecords,
  termId: string,
  now: string,
): WritePlan {
  const terms = records.positionTerms.filter(({ id }) => id === termId);
  return { changes: { positionTerms: createTombstones('positionTerms', terms, now) } };
}
