import { createDuplicateScoutSource } from '@/domain/reconciliation/duplicateSources';
import { flattenRecords } from '@/domain/records/troop';
import { SnapshotError, type Snapshot } from '@/domain/sharing/snapshot';
import { NOW } from '../builders';
import { openTestConnection } from '../testDatabase';
import { commitSnapshot, commitSource, loadTestStore, readStoredTroop } from '../testStore';
import {
  buildActivity,
  buildCompleteScout,
  buildSnapshot,
  listSharedRecords,
} from './recordBuilders';

const activity = buildActivity();
const maya = buildCompleteScout(activity.id);
const luis = buildCompleteScout(activity.id, { firstName: 'Luis' });

async function openStore() {
  const connection = await openTestConnection();
  const store = await loadTestStore(connection);
  const { commitPlan } = store.getState();
  await commitPlan(() => ({ changes: flattenRecords([maya], [activity]) }));
  const mergeSnapshot = (snapshot: Snapshot) => commitSnapshot(store, snapshot);
  return { connection, store, mergeSnapshot, initialTroop: store.getState().troop };
}

test.each([/insert into "badges_earned"/, /insert into "position_terms"/, /^commit/])(
  'a failure of %s in mid-merge leaves the database and memory unchanged',
  async (pattern) => {
    const { connection, store, mergeSnapshot, initialTroop } = await openStore();
    connection.failStatements(pattern);

    await expect(mergeSnapshot(buildSnapshot([luis], [activity]))).rejects.toThrow();

    expect(store.getState().troop).toBe(initialTroop);
    expect(await readStoredTroop(connection)).toEqual(initialTroop);
  },
);

test.each(['badgesEarned', 'positionTerms'] as const)(
  'a snapshot that reuses a stored id of %s for another scout changes nothing',
  async (name) => {
    const { connection, mergeSnapshot, initialTroop } = await openStore();
    const rows = maya[name].map((row) => ({ ...row, scoutId: luis.scout.id }));

    await expect(
      mergeSnapshot(buildSnapshot([{ ...luis, [name]: rows }], [activity])),
    ).rejects.toThrow(SnapshotError);

    expect(await readStoredTroop(connection)).toEqual(initialTroop);
  },
);

test('the database equals memory after a merge of duplicate scouts', async () => {
  const { connection, store, mergeSnapshot } = await openStore();
  await mergeSnapshot(buildSnapshot([luis], [activity]));

  const { troop } = store.getState();
  await commitSource(store, createDuplicateScoutSource(troop, [maya.scout.id, luis.scout.id], NOW));

  expect(listSharedRecords(await readStoredTroop(connection))).toEqual(
    listSharedRecords(store.getState().troop),
  );
});
