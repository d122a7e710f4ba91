import { v5 as createUuidV5, parse as parseUuid } from 'uuid';

/** Part of the stored format: with another namespace, phones would derive different ids. */
const ID_NAMESPACE = parseUuid('3f0c8a52-6d1e-4b7a-9c45-e2b81d7f60a3');

/** Returns the id of a record that exists once per scout and natural key. It is equal on every phone. */
export function deriveItemRecordId(scoutId: string, naturalKey: string): string {
  return createUuidV5(`${scoutId}:${naturalKey}`, ID_NAMESPACE);
}

export function deriveScoutId(identityKey: string): string {
  return createUuidV5(`member:${identityKey}`, ID_NAMESPACE);
}
