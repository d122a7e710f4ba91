import { createAttendance, planActivityDeletion } from '@/domain/activities/activityChanges';
import { listAttendeeIds } from '@/domain/activities/attendance';
import { reviseRecord } from '@/domain/records/edits';
import { getActivity } from '@/domain/records/troop';
import { shareUntilStable } from './randomHistory';
import { buildCampout, buildId, listSharedRecords } from './recordBuilders';
import { createPhonesWithTwoScouts, exportScout, MAYA_ID, MIA_ID } from './separationScenario';
import { SimulatedPhone } from './SimulatedPhone';

const [CAMP_ID, HIKE_ID] = [buildId(11), buildId(12)];

function addAttendance(phone: SimulatedPhone, scoutId: string, activityId: string): void {
  const attendance = createAttendance(phone.getRecords(scoutId), activityId, phone.now);
  phone.commitChanges({ attendances: [attendance] });
}

/** Maya attended the camp. `phone` has merged the hike into it, and `thirdPhone` does not know. */
function createPhonesWithMergedOutings() {
  const { phone, thirdPhone } = createPhonesWithTwoScouts();
  phone.commitChanges({
    activities: [buildCampout({ id: CAMP_ID }), buildCampout({ id: HIKE_ID, nightCount: 0 })],
  });
  addAttendance(phone, MAYA_ID, CAMP_ID);
  thirdPhone.mergeFrom(phone);
  phone.mergeDuplicateActivities(CAMP_ID, HIKE_ID);
  const entryIndex = phone.history.length - 1;
  return { phone, thirdPhone, undoMerge: () => phone.undoEntry(entryIndex) };
}

test('an attendance and an edit that a later merge brought return to their outing', () => {
  const { phone, thirdPhone, undoMerge } = createPhonesWithMergedOutings();
  addAttendance(thirdPhone, MIA_ID, HIKE_ID);
  const hike = getActivity(thirdPhone.troop, HIKE_ID);
  thirdPhone.commitChanges({
    activities: [reviseRecord('activities', hike, { serviceHours: 4 }, thirdPhone.now)],
  });
  shareUntilStable([thirdPhone, phone]);

  undoMerge();
  shareUntilStable([phone, thirdPhone]);

  for (const { troop } of [phone, thirdPhone]) {
    expect([CAMP_ID, HIKE_ID].map((id) => listAttendeeIds(troop, id))).toEqual([
      [MAYA_ID],
      [MIA_ID],
    ]);
    expect([CAMP_ID, HIKE_ID].map((id) => getActivity(troop, id))).toMatchObject([
      { nightCount: 2, serviceHours: 1.5 },
      { nightCount: 0, serviceHours: 4 },
    ]);
  }
});

test('a parent’s child attends only the right outing after the undo', () => {
  const { phone, thirdPhone, undoMerge } = createPhonesWithMergedOutings();
  const parentPhone = new SimulatedPhone();
  addAttendance(thirdPhone, MIA_ID, HIKE_ID);
  phone.mergeFrom(thirdPhone);
  parentPhone.mergeSnapshot(exportScout(phone, MIA_ID));

  undoMerge();
  parentPhone.mergeSnapshot(exportScout(phone, MIA_ID));

  expect(parentPhone.getRecords(MIA_ID).attendances).toMatchObject([{ activityId: HIKE_ID }]);
});

test('a merged outing that was then deleted has its originals on every phone', () => {
  const { phone, otherPhone } = createPhonesWithTwoScouts();
  phone.commitChanges({ activities: [buildCampout({ id: CAMP_ID })] });
  otherPhone.mergeFrom(phone);
  phone.commitChanges({ activities: [buildCampout({ id: HIKE_ID, nightCount: 0 })] });
  phone.mergeDuplicateActivities(CAMP_ID, HIKE_ID);
  phone.commitPlan(planActivityDeletion(phone.troop, CAMP_ID, phone.now));

  shareUntilStable([phone, otherPhone]);

  expect(listSharedRecords(otherPhone.troop)).toEqual(listSharedRecords(phone.troop));
});
