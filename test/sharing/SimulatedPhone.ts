import type { RankCode } from '@/catalogue';
import type { HistoryRow } from '@/database/historyRepository';
import { planCompletion, planReset, type AdvancementItem } from '@/domain/advancement/completions';
import { planRankBackfill } from '@/domain/advancement/rankBackfill';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { toCalendarDate } from '@/domain/dates';
import { planUndo } from '@/domain/history/planUndo';
import { prepareWrite } from '@/domain/history/prepareWrite';
import { compareRecords } from '@/domain/reconciliation/compareRecords';
import {
  createDuplicateActivitySource,
  createDuplicateScoutSource,
} from '@/domain/reconciliation/duplicateSources';
import { planReconciliation } from '@/domain/reconciliation/planReconciliation';
import {
  isPairingDifference,
  type Choice,
  type Difference,
  type RecordSource,
} from '@/domain/reconciliation/types';
import { excludeDeleted } from '@/domain/records/edits';
import { applyWritePlan, EMPTY_TROOP, getScoutRecords } from '@/domain/records/troop';
import { DEFAULT_SETTINGS, type Changes, type Scout, type WritePlan } from '@/domain/records/types';
import { getFullRoster } from '@/domain/scouts/roster';
import { createScout, planScoutDeletion, planScoutUpdate } from '@/domain/scouts/scoutChanges';
import { createSnapshot, type SnapshotScope } from '@/domain/sharing/createSnapshot';
import { serializeSnapshot } from '@/domain/sharing/serializeSnapshot';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { createSnapshotSource } from '@/domain/sharing/snapshotSource';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { NOW, TODAY } from '../builders';

/** Answers one listed difference. Null leaves it at its default. */
export type Reviewer = (difference: Difference) => Choice | null;

/** Takes every default, and accepts a deletion that has none. */
const acceptDefaults: Reviewer = ({ defaultChoice }) => (defaultChoice ? null : 'incoming');
export const acceptIncoming: Reviewer = () => 'incoming';
export const refuseRemovals: Reviewer = ({ operation }) =>
  operation === 'remove' ? 'local' : null;

function collectChoices(differences: readonly Difference[], reviewer: Reviewer) {
  const choices = new Map<string, Choice>();
  for (const difference of differences) {
    const choice = reviewer(difference);
    if (choice) choices.set(difference.key, choice);
  }
  return choices;
}

/** A phone without a database or screens. It runs the app's planners on its own clock. */
export class SimulatedPhone {
  troop = EMPTY_TROOP;
  history: HistoryRow[] = [];
  exportedSnapshots: Snapshot[] = [];

  constructor(public clockOffsetMs = 0) {}

  get now(): string {
    return new Date(Date.parse(NOW) + this.clockOffsetMs).toISOString();
  }

  commitPlan(plan: WritePlan): Changes {
    const { changes, description } = prepareWrite(this.troop, DEFAULT_SETTINGS, plan);
    this.troop = applyWritePlan(this.troop, { ...plan, changes });
    if (description) {
      this.history.push({
        ...description,
        id: this.history.length,
        createdAt: this.now,
        isExported: false,
        status: 'applied',
      });
    }
    return changes;
  }

  commitChanges(changes: Changes): void {
    this.commitPlan({ changes });
  }

  /** Defaults to the latest entry. */
  undoEntry(index = this.history.length - 1) {
    const entry = this.history[index];
    if (!entry) throw new Error(`history has no index ${index}.`);
    const laterWriteSets = this.history.slice(index + 1).map(({ reversal }) => reversal);
    const plan = planUndo(
      this.troop,
      DEFAULT_SETTINGS,
      { entry, reversal: entry.reversal, laterWriteSets },
      this.now,
    );
    this.troop = applyWritePlan(this.troop, plan);
    this.history[index] = { ...entry, status: plan.status, reversal: plan.remainingReversal };
    return plan;
  }

  getRecords(scoutId: string) {
    return getScoutRecords(this.troop, scoutId);
  }

  getRankDates(scoutId: string) {
    return Object.fromEntries(
      getRankProgress(this.getRecords(scoutId)).awards.map(({ rank, awardedOn }) => [
        rank.code,
        awardedOn,
      ]),
    );
  }

