import { groupBy } from '../../arrays';
import { listOriginals } from '../../reconciliation/originals';
import { createImportedRecord, type RecordFields } from '../../records/edits';
import { MAX_SERVICE_HOURS } from '../../records/fieldSchemas';
import { deriveActivityId } from '../../records/ids';
import type { Troop } from '../../records/troop';
import type { Activity } from '../../records/types';
import { normalizeText } from '../../text';
import { memoizeByText } from '../parsing/cells';
import type { AttendanceEntry } from '../types';

export type ScoutAttendance = AttendanceEntry & { scoutId: string };

type AmountName = 'nightCount' | 'serviceHours';

const getMaxAmount = (rows: readonly Record<AmountName, number>[], name: AmountName) =>
  rows.reduce((max, row) => Math.max(max, row[name]), 0);

export function findCanonicalActivity(troop: Troop, id: string): Activity | undefined {
  const activity = troop.activityById.get(id);
  return activity?.mergedIntoId ? findCanonicalActivity(troop, activity.mergedIntoId) : activity;
}

/** Returns a function that gives the id of the stored activity or duplicate with an entry's date and name, or derives one. */
function createIdResolver(troop: Troop) {
  const normalizeName = memoizeByText(normalizeText);
  const storedByKey = groupBy(
    [...troop.activityById.values()].flatMap((row) => [...listOriginals('activities', row), row]),
    ({ occurredOn, name }) => `${occurredOn}:${normalizeName(name)}`,
  );
  const resolveKey = memoizeByText((key) => {
    const stored = storedByKey.get(key) ?? [];
    const liveRow = stored.find(({ id }) => findCanonicalActivity(troop, id)?.deleted === false);
    return (liveRow ?? stored[0])?.id ?? deriveActivityId(key);
  });
  return ({ date, name }: AttendanceEntry) => resolveKey(`${date}:${normalizeName(name)}`);
}

/** A scout can work two shifts of one project, but cannot camp one night twice. */
function sumAmounts(entries: readonly ScoutAttendance[]) {
  return Array.from(
    groupBy(entries, ({ scoutId }) => scoutId),
    ([scoutId, rows]) => {
      const hundredths = rows.reduce((sum, row) => sum + Math.round(row.serviceHours * 100), 0);
      return {
        scoutId,
        nightCount: getMaxAmount(rows, 'nightCount'),
        serviceHours: Math.min(hundredths / 100, MAX_SERVICE_HOURS),
      };
    },
  );
}

/** Makes one activity of the entries that share a date and a name. It has their largest amounts. A draft names the duplicate that the file means. */
export function resolveActivities(troop: Troop, entries: readonly ScoutAttendance[], now: string) {
  const activities: Activity[] = [];
  const attendanceDrafts: RecordFields<'attendances'>[] = [];
  for (const [originId, group] of groupBy(entries, createIdResolver(troop))) {
    const [firstEntry] = group;
    if (!firstEntry) continue;
    const activityId = findCanonicalActivity(troop, originId)?.id ?? originId;
    const amounts = sumAmounts(group);
    const fields = {
      name: firstEntry.name,
      occurredOn: firstEntry.date,
      isMeeting: false,
      isTroopWide: true,
      patrol: null,
      isOutdoor: group.some(({ isOutdoor }) => isOutdoor),
      isConservation: group.some(({ isConservation }) => isConservation),
      nightCount: getMaxAmount(amounts, 'nightCount'),
      serviceHours: getMaxAmount(amounts, 'serviceHours'),
      mergedIntoId: null,
    };
    // A log describes each scout's part, so it never changes an activity that others attended.
    const stored = troop.activityById.get(activityId);
    const activity =
      stored?.deleted === false
        ? stored
        : createImportedRecord('activities', activityId, fields, now);
    activities.push(activity);

    // Amounts are explicit, because another phone may derive the activity's from other scouts' rows.
    for (const { scoutId, nightCount, serviceHours } of amounts) {
      attendanceDrafts.push({
        scoutId,
        activityId: originId,
        isAbsent: false,
        nightCount: fields.nightCount > 0 ? nightCount : null,
        serviceHours: fields.serviceHours > 0 ? serviceHours : null,
      });
    }
  }
  return { activities, attendanceDrafts };
}
