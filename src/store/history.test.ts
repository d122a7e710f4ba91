import { randomUUID } from 'node:crypto';
import { planCompletion } from '@/domain/advancement/completions';
import { InvalidRecordError } from '@/domain/records/parseRecords';
import { flattenRecords, getScoutRecords } from '@/domain/records/troop';
import { planScoutUpdate } from '@/domain/scouts/scoutChanges';
import { buildScout, NOW, TODAY } from '@test/builders';
import { buildSnapshot } from '@test/sharing/recordBuilders';
import { openTestConnection } from '@test/testDatabase';
import { commitSnapshot, loadTestStore, readStoredTroop } from '@test/testStore';
import { loadTroopStore } from './troopStore';

const DAY_MS = 24 * 60 * 60 * 1000;
const maya = buildScout({ patrol: 'Otter' });
const planCooking = () => planCompletion(maya, { type: 'badge', id: 'cooking' }, TODAY, NOW);

/** The History of the returned store is empty. */
async function createSeededStore() {
  const connection = await openTestConnection();
  const store = await loadTestStore(connection);
  await store.getState().commitPlan(() => ({ changes: flattenRecords([maya]) }));
  await store.getState().clearHistory();
  return { ...store.getState(), connection, store };
}

test('a write can be undone after a restart', async () => {
  const { connection, troop, commitPlan } = await createSeededStore();
  await commitPlan(planCooking);
  const { history, undoEntry } = (await loadTestStore(connection)).getState();

  await undoEntry(history[0]?.id ?? 0);

  expect(await readStoredTroop(connection)).toEqual(troop);
});

test('a write that was exported before a restart is undone with a tombstone', async () => {
  const { connection, commitPlan, readTroopForSnapshot } = await createSeededStore();
  const { entryId } = await commitPlan(planCooking);
  await readTroopForSnapshot();

  await (await loadTestStore(connection)).getState().undoEntry(entryId ?? 0);

  expect(
    getScoutRecords(await readStoredTroop(connection), maya.scout.id).badgesEarned,
  ).toMatchObject([{ deleted: true }]);
});

test.each([
  [90, 1],
  [91, 0],
])('after %i days, History has %i entries', async (dayCount, expectedCount) => {
  const { connection, commitPlan } = await createSeededStore();
  await commitPlan(planCooking);
  const getNow = () => new Date(Date.parse(NOW) + dayCount * DAY_MS);

  const store = await loadTroopStore(connection, { getNow, createId: randomUUID });

  expect(store.getState().history).toHaveLength(expectedCount);
});

test('a save that changes nothing adds no entry', async () => {
  const { store, commitPlan } = await createSeededStore();

  await commitPlan((troop) => planScoutUpdate(troop, maya.scout.id, { patrol: 'Otter' }, NOW));

  expect(store.getState().history).toEqual([]);
});

test('a write is rolled back when its History entry fails', async () => {
  const { connection, troop, commitPlan } = await createSeededStore();
  connection.failStatements(/insert into "history"/);

  await expect(commitPlan(planCooking)).rejects.toThrow();

  expect(await readStoredTroop(connection)).toEqual(troop);
});

test('the id of a cleared entry undoes no later write', async () => {
  const { commitPlan, clearHistory, undoEntry } = await createSeededStore();
  const { entryId } = await commitPlan((troop) =>
    planScoutUpdate(troop, maya.scout.id, { patrol: 'Raven' }, NOW),
  );
  await clearHistory();
  await commitPlan(planCooking);

  expect(await undoEntry(entryId ?? 0)).toBeNull();
});

test('deleting all data erases History', async () => {
  const { connection, commitPlan, deleteAllData } = await createSeededStore();
  await commitPlan(planCooking);

  await deleteAllData();

  expect((await loadTestStore(connection)).getState().history).toEqual([]);
});

test('undoing a merge restores the troop name', async () => {
  const { store, undoEntry } = await createSeededStore();
  const { entryId } = await commitSnapshot(store, {
    ...buildSnapshot([buildScout()]),
    troopName: 'Troop 214',
  });

  await undoEntry(entryId ?? 0);

  expect(store.getState().settings.troopName).toBe('');
});

test('a completion stores the name of the user who entered it', async () => {
  const { store, commitPlan } = await createSeededStore();
  await commitPlan(() => ({ changes: {}, settings: { userName: 'Dana Wexley' } }));

  await commitPlan(planCooking);

  expect(getScoutRecords(store.getState().troop, maya.scout.id).badgesEarned).toMatchObject([
    { enteredBy: 'Dana Wexley' },
  ]);
});

test('a record that a backup would refuse is not written', async () => {
  const { commitPlan } = await createSeededStore();
  const memberId = '½'.repeat(27).normalize('NFKC');

  await expect(
    commitPlan((troop) => planScoutUpdate(troop, maya.scout.id, { memberId }, NOW)),
  ).rejects.toThrow(InvalidRecordError);
});
