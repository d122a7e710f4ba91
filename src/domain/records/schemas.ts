import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_NIGHT_COUNT = 60;
export const MAX_SERVICE_HOURS = 200;

const id = z.guid();
const date = z.iso.date();
/** The fixed precision makes string order equal to chronological order. */
const instant = z.iso.datetime({ precision: 3 });
const name = z.string().min(1).max(MAX_NAME_LENGTH);
const notes = z.string().max(MAX_NOTES_LENGTH);
/** Not checked against the catalogue: ids from a newer catalogue are stored and forwarded. */
const itemId = z.string().min(1).max(100);

const versionedRecordSchema = z.object({ id, updatedAt: instant, deleted: z.boolean() });
const scoutOwnedRecordSchema = versionedRecordSchema.extend({ scoutId: id });

/** The record schema of each collection. The keys name database tables and snapshot fields. */
export const RECORD_SCHEMAS = {
  scouts: versionedRecordSchema.extend({
    firstName: name,
    lastName: name.nullable(),
    birthDate: date.nullable(),
    joinDate: date.nullable(),
    patrol: name.nullable(),
    notes: notes.nullable(),
    memberId: name.nullable(),
    archivedOn: date.nullable(),
    /** On the tombstone of a duplicate scout: the id of the scout that was kept. */
    mergedIntoId: id.nullable(),
    createdAt: instant,
  }),
  activities: versionedRecordSchema.extend({
    name,
    occurredOn: date,
    isOutdoor: z.boolean(),
    nightCount: z.int().min(0).max(MAX_NIGHT_COUNT),
    serviceHours: z.number().min(0).max(MAX_SERVICE_HOURS),
    isConservation: z.boolean(),
  }),
  requirementCompletions: scoutOwnedRecordSchema.extend({
    requirementId: itemId,
    completedOn: date,
    source: z.enum(['individual', 'group']),
    /** True when `completedOn` is the date of a whole rank rather than of this requirement. */
    isBackfilled: z.boolean(),
  }),
  badgesEarned: scoutOwnedRecordSchema.extend({
    badgeId: itemId,
    earnedOn: date,
    source: z.enum(['individual', 'bulk']),
  }),
  badgeStarts: scoutOwnedRecordSchema.extend({
    badgeId: itemId,
    startedOn: date,
    counselorName: name.nullable(),
    notes: notes.nullable(),
  }),
  presentations: scoutOwnedRecordSchema.extend({
    awardType: z.enum(['rank', 'badge']),
    /** A rank code or a badge id. */
    awardId: itemId,
    presentedOn: date,
  }),
  attendances: scoutOwnedRecordSchema.extend({ activityId: id }),
  positionTerms: scoutOwnedRecordSchema.extend({
    positionId: itemId,
    startedOn: date,
    endedOn: date.nullable(),
  }),
};
