import { planCompletion, planReset } from '@/domain/advancement/completions';
import { applyChanges, EMPTY_TROOP, getScoutRecords } from '@/domain/records/troop';
import { DEFAULT_SETTINGS, type Changes, type Scout } from '@/domain/records/types';
import { excludeDeleted, reviseRecord } from '@/domain/records/versions';
import { getFullRoster } from '@/domain/scouts/roster';
import { createScout, planScoutDeletion } from '@/domain/scouts/scoutChanges';
import { createSnapshot, type SnapshotScope } from '@/domain/sharing/createSnapshot';
import { planDuplicateScoutMerge } from '@/domain/sharing/mergeDuplicateScouts';
import { compareSnapshot, planSnapshotMerge } from '@/domain/sharing/mergeSnapshot';
import type { Removal } from '@/domain/sharing/removals';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { NOW, TODAY } from '../builders';

export interface MergeAnswers {
  shouldKeep?: boolean;
  shouldRestore?: boolean;
}

const getTombstoneIds = (removals: Removal[]) =>
  new Set(removals.map(({ tombstone }) => tombstone.id));

/** A phone without a database or screens. It runs the app's planners on its own clock. */
export class SimulatedPhone {
  troop = EMPTY_TROOP;

  constructor(public clockOffsetMs = 0) {}

  get now(): string {
    return new Date(Date.parse(NOW) + this.clockOffsetMs).toISOString();
  }

  commitChanges(changes: Changes): void {
    this.troop = applyChanges(this.troop, changes);
  }

  getRecords(scoutId: string) {
    return getScoutRecords(this.troop, scoutId);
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
    this.commitChanges({
      scouts: [reviseRecord(this.getRecords(scoutId).scout, fields, this.now)],
    });
  }

  deleteScout(scoutId: string): void {
    this.commitChanges(planScoutDeletion(this.troop, scoutId, this.now).changes);
  }

  mergeDuplicateScouts(firstId: string, secondId: string): void {
    this.commitChanges(planDuplicateScoutMerge(this.troop, firstId, secondId, this.now).changes);
  }

  completeBadge(scoutId: string, id: string, date = TODAY): void {
    const records = this.getRecords(scoutId);
    this.commitChanges(planCompletion(records, { type: 'badge', id }, date, this.now).changes);
  }

  resetBadge(scoutId: string, id: string): void {
    const records = this.getRecords(scoutId);
    this.commitChanges(planReset(records, { type: 'badge', id }, this.now).changes);
  }

  /** The result has passed through JSON and validation, as a received snapshot has. */
  exportSnapshot(scope: SnapshotScope = { type: 'troop' }): Snapshot {
    return parseSnapshot(
      JSON.stringify(createSnapshot(this.troop, DEFAULT_SETTINGS, scope, this.now)),
    );
  }

  /** By default the user accepts every removal and restores no scout. */
  mergeSnapshot(snapshot: Snapshot, { shouldKeep, shouldRestore }: MergeAnswers = {}): Changes {
    const comparison = compareSnapshot(this.troop, snapshot);
    const choices = {
      removedIds: getTombstoneIds(shouldKeep ? [] : comparison.removals),
      restoredScoutIds: getTombstoneIds(shouldRestore ? comparison.restorableScouts : []),
    };
    const { changes } = planSnapshotMerge(comparison, choices, DEFAULT_SETTINGS, this.now);
    this.commitChanges(changes);
    return changes;
  }

  mergeFrom(sender: SimulatedPhone, answers?: MergeAnswers): Changes {
    return this.mergeSnapshot(sender.exportSnapshot(), answers);
  }
}
