import { groupBy } from '../../arrays';
import type { CalendarDate } from '../../dates';
import { deriveScoutId } from '../../records/ids';
import type { Troop } from '../../records/troop';
import { getFullName } from '../../scouts/names';
import { normalizeMemberId } from '../../scouts/profileFields';
import { getFullRoster } from '../../scouts/roster';
import { findOriginId } from '../records/importOriginals';
import type { ResolvedScout } from '../records/importSource';
import type { ImportedScout, SkippedRow } from '../types';
import { countEntries, getIdentityKey, mergeImportedScouts } from './groupScouts';
import { NEW_SCOUT, renameScout, type ScoutMatch } from './matchScouts';

/** Derives an id that no other scout has. Phones with the same scouts derive the same. */
function deriveUnusedId({ scoutId, profile }: ImportedScout, usedIds: ReadonlySet<string>): string {
  let id = scoutId ?? deriveScoutId(getIdentityKey(profile));
  while (usedIds.has(id)) id = deriveScoutId(id);
  return id;
}

function excludeEntriesBefore(
  birthDate: CalendarDate,
  scout: ImportedScout,
  skippedRows: SkippedRow[],
): ImportedScout {
  function acceptEntry({ rowNumber, date }: { rowNumber: number; date: CalendarDate | null }) {
    if (date === null || date >= birthDate) return true;
    skippedRows.push({
      rowNumber,
      scoutName: getFullName(scout.profile),
      reason: 'beforeBirthDate',
      value: date,
    });
    return false;
  }
  return {
    ...scout,
    completions: scout.completions.filter(acceptEntry),
    badgeStarts: scout.badgeStarts.filter(acceptEntry),
    attendances: scout.attendances.filter(acceptEntry),
    terms: scout.terms.filter(acceptEntry),
  };
}

/**
 * Gives an id to each included and answered scout of `matches`. It leaves out, and reports, a member
 * id that another scout has and each entry dated before the scout's birth.
 */
export function resolveScouts(
  troop: Troop,
  matches: readonly ScoutMatch[],
  memberIdIndex: number | undefined,
) {
  const skippedRows: SkippedRow[] = [];
  const usedIds = new Set(troop.recordsByScoutId.keys());
  const usedMemberIds = new Set(
    getFullRoster(troop).map(({ scout }) => normalizeMemberId(scout.memberId ?? '')),
  );

  function claimMemberId(imported: ImportedScout, storedMemberId: string | null): ImportedScout {
    const { rowNumber, profile } = imported;
    if (profile.memberId === null || profile.memberId === normalizeMemberId(storedMemberId ?? ''))
      return imported;
    if (!usedMemberIds.has(profile.memberId)) {
      usedMemberIds.add(profile.memberId);
      return imported;
    }
    skippedRows.push({
      rowNumber,
      scoutName: getFullName(profile),
      reason: 'sharedMemberId',
      value: profile.memberId,
      columnIndex: memberIdIndex,
    });
    return { ...imported, profile: { ...profile, memberId: null } };
  }

  const identifiedScouts = matches
    .filter(({ isIncluded, target }) => isIncluded && target)
    // Of two names with one member id, the one with more rows is less likely to be the mistake.
    .sort((first, second) => countEntries(second.imported) - countEntries(first.imported))
    .map((match) => {
      const storedScout = match.target === NEW_SCOUT ? null : match.target;
      // The user reviewed the two names when the answer was given.
      const scout =
        storedScout && match.basis === 'storedAnswer'
          ? renameScout(match.imported, storedScout)
          : match.imported;
      const imported = claimMemberId(scout, storedScout?.memberId ?? null);
      const scoutId = storedScout?.id ?? deriveUnusedId(imported, usedIds);
      usedIds.add(scoutId);
      const originId = storedScout ? findOriginId(storedScout, match.imported) : scoutId;
      return { scoutId, originId, imported };
    })
    .sort((first, second) => first.imported.rowNumber - second.imported.rowNumber);

  const scouts = Array.from(
    groupBy(identifiedScouts, ({ originId }) => originId),
    ([originId, group]): ResolvedScout => {
      const scoutId = group[0]?.scoutId ?? originId;
      const stored = troop.recordsByScoutId.get(scoutId);
      const imported = group.map((scout) => scout.imported).reduce(mergeImportedScouts);
      const birthDate = stored?.scout.birthDate ?? imported.profile.birthDate;
      return {
        scoutId,
        originId,
        stored,
        imported: birthDate ? excludeEntriesBefore(birthDate, imported, skippedRows) : imported,
      };
    },
  );
  const scoutIdByRowNumber = new Map(
    identifiedScouts.map(({ scoutId, imported }) => [imported.rowNumber, scoutId]),
  );
  return { scouts, scoutIdByRowNumber, skippedRows };
}
