import type { RecordFields } from '../records/edits';
import { normalizeText } from '../text';

export type ProfileFieldName = Exclude<keyof RecordFields<'scouts'>, 'createdAt' | 'mergedIntoId'>;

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

/** Null is no patrol. */
export function isSamePatrol(first: string | null, second: string | null): boolean {
  return first === second || getPatrolKey(first ?? '') === getPatrolKey(second ?? '');
}
