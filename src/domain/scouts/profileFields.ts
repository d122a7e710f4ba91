import type { Scout } from '../records/types';
import { normalizeText } from '../text';

const PROFILE_FIELD_NAMES = [
  'firstName',
  'lastName',
  'birthDate',
  'joinDate',
  'patrol',
  'memberId',
  'notes',
  'archivedOn',
] as const;

export type ProfileFieldName = (typeof PROFILE_FIELD_NAMES)[number];

export function listChangedFields(previous: Scout, current: Scout): ProfileFieldName[] {
  return PROFILE_FIELD_NAMES.filter((name) => previous[name] !== current[name]);
}

/** Removes a typed label, and the grouping, decimals and leading zeros that spreadsheets vary. */
export function normalizeMemberId(memberId: string): string {
  const digits = memberId.replace(/^\D*[ #:]|[.,]00?$/g, '').replace(/[ ,.'’]/g, '');
  return /^\d+$/.test(digits) ? digits.replace(/^0+/, '') : memberId;
}

export function removePatrolSuffix(patrol: string): string {
  return patrol.replace(/\s+patrol$/i, '');
}

/** "Otter", "otter." and "Otter Patrol" have one key. */
export function getPatrolKey(patrol: string): string {
  return removePatrolSuffix(normalizeText(patrol.normalize('NFKC')).replace(/\.$/, ''));
}
