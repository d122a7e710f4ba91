import { addDays, type CalendarDate } from '../dates';
import { excludeDeleted, reviseRecord } from '../records/edits';
import { splitPeriods } from '../records/fieldSchemas';
import { getScoutRecords, type Troop } from '../records/troop';
import type { Scout, WritePlan } from '../records/types';
import { planScoutUpdate } from './scoutChanges';

/** A scout is a member on the date of an archiving and on the date of a restoration. */
export function isArchivedOn({ archivedOn, archivedPeriods }: Scout, date: CalendarDate): boolean {
  return (
    (archivedOn !== null && date > archivedOn) ||
    splitPeriods(archivedPeriods).some(([start = '', end = '']) => start < date && date < end)
  );
}

/**
 * Stores the period that the scout was away, and the end of each term that the archiving ended.
 * When no whole day lies between, it only reverses the archiving, so the terms are open again.
 */
export function planScoutRestoration(
  troop: Troop,
  scoutId: string,
  today: CalendarDate,
  now: string,
): WritePlan {
  const { scout, positionTerms } = getScoutRecords(troop, scoutId);
  const { archivedOn } = scout;
  if (archivedOn === null || today <= addDays(archivedOn, 1))
    return planScoutUpdate(troop, scoutId, { archivedOn: null }, now);

  const archivedPeriods = [scout.archivedPeriods, `${archivedOn}/${today}`].filter(Boolean).join();
  const { changes } = planScoutUpdate(troop, scoutId, { archivedOn: null, archivedPeriods }, now);
  // The end is versioned at `term.updatedAt`, so that an end entered on another phone wins over it.
  const endedTerms = excludeDeleted(positionTerms)
    .filter(({ startedOn, endedOn }) => endedOn === null && startedOn <= archivedOn)
    .map((term) => reviseRecord('positionTerms', term, { endedOn: archivedOn }, term.updatedAt));
  return { changes: { ...changes, positionTerms: endedTerms } };
}
