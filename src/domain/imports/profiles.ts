import { getFullName, getNormalizedName } from '../scouts/names';
import type { ImportedScout, ScoutProfile, SkippedRow } from './types';

const OPTIONAL_FIELDS = ['lastName', 'birthDate', 'joinDate', 'patrol', 'memberId'] as const;

export type OptionalField = (typeof OPTIONAL_FIELDS)[number];

/** Returns the fields that are blank in `target` and set in `source`. */
export function listFillableFields(target: ScoutProfile, source: ScoutProfile): OptionalField[] {
  return OPTIONAL_FIELDS.filter((field) => target[field] === null && source[field] !== null);
}

export function fillBlankFields<Target extends ScoutProfile>(
  target: Target,
  source: ScoutProfile,
): Target {
  const values: Partial<ScoutProfile> = {};
  for (const field of listFillableFields(target, source)) values[field] = source[field];
  return { ...target, ...values };
}

/** True when the names are equal and neither the member ids nor the birth dates conflict. */
export function isNameMatch(first: ScoutProfile, second: ScoutProfile): boolean {
  return (
    getNormalizedName(first) === getNormalizedName(second) &&
    (first.memberId === null || second.memberId === null) &&
    (first.birthDate === null || second.birthDate === null || first.birthDate === second.birthDate)
  );
}

export function hasIdentifier({ scoutId, profile }: ImportedScout): boolean {
  return scoutId !== null || profile.memberId !== null;
}

export function mergeImportedScouts(target: ImportedScout, source: ImportedScout): ImportedScout {
  return {
    ...target,
    profile: fillBlankFields(target.profile, source.profile),
    rows: [...target.rows, ...source.rows],
  };
}

/** Reports every row of a scout whose name matches several scouts. */
export function listAmbiguousRows(scout: ImportedScout): SkippedRow[] {
  const value = getFullName(scout.profile);
  const rows = scout.rows.length > 0 ? scout.rows : [scout];
  return rows.map(({ rowNumber }) => ({ rowNumber, reason: 'ambiguousName', value }));
}

/** Identifies a scout equally on every phone: by member id, or else by name and birth date. */
export function getIdentityKey(profile: ScoutProfile): string {
  return profile.memberId ?? `name:${getNormalizedName(profile)}:${profile.birthDate ?? ''}`;
}
