import { z } from 'zod';
import { createListSchema, DATE_STATUSES, FIELD_SCHEMAS, MAX_ORIGINAL_COUNT } from './fieldSchemas';

const { id, date, instant, name, notes, emailList, itemId, nightCount, serviceHours, provenance } =
  FIELD_SCHEMAS;

/** A snapshot omits a field that has its default: this value, or else null. */
export const FIELD_DEFAULTS = { provenance: 'entered', source: 'individual' } as const;

export const versionedRecordSchema = z.object({
  id,
  /** The latest field version, or the time of creation when no field has a version. */
  updatedAt: instant,
  deleted: z.boolean(),
  /** The versions that `updatedAt` does not imply (`getFieldVersion`), and the fields' annotations. */
  fieldVersions: z.record(z.string(), instant.nullable()).nullable().default(null),
  /** The rows of the duplicates that were merged into this record. `defineCollection` gives their schema. */
  originals: z.array(z.custom<object>()).readonly().nullable().default(null),
});

export const loggedDateSchema = z.object({
  date,
  provenance,
  enteredBy: name.nullable(),
  version: instant.nullable(),
  status: z.enum(DATE_STATUSES),
});

const scoutOwnedSchema = versionedRecordSchema.extend({ scoutId: id });
const datedRecordSchema = scoutOwnedSchema.extend({
  provenance: provenance.default(FIELD_DEFAULTS.provenance),
  dateLog: createListSchema(loggedDateSchema).nullable().default(null),
});
const completionSchema = datedRecordSchema.extend({ enteredBy: name.nullable().default(null) });
const requirementCompletionSchema = completionSchema.extend({
  requirementId: itemId,
  completedOn: date,
  source: z.enum(['individual', 'group']).default(FIELD_DEFAULTS.source),
});
const REQUIREMENT_COMPLETION_RULES = {
  versionedFields: ['deleted', 'completedOn'],
  dependentFields: { completedOn: ['provenance', 'enteredBy', 'source'] },
  dateField: 'completedOn',
} as const;
/** `mergedIntoId` is set on the tombstone of a duplicate, and is always lower than its `id`. */
const mergeableSchema = versionedRecordSchema.extend({ mergedIntoId: id.nullable().default(null) });

interface CollectionRules<Row, FieldName extends string> {
  /** The editable fields. Each has its own version and merges independently of the others. */
  versionedFields: readonly FieldName[];
  /** The fields that share the version of a versioned field, and are copied with it. */
  dependentFields?: Partial<Record<FieldName, readonly FieldName[]>>;
  /** The versioned field that `provenance` describes. */
  dateField?: FieldName;
  /** Set when a scout has one record per key. Ids derive from it, so it is part of the stored format. */
  getNaturalKey?(row: Row): string;
}

function defineCollection<Row>(
  rowSchema: z.ZodType<Row> & Pick<z.ZodObject, 'shape'>,
  rules: CollectionRules<Row, keyof Row & string>,
): CollectionRules<Row, string> & { schema: z.ZodType<Row> } {
  const originalSchema = z.object({ ...rowSchema.shape, originals: z.null().default(null) });
  const originals = createListSchema(originalSchema)
    .refine(({ length }) => length > 0 && length <= MAX_ORIGINAL_COUNT)
    .nullable()
    .default(null);
  const schema: z.ZodType = z.object({ ...rowSchema.shape, originals });
  return { schema: schema as z.ZodType<Row>, ...rules };
}

