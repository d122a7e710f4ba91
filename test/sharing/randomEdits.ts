// The edits of the property tests. Few scouts, items and dates make conflicts frequent.
import { planCompletion } from '@/domain/advancement/completions';
import { createPresentation } from '@/domain/advancement/itemRecords';
import type { ScoutRecords } from '@/domain/records/troop';
import { SCOUT_COLLECTION_NAMES, type VersionedRecord } from '@/domain/records/types';
import { createTombstone, excludeDeleted, reviseRecord } from '@/domain/records/versions';
import {
  buildActivity,
  buildAttendance,
  buildBadgeStart,
  buildPositionTerm,
} from './recordBuilders';
import type { SimulatedPhone } from './SimulatedPhone';

interface EditInput {
  phone: SimulatedPhone;
  records: ScoutRecords;
  /** Selects the item or the record to edit. */
  index: number;
  date: string;
  unusedId: string;
}

const EPOCH = new Date(0).toISOString();

export function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

const selectBadgeId = (index: number) => (index % 2 === 0 ? 'cooking' : 'hiking');

const selectActivity = (phone: SimulatedPhone, index: number) =>
  selectItem(excludeDeleted([...phone.troop.activityById.values()]), index);

export const EDITS = {
  editScout: ({ phone, records, date }) => phone.editScout(records.scout.id, { joinDate: date }),
  deleteScout: ({ phone, records }) => phone.deleteScout(records.scout.id),
  mergeDuplicateScouts({ phone, records: { scout }, index }) {
    const otherId = selectItem(
      phone.listScoutIds().filter((id) => id !== scout.id),
      index,
    );
    if (otherId) phone.mergeDuplicateScouts(scout.id, otherId);
  },
  completeBadge: ({ phone, records, index, date }) =>
    phone.completeBadge(records.scout.id, selectBadgeId(index), date),
  completeRequirement({ phone, records, index, date }) {
    // A CSV import writes the epoch.
    const now = index % 2 === 0 ? phone.now : EPOCH;
    const item = { type: 'requirement', id: 'scout.1a' } as const;
    phone.commitChanges(planCompletion(records, item, date, now).changes);
  },
  startBadge({ phone, records, index, date }) {
    const badgeStart = buildBadgeStart(records, selectBadgeId(index), phone.now);
    phone.commitChanges({ badgeStarts: [{ ...badgeStart, startedOn: date }] });
  },
  presentAward({ phone, records, index, date }) {
    const awardType = index % 2 === 0 ? 'rank' : 'badge';
    const fields = { awardType, awardId: 'scout', presentedOn: date } as const;
    phone.commitChanges({ presentations: [createPresentation(records, fields, phone.now)] });
  },
  attendActivity({ phone, records, index, date, unusedId }) {
    const activity =
      selectActivity(phone, index) ?? buildActivity({ id: unusedId, updatedAt: EPOCH });
    phone.commitChanges({
      activities: [reviseRecord(activity, { occurredOn: date }, phone.now)],
      attendances: [buildAttendance(records, activity.id, phone.now)],
    });
  },
  deleteActivity({ phone, index }) {
    const activity = selectActivity(phone, index);
    if (activity) phone.commitChanges({ activities: [createTombstone(activity, phone.now)] });
  },
  addPositionTerm({ phone, records, unusedId }) {
    // The unique positionId identifies the term after its id has changed.
    const fields = { id: unusedId, positionId: unusedId, updatedAt: phone.now };
    phone.commitChanges({ positionTerms: [buildPositionTerm(records.scout.id, fields)] });
  },
  editPositionTerm({ phone, records, index, date }) {
    const term = selectItem(excludeDeleted(records.positionTerms), index);
    if (!term) return;
    phone.commitChanges({ positionTerms: [reviseRecord(term, { startedOn: date }, phone.now)] });
  },
  deleteRecords({ phone, records, index }) {
    for (const name of SCOUT_COLLECTION_NAMES) {
      const row = selectItem(excludeDeleted<VersionedRecord>(records[name]), index);
      if (row) phone.commitChanges({ [name]: [createTombstone(row, phone.now)] });
    }
  },
} satisfies Record<string, (input: EditInput) => void>;
