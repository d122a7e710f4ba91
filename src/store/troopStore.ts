import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlConnection } from '@/database/connection';
import { initializeDatabase } from '@/database/database';
import {
  deleteAllRows,
  readRecords,
  readSettings,
  writeTransaction,
  type WriteOptions,
} from '@/database/troopRepository';
import { applyChanges, countRecords, EMPTY_TROOP, type Troop } from '@/domain/records/troop';
import {
  DEFAULT_SETTINGS,
  type Settings,
  type WriteContext,
  type WritePlan,
} from '@/domain/records/types';
import { planUndo } from '@/domain/records/undo';
import { createTaskQueue } from './taskQueue';

export type Planner<Plan extends WritePlan> = (troop: Troop, context: WriteContext) => Plan;

export interface TroopState {
  troop: Troop;
  settings: Settings;
  /** The last write and the state before it. Null once undo has expired. */
  undoEntry: { plan: WritePlan; troop: Troop; settings: Settings } | null;
  /**
   * The only write path. It runs `createPlan` on the latest troop, commits the plan in one queued
   * transaction, and then updates memory. On rejection nothing has changed.
   */
  commitPlan: <Plan extends WritePlan>(
    createPlan: Planner<Plan>,
    options?: WriteOptions,
  ) => Promise<Plan>;
  /** Reverses `plan`. Resolves to false when a later write or snapshot has expired its undo. */
  undoPlan: (plan: WritePlan) => Promise<boolean>;
  /** Returns the troop after all queued writes, and expires undo: its records may leave the phone. */
  readTroopForSnapshot: () => Promise<Troop>;
  /** Erases records and settings without tombstones, so it never propagates to another phone. */
  deleteAllData: () => Promise<void>;
}

export type TroopStore = StoreApi<TroopState>;

interface TroopStoreDependencies {
  getNow: () => Date;
  createId: () => string;
}

export async function loadTroopStore(
  connection: SqlConnection,
  { getNow, createId }: TroopStoreDependencies,
): Promise<TroopStore> {
  const database = await initializeDatabase(connection);
  const storedTroop = applyChanges(EMPTY_TROOP, await readRecords(database));
  const storedSettings = await readSettings(database);
  const enqueueTask = createTaskQueue();

  return createStore<TroopState>((set, get) => ({
    troop: storedTroop,
    settings: storedSettings,
    undoEntry: null,

    commitPlan: (createPlan, options) =>
      enqueueTask(async () => {
        const { troop, settings } = get();
        const plan = createPlan(troop, { now: getNow().toISOString(), createId });
        const hasChanges = countRecords(plan.changes) > 0;
        if (!hasChanges && !plan.settings) return plan;

        const nextTroop = hasChanges ? applyChanges(troop, plan.changes) : troop;
        const nextSettings = plan.settings && { ...settings, ...plan.settings };
        await writeTransaction(
          database,
          { changes: plan.changes, settings: nextSettings },
          options,
        );
        set({
          troop: nextTroop,
          settings: nextSettings ?? settings,
          undoEntry: { plan, troop, settings },
        });
        return plan;
      }),

    undoPlan: (plan) =>
      enqueueTask(async () => {
        const { undoEntry } = get();
        if (undoEntry?.plan !== plan) return false;
        const { changes, removals } = planUndo(undoEntry.troop, plan.changes);
        await writeTransaction(database, { changes, removals, settings: undoEntry.settings });
        set({ troop: undoEntry.troop, settings: undoEntry.settings, undoEntry: null });
        return true;
      }),

    readTroopForSnapshot: () =>
      enqueueTask(() => {
        set({ undoEntry: null });
        return Promise.resolve(get().troop);
      }),

    deleteAllData: () =>
      enqueueTask(async () => {
        await deleteAllRows(database);
        set({ troop: EMPTY_TROOP, settings: DEFAULT_SETTINGS, undoEntry: null });
      }),
  }));
}
