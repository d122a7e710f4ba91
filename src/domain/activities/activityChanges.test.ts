import { randomUUID } from 'node:crypto';
import { addAttendances, buildActivity } from '@test/activityBuilders';
import { buildScout, buildTroop, NOW } from '@test/builders';
import { applyChanges, type Troop } from '../records/troop';
import { getFullRoster } from '../scouts/roster';
import { planActivitySave, planAttendanceAmounts, type ActivityEntry } from './activityChanges';
import { listAttendedActivities, toAttendanceAmounts } from './attendance';

const campout = buildActivity({ nightCount: 2 });
const ada = addAttendances(buildScout({ firstName: 'Ada' }), [campout]);
const ben = addAttendances(buildScout({ firstName: 'Ben' }), [campout]);
const ONE_NIGHT = { nightCount: 1, serviceHours: null };
const troop = applyChanges(
  buildTroop([ada, ben], [campout]),
  planAttendanceAmounts(ada, campout.id, ONE_NIGHT, NOW).changes,
);

function planSave(storedTroop: Troop, entry: Partial<ActivityEntry>) {
  const attendeeIds = new Set([ada.scout.id, ben.scout.id]);
  return planActivitySave(
    storedTroop,
    { activityId: campout.id, values: campout, attendeeIds, ...entry },
    { now: NOW, createId: randomUUID },
  );
}

function saveCampout(storedTroop: Troop, entry: Partial<ActivityEntry>): Troop {
  return applyChanges(storedTroop, planSave(storedTroop, entry).changes);
}

function listNightCounts(storedTroop: Troop) {
  return getFullRoster(storedTroop).map(
    (records) => listAttendedActivities(records, storedTroop.activityById)[0]?.nightCount,
  );
}

test('one scout’s own nights leave the others unchanged', () => {
  expect(listNightCounts(troop)).toEqual([1, 2]);
});

test('editing the activity keeps a scout’s own nights', () => {
  const values = { ...campout, nightCount: 3 };
  expect(listNightCounts(saveCampout(troop, { values }))).toEqual([1, 3]);
});

test('a save writes only the attendances that differ', () => {
  const { changes } = planSave(troop, { amountsByScoutId: new Map([[ben.scout.id, ONE_NIGHT]]) });
  expect(changes.attendances).toMatchObject([{ scoutId: ben.scout.id, nightCount: 1 }]);
});

test('a scout who is removed and added again has the activity’s nights', () => {
  const troopWithoutAda = saveCampout(troop, { attendeeIds: new Set([ben.scout.id]) });
  expect(listNightCounts(saveCampout(troopWithoutAda, {}))).toEqual([2, 2]);
});

test('an amount that equals the activity’s is stored as null', () => {
  expect(toAttendanceAmounts(campout, { nightCount: 2, serviceHours: 1 })).toEqual({
    nightCount: null,
    serviceHours: 1,
  });
});
