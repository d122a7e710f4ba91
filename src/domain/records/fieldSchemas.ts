import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
/** Higher than `MAX_NOTES_LENGTH`, because a merge can join the notes of several phones. */
export const MAX_STORED_NOTES_LENGTH = 50_000;
export const MAX_EMAIL_LIST_LENGTH = 1000;
export const MAX_NIGHT_COUNT = 60;
export const MAX_SERVICE_HOURS = 200;
/** Bounds the pairing of two records' originals, which is quadratic. */
export const MAX_ORIGINAL_COUNT = 1000;

/**
 * The evidence for a date, weakest first. An `implied` date is only an upper bound for a rank whose
 * date nobody gave; an `estimated` date is the date of the requirement's rank.
 */
export const PROVENANCES = ['implied', 'estimated', 'imported', 'entered'] as const;

export type Provenance = (typeof PROVENANCES)[number];

export function isExactProvenance(provenance: Provenance): boolean {
  return provenance === 'imported' || provenance === 'entered';
}

/** What became of a date in a record's `dateLog`. A later status replaces an earlier one. */
export const DATE_STATUSES = ['outranked', 'confirmed', 'retracted'] as const;

/** Like `z.array`, but stops at the first invalid item: the issues of a large array would exhaust memory. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.array(z.unknown()).transform((values, context) => {
    const items: Item[] = [];
    for (const value of values) {
      const result = itemSchema.safeParse(value);
      if (!result.success) {
        context.addIssue(`The item at index ${items.length} is invalid.`);
        break;
      }
      items.push(result.data);
    }
    return items;
  });
}

const periodsSchema = z.array(z.tuple([z.iso.date(), z.iso.date()]));

/** Returns the start and end date of each interval in a `periodList`. */
export function splitPeriods(periodList: string | null): string[][] {
  return periodList?.split(',').map((period) => period.split('/')) ?? [];
}

export const FIELD_SCHEMAS = {
  id: z.guid(),
  date: z.iso.date(),
  /** The fixed precision makes string order equal to chronological order. */
  instant: z.iso.datetime({ precision: 3 }),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  notes: z.string().max(MAX_STORED_NOTES_LENGTH),
  /** Comma-separated addresses. */
  emailList: z.string().min(1).max(MAX_EMAIL_LIST_LENGTH),
  /** Comma-separated ISO 8601 intervals, such as `2026-01-31/2026-09-01`. */
  periodList: z
    .string()
    .max(MAX_NOTES_LENGTH)
    .refine((text) => periodsSchema.safeParse(splitPeriods(text)).success),
  /** Not checked against the catalogue: ids from a newer catalogue are stored and forwarded. */
  itemId: z.string().min(1).max(100),
  nightCount: z.int().min(0).max(MAX_NIGHT_COUNT),
  serviceHours: z.number().min(0).max(MAX_SERVICE_HOURS),
  provenance: z.enum(PROVENANCES),
};
