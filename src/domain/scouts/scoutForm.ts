import { z } from 'zod';
import { rankCodeSchema } from '@/catalogue';
import { findBackfillDate } from '../advancement/rankBackfill';
import { findStartingRank } from '../advancement/startingRank';
import { validateEntryDate, type CalendarDate } from '../dates';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  type FieldErrorCode,
} from '../formFields';
import { excludeDeleted } from '../records/edits';
import { isExactProvenance, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { Scout } from '../records/types';
import { familyEmailsSchema } from './families';
import { normalizeMemberId, removePatrolSuffix } from './profileFields';
import type { Roster } from './roster';

export const TYPICAL_JOINING_AGE_MONTHS = 11 * 12;

export function isMovedPastCompletion(birthDate: CalendarDate, records: ScoutRecords): boolean {
  const dates = [
    ...excludeDeleted(records.requirementCompletions)
      .filter((row) => isExactProvenance(row.provenance))
      .map((row) => row.completedOn),
    ...excludeDeleted(records.badgesEarned).map((row) => row.earnedOn),
  ];
  return birthDate !== records.scout.birthDate && dates.some((date) => date < birthDate);
}

export function getStartingRankValues(records: ScoutRecords | undefined) {
  const rank = records && findStartingRank(records);
  return {
    earnedRankCode: rank?.code ?? null,
    earnedRankDate: rank ? findBackfillDate(records, rank.code) : null,
  };
}

/** `otherScouts` excludes the scout being edited. Each issue's message is a `FieldErrorCode`. */
export function createScoutFormSchema(
  today: CalendarDate,
  otherScouts: Roster,
  editedRecords?: ScoutRecords,
) {
  return z
    .object({
      firstName: createRequiredTextSchema(MAX_NAME_LENGTH),
      lastName: createOptionalTextSchema(MAX_NAME_LENGTH),
      nickname: createOptionalTextSchema(MAX_NAME_LENGTH),
      birthDate: z.iso.date().nullable(),
      joinDate: z.iso.date().nullable(),
      patrol: createOptionalTextSchema(MAX_NAME_LENGTH, removePatrolSuffix),
      memberId: createOptionalTextSchema(MAX_NAME_LENGTH, normalizeMemberId),
      familyEmails: familyEmailsSchema,
      notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
      earnedRankCode: rankCodeSchema.nullable(),
      earnedRankDate: z.iso.date().nullable(),
    })
    .superRefine((values, context) => {
      const reportError = (field: keyof typeof values, code: FieldErrorCode | null) => {
        if (code) context.addIssue({ code: 'custom', path: [field], message: code });
      };
      const { birthDate, joinDate, memberId, earnedRankCode, earnedRankDate } = values;
      if (birthDate) reportError('birthDate', validateEntryDate(birthDate, today, null));
      if (birthDate && editedRecords && isMovedPastCompletion(birthDate, editedRecords)) {
        reportError('birthDate', 'afterCompletionDate');
      }
      if (joinDate) reportError('joinDate', validateEntryDate(joinDate, today, birthDate));
      if (earnedRankCode) {
        // A stored starting rank may have no date.
        const isStoredRank = earnedRankCode === getStartingRankValues(editedRecords).earnedRankCode;
        if (earnedRankDate)
          reportError('earnedRankDate', validateEntryDate(earnedRankDate, today, birthDate));
        else if (!isStoredRank) reportError('earnedRankDate', 'required');
      }
      if (memberId && otherScouts.some(({ scout }) => scout.memberId === memberId)) {
        reportError('memberId', 'duplicateMemberId');
      }
    });
}

type ScoutFormSchema = ReturnType<typeof createScoutFormSchema>;
export type ScoutFormInput = z.input<ScoutFormSchema>;
export type ScoutFormValues = z.output<ScoutFormSchema>;

export function getScoutFormDefaults(scout: Partial<Scout> | undefined): ScoutFormInput {
  return {
    firstName: scout?.firstName ?? '',
    lastName: scout?.lastName ?? '',
    nickname: scout?.nickname ?? '',
    birthDate: scout?.birthDate ?? null,
    joinDate: scout?.joinDate ?? null,
    patrol: scout?.patrol ?? '',
    memberId: scout?.memberId ?? '',
    familyEmails: scout?.familyEmails ?? '',
    notes: scout?.notes ?? '',
    earnedRankCode: null,
    earnedRankDate: null,
  };
}
