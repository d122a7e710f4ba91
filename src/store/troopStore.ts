import { createStore, type StoreApi } from 'zustand';
import type { SqlConnection } from '@/database/connection';
import {
  markHistoryExported,
  pruneHistory,
  readLaterWriteSets,
  readReversal,
  type HistoryRow,
} from '@/database/historyRepository';
import { initializeDatabase } from '@/database/initializeDatabase';
import {
  deleteAllRows,
  deleteHistory,
  readSettings,
  readTroop,
  writeTransaction,
  type WriteOptions,
} from '@/database/troopRepository';
import { planUndo, type UndoPlan } from '@/domain/history/planUndo';
import { prepareWrite } from '@/domain/history/prepareWrite';
import { getMinHistoryInstant, type HistoryEntry, type Reversal } from '@/domain/history/types';
import { applyWritePlan, EMPTY_TROOP, type Troop } from '@/domain/records/troop';
import {
  DEFAULT_SETTINGS,
  type Settings,
  type WriteContext,
  type WritePlan,
} from '@/domain/records/types';
import { toVersion } from '@/domain/records/versions';
import { createTaskQueue } from './taskQueue';

export type Planner<Plan extends WritePlan> = (troop: Troop, context: WriteContext) => Plan;

/** `entryId` is null when the write changed no record, and so has no History entry. */
type CommittedPlan<Plan extends WritePlan = WritePlan> = Plan & { entryId: number | null };

export interface TroopState {
  troop: Troop;
  settings: Settings;
  /** Oldest first. */
  history: readonly HistoryEntry[];
  /**
   * The only write path. It runs `createPlan` on the latest troop, commits the plan and its History
   * entry in one queued transaction, and then updates memory. On rejection nothing has changed.
   */
  commitPlan: <Plan extends WritePlan>(
    createPlan: Planner<Plan>,
    options?: WriteOptions,
  ) => Promise<CommittedPlan<Plan>>;
  /** Reverses a write. Resolves to null when History no longer has the entry. */
  undoEntry: (entryId: number) => Promise<UndoPlan | null>;
  readReversal: (entryId: number) => Promise<Reversal>;
  clearHistory: () => Promise<void>;
  /** Returns the troop after all queued writes, and marks those writes as exported. */
  readTroopForSnapshot: () => Promise<Troop>;
  /** Erases records, settings and History without tombstones, so it never propagates to another phone. */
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
  const getInstant = () => toVersion(getNow().getTime());
  const database = await initializeDatabase(connection, getInstant());
  const storedState = {
    troop: await readTroop(database),
    settings: await readSettings(database),
    history: await pruneHistory(database, getMinHistoryInstant(getInstant())),
  };
  const enqueueTask = createTaskQueue();
  // It outlives a cleared History, so a toast's Undo can never reach a different write.
  let lastEntryId = storedState.history.at(-1)?.id ?? 0;

  return createStore<TroopState>((set, get) => {
    /** Returns the troop and settings after `plan`. */
    async function writePlan(
      plan: WritePlan,
      historyRow: HistoryRow | undefined,
      options?: WriteOptions,
    ) {
      const troop = applyWritePlan(get().troop, plan);
      const settings = plan.settings && { ...get().settings, ...plan.settings };
      if (troop !== get().troop || settings || historyRow) {
        await writeTransaction(database, { ...plan, settings, historyRow }, options);
      }
      return { troop, settings: settings ?? get().settings };
    }

    return {
      ...storedState,

      commitPlan: (createPlan, options) =>
        enqueueTask(async () => {
          const { troop, settings, history } = get();
          const now = getInstant();
          const plan = createPlan(troop, { now, createId });
          const { changes, description } = prepareWrite(troop, settings, plan);
          if (!description) {
            set(await writePlan({ ...plan, changes }, undefined, options));
            return { ...plan, entryId: null };
          }
          lastEntryId += 1;
          const { reversal, ...fields } = description;
          const entry: HistoryEntry = {
            ...fields,
            id: lastEntryId,
            createdAt: now,
            isExported: false,
            status: 'applied',
          };
          const state = await writePlan({ ...plan, changes }, { ...entry, reversal }, options);
          set({ ...state, history: [...history, entry] });
          return { ...plan, entryId: entry.id };
        }),

      undoEntry: (entryId) =>
        enqueueTask(async () => {
          const { troop, settings, history } = get();
          const entry = history.find(({ id }) => id === entryId);
          if (!entry) return null;
          const reversal = await readReversal(database, entryId);
          const laterWriteSets = await readLaterWriteSets(database, entryId);
          const plan = planUndo(troop, settings, { entry, reversal, laterWriteSets }, getInstant());
          const updatedEntry = { ...entry, status: plan.status };
          const state = await writePlan(plan, {
            ...updatedEntry,
            reversal: plan.remainingReversal,
          });
          set({
            ...state,
            history: history.map((other) => (other === entry ? updatedEntry : other)),
          });
          return plan;
        }),

      readReversal: (entryId) => enqueueTask(() => readReversal(database, entryId)),

      clearHistory: () =>
        enqueueTask(async () => {
          await deleteHistory(database);
          set({ history: [] });
        }),

      readTroopForSnapshot: () =>
        enqueueTask(async () => {
          await markHistoryExported(database);
          set({ history: get().history.map((entry) => ({ ...entry, isExported: true })) });
          return get().troop;
        }),

      deleteAllData: () =>
        enqueueTask(async () => {
          await deleteAllRows(database);
          set({ troop: EMPTY_TROOP, settings: DEFAULT_SETTINGS, history: [] });
        }),
    };
  });
}
