import { getRankRequirements } from '@/catalogue';
import { planActivityDeletion, planActivitySave } from '@/domain/activities/activityChanges';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import { UNASSIGNED_ID, type RecordSource } from '@/domain/reconciliation/types';
import { createImportedRecord, excludeDeleted } from '@/domain/records/edits';
import { BLANK_SCOUT_FIELDS } from '@/domain/scouts/scoutChanges';
import { buildCampout, buildPositionTerm } from './recordBuilders';
import type { SimulatedPhone } from './SimulatedPhone';

/** The random inputs of one step. `pickItem` is deterministic within the step. */
export interface Step {
  phone: SimulatedPhone;
  otherPhone: SimulatedPhone;
  scoutId: string;
  newId: string;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const DATES = ['2025-02-01', '2025-09-01', '2026-05-01'];
export const ITEMS: readonly AdvancementItem[] = [
  { type: 'requirement', id: 'scout.1a' },
  { type: 'requirement', id: 'scout.7' },
  { type: 'badge', id: 'cooking' },
];

/** A file with a patrol and a dated Scout rank. */
function createImportSource({ phone: { now }, scoutId, pickItem }: Step): RecordSource {
  const completedOn = pickItem(DATES);
  const profile = {
    ...BLANK_SCOUT_FIELDS,
    firstName: 'Maya',
    patrol: pickItem(['Heron', 'Wolf']),
    createdAt: now,
  };
  const requirementCompletions = getRankRequirements('scout').map(({ id: requirementId }) =>
    createImportedRecord(
      'requirementCompletions',
      UNASSIGNED_ID,
      {
        scoutId,
        requirementId,
        completedOn,
        source: 'group',
        provenance: requirementId === 'scout.7' ? 'imported' : 'estimated',
        enteredBy: null,
      },
      now,
    ),
  );
  return {
    type: 'import',
    name: 'troop.csv',
    records: {
      scouts: [createImportedRecord('scouts', scoutId, profile, now)],
      requirementCompletions,
    },
  };
}

const listActivityIds = ({ troop }: SimulatedPhone) =>
  excludeDeleted([...troop.activityById.values()]).map(({ id }) => id);

export const EDITS = {
  addScout: ({ phone, newId }) => phone.addScout(newId),
  editPatrol: ({ phone, scoutId, pickItem }) =>
    phone.editScout(scoutId, { patrol: pickItem(['Otter', 'Raven', null]) }),
  editNotes({ phone, scoutId, newId, pickItem }) {
    const longerNotes = `${phone.getRecords(scoutId).scout.notes ?? ''}\n${newId}`.trim();
    phone.editScout(scoutId, { notes: pickItem([newId, longerNotes, null]) });
  },
  archiveScout: ({ phone, scoutId, pickItem }) =>
    phone.editScout(scoutId, { archivedOn: pickItem([...DATES, null]) }),
  deleteScout: ({ phone, scoutId }) => phone.deleteScout(scoutId),
  completeItem: ({ phone, scoutId, pickItem }) =>
    phone.completeItem(scoutId, pickItem(ITEMS), pickItem(DATES)),
  resetItem: ({ phone, scoutId, pickItem }) => phone.resetItem(scoutId, pickItem(ITEMS)),
  backfillRank: ({ phone, scoutId, pickItem }) =>
    phone.backfillRank(scoutId, pickItem(['scout', 'tenderfoot'] as const), pickItem(DATES)),
  removeBackfill: ({ phone, scoutId }) =>
    phone.commitPlan(planBackfillRemoval(phone.getRecords(scoutId), 'scout', phone.now)),
  importFile: (step) => step.phone.mergeSource(createImportSource(step)),
  addPositionTerm: ({ phone, scoutId, newId }) =>
    phone.commitChanges({ positionTerms: [buildPositionTerm(scoutId, { id: newId })] }),
  saveActivity({ phone, newId, pickItem }) {
    const { name, occurredOn, isMeeting, isOutdoor, serviceHours, isConservation } = buildCampout();
    const entry = {
      activityId: pickItem([newId, ...listActivityIds(phone)]),
      values: {
        name,
        occurredOn,
        isMeeting,
        isOutdoor,
        serviceHours,
        isConservation,
        nightCount: pickItem([1, 2, 6]),
      },
      attendeeIds: new Set(phone.listScoutIds().filter(() => pickItem([true, false]))),
    };
    phone.commitPlan(
      planActivitySave(phone.troop, entry, { now: phone.now, createId: () => newId }),
    );
  },
  deleteActivity({ phone, newId, pickItem }) {
    phone.commitPlan(
      planActivityDeletion(phone.troop, pickItem([newId, ...listActivityIds(phone)]), phone.now),
    );
  },
  mergeDuplicateScouts({ phone, scoutId, pickItem }) {
    const otherId = pickItem(phone.listScoutIds());
    if (otherId !== scoutId) phone.mergeDuplicateScouts(scoutId, otherId);
  },
  mergeDuplicateActivities({ phone }) {
    const [firstId, secondId] = listActivityIds(phone);
    if (firstId && secondId) phone.mergeDuplicateActivities(firstId, secondId);
  },
  undoEntry({ phone, pickItem }) {
    phone.undoEntry(pickItem(phone.history.slice(-5)).id);
  },
  shareTroop: ({ phone, otherPhone }) => otherPhone.mergeFrom(phone),
  shareScout: ({ phone, otherPhone, scoutId }) =>
    otherPhone.mergeSnapshot(
      phone.exportSnapshot({ type: 'scouts', scoutIds: new Set([scoutId]), includesNotes: false }),
    ),
  mergeOldSnapshot({ phone, otherPhone, pickItem }) {
    phone.exportSnapshot({ type: 'backup' });
    otherPhone.mergeSnapshot(pickItem(phone.exportedSnapshots));
  },
  // Declined additions stay on one phone by design, so this reviewer declines none.
  overruleDefaults: ({ phone, otherPhone, pickItem }) =>
    otherPhone.mergeSnapshot(
      phone.exportSnapshot({ type: pickItem(['troop', 'backup'] as const) }),
      ({ operation, pair, reason }) =>
        operation === 'add' || (pair.local?.deleted && reason !== 'separatedDuplicate')
          ? 'incoming'
          : pickItem(['local', 'incoming'] as const),
    ),
} satisfies Record<string, (step: Step) => unknown>;

export type EditName = keyof typeof EDITS;