/** Every record type. The keys name database tables and snapshot fields. */
export const COLLECTIONS = {
  scouts: defineCollection(
    mergeableSchema.extend({
      firstName: name,
      lastName: name.nullable().default(null),
      nickname: name.nullable().default(null),
      birthDate: date.nullable().default(null),
      joinDate: date.nullable().default(null),
      patrol: name.nullable().default(null),
      notes: notes.nullable().default(null),
      memberId: name.nullable().default(null),
      familyEmails: emailList.nullable().default(null),
      archivedOn: date.nullable().default(null),
      /** The past archivings, each from its `archivedOn` to the date of the restoration. */
      archivedPeriods: FIELD_SCHEMAS.periodList.nullable().default(null),
      createdAt: instant,
    }),
    {
      versionedFields: [
        'deleted',
        'firstName',
        'lastName',
        'nickname',
        'birthDate',
        'joinDate',
        'patrol',
        'notes',
        'memberId',
        'familyEmails',
        'archivedOn',
        'archivedPeriods',
      ],
      dependentFields: { deleted: ['mergedIntoId'] },
    },
  ),
  activities: defineCollection(
    mergeableSchema.extend({
      name,
      occurredOn: date,
      isMeeting: z.boolean(),
      /** False for a meeting that counts only for the scouts who have an attendance record of it. */
      isTroopWide: z.boolean(),
      /** The patrol that was expected at a meeting that is not troop-wide. */
      patrol: name.nullable().default(null),
      isOutdoor: z.boolean(),
      nightCount,
      serviceHours,
      isConservation: z.boolean(),
    }),
    {
      versionedFields: [
        'deleted',
        'name',
        'occurredOn',
        'isMeeting',
        'isTroopWide',
        'patrol',
        'isOutdoor',
        'nightCount',
        'serviceHours',
        'isConservation',
      ],
      dependentFields: { deleted: ['mergedIntoId'] },
    },
  ),
  requirementCompletions: defineCollection(requirementCompletionSchema, {
    ...REQUIREMENT_COMPLETION_RULES,
    getNaturalKey: (row) => `requirement:${row.requirementId}`,
  }),
  badgesEarned: defineCollection(
    completionSchema.extend({
      badgeId: itemId,
      earnedOn: date,
      source: z.enum(['individual', 'bulk']).default(FIELD_DEFAULTS.source),
    }),
    {
      versionedFields: ['deleted', 'earnedOn'],
      dependentFields: { earnedOn: ['provenance', 'enteredBy', 'source'] },
      dateField: 'earnedOn',
      getNaturalKey: (row) => `badge:${row.badgeId}`,
    },
  ),
  badgeRequirementCompletions: defineCollection(
    requirementCompletionSchema.extend({ badgeId: itemId }),
    {
      ...REQUIREMENT_COMPLETION_RULES,
      getNaturalKey: (row) => `badge_requirement:${row.badgeId}:${row.requirementId}`,
    },
  ),
  badgeStarts: defineCollection(
    scoutOwnedSchema.extend({
      badgeId: itemId,
      /** Null when an imported file gave no date. */
      startedOn: date.nullable().default(null),
      /** Null selects the edition that was in effect on `startedOn`. */
      editionYear: z.int().min(1900).max(9999).nullable().default(null),
      counselorName: name.nullable().default(null),
      notes: notes.nullable().default(null),
    }),
    {
      versionedFields: ['deleted', 'startedOn', 'editionYear', 'counselorName', 'notes'],
      getNaturalKey: (row) => `badge_start:${row.badgeId}`,
    },
  ),
  awardSteps: defineCollection(
    datedRecordSchema.extend({
      awardType: z.enum(['rank', 'badge', 'palm']),
      /** A rank code, a badge id or the ordinal of a Palm. */
      awardId: itemId,
      step: z.enum(['report', 'purchase', 'presentation']),
      completedOn: date,
    }),
    {
      versionedFields: ['deleted', 'completedOn'],
      dependentFields: { completedOn: ['provenance'] },
      dateField: 'completedOn',
      getNaturalKey: (row) => `${row.awardType}_${row.step}:${row.awardId}`,
    },
  ),
  attendances: defineCollection(
    // A null amount means the activity's amount.
    scoutOwnedSchema.extend({
      activityId: id,
      /** True for a scout who was expected at a meeting and did not come. */
      isAbsent: z.boolean(),
      nightCount: nightCount.nullable().default(null),
      serviceHours: serviceHours.nullable().default(null),
    }),
    {
      versionedFields: ['deleted', 'isAbsent', 'nightCount', 'serviceHours'],
      getNaturalKey: (row) => `attendance:${row.activityId}`,
    },
  ),
  positionTerms: defineCollection(
    scoutOwnedSchema.extend({
      positionId: itemId,
      startedOn: date,
      endedOn: date.nullable().default(null),
    }),
    { versionedFields: ['deleted', 'positionId', 'startedOn', 'endedOn'] },
  ),
};

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]['schema']>;
export type TroopRecord = RecordOf<CollectionName>;

/** The collections whose records belong to no scout. */
export type RootCollectionName = 'scouts' | 'activities';
export type ScoutCollectionName = Exclude<CollectionName, RootCollectionName>;

export function isScoutCollection(name: CollectionName): name is ScoutCollectionName {
  return name !== 'scouts' && name !== 'activities';
}

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as readonly CollectionName[];
export const SCOUT_COLLECTION_NAMES = COLLECTION_NAMES.filter(isScoutCollection);

/** The collections whose records are sign-offs, and have `enteredBy`. */
export const COMPLETION_COLLECTION_NAMES = [
  'requirementCompletions',
  'badgesEarned',
  'badgeRequirementCompletions',
] as const;

export function isCompletionCollection(
  name: CollectionName,
): name is (typeof COMPLETION_COLLECTION_NAMES)[number] {
  return COMPLETION_COLLECTION_NAMES.some((candidate) => candidate === name);
}

export function getCollection(name: CollectionName): CollectionRules<object, string> {
  return COLLECTIONS[name];
}
