import { z } from 'zod';
import type { CalendarDate } from '../dates';
import { createEntryDateSchema, createOptionalTextSchema } from '../formFields';
import { memoizeByReference } from '../memoize';
import { createTombstones, excludeDeleted, upsertItemRecord } from '../records/edits';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { BadgeStart, WritePlan } from '../records/types';
import { getBadgeProgress } from './badgeProgress';

/** The start records of badges that are not yet earned. */
export const getUnearnedStartByBadgeId = memoizeByReference(
  (records: ScoutRecords): ReadonlyMap<string, BadgeStart> => {
    const { awardByBadgeId } = getBadgeProgress(records);
    const unearnedStarts = excludeDeleted(records.badgeStarts).filter(
      ({ badgeId }) => !awardByBadgeId.has(badgeId),
    );
    return new Map(unearnedStarts.map((start) => [start.badgeId, start]));
  },
);

export function createBadgeStartFormSchema(today: CalendarDate, birthDate: CalendarDate | null) {
  return z.object({
    startedOn: createEntryDateSchema(today, birthDate),
    counselorName: createOptionalTextSchema(MAX_NAME_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}

export type BadgeStartFormValues = z.output<ReturnType<typeof createBadgeStartFormSchema>>;

export function planBadgeStart(
  records: ScoutRecords,
  badgeId: string,
  values: BadgeStartFormValues,
  now: string,
): WritePlan {
  const previous = records.badgeStarts.find((row) => row.badgeId === badgeId);
  const fields = { badgeId, editionYear: previous?.editionYear ?? null, ...values };
  return { changes: { badgeStarts: [upsertItemRecord('badgeStarts', records, fields, now)] } };
}

export function planBadgeStartDeletion(
  records: ScoutRecords,
  badgeId: string,
  now: string,
): WritePlan {
  const starts = records.badgeStarts.filter((row) => row.badgeId === badgeId);
  return { changes: { badgeStarts: createTombstones('badgeStarts', starts, now) } };
}
