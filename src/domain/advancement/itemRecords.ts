// Builders of the records that exist once per scout and item. Each reuses the stored row, if any.
import { deriveItemRecordId, type ItemType } from '../records/ids';
import type { ScoutRecords } from '../records/troop';
import type {
  BadgeEarned,
  Presentation,
  RequirementCompletion,
  VersionedRecord,
} from '../records/types';
import { getNextUpdatedAt } from '../records/versions';

export type ItemFields<Row> = Omit<Row, keyof VersionedRecord | 'scoutId'>;

/** Returns the identity and version fields of the record that replaces `previous`. */
export function createItemVersion(
  scoutId: string,
  itemType: ItemType,
  itemId: string,
  previous: VersionedRecord | undefined,
  now: string,
) {
  return {
    id: previous?.id ?? deriveItemRecordId(scoutId, itemType, itemId),
    scoutId,
    updatedAt: getNextUpdatedAt(previous, now),
    deleted: false,
  };
}

export function createRequirementCompletion(
  records: ScoutRecords,
  fields: ItemFields<RequirementCompletion>,
  now: string,
): RequirementCompletion {
  const { requirementId } = fields;
  const previous = records.requirementCompletions.find(
    (row) => row.requirementId === requirementId,
  );
  return {
    ...createItemVersion(records.scout.id, 'requirement', requirementId, previous, now),
    ...fields,
  };
}

export function createBadgeEarned(
  records: ScoutRecords,
  fields: ItemFields<BadgeEarned>,
  now: string,
): BadgeEarned {
  const { badgeId } = fields;
  const previous = records.badgesEarned.find((row) => row.badgeId === badgeId);
  return { ...createItemVersion(records.scout.id, 'badge', badgeId, previous, now), ...fields };
}

export function createPresentation(
  records: ScoutRecords,
  fields: ItemFields<Presentation>,
  now: string,
): Presentation {
  const { awardType, awardId } = fields;
  const previous = records.presentations.find(
    (row) => row.awardType === awardType && row.awardId === awardId,
  );
  return {
    ...createItemVersion(records.scout.id, `${awardType}_presentation`, awardId, previous, now),
    ...fields,
  };
}
