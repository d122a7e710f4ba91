import { getRankProgress } from '@/domain/advancement/rankProgress';
import { getAge, validateEntryDate, type CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { removePatrolSuffix } from '@/domain/scouts/profileFields';
import type { Roster } from '@/domain/scouts/roster';
import { getShortNameByScoutId } from '@/domain/scouts/shortNames';
import { t } from '@/i18n';
import { formatCurrentRank } from './advancement';
import { formatFieldError } from './fieldErrors';
import { formatList, joinDetails } from './text';

const MAX_LISTED_NAME_COUNT = 6;
const MAX_LISTED_FIRST_NAME_COUNT = 3;

/** A first name that two scouts of `roster` share is followed by an initial or the last name. */
export function formatFirstNames(scouts: Roster, roster = scouts): string {
  const nameByScoutId = getShortNameByScoutId(roster);
  return formatList(
    scouts.map(({ scout }) => nameByScoutId.get(scout.id) ?? getFullName(scout)),
    MAX_LISTED_FIRST_NAME_COUNT,
  );
}

export function formatScoutNames(scouts: Roster, maxNameCount = MAX_LISTED_NAME_COUNT): string {
  return formatList(
    scouts.map(({ scout }) => getFullName(scout)),
    maxNameCount,
  );
}

/** Returns the error for a `date` that applies to all of `scouts`, or undefined when it is valid. */
export function formatGroupDateError(
  date: CalendarDate,
  today: CalendarDate,
  scouts: Roster,
): string | undefined {
  const scoutsBornLater = scouts.filter(
    ({ scout }) => validateEntryDate(date, today, scout.birthDate) === 'beforeBirthDate',
  );
  if (scoutsBornLater.length > 0)
    return t('bulk.beforeBirthDate', { names: formatScoutNames(scoutsBornLater) });
  return formatFieldError(validateEntryDate(date, today, null));
}

export function formatScoutRank(records: ScoutRecords): string {
  return formatCurrentRank(getRankProgress(records).currentRank);
}

export function formatRankAndPatrol(records: ScoutRecords): string {
  return joinDetails(formatScoutRank(records), records.scout.patrol);
}

/** A patrol stored by 1.0.0 can already end in the word "Patrol". */
export function formatPatrol(patrol: string): string {
  return t('scoutDetail.patrol', { patrol: removePatrolSuffix(patrol) });
}

export function formatAge(birthDate: CalendarDate | null, today: CalendarDate): string {
  const age = getAge(birthDate, today);
  return age === null ? t('common.ageUnknown') : t('common.age', { age });
}
