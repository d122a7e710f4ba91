import { buildScout, buildTroop, NOW } from '@test/builders';
import {
  buildCampout,
  buildCompleteScout,
  buildId,
  buildSnapshot,
} from '@test/sharing/recordBuilders';
import { createTombstones } from '../records/edits';
import { flattenRecords, type ScoutRecords } from '../records/troop';
import { selectSnapshotRecords } from './createSnapshot';
import { countSnapshotRecords, countTroopRecords } from './snapshot';

const [campout, hike] = [buildCampout(), buildCampout({ name: 'Ridge hike' })];
const maya = buildCompleteScout(campout.id, { id: buildId(1) });

function selectRecordsOfMaya(scouts: ScoutRecords[], activities = [campout, hike]) {
  const scoutIds = new Set([maya.scout.id]);
  return selectSnapshotRecords(buildTroop(scouts, activities), {
    type: 'scouts',
    includesNotes: true,
    scoutIds,
  });
}

test('the counts of a troop equal those of its snapshot', () => {
  const troop = buildTroop(
    [
      maya,
      buildCompleteScout(hike.id, { archivedOn: '2026-05-01' }),
      buildCompleteScout(hike.id, { deleted: true }),
    ],
    [campout, hike],
  );

  expect(countTroopRecords(troop)).toEqual(
    countSnapshotRecords(selectSnapshotRecords(troop, { type: 'troop' })),
  );
});

test('a snapshot of the troop includes archived scouts', () => {
  const archivedScout = buildCompleteScout(hike.id, { archivedOn: '2026-05-01' });

  expect(buildSnapshot([archivedScout], [hike])).toMatchObject(
    flattenRecords([archivedScout], [hike]),
  );
});

test('a deleted scout contributes only its tombstone', () => {
  const scout = { ...maya.scout, deleted: true };

  expect(buildSnapshot([{ ...maya, scout }])).toMatchObject({
    ...flattenRecords([]),
    scouts: [scout],
  });
});

test('a snapshot of one scout has no record, tombstone or activity of another', () => {
  const otherScouts = [
    buildCompleteScout(hike.id),
    buildCompleteScout(campout.id),
    buildScout({ deleted: true }),
  ];

  expect(selectRecordsOfMaya([maya, ...otherScouts])).toEqual(flattenRecords([maya], [campout]));
});

test('a snapshot of one scout has a missed meeting, without its attendees', () => {
  const meeting = buildCampout({ isMeeting: true });

  expect(selectRecordsOfMaya([maya, buildCompleteScout(meeting.id)], [campout, meeting])).toEqual(
    flattenRecords([maya], [campout, meeting]),
  );
});

test('a snapshot of one scout omits an activity whose attendance was deleted', () => {
  const attendances = createTombstones('attendances', maya.attendances, NOW);

  expect(selectRecordsOfMaya([{ ...maya, attendances }])).toMatchObject({
    attendances,
    activities: [],
  });
});

test('a snapshot of one scout includes the tombstones of its own duplicates', () => {
  const duplicate = buildScout({ id: buildId(2), deleted: true, mergedIntoId: maya.scout.id });

  expect(selectRecordsOfMaya([maya, duplicate]).scouts).toEqual([maya.scout, duplicate.scout]);
});
