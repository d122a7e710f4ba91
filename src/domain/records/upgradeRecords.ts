import { z } from 'zod';
import { findRequirement, getRankRequirements, RANKS } from '@/catalogue';
import { groupBy, indexById } from '../arrays';
import { getLaterDate } from '../dates';
import type { CollectionName } from './collections';
import { getRecordKey } from './fields';
import { isExactProvenance, MAX_NAME_LENGTH, type Provenance } from './fieldSchemas';
import { deriveItemRecordId } from './ids';
import { NO_VERSION, setFieldVersions, toVersion } from './versions';

// In format 1, `updatedAt` also carried the evidence for a record: an import used the Unix epoch,
// and a rank entered as already earned used the current time minus 200 years.

const FIRST_EDIT_TIME_MS = Date.parse('1971-01-01T00:00:00.000Z');
const BACKFILL_OFFSET_MS = 200 * 365 * 24 * 60 * 60 * 1000;

export const FORMAT_1_COLLECTION_NAMES = [
  'scouts',
  'activities',
  'requirementCompletions',
  'badgesEarned',
  'badgeStarts',
  'presentations',
  'attendances',
  'positionTerms',
] as const;

/** Checks the fields that the upgrade reads. The current schemas check the others afterward. */
export const format1RowSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string().refine((text) => !Number.isNaN(Date.parse(text))),
  deleted: z.boolean(),
  memberId: z.string().nullish(),
  completedOn: z.string().optional(),
});

export type Format1Row = z.infer<typeof format1RowSchema>;
export type Format1CollectionName = (typeof FORMAT_1_COLLECTION_NAMES)[number];

function getRowProvenance({ updatedAt }: Format1Row): Provenance {
  const timeMs = Date.parse(updatedAt);
  if (timeMs < 0) return 'estimated';
  return timeMs < FIRST_EDIT_TIME_MS ? 'imported' : 'entered';
}

/** Returns the provenance of each backfilled row among one scout's `completions`. */
function classifyBackfills(completions: readonly Format1Row[]): Map<Format1Row, Provenance> {
  const rowByRequirementId = new Map(
    completions.filter((row) => !row.deleted).map((row) => [row.requirementId, row]),
  );
  const provenanceByRow = new Map<Format1Row, Provenance>();
  let higherRankDate = '';
  for (const { code } of [...RANKS].reverse()) {
    const rows = getRankRequirements(code).map(({ id }) => rowByRequirementId.get(id));
    const lastRow = rows.at(-1);
    const classifyRow = (row: Format1Row): Provenance => {
      if (!row.isBackfilled) return getRowProvenance(row);
      if (row.completedOn === higherRankDate) return 'implied';
      return row === lastRow && getRowProvenance(row) === 'imported' ? 'imported' : 'estimated';
    };
    const maxInexactDate =
      lastRow && isExactProvenance(classifyRow(lastRow)) ? lastRow.completedOn : undefined;
    for (const row of rows) {
      if (!row?.isBackfilled) continue;
      // An exact last requirement would cap a later inexact date, and so move the rank.
      const wouldBeCapped =
        maxInexactDate !== undefined && String(row.completedOn) > maxInexactDate;
      provenanceByRow.set(row, wouldBeCapped ? 'imported' : classifyRow(row));
    }
    const dates = rows.map((row) => row?.completedOn);
    if (dates.every((date) => date !== undefined)) higherRankDate = dates.reduce(getLaterDate);
  }
  return provenanceByRow;
}

/** Maps "scoutId:awardId" to the date of each badge, and to the latest date within each rank. */
function indexEarnedDates(badges: readonly Format1Row[], completions: readonly Format1Row[]) {
  const dateByKey = new Map<string, string>();
  for (const row of [...badges, ...completions]) {
    if (row.deleted) continue;
    const awardId = row.badgeId ?? findRequirement(String(row.requirementId))?.rankCode;
    const key = [row.scoutId, awardId].join(':');
    dateByKey.set(
      key,
      getLaterDate(dateByKey.get(key) ?? '', row.completedOn ?? String(row.earnedOn)),
    );
  }
  return dateByKey;
}