  listScoutIds(): string[] {
    return getFullRoster(this.troop)
      .map(({ scout }) => scout.id)
      .sort();
  }

  listBadgeIds(scoutId: string): string[] {
    return excludeDeleted(this.getRecords(scoutId).badgesEarned)
      .map((row) => row.badgeId)
      .sort();
  }

  addScout(id: string, fields: Partial<Scout> = {}): void {
    this.commitChanges({ scouts: [createScout({ id, firstName: 'Maya', ...fields }, this.now)] });
  }

  editScout(scoutId: string, fields: Partial<Scout>): void {
    this.commitPlan(planScoutUpdate(this.troop, scoutId, fields, this.now));
  }

  deleteScout(scoutId: string): void {
    this.commitPlan(planScoutDeletion(this.troop, scoutId, this.now));
  }

  completeItem(scoutId: string, item: AdvancementItem, date = TODAY): void {
    this.commitPlan(planCompletion(this.getRecords(scoutId), item, date, this.now));
  }

  resetItem(scoutId: string, item: AdvancementItem): void {
    this.commitPlan(planReset(this.getRecords(scoutId), item, this.now));
  }

  completeBadge(scoutId: string, id: string, date = TODAY): void {
    this.completeItem(scoutId, { type: 'badge', id }, date);
  }

  resetBadge(scoutId: string, id: string): void {
    this.resetItem(scoutId, { type: 'badge', id });
  }

  backfillRank(scoutId: string, rankCode: RankCode, date: string): void {
    this.commitPlan(planRankBackfill(this.getRecords(scoutId), rankCode, date, this.now));
  }

  mergeDuplicateScouts(firstId: string, secondId: string, reviewer?: Reviewer): void {
    this.mergeSource(
      createDuplicateScoutSource(this.troop, [firstId, secondId], this.now),
      reviewer,
    );
  }

  mergeDuplicateActivities(firstId: string, secondId: string): void {
    this.mergeSource(createDuplicateActivitySource(this.troop, [firstId, secondId], this.now));
  }

  /** The result has passed through JSON and validation, as a received snapshot has. */
  exportSnapshot(scope: SnapshotScope = { type: 'troop' }): Snapshot {
    this.history = this.history.map((entry) => ({ ...entry, isExported: true }));
    const snapshot = parseSnapshot(
      serializeSnapshot(createSnapshot(this.troop, DEFAULT_SETTINGS, scope, this.now)),
    );
    this.exportedSnapshots.push(snapshot);
    return snapshot;
  }

  private compareSource(source: RecordSource, choices?: Map<string, Choice>) {
    return compareRecords(
      this.troop,
      source,
      { now: this.now, today: toCalendarDate(new Date(this.now)) },
      choices,
    );
  }

  compareSnapshot(snapshot: Snapshot) {
    return this.compareSource(
      createSnapshotSource(snapshot, this.troop, DEFAULT_SETTINGS, this.now),
    );
  }

  /** Returns the rows that were written. */
  mergeSource(source: RecordSource, reviewer = acceptDefaults): Changes {
    const firstComparison = this.compareSource(source);
    // A merge or a separation of duplicates changes the other differences, so it is answered first.
    const pairingChoices = collectChoices(
      firstComparison.listedDifferences.filter(isPairingDifference),
      reviewer,
    );
    const comparison =
      pairingChoices.size > 0 ? this.compareSource(source, pairingChoices) : firstComparison;
    const choices = [...collectChoices(comparison.listedDifferences, reviewer), ...pairingChoices];
    return this.commitPlan(planReconciliation(comparison, new Map(choices)));
  }

  mergeSnapshot(snapshot: Snapshot, reviewer?: Reviewer): Changes {
    return this.mergeSource(
      createSnapshotSource(snapshot, this.troop, DEFAULT_SETTINGS, this.now),
      reviewer,
    );
  }

  mergeFrom(sender: SimulatedPhone, reviewer?: Reviewer): Changes {
    return this.mergeSnapshot(sender.exportSnapshot(), reviewer);
  }
}
