import { z } from 'zod';
import { getAttemptByBadgeId } from '../badgeRequirements/attempts';
import type { CalendarDate } from '../dates';
import { createEntryDateSchema, createOptionalTextSchema } from '../formFields';
import { createTombstones, upsertItemRecord } from '../records/edits';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { BadgeStart, WriteOperation, WritePlan } from '../records/types';
import type { Roster } from '../scouts/roster';

export const badgeClassFormSchema = z.object({
  counselorName: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export function createBadgeStartFormSchema(today: CalendarDate, birthDate: CalendarDate | null) {
  return badgeClassFormSchema.extend({
    startedOn: createEntryDateSchema(today, birthDate).nullable(),
    editionYear: z.int().nullable(),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}

export type BadgeStartFormValues = z.output<ReturnType<typeof createBadgeStartFormSchema>>;

type StartValues = Pick<BadgeStartFormValues, 'startedOn'> & Partial<BadgeStartFormValues>;

export function planBadgeStart(
  records: ScoutRecords,
  badgeId: string,
  values: StartValues,
  now: string,
): WritePlan {
  return { changes: { badgeStarts: [upsertBadgeStart(records, badgeId, values, now)] } };
}

/** A field that `values` omits keeps the value of the live start record. */
export function upsertBadgeStart(
  records: ScoutRecords,
  badgeId: string,
  values: StartValues,
  now: string,
): BadgeStart {
  const {
    editionYear = null,
    counselorName = null,
    notes = null,
  } = getAttemptByBadgeId(records).get(badgeId)?.start ?? {};
  const fields = { badgeId, editionYear, counselorName, notes, ...values };
  return upsertItemRecord('badgeStarts', records, fields, now);
}

function summarizeStarts(operation: WriteOperation, starts: readonly BadgeStart[]) {
  if (starts.length === 0) return undefined;
  const rows = starts.slice(0, 1);
  return {
    type: 'records',
    collectionName: 'badgeStarts',
    operation,
    rows,
    changedFields: [],
  } as const;
}

/** Starts the badge for `scouts`. One who has begun it keeps the date, edition and completions. */
export function planBadgeClass(
  scouts: Roster,
  badgeId: string,
  { startedOn, counselorName }: Pick<BadgeStartFormValues, 'startedOn' | 'counselorName'>,
  now: string,
): WritePlan {
  const findAttempt = (records: ScoutRecords) => getAttemptByBadgeId(records).get(badgeId);
  const badgeStarts = scouts.map((records) => {
    const attempt = findAttempt(records);
    const values = {
      startedOn: attempt ? attempt.startedOn : startedOn,
      ...(counselorName !== null && { counselorName }),
    };
    return upsertBadgeStart(records, badgeId, values, now);
  });
  const hasNewStart = scouts.some((records) => !findAttempt(records)?.start);
  return {
    changes: { badgeStarts },
    summary: hasNewStart ? summarizeStarts('add', badgeStarts) : undefined,
  };
}

/** Deletes the start record and the requirement completions of every edition. */
export function planBadgeStartDeletion(
  records: ScoutRecords,
  badgeId: string,
  now: string,
): WritePlan {
  const isOfBadge = (row: { badgeId: string }) => row.badgeId === badgeId;
  const badgeStarts = createTombstones('badgeStarts', records.badgeStarts.filter(isOfBadge), now);
  const badgeRequirementCompletions = createTombstones(
    'badgeRequirementCompletions',
    records.badgeRequirementCompletions.filter(isOfBadge),
    now,
  );
  return {
    changes: { badgeStarts, badgeRequirementCompletions },
    summary: summarizeStarts('remove', badgeStarts),
  };
}