/**
 * Converts the records of a format 1 database or snapshot to the current format, without validating
 * the result. `importedAt` becomes the `updatedAt` of imported records, which have no versions.
 */
export function upgradeRecords(
  listRows: (name: Format1CollectionName) => readonly Format1Row[],
  importedAt: string,
): Record<CollectionName, unknown[]> {
  function upgradeRow(collectionName: CollectionName, row: Format1Row, addedFields: object) {
    const upgradedRow = { ...row, ...addedFields, fieldVersions: null, originals: null };
    const provenance = getRowProvenance(row);
    if (provenance === 'imported') {
      return setFieldVersions(
        collectionName,
        { ...upgradedRow, updatedAt: importedAt },
        () => NO_VERSION,
      );
    }
    const offsetMs = provenance === 'estimated' ? BACKFILL_OFFSET_MS : 0;
    return { ...upgradedRow, updatedAt: toVersion(Date.parse(row.updatedAt) + offsetMs) };
  }

  function upgradeCompletions(rows: readonly Format1Row[]) {
    const provenanceByRow = classifyBackfills(rows);
    return rows.map((row) =>
      upgradeRow('requirementCompletions', row, {
        provenance: row.isBackfilled
          ? (provenanceByRow.get(row) ?? 'estimated')
          : getRowProvenance(row),
        enteredBy: null,
        dateLog: null,
      }),
    );
  }

  /** Format 1 had no other step, so an award that it stored as presented is also reported. */
  function upgradePresentations(rows: readonly Format1Row[]) {
    const earnedDates = indexEarnedDates(
      listRows('badgesEarned'),
      listRows('requirementCompletions'),
    );
    const presentations = rows.map((row) =>
      upgradeRow('awardSteps', row, {
        step: 'presentation',
        completedOn: row.presentedOn,
        provenance: getRowProvenance(row),
        dateLog: null,
      }),
    );
    const reports = rows
      .filter((row) => !row.deleted)
      .map((row) => {
        const report = upgradeRow('awardSteps', row, {
          step: 'report',
          completedOn: earnedDates.get([row.scoutId, row.awardId].join(':')) ?? row.presentedOn,
          provenance: 'implied',
          dateLog: null,
        });
        return {
          ...report,
          id: deriveItemRecordId(String(row.scoutId), getRecordKey('awardSteps', report)),
        };
      });
    return [...presentations, ...indexById(reports).values()];
  }

  return {
    scouts: listRows('scouts').map((row) =>
      upgradeRow('scouts', row, {
        nickname: null,
        familyEmails: null,
        archivedPeriods: null,
        // Format 1 could store a member id that exceeds the limit of its own schema.
        memberId: row.memberId?.slice(0, MAX_NAME_LENGTH) ?? null,
      }),
    ),
    activities: listRows('activities').map((row) =>
      upgradeRow('activities', row, {
        isMeeting: false,
        isTroopWide: true,
        patrol: null,
        mergedIntoId: null,
      }),
    ),
    requirementCompletions: [
      ...groupBy(listRows('requirementCompletions'), (row) => row.scoutId).values(),
    ].flatMap(upgradeCompletions),
    badgesEarned: listRows('badgesEarned').map((row) =>
      upgradeRow('badgesEarned', row, {
        provenance: getRowProvenance(row),
        enteredBy: null,
        dateLog: null,
      }),
    ),
    badgeRequirementCompletions: [],
    badgeStarts: listRows('badgeStarts').map((row) =>
      upgradeRow('badgeStarts', row, { editionYear: null }),
    ),
    awardSteps: upgradePresentations(listRows('presentations')),
    attendances: listRows('attendances').map((row) =>
      upgradeRow('attendances', row, { isAbsent: false, nightCount: null, serviceHours: null }),
    ),
    positionTerms: listRows('positionTerms').map((row) => upgradeRow('positionTerms', row, {})),
  };
}
