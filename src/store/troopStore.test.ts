import { WriteAbortedError } from '@/database/troopRepository';
import { planBulkCompletion } from '@/domain/advancement/bulkCompletions';
import { planReset } from '@/domain/advancement/completions';
import { EMPTY_TROOP, flattenRecords, type Troop } from '@/domain/records/troop';
import { getActiveRoster } from '@/domain/scouts/roster';
import { buildActivity } from '@test/activityBuilders';
import { buildScout, buildTroop, NOW, TODAY } from '@test/builders';
import { openTestConnection } from '@test/testDatabase';
import { loadTestStore, readStoredTroop } from '@test/testStore';

const cooking = { type: 'badge', id: 'cooking' } as const;
const maya = buildScout({ badges: { cooking: '2026-01-01' } });
const scouts = [maya, buildScout({ firstName: 'Ben' })];

/** Writes to two tables. */
function planGroupWrite(troop: Troop) {
  return planBulkCompletion(
    getActiveRoster(troop),
    [{ type: 'requirement', id: 'scout.5' }, cooking],
    TODAY,
    NOW,
  );
}

async function createSeededStore() {
  const connection = await openTestConnection();
  const store = await loadTestStore(connection);
  await store.getState().commitPlan(() => ({ changes: flattenRecords(scouts) }));
  return { ...store.getState(), connection, store };
}

test('text, numbers and booleans are stored exactly', async () => {
  const { connection, commitPlan } = await createSeededStore();
  const records = buildScout({
    firstName: `'); DROP TABLE scouts;--`,
    lastName: '007',
    patrol: 'null',
    notes: '{"a": "\\n"}\n🏕',
  });
  const activities = [buildActivity({ serviceHours: 2.25, isOutdoor: false })];

  await commitPlan(() => ({ changes: flattenRecords([records], activities) }));

  expect(await readStoredTroop(connection)).toEqual(buildTroop([...scouts, records], activities));
});

test('a failure in mid-transaction changes neither the database nor memory', async () => {
  const { connection, store, troop, commitPlan } = await createSeededStore();
  connection.failStatements(/insert into "badges_earned"/);

  await expect(commitPlan(planGroupWrite)).rejects.toThrow();

  expect(store.getState().troop).toBe(troop);
  expect(await readStoredTroop(connection)).toEqual(troop);
});

test('an aborted write is rolled back', async () => {
  const { connection, troop, commitPlan } = await createSeededStore();
  const controller = new AbortController();

  await expect(
    commitPlan(planGroupWrite, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow(WriteAbortedError);

  expect(await readStoredTroop(connection)).toEqual(troop);
});

test('an overlapping write plans on the result of the one before it', async () => {
  const { commitPlan } = await createSeededStore();

  const plans = await Promise.all([commitPlan(planGroupWrite), commitPlan(planGroupWrite)]);

  expect(plans.map(({ addedCount }) => addedCount)).toEqual([3, 0]);
});

test('a write keeps the identity of the scouts that it does not change', async () => {
  const { store, troop, commitPlan } = await createSeededStore();

  await commitPlan(() => planReset(maya, cooking, NOW));

  expect(getActiveRoster(store.getState().troop)[0]).toBe(getActiveRoster(troop)[0]);
});

test('deleting all data leaves no tombstone', async () => {
  const { connection, deleteAllData } = await createSeededStore();

  await deleteAllData();

  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});
