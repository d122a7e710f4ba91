import { getNameKey } from '../../reconciliation/scoutIdentity';
import type { Troop } from '../../records/troop';
import type { Scout } from '../../records/types';
import { listFamilyEmails } from '../../scouts/families';
import { getFullName } from '../../scouts/names';
import { getPatrolKey, normalizeMemberId } from '../../scouts/profileFields';
import { getFullRoster, listPatrols } from '../../scouts/roster';
import type { ScoutProfile } from '../types';

/** Returns a function that maps each spelling of a patrol to the stored one, or else the first. */
export function createPatrolResolver(troop: Troop) {
  const patrolByKey = new Map(
    listPatrols(getFullRoster(troop)).map((patrol) => [getPatrolKey(patrol), patrol]),
  );
  return (patrol: string): string => {
    const key = getPatrolKey(patrol);
    const resolvedPatrol = patrolByKey.get(key) ?? patrol;
    patrolByKey.set(key, resolvedPatrol);
    return resolvedPatrol;
  };
}

/** Returns `profile` with the spelling of `stored` wherever the two say the same, so that it is no difference. */
export function alignProfile(profile: ScoutProfile, stored: Scout): ScoutProfile {
  function alignField<Name extends keyof ScoutProfile>(
    name: Name,
    getKey: (text: string) => string,
  ) {
    return getKey(profile[name] ?? '') === getKey(stored[name] ?? '')
      ? stored[name]
      : profile[name];
  }
  const hasStoredName = [stored.firstName, stored.nickname].some(
    (firstName) =>
      firstName &&
      getNameKey(getFullName({ ...stored, firstName })) === getNameKey(getFullName(profile)),
  );
  const storedEmails = listFamilyEmails(stored);
  const hasNewEmail = listFamilyEmails(profile).some((email) => !storedEmails.includes(email));
  return {
    ...profile,
    firstName: hasStoredName ? stored.firstName : alignField('firstName', getNameKey),
    lastName: hasStoredName ? stored.lastName : alignField('lastName', getNameKey),
    nickname: alignField('nickname', getNameKey),
    patrol: alignField('patrol', getPatrolKey),
    memberId: alignField('memberId', normalizeMemberId),
    familyEmails: hasNewEmail ? profile.familyEmails : null,
  };
}
