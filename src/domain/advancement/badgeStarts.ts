import { z } from 'zod';
import type { CalendarDate } from '../dates';
import { createEntryDateSchema, createOptionalTextSchema } from '../formFields';
import { memoizeByReference } from '../memoize';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../records/schemas';
import type { ScoutRecords } from '../records/troop';
import type { BadgeStart, WritePlan } from '../records/types';
import { createTombstones, excludeDeleted } from '../records/versions';
import { getBadgeProgress } from './badgeProgress';
import { createItemVersion } from './itemRecords';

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
  const version = createItemVersion(records.scout.id, 'badge_start', badgeId, previous, now);
  return { changes: { badgeStarts: [{ ...version, badgeId, ...values }] } };
}

export function planBadgeStartDeletion(
  records: ScoutRecords,
  badgeId: string,
  now: string,
): WritePlan {
  const starts = records.badgeStarts.filter((row) => row.badgeId === badgeId);
  return { changes: { badgeStarts: createTombstones(starts, now) } };
}
