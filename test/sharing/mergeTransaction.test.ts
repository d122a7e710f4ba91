import { compareRecords } from '@/domain/reconciliation/compareRecords';
import { createDuplicateScoutSource } from '@/domain/reconciliation/duplicateSources';
import { getDifferenceKey, type Choices } from '@/domain/reconciliation/types';
import { createScoutRecords, flattenRecords, getScoutRecords } from '@/domain/records/troop';
import { addMilliseconds } from '@/domain/records/versions';
import { SnapshotError, type Snapshot } from '@/domain/sharing/snapshot';
import { createSnapshotSource } from '@/domain/sharing/snapshotSource';
import { commitReview } from '@/store/commitReview';
import { NOW, TODAY } from '../builders';
import { openTestConnection } from '../testDatabase';
import { commitSnapshot, commitSource, loadTestStore, readStoredTroop } from '../testStore';
import { MINUTE_MS } from './dateScenarios';
import {
  buildCampout,
  buildCompleteScout,
  buildSnapshot,
  listSharedRecords,
} from './recordBuilders';

const activity = buildCampout();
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

test('a choice in a review has the time of its History entry as its version', async () => {
  const store = await loadTestStore(await openTestConnection());
  const scout = { ...maya.scout, firstName: 'Maya', updatedAt: '2026-12-02T00:00:00.000Z' };
  const olderScout = { ...scout, firstName: 'Mia', updatedAt: '2026-12-01T00:00:00.000Z' };
  await store.getState().commitPlan(() => ({ changes: { scouts: [scout] } }));
  const { troop, settings } = store.getState();
  const clock = { now: addMilliseconds(NOW, -MINUTE_MS), today: TODAY };
  const snapshot = buildSnapshot([createScoutRecords(olderScout)]);
  const source = createSnapshotSource(snapshot, troop, settings, clock.now);
  const choices: Choices = new Map([[getDifferenceKey(scout.id, 'firstName'), 'incoming']]);

  await commitReview(store, compareRecords(troop, source, clock), choices);

  const state = store.getState();
  expect(getScoutRecords(state.troop, scout.id).scout).toMatchObject({
    firstName: 'Mia',
    updatedAt: state.history.at(-1)?.createdAt,
  });
});
