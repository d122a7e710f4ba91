import { v5 as createUuidV5, parse as parseUuid } from 'uuid';

/** Part of the stored format: with another namespace, phones would derive different ids. */
const ID_NAMESPACE = parseUuid('3f0c8a52-6d1e-4b7a-9c45-e2b81d7f60a3');

export type ItemType =
  | 'requirement'
  | 'badge'
  | 'badge_start'
  | 'rank_presentation'
  | 'badge_presentation'
  | 'attendance';

/** Returns the id of a record that exists once per scout and item. It is equal on every phone. */
export function deriveItemRecordId(scoutId: string, itemType: ItemType, itemId: string): string {
  return createUuidV5(`${scoutId}:${itemType}:${itemId}`, ID_NAMESPACE);
}

export function deriveScoutId(identityKey: string): string {
  return createUuidV5(`member:${identityKey}`, ID_NAMESPACE);
}
